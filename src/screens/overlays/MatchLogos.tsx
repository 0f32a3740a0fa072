import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Profile } from '../../api/generated/schema';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { RingBackdrop } from '../../components/RingBackdrop';
import { createThemedStyles, radii, shadows, useColors } from '../../theme';

type Member = Pick<Profile, 'name' | 'logoUrl'>;

type Props = {
  left: Member;
  right: Member;
};

type LogoProps = {
  member: Member;
  /** -1 for the left logo, 1 for the right one. */
  direction: -1 | 1;
  size: number;
  progress: SharedValue<number>;
};

const MAX_HEIGHT = 250;
const START_OFFSET_X = 110;
const TILT_DEGREES = 10;

/** The two logos spring together over the brand gradient. */
export function MatchLogos({ left, right }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const height = Math.min(useWindowDimensions().height * 0.29, MAX_HEIGHT);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(120, withSpring(1, { duration: 600, dampingRatio: 0.6 })));
  }, [progress]);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  return (
    <View aria-hidden style={[styles.banner, { height }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="match" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brandBright} />
            <Stop offset="0.5" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.brandDeep} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#match)" />
      </Svg>
      <RingBackdrop />
      <View style={styles.logos}>
        <SpringLogo member={left} direction={-1} size={height * 0.46} progress={progress} />
        <SpringLogo member={right} direction={1} size={height * 0.46} progress={progress} />
      </View>
      <Animated.View style={[styles.heart, heartStyle]}>
        <Icon icon={Heart} color="brand" isFilled />
      </Animated.View>
    </View>
  );
}

function SpringLogo({ member, direction, size, progress }: LogoProps) {
  const styles = useStyles();
  const springStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction * (1 - progress.get()) * START_OFFSET_X },
      { rotate: `${direction * progress.get() * TILT_DEGREES}deg` },
    ],
  }));
  return (
    <Animated.View style={springStyle}>
      <Logo name={member.name} logoUrl={member.logoUrl} size={size} style={styles.logo} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  logos: { flexDirection: 'row', marginTop: 16 },
  logo: {
    marginHorizontal: -2,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    boxShadow: shadows.card,
  },
  heart: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -26,
    borderRadius: radii.round,
    backgroundColor: colors.photoControl,
    boxShadow: shadows.control,
  },
}));
