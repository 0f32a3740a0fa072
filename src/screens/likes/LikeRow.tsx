import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Suggestion, SwipeDecision } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { FitBadge } from '../../components/FitBadge';
import { IconButton } from '../../components/IconButton';
import { ProfileHeading } from '../../components/ProfileHeading';
import { ProfilePhoto } from '../../components/ProfilePhoto';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii } from '../../theme';
import { formatFunding, formatStages } from '../../utils/formatProfile';

type Props = {
  suggestion: Suggestion;
  onOpen: (profileId: string) => void;
  onSwipe: (profileId: string, decision: SwipeDecision) => void;
};

export const LikeRow = memo(function LikeRowContent({ suggestion, onOpen, onSwipe }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { profile, score } = suggestion;
  const { id, name, startup, investor } = profile;
  const stages = startup ? [startup.stage] : (investor?.stages ?? []);
  return (
    <View style={styles.card}>
      <Touchable label={`${name}, ${t('profile.fit', { score })}`} onPress={() => onOpen(id)}>
        <ProfilePhoto profile={profile} coverLogoSize={64} style={styles.photo} />
        <View style={styles.badge}>
          <FitBadge score={score} />
        </View>
        <View style={styles.body}>
          <ProfileHeading profile={profile} logoSize={44} isTruncated />
          <AppText variant="detail" numberOfLines={3}>
            {profile.tagline}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.facts}>
          <AppText variant="label">{formatFunding(t, profile)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatStages(t, stages)}
          </AppText>
        </View>
        <IconButton
          icon={X}
          label={t('likes.pass', { name })}
          variant="outlined"
          onPress={() => onSwipe(id, 'pass')}
        />
        <IconButton
          icon={Heart}
          label={t('likes.like', { name })}
          variant="primary"
          isIconFilled
          onPress={() => onSwipe(id, 'like')}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    marginBottom: 16,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  photo: { height: 132 },
  badge: { position: 'absolute', top: 12, left: 12 },
  body: { gap: 8, padding: 14, paddingBottom: 10 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  facts: { flex: 1 },
}));
