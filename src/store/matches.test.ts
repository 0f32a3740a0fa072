import {
  createFakeBackend,
  delayResponse,
  refuseRequest,
  respondInSequence,
  serveMatches,
  servePages,
} from '../../test/fakeBackend';
import {
  buildMatch,
  buildMatches,
  buildMessage,
  buildPartner,
  MATCH_ID,
  PARTNER_ID,
} from '../../test/fixtures';
import {
  advanceTime,
  createTestApp,
  restartApp,
  sendServerFrame,
  setOnline,
} from '../../test/testApp';
import {
  announcementDismissed,
  loadMatches,
  loadMoreMatches,
  markMatchSeen,
  searchMatches,
  selectCelebratedMatch,
  selectFoundMatches,
  selectListedMatches,
  selectMatchBadgeCount,
  selectMatchNotice,
  swipeProfile,
  unmatch,
} from '.';

const NEW_MATCH = buildMatch({ isSeen: false });
const BACKGROUND = { isBlocking: false };

function startWithMatches(matches) {
  const backend = createFakeBackend();
  serveMatches(backend, matches);
  return createTestApp({ backend });
}

/** 120 unopened matches, of which the first page holds 50. */
function startWithThreePages() {
  const backend = createFakeBackend();
  const matches = buildMatches(120, { isSeen: false });
  backend.on('GET /matches', servePages('matches', matches, { badgeCount: 120 }));
  return createTestApp({ backend });
}

function getListedIds({ store }) {
  return selectListedMatches(store.getState()).map(({ id }) => id);
}

beforeEach(() => jest.useFakeTimers());

describe('list', () => {
  test('a message moves its match to the top', async () => {
    const [first, second] = buildMatches(2);
    const app = await startWithMatches([first, second]);

    sendServerFrame(app, 'message.new', buildMessage({ matchId: second.id }));

    expect(getListedIds(app)).toEqual([second.id, first.id]);
  });

  test('a match that ended while the app was offline disappears', async () => {
    const app = await startWithMatches([buildMatch()]);
    await setOnline(app, false);
    serveMatches(app.backend, []);
    app.backend.on(`GET /matches/${MATCH_ID}`, refuseRequest(404, 'not_found'));

    await setOnline(app, true);

    expect(getListedIds(app)).toEqual([]);
  });

  test('a page computed before a match was made does not remove it', async () => {
    const app = await startWithMatches([]);
    app.backend.on(
      'GET /matches',
      delayResponse(1_000, servePages('matches', [], { badgeCount: 0 })),
    );
    void app.store.dispatch(loadMatches(BACKGROUND));

    sendServerFrame(app, 'match.new', NEW_MATCH);
    await advanceTime(1_000);

    expect(getListedIds(app)).toEqual([MATCH_ID]);
  });

  test("a page computed before the partner's deletion does not restore the partner", async () => {
    const app = await startWithMatches([buildMatch()]);
    const partner = buildPartner({ name: '', logoUrl: null, status: 'deleted' });
    const page = servePages('matches', [buildMatch()], { badgeCount: 0 });
    app.backend.on('GET /matches', delayResponse(1_000, page));
    void app.store.dispatch(loadMatches(BACKGROUND));

    sendServerFrame(app, 'match.updated', buildMatch({ partner }));
    await advanceTime(1_000);

    expect(selectListedMatches(app.store.getState())[0].partner).toEqual(partner);
  });

  test('an unmatch made offline stays in effect until it is sent, across a restart', async () => {
    const offlineApp = await startWithMatches([buildMatch()]);
    await setOnline(offlineApp, false);
    offlineApp.store.dispatch(unmatch(MATCH_ID));

    const app = await restartApp(offlineApp);

    expect(getListedIds(app)).toEqual([]);
    expect(app.backend.getRequests(`POST /matches/${MATCH_ID}/unmatch`)).toHaveLength(1);
  });

  test('a background refresh keeps the pages that are loaded', async () => {
    const app = await startWithThreePages();
    await app.store.dispatch(loadMoreMatches());

    await app.store.dispatch(loadMatches(BACKGROUND));
    await app.store.dispatch(loadMoreMatches());

    expect(getListedIds(app)).toHaveLength(120);
  });

  test('a failed load is retried', async () => {
    const app = await startWithMatches([]);
    const page = servePages('matches', [buildMatch()], { badgeCount: 0 });
    app.backend.on('GET /matches', respondInSequence(refuseRequest(503, 'unavailable'), page));

    await app.store.dispatch(loadMatches(BACKGROUND));
    await advanceTime(1_000);

    expect(getListedIds(app)).toEqual([MATCH_ID]);
  });

  test('a search finds a match beyond the loaded pages without listing it', async () => {
    const app = await startWithThreePages();
    const oldMatch = buildMatches(120).at(-1);
    app.backend.on('GET /matches', { matches: [oldMatch], badgeCount: 120, nextCursor: null });

    await app.store.dispatch(searchMatches({ partnerName: 'Partner 119' }));

    expect(selectFoundMatches(app.store.getState(), 'Partner 119')).toEqual([oldMatch]);
    expect(getListedIds(app)).toHaveLength(50);
  });
});

describe('badge', () => {
  test('it counts the matches of every page, loaded or not', async () => {
    const { store } = await startWithThreePages();
    expect(selectMatchBadgeCount(store.getState())).toBe(120);

    await store.dispatch(loadMoreMatches());

    expect(selectMatchBadgeCount(store.getState())).toBe(120);
  });

  test('an unopened match counts once, and its messages replace that count', async () => {
    const app = await startWithMatches([NEW_MATCH]);
    const counts = [selectMatchBadgeCount(app.store.getState())];

    for (const sequenceNumber of [1, 2, 2]) {
      sendServerFrame(app, 'message.new', buildMessage({ sequenceNumber }));
      counts.push(selectMatchBadgeCount(app.store.getState()));
    }

    expect(counts).toEqual([1, 1, 2, 2]);
  });

  test('opening a match offline clears it, and tells the server later', async () => {
    const app = await startWithMatches([NEW_MATCH]);
    await setOnline(app, false);

    app.store.dispatch(markMatchSeen(MATCH_ID));
    await setOnline(app, true);

    expect(selectMatchBadgeCount(app.store.getState())).toBe(0);
    expect(app.backend.getRequests(`POST /matches/${MATCH_ID}/seen`)).toHaveLength(1);
  });
});

describe('announcements', () => {
  const likePartner = () => swipeProfile({ toId: PARTNER_ID, decision: 'like' });

  test('a like queued offline is celebrated on reconnect', async () => {
    const app = await startWithMatches([]);
    await setOnline(app, false);
    app.store.dispatch(likePartner());
    app.backend.on('POST /swipes', delayResponse(100, { match: NEW_MATCH }));

    await setOnline(app, true);
    await advanceTime(100);

    expect(selectCelebratedMatch(app.store.getState())).toEqual(NEW_MATCH);
  });

  test('an own like is celebrated once when match.new precedes its response', async () => {
    const app = await startWithMatches([]);
    app.backend.on('POST /swipes', delayResponse(100, { match: NEW_MATCH }));
    app.store.dispatch(likePartner());

    sendServerFrame(app, 'match.new', NEW_MATCH);
    expect(selectCelebratedMatch(app.store.getState())).toEqual(NEW_MATCH);
    app.store.dispatch(announcementDismissed(MATCH_ID));
    await advanceTime(100);

    expect(selectCelebratedMatch(app.store.getState())).toBeUndefined();
    expect(selectMatchNotice(app.store.getState())).toBeUndefined();
  });

  test("the partner's like raises a notice and no celebration", async () => {
    const app = await startWithMatches([]);

    sendServerFrame(app, 'match.new', NEW_MATCH);

    expect(selectMatchNotice(app.store.getState())).toEqual({
      matchId: MATCH_ID,
      partnerName: 'Northlight Ventures',
    });
    expect(selectCelebratedMatch(app.store.getState())).toBeUndefined();
  });

  test('a notice is not repeated after a restart', async () => {
    const firstApp = await startWithMatches([]);
    sendServerFrame(firstApp, 'match.new', NEW_MATCH);
    firstApp.store.dispatch(announcementDismissed(MATCH_ID));
    const app = await restartApp(firstApp);

    sendServerFrame(app, 'match.new', NEW_MATCH);

    expect(selectMatchNotice(app.store.getState())).toBeUndefined();
  });
});
