import { useTranslation } from 'react-i18next';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { SwipeDecision } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { createThemedStyles, radii } from '../../theme';
import { COMMIT_DISTANCE } from './swipeMotion';

type Props = {
  decision: SwipeDecision;
  offsetX: SharedValue<number>;
};

const FADE_START_DISTANCE = 16;

export function SwipeStamp({ decision, offsetX }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLike = decision === 'like';
  const fadeStyle = useAnimatedStyle(() => {
    const distance = isLike ? offsetX.get() : -offsetX.get();
    return {
      opacity: interpolate(distance, [FADE_START_DISTANCE, COMMIT_DISTANCE], [0, 1], 'clamp'),
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[decision], fadeStyle]}>
      <AppText
        variant="title"
        color={isLike ? 'brand' : 'onPhotoControl'}
        allowFontScaling={false}
        style={styles.text}
      >
        {t(isLike ? 'discover.likeStamp' : 'discover.passStamp')}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stamp: {
    position: 'absolute',
    top: 68,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 3,
    borderRadius: radii.input,
    backgroundColor: colors.photoControl,
  },
  like: { left: 24, borderColor: colors.brand, transform: [{ rotate: '-14deg' }] },
  pass: { right: 24, borderColor: colors.onPhotoControl, transform: [{ rotate: '14deg' }] },
  text: { letterSpacing: 1.5 },
}));
