import type { TFunction } from 'i18next';
import {
  type InvestorDetails,
  type Profile,
  type Stage,
  stageValues,
} from '../api/generated/schema';

const AMOUNT_UNITS = [
  { key: 'profile.billions', divisor: 1e9 },
  { key: 'profile.millions', divisor: 1e6 },
  { key: 'profile.thousands', divisor: 1e3 },
] as const;

const AMOUNT_SIGNIFICANT_DIGITS = 3;

/** Hermes on iOS has no compact number notation, so the unit comes from the translations. */
function formatCompactNumber(t: TFunction, value: number): string {
  const rounded = Number(value.toPrecision(AMOUNT_SIGNIFICANT_DIGITS));
  const unit = AMOUNT_UNITS.find(({ divisor }) => rounded >= divisor);
  return unit ? t(unit.key, { value: rounded / unit.divisor }) : String(rounded);
}

export function formatAmount(t: TFunction, amountEur: number): string {
  return t('profile.amount', { value: formatCompactNumber(t, amountEur) });
}

export function formatTicketRange(
  t: TFunction,
  { ticketMinEur, ticketMaxEur }: Pick<InvestorDetails, 'ticketMinEur' | 'ticketMaxEur'>,
): string {
  if (ticketMaxEur === 0) {
    return t('profile.noEquity');
  }
  if (ticketMinEur === ticketMaxEur) {
    return formatAmount(t, ticketMaxEur);
  }
  return t('profile.amountRange', {
    minimum: formatCompactNumber(t, ticketMinEur),
    maximum: formatCompactNumber(t, ticketMaxEur),
  });
}

/** Lists `stages` in order. Three or more consecutive stages become a range. */
export function formatStages(t: TFunction, stages: Stage[]): string {
  const sortedStages = stageValues.filter(stage => stages.includes(stage));
  if (sortedStages.length === stageValues.length) {
    return t('profile.allStages');
  }
  const labels = sortedStages.map(stage => t(`enums.stage.${stage}`));
  const indexes = sortedStages.map(stage => stageValues.indexOf(stage));
  const isConsecutive = Math.max(...indexes) - Math.min(...indexes) + 1 === indexes.length;
  if (isConsecutive && labels.length > 2) {
    return t('profile.stageRange', { first: labels[0], last: labels[labels.length - 1] });
  }
  return labels.join(', ');
}

export function formatDistance(t: TFunction, distanceKm: number): string {
  return distanceKm === 0 ? t('profile.sameCity') : t('profile.distance', { distanceKm });
}

/** Returns "Raising €1.5M" for a startup, and the ticket range otherwise. */
export function formatFunding(t: TFunction, { startup, investor }: Profile): string | undefined {
  if (startup) {
    return t('profile.raising', { amount: formatAmount(t, startup.fundingSoughtEur) });
  }
  return investor && formatTicketRange(t, investor);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinWithDots(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
