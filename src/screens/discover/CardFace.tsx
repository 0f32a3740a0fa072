import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Industry, Suggestion } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { FitBadge } from '../../components/FitBadge';
import { OverlapTags } from '../../components/OverlapTags';
import { ProfileBadges } from '../../components/ProfileBadges';
import { ProfileFacts } from '../../components/ProfileFacts';
import { ProfileHeading } from '../../components/ProfileHeading';
import { ProfilePhoto } from '../../components/ProfilePhoto';
import { Tag } from '../../components/Tag';
import { createThemedStyles, radii, useIsShortScreen } from '../../theme';
import { joinWithDots } from '../../utils/formatProfile';

type Props = {
  suggestion: Suggestion;
  ownIndustries: Industry[];
};

export const CardFace = memo(function CardFaceContent({ suggestion, ownIndustries }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDense = useIsShortScreen();
  const { profile, score, distanceKm, sharedCommunities } = suggestion;
  const [community, ...otherCommunities] = sharedCommunities;
  const communitySuffix = otherCommunities.length > 0 ? ` +${otherCommunities.length}` : '';
  const getIndustryLabel = (industry: Industry) => t(`enums.industry.${industry}`);
  return (
    <View style={styles.card}>
      <View style={styles.photoArea}>
        <ProfilePhoto profile={profile} coverLogoSize={isDense ? 0 : 112} style={styles.photo} />
        <View style={styles.topBadges}>
          <View>
            <FitBadge score={score} />
          </View>
          {community && (
            <Tag tone="onPhoto" icon={Users} label={community.name + communitySuffix} />
          )}
        </View>
        <ProfileBadges profile={profile} tone="onPhoto" style={isDense && styles.singleLine} />
      </View>
      <View style={[styles.body, isDense && styles.denseBody]}>
        <ProfileHeading profile={profile} logoSize={isDense ? 40 : 48} isTruncated />
        {profile.tagline !== '' && (
          <AppText variant={isDense ? 'detail' : 'body'} numberOfLines={isDense ? 2 : 3} isCompact>
            {profile.tagline}
          </AppText>
        )}
        <ProfileFacts profile={profile} distanceKm={distanceKm} isDense={isDense} />
        {isDense ? (
          <AppText variant="caption" font="medium" color="textMuted" numberOfLines={2} isCompact>
            {joinWithDots(profile.industries.map(getIndustryLabel))}
          </AppText>
        ) : (
          <OverlapTags
            values={profile.industries}
            ownValues={ownIndustries}
            getLabel={getIndustryLabel}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  photoArea: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'space-between',
    gap: 4,
    overflow: 'hidden',
    padding: 12,
  },
  photo: { position: 'absolute', inset: 0 },
  topBadges: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  body: { gap: 10, padding: 16 },
  denseBody: { gap: 6, padding: 12 },
  singleLine: { flexWrap: 'nowrap', gap: 4 },
}));
