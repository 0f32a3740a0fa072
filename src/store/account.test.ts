import { AppState } from 'react-native';
import {
  createFakeBackend,
  delayResponse,
  refuseRequest,
  respondInSequence,
} from '../../test/fakeBackend';
import { buildAccount, buildOwnProfile } from '../../test/fixtures';
import { advanceTime, createTestApp, restartApp, setOnline } from '../../test/testApp';
import {
  emptyFilter,
  languagePreferenceChanged,
  joinCommunity,
  leaveCommunity,
  loadAccount,
  loadCommunities,
  logOut,
  selectAccount,
  selectCommunities,
  selectFilter,
  selectLanguage,
  selectPushPermission,
  setNotificationsEnabled,
  setPaused,
} from '.';

const ALPHA_BATCH = { id: 'alpha', name: 'Alpha Batch' };

function changeAppState(status) {
  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
  return advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());

describe('language', () => {
  test('a choice made offline reaches the server on reconnect', async () => {
    const app = await createTestApp();
    await setOnline(app, false);
    app.store.dispatch(languagePreferenceChanged('de'));

    await setOnline(app, true);

    expect(app.backend.getRequests('PATCH /account')[0].body).toEqual({ language: 'de' });
  });

  test('a choice that failed to save is sent again on return to the foreground', async () => {
    const { store, backend } = await createTestApp();
    backend.on('PATCH /account', refuseRequest(503, 'unavailable'));
    store.dispatch(languagePreferenceChanged('de'));

    await changeAppState('background');
    await changeAppState('active');

    expect(backend.getRequests('PATCH /account')).toHaveLength(2);
  });

  test('the choice survives a log-out and a restart', async () => {
    const app = await createTestApp();
    app.store.dispatch(languagePreferenceChanged('de'));
    await app.store.dispatch(logOut());

    const { store } = await restartApp(app);

    expect(selectLanguage(store.getState())).toBe('de');
  });

  test('without a choice it follows the device', async () => {
    const { store, services } = await createTestApp();
    services.system.getDeviceLanguage.mockReturnValue('de');

    await changeAppState('active');

    expect(selectLanguage(store.getState())).toBe('de');
  });
});

describe('push', () => {
  test('it registers once the profile is live', async () => {
    const { store } = await createTestApp();

    expect(selectPushPermission(store.getState())).toBe('granted');
  });

  test.each([
    ['during setup', 'GET /profile', refuseRequest(404, 'not_found')],
    ['with notifications off', 'GET /account', buildAccount({ notificationsEnabled: false })],
  ])('it does not ask for permission %s', async (_, route, response) => {
    const backend = createFakeBackend();
    backend.on(route, response);

    const { services } = await createTestApp({ backend });

    expect(services.push.register).not.toHaveBeenCalled();
  });

  test.each([
    ['turning notifications off', () => setNotificationsEnabled(false)],
    ['log-out', () => logOut()],
  ])('%s unregisters', async (_, createAction) => {
    const { store, services } = await createTestApp();

    await store.dispatch(createAction());

    expect(services.push.unregister).toHaveBeenCalledTimes(1);
  });

  test('a failed registration is repeated on reconnect', async () => {
    const app = await createTestApp();
    await app.store.dispatch(setNotificationsEnabled(false));
    app.services.push.register.mockClear().mockRejectedValueOnce({ kind: 'timeout' });
    await app.store.dispatch(setNotificationsEnabled(true));

    await setOnline(app, false);
    await setOnline(app, true);

    expect(app.services.push.register).toHaveBeenCalledTimes(2);
  });
});

test('the socket is closed in the background and open in the foreground', async () => {
  const { services } = await createTestApp();

  await changeAppState('background');
  expect(services.socketServer.isConnected()).toBe(false);

  await changeAppState('active');
  expect(services.socketServer.isConnected()).toBe(true);
});

test('a response that was computed before a change of the account does not revert it', async () => {
  const { store, backend } = await createTestApp();
  backend.on('GET /account', delayResponse(1_000, buildAccount({ notificationsEnabled: true })));
  void store.dispatch(loadAccount());

  await store.dispatch(setNotificationsEnabled(false));
  await advanceTime(1_000);

  expect(selectAccount(store.getState()).notificationsEnabled).toBe(false);
});

test.each(['GET /account', 'GET /filters', 'GET /communities', 'GET /likes'])(
  'a failed %s is repeated when the socket reconnects',
  async route => {
    const backend = createFakeBackend();
    backend.on(route, refuseRequest(503, 'unavailable'));
    const { services } = await createTestApp({ backend });
    backend.requests.length = 0;

    services.socketServer.close(1001);
    await advanceTime(1_000);

    expect(backend.getRequests(route)).toHaveLength(1);
  },
);

test('pausing keeps an edit made on another device', async () => {
  const { store, backend } = await createTestApp();
  backend.on('GET /profile', buildOwnProfile({ tagline: 'Edited elsewhere' }));

  await store.dispatch(setPaused(true)).unwrap();

  expect(backend.getRequests('PUT /profile')[0].body).toMatchObject({
    status: 'paused',
    tagline: 'Edited elsewhere',
  });
});

test('a list that was computed before a join does not remove the community', async () => {
  const { store, backend } = await createTestApp();
  backend.on('POST /communities/join', ALPHA_BATCH);
  backend.on(
    'GET /communities',
    respondInSequence(delayResponse(1_000, { communities: [] }), { communities: [ALPHA_BATCH] }),
  );
  void store.dispatch(loadCommunities({ isBlocking: false }));

  await store.dispatch(joinCommunity({ code: 'ALPHA1' }));
  await advanceTime(1_000);

  expect(selectCommunities(store.getState())).toEqual([ALPHA_BATCH]);
});

test('a join that is repeated after a lost response lists the community', async () => {
  const { store, backend } = await createTestApp();
  backend.on('POST /communities/join', refuseRequest(409, 'already_joined'));
  backend.on('GET /communities', { communities: [ALPHA_BATCH] });

  await store.dispatch(joinCommunity({ code: 'ALPHA1' }));
  await advanceTime(0);

  expect(selectCommunities(store.getState())).toEqual([ALPHA_BATCH]);
});

test('leaving a community clears the filter that names it', async () => {
  const backend = createFakeBackend();
  backend.on('GET /filters', { ...emptyFilter, communityId: 'alpha' });
  const { store } = await createTestApp({ backend });

  await store.dispatch(leaveCommunity('alpha')).unwrap();

  expect(selectFilter(store.getState()).communityId).toBeNull();
});
