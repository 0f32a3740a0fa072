import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../api/generated/limits';
import { cooperationModelValues, industryValues, stageValues } from '../../api/generated/schema';
import { ChipSelect } from '../../components/ChipSelect';
import { Field } from '../../components/Field';
import { FormAmountRange } from '../../components/form/FormAmountRange';
import { FormTextField } from '../../components/form/FormTextField';
import { useCityName } from '../../components/useCityName';
import { selectCommunities, selectOwnProfile, useAppSelector } from '../../store';
import { validateText } from '../../utils/validation/validators';
import { CountryField } from './CountryField';
import type { FilterValues } from './filterForm';
import { RadiusField } from './RadiusField';

type Props = {
  form: UseFormReturn<FilterValues>;
};

const COLLAPSED_INDUSTRY_COUNT = 5;

export function FilterFields({ form }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const ownProfile = useAppSelector(selectOwnProfile);
  const cityName = useCityName(ownProfile);
  const communities = useAppSelector(selectCommunities);
  const industries = useController({ control, name: 'industries' }).field;
  const stages = useController({ control, name: 'stages' }).field;
  const radiusKm = useController({ control, name: 'radiusKm' }).field;
  const countryCodes = useController({ control, name: 'countryCodes' }).field;
  const cooperationModels = useController({ control, name: 'cooperationModels' }).field;
  const communityIds = useController({ control, name: 'communityIds' }).field;
  const ownIndustriesFirst = new Set([...(ownProfile?.industries ?? []), ...industryValues]);
  return (
    <>
      <FormTextField
        control={control}
        name="keyword"
        rules={{ validate: text => validateText(text, { maxLength: limits.keywordMaxLength }) }}
        label={t('filters.keyword')}
        placeholder={t('filters.keywordPlaceholder')}
        maxLength={limits.keywordMaxLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label={t('filters.industries')}>
        <ChipSelect
          options={[...ownIndustriesFirst]}
          selectedValues={industries.value}
          collapsedCount={COLLAPSED_INDUSTRY_COUNT}
          getLabel={industry => t(`enums.industry.${industry}`)}
          onChange={industries.onChange}
        />
      </Field>
      <Field label={t('filters.stages')}>
        <ChipSelect
          options={stageValues}
          selectedValues={stages.value}
          getLabel={stage => t(`enums.stage.${stage}`)}
          onChange={stages.onChange}
        />
      </Field>
      <RadiusField city={cityName} radiusKm={radiusKm.value} onChange={radiusKm.onChange} />
      <FormAmountRange
        form={form}
        minimumName="amountMinEur"
        maximumName="amountMaxEur"
        label={t(ownProfile?.startup ? 'filters.ticketSize' : 'filters.fundingSought')}
      />
      <CountryField
        ownCountryCode={ownProfile?.countryCode ?? null}
        countryCodes={countryCodes.value}
        onChange={countryCodes.onChange}
      />
      <Field label={t('filters.cooperationModel')}>
        <ChipSelect
          options={cooperationModelValues}
          selectedValues={cooperationModels.value}
          maxCount={1}
          getLabel={model => t(`enums.cooperationModel.${model}`)}
          onChange={cooperationModels.onChange}
        />
      </Field>
      <Field
        label={t('filters.community')}
        hint={communities.length === 0 ? t('filters.noCommunities') : undefined}
      >
        {communities.length > 0 && (
          <ChipSelect
            options={communities.map(community => community.id)}
            selectedValues={communityIds.value}
            maxCount={1}
            getLabel={id => communities.find(community => community.id === id)?.name ?? ''}
            onChange={communityIds.onChange}
          />
        )}
      </Field>
    </>
  );
}
