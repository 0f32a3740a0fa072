import type { TFunction } from 'i18next';
import type { MatchPartner } from '../api/generated/schema';

export function getPartnerName(t: TFunction, partner: MatchPartner): string {
  return partner.status === 'deleted' ? t('profile.deletedAccount') : partner.name;
}
