import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { selectInboundLikeCount, useAppSelector } from '../../store';
import { createThemedStyles, radii, SCREEN_MARGIN } from '../../theme';

type Props = {
  /** For a screen whose load failed, where a count of 0 may only mean that it is unknown. */
  isHiddenWithoutLikes?: boolean;
};

export function LikesEntry({ isHiddenWithoutLikes = false }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useAppSelector(selectInboundLikeCount);
  if (count === 0 && isHiddenWithoutLikes) {
    return null;
  }

  const summary = count === 0 ? t('matches.noLikes') : t('matches.likesWaiting', { count });
  return (
    <Touchable
      label={`${t('likes.title')}, ${summary}`}
      onPress={() => navigation.navigate('Likes')}
      style={styles.entry}
    >
      <View style={styles.heart}>
        <Icon icon={Heart} size={20} color="primaryText" isFilled={count > 0} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('likes.title')}</AppText>
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
      </View>
      <CountBadge count={count} />
      <Icon icon={ChevronRight} size={20} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
    padding: 12,
    borderRadius: radii.box,
    backgroundColor: colors.primaryTint,
  },
  heart: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, marginLeft: 4 },
}));
