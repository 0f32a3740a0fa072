import type { CooperationModel, Filter, Language } from '../../api/generated/schema';
import { toAmountEur } from '../../utils/parseAmount';

/** A filter as the form edits it: amounts as typed, and single choices as lists of at most one. */
export type FilterValues = Pick<Filter, 'industries' | 'stages' | 'radiusKm' | 'countryCodes'> & {
  keyword: string;
  amountMinEur: string;
  amountMaxEur: string;
  cooperationModels: CooperationModel[];
  communityIds: string[];
};

export function toFilterValues(
  { cooperationModel, communityId, ...filter }: Filter,
  language: Language,
): FilterValues {
  return {
    ...filter,
    keyword: filter.keyword ?? '',
    amountMinEur: filter.amountMinEur?.toLocaleString(language) ?? '',
    amountMaxEur: filter.amountMaxEur?.toLocaleString(language) ?? '',
    cooperationModels: cooperationModel ? [cooperationModel] : [],
    communityIds: communityId ? [communityId] : [],
  };
}

export function toFilter({ cooperationModels, communityIds, ...values }: FilterValues): Filter {
  return {
    ...values,
    keyword: values.keyword.trim() || null,
    amountMinEur: toAmountEur(values.amountMinEur),
    amountMaxEur: toAmountEur(values.amountMaxEur),
    cooperationModel: cooperationModels[0] ?? null,
    communityId: communityIds[0] ?? null,
  };
}
