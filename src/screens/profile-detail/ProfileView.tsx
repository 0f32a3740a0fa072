import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Profile, Suggestion, SwipeDecision } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ProfileBadges } from '../../components/ProfileBadges';
import { ProfileFacts } from '../../components/ProfileFacts';
import { ProfileHeading } from '../../components/ProfileHeading';
import { useLanguage } from '../../i18n';
import { createThemedStyles, radii, SCREEN_MARGIN } from '../../theme';
import { formatRelativeTime } from '../../utils/formatTime';
import { FitBreakdown } from './FitBreakdown';
import { PhotoCarousel } from './PhotoCarousel';
import { ProfileSections } from './ProfileSections';
import { ProfileTopBar, TOP_BAR_HEIGHT } from './ProfileTopBar';

type Props = {
  ownProfile: Profile;
  /** Without it, the view is a preview of `ownProfile`. */
  suggestion?: Suggestion;
  onBack: () => void;
  onReport?: () => void;
  onSwipe?: (decision: SwipeDecision) => void;
};

const PHOTO_HEIGHT_RATIO = 0.34;

export function ProfileView({ ownProfile, suggestion, onBack, onReport, onSwipe }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const photoScrollDistance = photoHeight - radii.card - insets.top - TOP_BAR_HEIGHT;
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const profile = suggestion?.profile ?? ownProfile;
  return (
    <View style={styles.screen}>
      <ProfileTopBar
        name={profile.name}
        isOverPhoto={isOverPhoto}
        onBack={onBack}
        onReport={onReport}
      />
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={event => setIsOverPhoto(event.nativeEvent.contentOffset.y < photoScrollDistance)}
        contentContainerStyle={!onSwipe && { paddingBottom: insets.bottom }}
      >
        <PhotoCarousel profile={profile} height={photoHeight} />
        <View style={styles.body}>
          <ProfileHeading
            profile={profile}
            note={t('detail.updated', { time: formatRelativeTime(profile.updatedAt, language) })}
            logoSize={52}
          />
          {profile.tagline !== '' && <AppText selectable>{profile.tagline}</AppText>}
          <ProfileBadges profile={profile} tone="neutral" />
          <ProfileFacts profile={profile} distanceKm={suggestion?.distanceKm ?? null} />
          {suggestion ? (
            <FitBreakdown ownProfile={ownProfile} suggestion={suggestion} />
          ) : (
            <Banner icon={Eye} message={t('detail.preview')} />
          )}
          <ProfileSections profile={profile} viewerProfile={suggestion ? ownProfile : null} />
        </View>
      </ScrollView>
      {onSwipe && (
        <Footer style={styles.footer}>
          <Button
            label={t('discover.pass')}
            icon={X}
            variant="secondary"
            onPress={() => onSwipe('pass')}
            style={styles.button}
          />
          <Button
            label={t('discover.like')}
            icon={Heart}
            isIconFilled
            onPress={() => onSwipe('like')}
            style={styles.button}
          />
        </Footer>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: {
    gap: 12,
    marginTop: -radii.card,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  footer: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider },
  button: { flex: 1 },
}));
