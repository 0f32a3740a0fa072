import {
  createFakeBackend,
  delayResponse,
  failRequest,
  neverRespond,
  refuseRequest,
  respondInSequence,
} from '../../test/fakeBackend';
import {
  buildAccount,
  buildOwnProfile,
  buildSession,
  buildSuggestions,
  USER_ID,
} from '../../test/fixtures';
import {
  advanceTime,
  createTestApp,
  PERSISTENCE_DELAY_MS,
  restartApp,
  setOnline,
} from '../../test/testApp';
import {
  deleteAccount,
  loadAccount,
  loadMatches,
  logIn,
  logOut,
  selectAppPhase,
  selectDeckCards,
  selectHasSessionExpired,
  selectQueuedSwipeCount,
  signUp,
  swipeProfile,
} from '.';

const CREDENTIALS = { email: 'founder@example.com', password: 'correct horse' };
const OTHER_SESSION = { userId: 'user-2', accessToken: 'other-access', refreshToken: 'other' };
const UNAUTHORIZED = refuseRequest(401, 'unauthorized');

/** The member has the card `B` left, and a like on `A` that the server does not answer. */
async function startWithQueuedLike() {
  const backend = createFakeBackend();
  backend.on('GET /discover', { suggestions: buildSuggestions(['A', 'B']), nextCursor: null });
  backend.on('POST /swipes', neverRespond);
  const app = await createTestApp({ backend });
  app.store.dispatch(swipeProfile({ toId: 'A', decision: 'like' }));
  await advanceTime(0);
  return app;
}

async function expireSession({ store, backend }) {
  backend.on('GET /account', respondInSequence(UNAUTHORIZED, buildAccount()));
  backend.on('POST /auth/refresh', UNAUTHORIZED);
  await store.dispatch(loadAccount());
}

async function logInOtherAccount({ store, backend }) {
  backend.on('POST /auth/login', OTHER_SESSION);
  backend.on('GET /discover', neverRespond);
  await store.dispatch(logIn(CREDENTIALS)).unwrap();
  await advanceTime(60_000);
}

function getStoredText({ services }) {
  return [...services.storage.items.values()].join();
}

beforeEach(() => jest.useFakeTimers());

describe('sign-in', () => {
  test.each([
    ['a live profile', buildOwnProfile(), 'ready'],
    ['a draft', buildOwnProfile({ status: 'draft' }), 'setup'],
    ['no profile', refuseRequest(404, 'not_found'), 'setup'],
    ['a profile that fails to load', refuseRequest(500, 'internal'), 'profileFailed'],
  ])('log-in with %s leads to its phase', async (_, profileResponse, expectedPhase) => {
    const { store, backend } = await createTestApp({ isSignedIn: false });
    backend.on('GET /profile', profileResponse);

    await store.dispatch(logIn(CREDENTIALS)).unwrap();
    await advanceTime(0);

    expect(selectAppPhase(store.getState())).toBe(expectedPhase);
  });

  test('wrong credentials reject with the refusal', async () => {
    const { store, backend } = await createTestApp({ isSignedIn: false });
    backend.on('POST /auth/login', refuseRequest(401, 'invalid_credentials'));

    await expect(store.dispatch(logIn(CREDENTIALS)).unwrap()).rejects.toMatchObject({
      kind: 'refused',
      code: 'invalid_credentials',
    });
  });

  test('tokens are never written to the storage', async () => {
    const app = await createTestApp({ isSignedIn: false });

    await app.store.dispatch(signUp(CREDENTIALS)).unwrap();
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(await app.services.tokenStore.loadSession()).toEqual(buildSession());
    expect(getStoredText(app)).not.toMatch(/access-1|refresh-1/);
  });

  test('crash reports carry the user id only while signed in', async () => {
    const { store, services } = await createTestApp();

    await store.dispatch(logOut());

    expect(services.crashReporter.setUserId.mock.calls).toEqual([[USER_ID], [null]]);
  });
});

describe('refresh', () => {
  test('a timeout and a 503 keep the session, the cache and the queue', async () => {
    const { store, backend } = await startWithQueuedLike();
    backend.on('GET /account', request =>
      request.accessToken === 'access-2' ? buildAccount() : UNAUTHORIZED(request),
    );
    const rotated = buildSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });
    backend.on(
      'POST /auth/refresh',
      respondInSequence(failRequest('timeout'), refuseRequest(503, 'unavailable'), rotated),
    );

    for (const expectedStatus of ['rejected', 'rejected', 'fulfilled']) {
      expect((await store.dispatch(loadAccount())).meta.requestStatus).toBe(expectedStatus);
      expect(selectAppPhase(store.getState())).toBe('ready');
      expect(selectDeckCards(store.getState())).toHaveLength(1);
      expect(selectQueuedSwipeCount(store.getState())).toBe(1);
    }
  });

  test('the old refresh token is sent again after a lost response and a restart', async () => {
    const app = await createTestApp();
    app.backend.on('GET /account', UNAUTHORIZED);
    app.backend.on('POST /auth/refresh', failRequest('timeout'));
    await app.store.dispatch(loadAccount());

    await restartApp(app);

    const bodies = app.backend.getRequests('POST /auth/refresh').map(({ body }) => body);
    expect(bodies).toEqual([{ refreshToken: 'refresh-1' }, { refreshToken: 'refresh-1' }]);
  });

  test('a 401 ends the session', async () => {
    const app = await createTestApp();

    await expireSession(app);

    expect(selectAppPhase(app.store.getState())).toBe('signedOut');
    expect(selectHasSessionExpired(app.store.getState())).toBe(true);
    expect(await app.services.tokenStore.loadSession()).toBeNull();
  });
});

describe('after a forced log-out', () => {
  test('the same account sends its queue, also after a restart', async () => {
    const expiredApp = await startWithQueuedLike();
    await expireSession(expiredApp);
    const { store, backend } = await restartApp(expiredApp, { backend: createFakeBackend() });

    await store.dispatch(logIn(CREDENTIALS)).unwrap();
    await advanceTime(0);

    expect(backend.getRequests('POST /swipes').map(({ body }) => body.toId)).toEqual(['A']);
  });

  test('another account neither sees the cache nor sends the queue', async () => {
    const app = await startWithQueuedLike();
    await expireSession(app);

    await logInOtherAccount(app);

    expect(selectDeckCards(app.store.getState())).toEqual([]);
    expect(app.backend.getRequests('POST /swipes')).toHaveLength(1);
  });
});

describe('log-out', () => {
  test('a queued like and a request in flight do not reach the next account', async () => {
    const app = await startWithQueuedLike();
    const { store, backend } = app;
    const formerAccount = buildAccount({ email: 'former@example.com' });
    backend.on(
      'GET /account',
      respondInSequence(delayResponse(5_000, formerAccount), neverRespond),
    );
    backend.on('GET /matches', respondInSequence(delayResponse(5_000, UNAUTHORIZED), neverRespond));
    void store.dispatch(loadAccount());
    void store.dispatch(loadMatches({ isBlocking: false }));
    await advanceTime(0);

    await store.dispatch(logOut());
    await logInOtherAccount(app);

    expect(JSON.stringify(store.getState())).not.toMatch(/former@example.com|"A"|"B"/);
    expect(backend.getRequests('POST /swipes').map(({ accessToken }) => accessToken)).toEqual([
      'access-1',
    ]);
    expect(backend.getRequests('POST /auth/refresh')).toEqual([]);
  });

  test("a like whose 401 arrives late is not repeated with the next account's token", async () => {
    const app = await createTestApp();
    app.backend.on('POST /swipes', delayResponse(5_000, UNAUTHORIZED));
    app.store.dispatch(swipeProfile({ toId: 'A', decision: 'like' }));
    await advanceTime(0);

    await app.store.dispatch(logOut());
    await logInOtherAccount(app);

    const accessTokens = app.backend
      .getRequests('POST /swipes')
      .map(({ accessToken }) => accessToken);
    expect(accessTokens).toEqual(['access-1']);
  });

  test('it erases the stored cache and queue', async () => {
    const app = await startWithQueuedLike();
    await advanceTime(PERSISTENCE_DELAY_MS);
    expect(getStoredText(app)).toMatch(/Voltfield/);

    await app.store.dispatch(logOut());
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(getStoredText(app)).not.toMatch(/Voltfield|founder@example.com|"A"|"B"/);
  });

  test('made offline, it reaches the server after a restart and a reconnect', async () => {
    const offlineApp = await createTestApp();
    await setOnline(offlineApp, false);
    await offlineApp.store.dispatch(logOut());
    const app = await restartApp(offlineApp, { isOnline: false });
    expect(selectAppPhase(app.store.getState())).toBe('signedOut');

    await setOnline(app, true);

    expect(app.backend.getRequests('POST /auth/logout').map(({ body }) => body)).toEqual([
      { refreshToken: 'refresh-1' },
    ]);
    expect(await app.services.tokenStore.loadSession()).toBeNull();
  });

  test('an undelivered one precedes the next log-in, so that its pushes stop', async () => {
    const app = await createTestApp();
    app.backend.on('POST /auth/logout', respondInSequence(failRequest('offline'), null));
    await app.store.dispatch(logOut());
    await advanceTime(0);
    app.backend.requests.length = 0;

    await logInOtherAccount(app);

    expect(app.backend.requests.slice(0, 2).map(({ route }) => route)).toEqual([
      'POST /auth/logout',
      'POST /auth/login',
    ]);
    expect(await app.services.tokenStore.loadSession()).toEqual(OTHER_SESSION);
  });
});

describe('account deletion', () => {
  test('it erases the tokens, the cache and the queue', async () => {
    const app = await startWithQueuedLike();

    await app.store.dispatch(deleteAccount()).unwrap();
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(selectAppPhase(app.store.getState())).toBe('signedOut');
    expect(await app.services.tokenStore.loadSession()).toBeNull();
    expect(getStoredText(app)).not.toMatch(/Voltfield|"A"|"B"/);
  });

  test('it erases the cache when the session ends before its response arrives', async () => {
    const app = await startWithQueuedLike();
    app.backend.on('DELETE /account', neverRespond);
    void app.store.dispatch(deleteAccount());

    await expireSession(app);

    expect(selectDeckCards(app.store.getState())).toEqual([]);
  });

  test('it erases the cache when its response is lost and the session ends after a restart', async () => {
    const offlineApp = await startWithQueuedLike();
    offlineApp.backend.on('DELETE /account', neverRespond);
    void offlineApp.store.dispatch(deleteAccount());
    await setOnline(offlineApp, false);
    const app = await restartApp(offlineApp, { isOnline: false });
    app.services.socketServer.isAccepting = false;
    app.backend.on('GET /account', UNAUTHORIZED);
    app.backend.on('POST /auth/refresh', UNAUTHORIZED);

    await setOnline(app, true);

    expect(selectDeckCards(app.store.getState())).toEqual([]);
  });

  test('after a failure, a later forced log-out keeps the cache', async () => {
    const app = await startWithQueuedLike();
    app.backend.on('DELETE /account', failRequest('timeout'));
    await app.store.dispatch(deleteAccount());
    await advanceTime(0);

    await expireSession(app);

    expect(selectDeckCards(app.store.getState())).toHaveLength(1);
  });

  test('a failure keeps the session and reopens the socket', async () => {
    const { store, backend, services } = await createTestApp();
    backend.on('DELETE /account', refuseRequest(500, 'internal'));

    await store.dispatch(deleteAccount());

    expect(selectAppPhase(store.getState())).toBe('ready');
    expect(services.socketServer.isConnected()).toBe(true);
  });
});
