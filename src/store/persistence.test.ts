import { createFakeBackend, serveMatches, servePages } from '../../test/fakeBackend';
import {
  buildMatch,
  buildMatches,
  buildMessage,
  buildMessages,
  buildSuggestions,
  MATCH_ID,
} from '../../test/fixtures';
import { advanceTime, createTestApp, PERSISTENCE_DELAY_MS, restartApp } from '../../test/testApp';
import {
  likeNoticeSeen,
  selectAppPhase,
  selectDeckCards,
  selectHasSeenLikeNotice,
  selectHistory,
  selectListedMatches,
  selectMatchBadgeCount,
} from '.';

const OFFLINE = { isOnline: false };

async function startWithContent() {
  const backend = createFakeBackend();
  const messages = buildMessages(1, 3);
  backend.on('GET /discover', servePages('suggestions', buildSuggestions(['A', 'B'])));
  serveMatches(backend, [buildMatch({ lastMessage: messages[2] })], messages);
  const app = await createTestApp({ backend });
  await advanceTime(PERSISTENCE_DELAY_MS);
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('cards, matches and recent messages open after an offline cold start', async () => {
  const state = (await restartApp(await startWithContent(), OFFLINE)).store.getState();

  expect(selectAppPhase(state)).toBe('ready');
  expect(selectDeckCards(state)).toHaveLength(2);
  expect(selectListedMatches(state)).toHaveLength(1);
  expect(selectHistory(state, MATCH_ID)).toHaveLength(3);
});

test('the like notice stays seen', async () => {
  const app = await createTestApp();
  app.store.dispatch(likeNoticeSeen());

  expect(selectHasSeenLikeNotice((await restartApp(app)).store.getState())).toBe(true);
});

test.each([
  ['is damaged', text => text.slice(0, 20)],
  ['has a later version', text => text.replace('"version":1', '"version":2')],
  ['belongs to another account', text => text.replace('"userId":"user-1"', '"userId":"user-2"')],
])('a record that %s is discarded, and the others load', async (_, changeRecord) => {
  const app = await startWithContent();
  const { items } = app.services.storage;
  items.set('store.deck', changeRecord(items.get('store.deck')));

  const state = (await restartApp(app, OFFLINE)).store.getState();

  expect(selectDeckCards(state)).toEqual([]);
  expect(selectListedMatches(state)).toHaveLength(1);
});

test('of 2,000 matches the newest 100 are stored, with the whole badge count', async () => {
  const backend = createFakeBackend();
  const matches = buildMatches(2_000, { isSeen: false });
  serveMatches(backend, matches);

  const { store } = await restartApp(await createTestApp({ backend }), OFFLINE);

  expect(selectListedMatches(store.getState())).toEqual(matches.slice(0, 100));
  expect(selectMatchBadgeCount(store.getState())).toBe(2_000);
});

test('the newest 50 messages of the 20 most recent chats are stored', async () => {
  const app = await createTestApp();
  for (let chatIndex = 0; chatIndex < 25; chatIndex++) {
    for (let sequenceNumber = 1; sequenceNumber <= 60; sequenceNumber++) {
      const data = buildMessage({
        matchId: `chat-${chatIndex}`,
        sequenceNumber,
        sentAt: chatIndex,
      });
      app.services.socketServer.sendFrame({ type: 'message.new', data });
    }
  }

  const state = (await restartApp(app, OFFLINE)).store.getState();

  expect(selectHistory(state, 'chat-4')).toEqual([]);
  expect(selectHistory(state, 'chat-5')).toHaveLength(50);
  expect(selectHistory(state, 'chat-5')[0].sequenceNumber).toBe(11);
});
