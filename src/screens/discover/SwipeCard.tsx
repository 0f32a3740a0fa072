import { type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Industry, Suggestion, SwipeDecision } from '../../api/generated/schema';
import { listProfileFacts } from '../../components/ProfileFacts';
import { createThemedStyles, radii, shadows } from '../../theme';
import { CardFace } from './CardFace';
import { COMMIT_DISTANCE } from './swipeMotion';
import { SwipeStamp } from './SwipeStamp';
import { useCardSwipe } from './useCardSwipe';

export type SwipeCardHandle = {
  swipe(decision: SwipeDecision): void;
};

/** How far the top card has moved. The id keeps a new top card from inheriting the distance. */
export type TopCardDrag = { profileId: string | null; distance: number };

type Props = {
  suggestion: Suggestion;
  ownIndustries: Industry[];
  topProfileId: string;
  topCardDrag: SharedValue<TopCardDrag>;
  isRestored: boolean;
  onSwipe: (profileId: string, decision: SwipeDecision) => void;
  onOpen: (profileId: string) => void;
  ref?: Ref<SwipeCardHandle>;
};

const BACK_CARD_SCALE = 0.96;
const BACK_CARD_OFFSET_Y = 18;
const PRESSED_SCALE = 0.99;
const MAX_TAP_DISTANCE = 10;

export function SwipeCard({
  suggestion,
  ownIndustries,
  topProfileId,
  topCardDrag,
  isRestored,
  onSwipe,
  onOpen,
  ref,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: profileId, name, tagline, industries } = suggestion.profile;
  const isTop = profileId === topProfileId;
  const isPressed = useSharedValue(false);

  const { offsetX, panGesture, startExit, swipeStyle } = useCardSwipe({
    isEnabled: isTop,
    isRestored,
    testID: `card-pan-${profileId}`,
    onExit: decision => onSwipe(profileId, decision),
  });
  useImperativeHandle(ref, () => ({ swipe: startExit }));

  const tapGesture = useTapGesture({
    enabled: isTop,
    maxDistance: MAX_TAP_DISTANCE,
    onBegin: () => {
      'worklet';
      isPressed.set(true);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onOpen, profileId);
    },
    onFinalize: () => {
      'worklet';
      isPressed.set(false);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  useAnimatedReaction(
    () => Math.abs(offsetX.get()),
    distance => {
      if (isTop) {
        topCardDrag.set({ profileId, distance });
      }
    },
  );

  const depthStyle = useAnimatedStyle(() => {
    if (isTop) {
      return { transform: [{ translateY: 0 }, { scale: isPressed.get() ? PRESSED_SCALE : 1 }] };
    }
    const drag = topCardDrag.get();
    const distance = drag.profileId === topProfileId ? drag.distance : 0;
    const depth = interpolate(distance, [0, 2 * COMMIT_DISTANCE], [1, 0], 'clamp');
    return {
      transform: [
        { translateY: depth * BACK_CARD_OFFSET_Y },
        { scale: 1 - depth * (1 - BACK_CARD_SCALE) },
      ],
    };
  });

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'like' || actionName === 'pass') {
      startExit(actionName);
    } else {
      onOpen(profileId);
    }
  }

  const label = [
    name,
    t('profile.fit', { score: suggestion.score }),
    tagline,
    ...listProfileFacts(t, suggestion).map(fact => `${fact.label} ${fact.value}`),
    ...industries.map(industry => t(`enums.industry.${industry}`)),
  ].join(', ');

  return (
    <Animated.View aria-hidden={!isTop} style={[styles.layer, depthStyle]}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID={isTop ? 'top-card' : undefined}
          accessible={isTop}
          role="group"
          aria-label={label}
          accessibilityActions={[
            { name: 'activate', label: t('discover.details') },
            { name: 'like', label: t('discover.like') },
            { name: 'pass', label: t('discover.pass') },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.card, swipeStyle]}
        >
          <CardFace suggestion={suggestion} ownIndustries={ownIndustries} />
          <SwipeStamp decision="like" offsetX={offsetX} />
          <SwipeStamp decision="pass" offsetX={offsetX} />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { position: 'absolute', inset: 0 },
  card: {
    flex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.cardEdge}, ${shadows.card}`,
  },
}));
