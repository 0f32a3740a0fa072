import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, useColors } from '../theme';

type Props = PropsWithChildren<{
  style?: StyleProp<ViewStyle>;
}>;

type BlockProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** Pulses its `SkeletonBlock` children, and announces that content is loading. */
export function Skeleton({ style, children }: Props) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height, radius = radii.small, style }: BlockProps) {
  const colors = useColors();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}
