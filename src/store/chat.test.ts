import {
  createFakeBackend,
  failRequest,
  refuseRequest,
  respondInSequence,
  serveMatches,
  serveMessages,
} from '../../test/fakeBackend';
import { buildMatch, buildMessage, buildMessages, MATCH_ID, USER_ID } from '../../test/fixtures';
import {
  advanceTime,
  createTestApp,
  PERSISTENCE_DELAY_MS,
  restartApp,
  sendServerFrame,
  setOnline,
} from '../../test/testApp';
import {
  chatClosed,
  chatDraftChanged,
  chatOpened,
  loadOlderMessages,
  markMessagesRead,
  messageQueued,
  messageRetried,
  selectChatDraft,
  selectHistory,
  selectMatch,
  selectMatchEnd,
  selectUnsentMessages,
  selectUnsentWriteCount,
} from '.';
import { ACK_TIMEOUT_MS } from './listeners/outbox';

const MESSAGES_ROUTE = 'GET /matches/:matchId/messages';

function serveChat(backend, messages) {
  const match = buildMatch({ lastMessage: messages.at(-1) ?? null, unreadCount: messages.length });
  serveMatches(backend, [match], messages);
}

async function startWithChat(messages = []) {
  const backend = createFakeBackend();
  serveChat(backend, messages);
  const app = await createTestApp({ backend });
  app.store.dispatch(chatOpened(MATCH_ID));
  await advanceTime(0);
  return app;
}

/** Returns the `clientId`. */
async function sendMessage({ store }, text) {
  const { payload } = store.dispatch(messageQueued({ matchId: MATCH_ID, text }));
  await advanceTime(PERSISTENCE_DELAY_MS);
  return payload.clientId;
}

const getTexts = ({ store }) => selectHistory(store.getState(), MATCH_ID).map(({ text }) => text);
const getSentData = ({ services }) => services.socketServer.receivedFrames.map(({ data }) => data);

function getUnsentStatuses({ store }) {
  return selectUnsentMessages(store.getState(), MATCH_ID).map(({ status }) => status);
}

beforeEach(() => jest.useFakeTimers());

describe('sending', () => {
  test('a message is in the storage before it is sent', async () => {
    const app = await startWithChat();
    const { storage, socketServer } = app.services;
    let storedOutbox;
    jest.spyOn(socketServer.receivedFrames, 'push').mockImplementation(() => {
      storedOutbox = storage.items.get('store.outbox');
    });

    await sendMessage(app, 'Hello');

    expect(storedOutbox).toContain('Hello');
  });

  test.each([
    ['message.ack', 'message.new', 'message.ack'],
    ['message.new', 'message.ack', 'message.ack'],
  ])('%s, %s and %s leave one message', async (...frameTypes) => {
    const app = await startWithChat();
    const clientId = await sendMessage(app, 'Hello');
    const message = buildMessage({ senderId: USER_ID, clientId, text: 'Hello' });
    const ack = { clientId, id: message.id, sequenceNumber: 1 };

    frameTypes.forEach(type => sendServerFrame(app, type, type === 'message.ack' ? ack : message));

    expect(selectHistory(app.store.getState(), MATCH_ID)).toEqual([message]);
    expect(getUnsentStatuses(app)).toEqual([]);
  });

  test('without an ack it fails, and is sent again on a new socket', async () => {
    const app = await startWithChat();
    const clientId = await sendMessage(app, 'Hello');
    expect(getUnsentStatuses(app)).toEqual(['sending']);

    await advanceTime(ACK_TIMEOUT_MS);

    expect(getUnsentStatuses(app)).toEqual(['failed']);
    expect(app.services.socketServer.accessTokens).toHaveLength(2);
    expect(getSentData(app).map(data => data.clientId)).toEqual([clientId, clientId]);
  });

  test('a retry sends the same clientId', async () => {
    const app = await startWithChat();
    const clientId = await sendMessage(app, 'Hello');
    sendServerFrame(app, 'message.rejected', { clientId, code: 'rate_limited' });

    app.store.dispatch(messageRetried({ clientId }));

    expect(getUnsentStatuses(app)).toEqual(['sending']);
    expect(getSentData(app).map(data => data.clientId)).toEqual([clientId, clientId]);
  });

  test('messages written offline are sent in order on reconnect', async () => {
    const app = await startWithChat();
    await setOnline(app, false);
    await sendMessage(app, 'first');
    await sendMessage(app, 'second');
    await advanceTime(60_000);

    await setOnline(app, true);

    expect(getSentData(app).map(({ text }) => text)).toEqual(['first', 'second']);
  });

  test('after a lost ack and an offline restart it shows as failed', async () => {
    const killedApp = await startWithChat();
    await sendMessage(killedApp, 'Hello');

    expect(getUnsentStatuses(await restartApp(killedApp, { isOnline: false }))).toEqual(['failed']);
  });

  test('after a lost ack and an online restart the stored message replaces it', async () => {
    const killedApp = await startWithChat();
    const clientId = await sendMessage(killedApp, 'Hello');
    serveChat(killedApp.backend, [buildMessage({ senderId: USER_ID, clientId, text: 'Hello' })]);

    const app = await restartApp(killedApp);

    expect(getTexts(app)).toEqual(['Hello']);
    expect(getUnsentStatuses(app)).toEqual([]);
  });

  test('a rejection reveals an unmatch whose event was missed', async () => {
    const app = await startWithChat();
    const clientId = await sendMessage(app, 'Hello');
    app.backend.on(`GET /matches/${MATCH_ID}`, refuseRequest(404, 'not_found'));

    sendServerFrame(app, 'message.rejected', { clientId, code: 'not_found' });
    await advanceTime(0);

    expect(selectMatchEnd(app.store.getState(), MATCH_ID)).toBe('remote');
  });
});

describe('receiving', () => {
  test('a gap is filled after the last contiguous message, despite a timeout', async () => {
    const app = await startWithChat(buildMessages(1, 1));
    app.backend.on(
      MESSAGES_ROUTE,
      respondInSequence(failRequest('timeout'), serveMessages(buildMessages(1, 4))),
    );
    app.backend.on('GET /matches', failRequest('timeout'));
    app.backend.requests.length = 0;

    sendServerFrame(app, 'message.new', buildMessage({ sequenceNumber: 4 }));
    await advanceTime(1_000);

    expect(app.backend.getRequests(MESSAGES_ROUTE).map(({ query }) => query.after)).toEqual([1, 1]);
    expect(getTexts(app)).toEqual(['m1', 'm2', 'm3', 'm4']);
  });

  test('messages missed offline arrive on reconnect', async () => {
    const app = await startWithChat(buildMessages(1, 1));
    await setOnline(app, false);
    serveChat(app.backend, buildMessages(1, 3));

    await setOnline(app, true);

    expect(getTexts(app)).toEqual(['m1', 'm2', 'm3']);
  });

  test('after thousands of missed messages the history restarts at the newest page', async () => {
    const app = await startWithChat(buildMessages(1, 1));
    await setOnline(app, false);
    serveChat(app.backend, buildMessages(1, 5_000));

    await setOnline(app, true);

    expect(selectHistory(app.store.getState(), MATCH_ID)).toEqual(buildMessages(4_951, 5_000));
  });

  test('older pages are prepended down to the first message', async () => {
    const app = await startWithChat(buildMessages(1, 120));

    for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
      await app.store.dispatch(loadOlderMessages(MATCH_ID));
    }

    expect(selectHistory(app.store.getState(), MATCH_ID)).toEqual(buildMessages(1, 120));
    expect(app.backend.getRequests(MESSAGES_ROUTE)).toHaveLength(3);
  });

  test('a frame of an unknown type is ignored', async () => {
    const app = await startWithChat();
    const state = app.store.getState();

    sendServerFrame(app, 'typing.started', {});

    expect(app.store.getState()).toBe(state);
  });
});

describe('read receipts', () => {
  test('a read on another device leaves a later message unread', async () => {
    const app = await startWithChat(buildMessages(1, 3));
    sendServerFrame(app, 'message.new', buildMessage({ sequenceNumber: 4 }));

    sendServerFrame(app, 'message.read', {
      matchId: MATCH_ID,
      readerId: USER_ID,
      sequenceNumber: 3,
    });

    expect(selectMatch(app.store.getState(), MATCH_ID).unreadCount).toBe(1);
  });

  test('a read made offline is sent on reconnect and is not reverted by the server', async () => {
    const app = await startWithChat(buildMessages(1, 3));
    await setOnline(app, false);
    app.store.dispatch(markMessagesRead({ matchId: MATCH_ID, sequenceNumber: 3 }));

    await setOnline(app, true);

    expect(getSentData(app)).toEqual([{ matchId: MATCH_ID, sequenceNumber: 3 }]);
    expect(selectMatch(app.store.getState(), MATCH_ID).unreadCount).toBe(0);
  });

  test('a confirmed read is not sent again', async () => {
    const app = await startWithChat(buildMessages(1, 3));
    const read = { matchId: MATCH_ID, sequenceNumber: 3 };
    app.store.dispatch(markMessagesRead(read));
    sendServerFrame(app, 'message.read', { ...read, readerId: USER_ID });

    await setOnline(app, false);
    await setOnline(app, true);

    expect(getSentData(app)).toEqual([read]);
  });
});

describe('a match that ended while the app was offline', () => {
  async function reconnectWithoutMatch(app) {
    app.store.dispatch(chatClosed(MATCH_ID));
    serveMatches(app.backend, []);
    app.backend.on(`GET /matches/${MATCH_ID}`, refuseRequest(404, 'not_found'));
    await setOnline(app, true);
  }

  test('leaves no unsent message', async () => {
    const app = await startWithChat();
    await setOnline(app, false);
    await sendMessage(app, 'Hello');

    await reconnectWithoutMatch(app);

    expect(selectUnsentWriteCount(app.store.getState())).toBe(0);
  });

  test('leaves no history', async () => {
    const app = await startWithChat(buildMessages(1, 3));
    await setOnline(app, false);

    await reconnectWithoutMatch(app);

    expect(getTexts(app)).toEqual([]);
  });
});

test('a draft survives a restart', async () => {
  const app = await startWithChat();
  app.store.dispatch(chatDraftChanged({ matchId: MATCH_ID, text: 'Shall we' }));

  const { store } = await restartApp(app);

  expect(selectChatDraft(store.getState(), MATCH_ID)).toBe('Shall we');
});
