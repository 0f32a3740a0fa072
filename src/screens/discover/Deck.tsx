import { type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Industry, Suggestion, SwipeDecision } from '../../api/generated/schema';
import { SwipeCard, type SwipeCardHandle, type TopCardDrag } from './SwipeCard';

type Props = {
  topCard: Suggestion;
  nextCard: Suggestion | undefined;
  ownIndustries: Industry[];
  topCardRef: Ref<SwipeCardHandle>;
  onSwipe: (profileId: string, decision: SwipeDecision) => void;
  onOpen: (profileId: string) => void;
};

export function Deck({ topCard, nextCard, ownIndustries, topCardRef, onSwipe, onOpen }: Props) {
  const topCardDrag = useSharedValue<TopCardDrag>({ profileId: null, distance: 0 });
  const [swipedIds, setSwipedIds] = useState<string[]>([]);

  function handleSwipe(profileId: string, decision: SwipeDecision) {
    setSwipedIds(ids => [...ids, profileId]);
    onSwipe(profileId, decision);
  }

  // The next card keeps its key when it becomes the top card, so its image stays loaded.
  const cardsBackToFront = nextCard ? [nextCard, topCard] : [topCard];
  return (
    <View style={styles.deck}>
      {cardsBackToFront.map(card => (
        <SwipeCard
          key={card.profile.id}
          ref={card === topCard ? topCardRef : undefined}
          suggestion={card}
          ownIndustries={ownIndustries}
          topProfileId={topCard.profile.id}
          topCardDrag={topCardDrag}
          isRestored={swipedIds.includes(card.profile.id)}
          onSwipe={handleSwipe}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1 },
});
