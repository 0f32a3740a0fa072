import { useFocusEffect, useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Telescope from 'lucide-react-native/icons/telescope';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import {
  openDeck,
  selectCanUndoPass,
  selectDeckCards,
  selectDeckStatus,
  selectOwnProfile,
  swipeProfile,
  undoLastPass,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { FiltersSheet } from '../filters/FiltersSheet';
import { MatchCelebration } from '../overlays/MatchCelebration';
import { Deck } from './Deck';
import { DeckActions } from './DeckActions';
import { DeckSkeleton } from './DeckSkeleton';
import { DiscoverBanners } from './DiscoverBanners';
import { DiscoverHeader } from './DiscoverHeader';
import type { SwipeCardHandle } from './SwipeCard';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const topCard = useAppSelector(state => selectDeckCards(state)[0]);
  const nextCard = useAppSelector(state => selectDeckCards(state)[1]);
  const status = useAppSelector(selectDeckStatus);
  const canUndo = useAppSelector(selectCanUndoPass);
  const ownProfile = useAppSelector(selectOwnProfile);
  const topCardRef = useRef<SwipeCardHandle>(null);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);

  const loadDeck = useCallback(() => {
    void dispatch(openDeck());
  }, [dispatch]);
  useFocusEffect(loadDeck);

  function openFilters() {
    setAreFiltersOpen(true);
  }

  function openProfile(profileId: string) {
    navigation.navigate('ProfileDetail', { profileId, source: 'discover' });
  }

  function renderContent() {
    if (topCard && ownProfile) {
      return (
        <Deck
          topCard={topCard}
          nextCard={nextCard}
          ownIndustries={ownProfile.industries}
          topCardRef={topCardRef}
          onSwipe={(toId, decision) => dispatch(swipeProfile({ toId, decision }))}
          onOpen={openProfile}
        />
      );
    }
    if (status === 'failed' || status === 'offline') {
      return <LoadFailure isOffline={status === 'offline'} onRetry={loadDeck} />;
    }
    if (status === 'empty') {
      return (
        <StateView
          icon={Telescope}
          title={t('discover.emptyTitle')}
          message={t('discover.emptyMessage')}
          action={{
            label: t('discover.openFilters'),
            icon: SlidersHorizontal,
            onPress: openFilters,
          }}
        />
      );
    }
    return <DeckSkeleton />;
  }

  return (
    <Screen style={styles.screen}>
      <DiscoverHeader onOpenFilters={openFilters} />
      <View style={styles.content}>
        <DiscoverBanners hasCards={topCard !== undefined} />
        {renderContent()}
      </View>
      {(topCard || canUndo || status === 'loading') && (
        <DeckActions
          hasCard={topCard !== undefined}
          canUndo={canUndo}
          onSwipe={decision => topCardRef.current?.swipe(decision)}
          onUndo={() => dispatch(undoLastPass())}
          onOpen={() => topCard && openProfile(topCard.profile.id)}
        />
      )}
      {areFiltersOpen ? (
        <FiltersSheet onDismissed={() => setAreFiltersOpen(false)} />
      ) : (
        <MatchCelebration />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  content: { flex: 1, zIndex: 1, gap: 8, paddingHorizontal: 16 },
});
