import type { TFunction } from 'i18next';
import type { Profile, ScoreBreakdown, Suggestion } from '../../api/generated/schema';
import { formatAmount, formatTicketRange } from '../../utils/formatProfile';
import { getSharedItems } from '../../utils/profileOverlap';

export type ScoreTerm = {
  name: keyof ScoreBreakdown;
  points: number;
  maximum: number;
  explanation: string;
};

const MAX_POINTS: ScoreBreakdown = {
  industry: 30,
  stage: 25,
  amount: 25,
  community: 10,
  cooperation: 10,
};

function formatList(t: TFunction, labels: string[]): string {
  if (labels.length < 2) {
    return labels.join('');
  }
  return t('detail.fit.list', { head: labels.slice(0, -1).join(', '), last: labels.at(-1) });
}

function getAmountFit(points: number) {
  if (points === MAX_POINTS.amount) {
    return 'amountWithin';
  }
  return points > 0 ? 'amountNear' : 'amountOutside';
}

/** Explains the server's `scoreBreakdown` from the point of view of `ownProfile`. */
export function explainScore(
  t: TFunction,
  ownProfile: Profile,
  { profile, scoreBreakdown, sharedCommunities }: Suggestion,
): ScoreTerm[] {
  const side = ownProfile.startup ? 'startup' : 'investor';
  const [startupProfile, investorProfile] =
    side === 'startup' ? [ownProfile, profile] : [profile, ownProfile];
  const { startup } = startupProfile;
  const { investor } = investorProfile;
  if (!startup || !investor) {
    return [];
  }

  function explainOverlap(labels: string[], totalCount: number, emptyText: string): string {
    if (labels.length === 0) {
      return emptyText;
    }
    const names = formatList(t, labels);
    if (totalCount === 1) {
      return names;
    }
    return t(`detail.fit.${side}.shared`, { names, sharedCount: labels.length, totalCount });
  }

  const industries = getSharedItems(startupProfile.industries, investorProfile.industries);
  const models = getSharedItems(
    startupProfile.cooperationModels,
    investorProfile.cooperationModels,
  );
  const communityNames = sharedCommunities.map(community => community.name);
  const stageFit = scoreBreakdown.stage > 0 ? 'stageFits' : 'stageDiffers';
  const amountFit = investor.ticketMaxEur === 0 ? 'noEquity' : getAmountFit(scoreBreakdown.amount);

  const explanations: [ScoreTerm['name'], string][] = [
    [
      'industry',
      explainOverlap(
        industries.map(industry => t(`enums.industry.${industry}`)),
        startupProfile.industries.length,
        t('detail.fit.noIndustry'),
      ),
    ],
    ['stage', t(`detail.fit.${side}.${stageFit}`, { stage: t(`enums.stage.${startup.stage}`) })],
    [
      'amount',
      t(`detail.fit.${side}.${amountFit}`, {
        amount: formatAmount(t, startup.fundingSoughtEur),
        range: formatTicketRange(t, investor),
      }),
    ],
    [
      'community',
      communityNames.length > 0
        ? t('detail.fit.sharedCommunity', { names: formatList(t, communityNames) })
        : t('detail.fit.noCommunity'),
    ],
    [
      'cooperation',
      explainOverlap(
        models.map(model => t(`enums.cooperationModel.${model}`)),
        startupProfile.cooperationModels.length,
        t('detail.fit.noCooperation'),
      ),
    ],
  ];
  return explanations.map(([name, explanation]) => ({
    name,
    explanation,
    points: scoreBreakdown[name],
    maximum: MAX_POINTS[name],
  }));
}
