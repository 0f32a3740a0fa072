import { isAnyOf } from '@reduxjs/toolkit';
import { Image } from 'react-native';
import { getMediaUrl } from '../../utils/mediaUrl';
import { isRankingChange, loadDeck, refillDeck, selectDeckCards } from '../deckSlice';
import { selectIsOnline } from '../deviceSlice';
import { profileHidden, profileSwiped } from '../events';
import { saveFilter } from '../filterSlice';
import { loadInboundLikes, loadMoreInboundLikes } from '../inboundLikesSlice';
import { selectIsReady } from '../sessionSlice';
import { sendQueuedWrite } from '../writeQueueSlice';
import { listenToChange, type StartListening } from './listen';

const PREFETCHED_CARD_COUNT = 10;

function addImagePrefetchListener(startListening: StartListening) {
  let requestedUrls = new Set<string>();

  listenToChange(
    startListening,
    state => (selectIsOnline(state) ? selectDeckCards(state) : null),
    (cards, { extra }) => {
      const { apiUrl } = extra.services.config;
      const urls = (cards ?? [])
        .slice(0, PREFETCHED_CARD_COUNT + 1)
        .flatMap(({ profile: { photoUrls, logoUrl } }) => [
          ...photoUrls.slice(0, 1).map(path => getMediaUrl(apiUrl, path, 'card')),
          ...(logoUrl === null ? [] : [getMediaUrl(apiUrl, logoUrl, 'thumbnail')]),
        ]);
      const newUrls = urls.filter(url => !requestedUrls.has(url));
      requestedUrls = new Set(urls);
      // A card whose prefetch failed loads its image when it is displayed.
      void Promise.allSettled(newUrls.map(url => Image.prefetch(url)));
    },
  );
}

export function addDiscoveryListeners(startListening: StartListening): void {
  addImagePrefetchListener(startListening);

  startListening({
    matcher: isAnyOf(loadDeck.fulfilled, refillDeck.fulfilled, profileSwiped, profileHidden),
    effect: (_action, { dispatch }) => {
      void dispatch(refillDeck());
    },
  });

  // An empty list cannot be scrolled, so nothing else would load its next page.
  startListening({
    matcher: isAnyOf(
      loadInboundLikes.fulfilled,
      loadMoreInboundLikes.fulfilled,
      profileSwiped,
      profileHidden,
    ),
    effect: (_action, { dispatch, getState }) => {
      if (getState().inboundLikes.suggestions.length === 0) {
        void dispatch(loadMoreInboundLikes());
      }
    },
  });

  startListening({
    matcher: isRankingChange,
    effect: (action, { dispatch, getOriginalState }) => {
      // A profile that goes live for the first time starts the lifecycle's own refresh.
      if (selectIsReady(getOriginalState())) {
        void dispatch(loadDeck({ isBlocking: saveFilter.fulfilled.match(action) }));
        void dispatch(loadInboundLikes({ isBlocking: false }));
      }
    },
  });

  // The like of a profile whose pass was undone awaits an answer again.
  startListening({
    actionCreator: sendQueuedWrite.fulfilled,
    effect: (action, { dispatch }) => {
      if (action.meta.arg.type === 'undoPass') {
        void dispatch(loadInboundLikes({ isBlocking: false }));
      }
    },
  });
}
