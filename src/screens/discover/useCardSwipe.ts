import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SwipeDecision } from '../../api/generated/schema';
import { useServices } from '../../services/ServicesContext';
import { COMMIT_DISTANCE, getReleaseDecision } from './swipeMotion';

type Options = {
  isEnabled: boolean;
  /** A restored card enters from the left, where it left. */
  isRestored: boolean;
  testID: string;
  /** Called once, when the card has left the screen. */
  onExit: (decision: SwipeDecision) => void;
};

const MAX_ROTATION_DEGREES = 12;
const EXIT_DISTANCE_RATIO = 1.3;
const EXIT_TIMING = {
  duration: 300,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};
const RETURN_SPRING = { duration: 350, dampingRatio: 0.8 };

/** Moves a card on the UI thread, so that a drag causes no React render. */
export function useCardSwipe({ isEnabled, isRestored, testID, onExit }: Options) {
  const { playThreshold } = useServices().haptics;
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const offsetX = useSharedValue(isRestored ? -width : 0);
  const offsetY = useSharedValue(0);
  const opacity = useSharedValue(1);
  const isExiting = useSharedValue(false);

  useEffect(() => {
    if (isRestored && !isExiting.get()) {
      offsetX.set(withSpring(0, RETURN_SPRING));
    }
  }, [isRestored, isExiting, offsetX]);

  function startExit(decision: SwipeDecision) {
    'worklet';
    if (isExiting.get()) {
      return;
    }
    isExiting.set(true);
    const finishExit = () => {
      'worklet';
      scheduleOnRN(onExit, decision);
    };
    if (isMotionReduced) {
      opacity.set(withTiming(0, EXIT_TIMING, finishExit));
    } else {
      const direction = decision === 'like' ? 1 : -1;
      offsetX.set(withTiming(direction * width * EXIT_DISTANCE_RATIO, EXIT_TIMING, finishExit));
    }
  }

  const panGesture = usePanGesture({
    enabled: isEnabled,
    testID,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      if (isExiting.get()) {
        return;
      }
      if (Math.abs(offsetX.get()) <= COMMIT_DISTANCE && Math.abs(translationX) > COMMIT_DISTANCE) {
        scheduleOnRN(playThreshold);
      }
      offsetX.set(translationX);
      offsetY.set(translationY);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const decision = canceled ? null : getReleaseDecision(translationX, velocityX);
      if (decision !== null) {
        startExit(decision);
      } else if (!isExiting.get()) {
        offsetX.set(withSpring(0, RETURN_SPRING));
        offsetY.set(withSpring(0, RETURN_SPRING));
      }
    },
  });

  const swipeStyle = useAnimatedStyle(() => {
    const maxRotation = isMotionReduced ? 0 : MAX_ROTATION_DEGREES;
    const rotation = interpolate(
      offsetX.get(),
      [-width / 2, width / 2],
      [-maxRotation, maxRotation],
      'clamp',
    );
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { rotate: `${rotation}deg` },
      ],
    };
  });

  return { offsetX, panGesture, startExit, swipeStyle };
}
