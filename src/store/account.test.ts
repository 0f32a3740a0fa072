import { AppState } from 'react-native';
import { createFakeBackend, refuse } from '../../test/fakeBackend';
import { buildAccount, buildOwnProfile } from '../../test/fixtures';
import { advanceTime, createTestApp, restartApp, setOnline } from '../../test/testApp';
import {
  emptyFilter,
  languagePreferenceChanged,
  leaveCommunity,
  logOut,
  selectFilter,
  selectLanguage,
  selectPushPermission,
  setNotificationsEnabled,
  setPaused,
} from '.';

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
    ['during setup', 'GET /profile', refuse(404, 'not_found')],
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

test('pausing keeps an edit made on another device', async () => {
  const { store, backend } = await createTestApp();
  backend.on('GET /profile', buildOwnProfile({ tagline: 'Edited elsewhere' }));

  await store.dispatch(setPaused(true)).unwrap();

  expect(backend.getRequests('PUT /profile')[0].body).toMatchObject({
    status: 'paused',
    tagline: 'Edited elsewhere',
  });
});

test('leaving a community clears the filter that names it', async () => {
  const backend = createFakeBackend();
  backend.on('GET /filters', { ...emptyFilter, communityId: 'alpha' });
  const { store } = await createTestApp({ backend });

  await store.dispatch(leaveCommunity('alpha')).unwrap();

  expect(selectFilter(store.getState()).communityId).toBeNull();
});
