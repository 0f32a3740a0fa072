import { useTranslation } from 'react-i18next';
import { selectOwnProfile, selectSuggestion, useAppSelector } from '../store';
import { getCommonLabels } from '../utils/profileOverlap';

/** Returns what the member and the partner have in common, or nothing until that is loaded. */
export function useCommonLabels(partnerId: string): string[] {
  const { t } = useTranslation();
  const ownProfile = useAppSelector(selectOwnProfile);
  const suggestion = useAppSelector(state => selectSuggestion(state, partnerId));
  return ownProfile && suggestion ? getCommonLabels(t, ownProfile, suggestion) : [];
}
