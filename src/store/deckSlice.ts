import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { Suggestion, SuggestionPage } from '../api/generated/schema';
import { joinCommunity, leaveCommunity } from './communitiesSlice';
import { passUndone, profileHidden, profileSwiped } from './events';
import { saveFilter } from './filterSlice';
import {
  failLoad,
  finishLoad,
  getContentStatus,
  idleLoad,
  startLoad,
  type LoadOptions,
  type LoadState,
} from './loadState';
import { saveProfile } from './ownProfileSlice';
import type { RootState } from './rootReducer';
import {
  appendNewSuggestions,
  findSuggestion,
  omitAnsweredSuggestions,
  omitSuggestion,
} from './suggestions';
import { createApiThunk, type AppThunk } from './thunks';

export const DECK_CAPACITY = 100;
/** The first page of an empty deck is small, so that it arrives soon on a slow network. */
const FIRST_PAGE_SIZE = 20;
const REFILL_THRESHOLD = 80;
const UNDO_DEPTH = 20;

type DeckState = {
  /** Top card first. */
  cards: Suggestion[];
  /** The cards that an undo brings back, latest pass first. */
  passedCards: Suggestion[];
  /** Cards that an undo brought back. The server omits them until it has received the undo. */
  restoredProfileIds: string[];
  nextCursor: string | null;
  isLastPageLoaded: boolean;
  hasSeenLikeNotice: boolean;
  load: LoadState;
};

const initialState: DeckState = {
  cards: [],
  passedCards: [],
  restoredProfileIds: [],
  nextCursor: null,
  isLastPageLoaded: false,
  hasSeenLikeNotice: false,
  load: idleLoad,
};

/** Loads the deck from its top, and replaces the cached cards. */
export const loadDeck = createApiThunk(
  'deck/load',
  async (options: LoadOptions, { getState, extra: { api } }): Promise<SuggestionPage> => {
    const limit = getState().deck.cards.length === 0 ? FIRST_PAGE_SIZE : DECK_CAPACITY;
    const page = await api.discovery.listSuggestions({ limit }, options);
    return { ...page, suggestions: omitAnsweredSuggestions(getState(), page.suggestions) };
  },
);

export const refillDeck = createApiThunk(
  'deck/refill',
  async (_: void, { getState, extra: { api } }): Promise<SuggestionPage> => {
    const { cards, nextCursor } = getState().deck;
    const query = { limit: DECK_CAPACITY - cards.length, cursor: nextCursor ?? undefined };
    const page = await api.discovery.listSuggestions(query);
    return { ...page, suggestions: omitAnsweredSuggestions(getState(), page.suggestions) };
  },
  ({ deck, device }) =>
    device.isOnline &&
    deck.load.status !== 'loading' &&
    !deck.isLastPageLoaded &&
    deck.cards.length <= REFILL_THRESHOLD,
);

/** Loads the deck, as a blocking call, unless there are cards to show. */
export function openDeck(): AppThunk {
  return (dispatch, getState) => {
    if (getState().deck.cards.length === 0) {
      void dispatch(loadDeck({ isBlocking: true }));
    }
  };
}

/** Matches the writes that change which profiles are suggested, or their scores. */
export const isRankingChange = isAnyOf(
  saveFilter.fulfilled,
  saveProfile.fulfilled,
  joinCommunity.fulfilled,
  leaveCommunity.fulfilled,
);

function appendPage(state: DeckState, page: SuggestionPage) {
  state.cards = appendNewSuggestions(state.cards, page.suggestions);
  state.nextCursor = page.nextCursor;
  state.isLastPageLoaded = page.nextCursor === null;
}

function removeCard(state: DeckState, profileId: string) {
  state.cards = omitSuggestion(state.cards, profileId);
  state.passedCards = omitSuggestion(state.passedCards, profileId);
  state.restoredProfileIds = state.restoredProfileIds.filter(id => id !== profileId);
}

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    likeNoticeSeen(state) {
      state.hasSeenLikeNotice = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadDeck.pending, startLoad)
      .addCase(loadDeck.rejected, failLoad)
      .addCase(loadDeck.fulfilled, (state, action) => {
        if (!finishLoad(state, action)) {
          return;
        }
        // The card that the member is looking at stays on top while it is still suggested.
        state.cards = state.cards.flatMap((card, index) => {
          const freshCard = findSuggestion(action.payload.suggestions, card.profile.id);
          if (state.restoredProfileIds.includes(card.profile.id)) {
            return freshCard ?? card;
          }
          return index === 0 && freshCard ? freshCard : [];
        });
        appendPage(state, action.payload);
      })
      .addCase(refillDeck.pending, startLoad)
      .addCase(refillDeck.rejected, failLoad)
      .addCase(refillDeck.fulfilled, (state, action) => {
        if (finishLoad(state, action)) {
          appendPage(state, action.payload);
        }
      })
      .addCase(profileSwiped, (state, { payload: { toId, decision } }) => {
        const card = findSuggestion(state.cards, toId);
        removeCard(state, toId);
        if (card && decision === 'pass') {
          state.passedCards = [card, ...state.passedCards].slice(0, UNDO_DEPTH);
        }
      })
      .addCase(passUndone, (state, { payload: profileId }) => {
        const card = findSuggestion(state.passedCards, profileId);
        if (card) {
          removeCard(state, profileId);
          state.cards.unshift(card);
          state.restoredProfileIds.push(profileId);
        }
      })
      .addCase(profileHidden, (state, action) => removeCard(state, action.payload))
      .addMatcher(isRankingChange, ({ hasSeenLikeNotice }) => ({
        ...initialState,
        hasSeenLikeNotice,
      })),
});

export const { likeNoticeSeen } = deckSlice.actions;

export const selectDeckCards = (state: RootState) => state.deck.cards;
export const selectCanUndoPass = (state: RootState) => state.deck.passedCards.length > 0;
export const selectHasSeenLikeNotice = (state: RootState) => state.deck.hasSeenLikeNotice;

export function selectDeckStatus({ deck, device }: RootState) {
  return getContentStatus({
    hasItems: deck.cards.length > 0,
    isComplete: deck.isLastPageLoaded,
    load: deck.load,
    isOnline: device.isOnline,
  });
}
