import type { TFunction } from 'i18next';
import type { Profile, Suggestion } from '../api/generated/schema';

export function getSharedItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  return items.filter(item => otherItems.includes(item));
}

/** Returns the labels of the industries, stage and communities that the two profiles share. */
export function getCommonLabels(
  t: TFunction,
  ownProfile: Profile,
  { profile, scoreBreakdown, sharedCommunities }: Suggestion,
): string[] {
  const stage = (ownProfile.startup ?? profile.startup)?.stage;
  return [
    ...getSharedItems(profile.industries, ownProfile.industries).map(industry =>
      t(`enums.industry.${industry}`),
    ),
    ...(stage && scoreBreakdown.stage > 0 ? [t(`enums.stage.${stage}`)] : []),
    ...sharedCommunities.map(community => community.name),
  ];
}
