import { Image } from 'react-native';
import {
  createFakeBackend,
  delayResponse,
  neverRespond,
  refuseRequest,
  respondInSequence,
  servePages,
} from '../../test/fakeBackend';
import { buildOwnProfile, buildSuggestions } from '../../test/fixtures';
import { advanceTime, createTestApp, restartApp, setOnline } from '../../test/testApp';
import {
  joinCommunity,
  openDeck,
  openProfile,
  reportProfile,
  saveFilter,
  saveProfile,
  selectCanUndoPass,
  selectDeckCards,
  selectDeckStatus,
  selectInboundLikeCount,
  selectProfileStatus,
  selectQueuedSwipeCount,
  selectSuggestion,
  selectWaitingPhase,
  swipeProfile,
  toProfileInput,
  undoLastPass,
} from '.';

const MANY_IDS = Array.from({ length: 250 }, (_, index) => `card-${index}`);

const serveDeck = profileIds => servePages('suggestions', buildSuggestions(profileIds));

function startWithDeck(profileIds) {
  const backend = createFakeBackend();
  backend.on('GET /discover', serveDeck(profileIds));
  return createTestApp({ backend });
}

function passProfiles({ store }, profileIds) {
  profileIds.forEach(toId => store.dispatch(swipeProfile({ toId, decision: 'pass' })));
}

function getCardIds({ store }) {
  return selectDeckCards(store.getState()).map(({ profile }) => profile.id);
}

function getSwipedIds({ backend }) {
  return backend.getRequests('POST /swipes').map(({ body }) => body.toId);
}

beforeEach(() => jest.useFakeTimers());

describe('prefetch', () => {
  test('the deck fills up to 100 cards', async () => {
    expect(getCardIds(await startWithDeck(MANY_IDS))).toEqual(MANY_IDS.slice(0, 100));
  });

  test('with 5 s of latency, a swipe per second never empties the deck', async () => {
    const app = await startWithDeck(MANY_IDS);
    app.backend.on('GET /discover', delayResponse(5_000, serveDeck(MANY_IDS)));

    for (const profileId of MANY_IDS) {
      expect(getCardIds(app)[0]).toBe(profileId);
      passProfiles(app, [profileId]);
      await advanceTime(1_000);
    }

    expect(selectDeckStatus(app.store.getState())).toBe('empty');
  });

  test('the lead images of the top card and the next 10 are requested once', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

    await startWithDeck(MANY_IDS);

    const urls = prefetch.mock.calls.flat();
    expect(urls.filter(url => url.endsWith('size=card'))).toEqual(
      MANY_IDS.slice(0, 11).map(id => `http://api.test/media/${id}?size=card`),
    );
  });
});

describe('status without cards', () => {
  test('a failed load is not an exhausted deck', async () => {
    const app = await startWithDeck([]);
    app.backend.on('GET /discover', refuseRequest(500, 'internal'));

    app.store.dispatch(openDeck());
    await advanceTime(0);

    expect(selectDeckStatus(app.store.getState())).toBe('failed');
  });

  test('offline is not an exhausted deck', async () => {
    const app = await startWithDeck(['A']);
    await setOnline(app, false);

    passProfiles(app, ['A']);

    expect(selectDeckStatus(app.store.getState())).toBe('offline');
  });
});

describe('swipes', () => {
  test('a second swipe on the same card is ignored', async () => {
    const app = await startWithDeck(['A', 'B']);

    app.store.dispatch(swipeProfile({ toId: 'A', decision: 'like' }));
    app.store.dispatch(swipeProfile({ toId: 'A', decision: 'like' }));
    await advanceTime(0);

    expect(getSwipedIds(app)).toEqual(['A']);
    expect(getCardIds(app)).toEqual(['B']);
  });

  test('offline passes neither return nor wait behind a deleted target', async () => {
    const app = await startWithDeck(['A', 'B', 'C', 'D']);
    await setOnline(app, false);
    passProfiles(app, ['A', 'B', 'C']);
    const stored = { match: null };
    app.backend.on(
      'POST /swipes',
      delayResponse(100, respondInSequence(stored, refuseRequest(404, 'not_found'), stored)),
    );

    await setOnline(app, true);
    expect(getCardIds(app)).toEqual(['D']);

    await advanceTime(300);
    expect(getSwipedIds(app)).toEqual(['A', 'B', 'C']);
    expect(selectQueuedSwipeCount(app.store.getState())).toBe(0);
  });

  test('after a restart, a page computed before the queue was sent returns no card', async () => {
    const offlineApp = await startWithDeck(['A', 'B']);
    await setOnline(offlineApp, false);
    passProfiles(offlineApp, ['A']);
    offlineApp.backend.on('GET /discover', delayResponse(1_000, serveDeck(['A', 'B'])));

    const app = await restartApp(offlineApp);
    await advanceTime(1_000);

    expect(getSwipedIds(app)).toEqual(['A']);
    expect(getCardIds(app)).toEqual(['B']);
  });

  test.each([
    [500, 'internal'],
    [429, 'rate_limited'],
  ])('a %i is retried before the next swipe is sent', async (status, code) => {
    const app = await startWithDeck(['A', 'B']);
    app.backend.on('POST /swipes', respondInSequence(refuseRequest(status, code), { match: null }));

    passProfiles(app, ['A', 'B']);
    await advanceTime(1_000);

    expect(getSwipedIds(app)).toEqual(['A', 'A', 'B']);
  });

  test('a slow swipe does not open the waiting dialog', async () => {
    const app = await startWithDeck(['A']);
    app.backend.on('POST /swipes', neverRespond);

    passProfiles(app, ['A']);
    await advanceTime(5_000);

    expect(selectWaitingPhase(app.store.getState())).toBe('hidden');
  });

  test('a swipe answers an inbound like', async () => {
    const backend = createFakeBackend();
    backend.on('GET /likes', servePages('suggestions', buildSuggestions(['A']), { totalCount: 1 }));
    const app = await createTestApp({ backend });
    expect(selectInboundLikeCount(app.store.getState())).toBe(1);

    passProfiles(app, ['A']);

    expect(selectInboundLikeCount(app.store.getState())).toBe(0);
  });
});

describe('undo', () => {
  test('offline, it restores the last pass and withdraws it from the queue', async () => {
    const app = await startWithDeck(['A', 'B', 'C']);
    await setOnline(app, false);
    passProfiles(app, ['A', 'B']);

    app.store.dispatch(undoLastPass());
    await setOnline(app, true);

    expect(getCardIds(app)).toEqual(['B', 'C']);
    expect(getSwipedIds(app)).toEqual(['A']);
  });

  test('the card stays when a page without it arrives before the undo is stored', async () => {
    const app = await startWithDeck(['A', 'B']);
    passProfiles(app, ['A']);
    await advanceTime(0);
    await setOnline(app, false);
    app.store.dispatch(undoLastPass());
    app.backend.on('GET /discover', serveDeck(['B']));

    await setOnline(app, true);

    expect(app.backend.getRequests('DELETE /swipes/A')).toHaveLength(1);
    expect(getCardIds(app)).toEqual(['A', 'B']);
  });

  test('a like cannot be undone', async () => {
    const { store } = await startWithDeck(['A']);

    store.dispatch(swipeProfile({ toId: 'A', decision: 'like' }));

    expect(selectCanUndoPass(store.getState())).toBe(false);
  });
});

describe('reload', () => {
  test.each([
    ['filter', () => saveFilter({ stages: ['seed'] })],
    ['profile', () => saveProfile(toProfileInput(buildOwnProfile()))],
    ['community', () => joinCommunity({ code: 'ALPHA1' })],
  ])('a %s change replaces the deck', async (_, createAction) => {
    const app = await startWithDeck(['A', 'B']);
    app.backend.on('POST /communities/join', { id: 'alpha', name: 'Alpha Batch' });
    app.backend.on('GET /discover', serveDeck(['C', 'A']));

    await app.store.dispatch(createAction()).unwrap();
    await advanceTime(0);

    expect(getCardIds(app)).toEqual(['C', 'A']);
  });

  test('a late page of the previous filter is discarded', async () => {
    const app = await startWithDeck([]);
    app.backend.on(
      'GET /discover',
      respondInSequence(delayResponse(1_000, serveDeck(['A'])), serveDeck(['B'])),
    );
    app.store.dispatch(openDeck());
    await advanceTime(0);

    await app.store.dispatch(saveFilter({ stages: ['seed'] }));
    await advanceTime(1_000);

    expect(getCardIds(app)).toEqual(['B']);
  });

  test('a refresh keeps the displayed card on top and drops withdrawn ones', async () => {
    const app = await startWithDeck(['A', 'B']);
    app.backend.on('GET /discover', serveDeck(['C', 'A']));

    expect(getCardIds(await restartApp(app))).toEqual(['A', 'C']);
  });
});

test('a report made offline hides the profile and replaces a queued like', async () => {
  const app = await startWithDeck(['A', 'B']);
  await setOnline(app, false);
  app.store.dispatch(swipeProfile({ toId: 'A', decision: 'like' }));

  app.store.dispatch(reportProfile({ targetId: 'A', reason: 'spam' }));
  await setOnline(app, true);

  expect(getCardIds(app)).toEqual(['B']);
  expect(getSwipedIds(app)).toEqual([]);
  expect(app.backend.getRequests('POST /reports')[0].body).toEqual({
    targetId: 'A',
    reason: 'spam',
  });
});

describe('viewed profiles', () => {
  test('an opened profile stays available offline after its swipe', async () => {
    const app = await startWithDeck(['A']);
    await setOnline(app, false);
    app.store.dispatch(openProfile('A'));

    passProfiles(app, ['A']);

    expect(selectSuggestion(app.store.getState(), 'A').profile.id).toBe('A');
  });

  test('a 404 marks a cached profile as unavailable', async () => {
    const { store } = await startWithDeck(['A']);

    store.dispatch(openProfile('A'));
    await advanceTime(0);

    expect(selectProfileStatus(store.getState(), 'A')).toBe('empty');
  });
});
