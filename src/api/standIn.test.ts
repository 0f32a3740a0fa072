/**
 * The auth and socket clients against the Go stand-in server, over real connections.
 *
 * @jest-environment node
 */
import { waitFor } from '@testing-library/react-native';
import { createFakeTokenStore } from '../../test/fakeServices';
import {
  openNodeSocket,
  STAND_IN_START_TIMEOUT_MS,
  startStandInServer,
} from '../../test/standInServer';
import { createSocketManager } from '../services/socketManager';
import { createApi } from './createApi';
import { toApiFailure } from './failure';

const CREDENTIALS = { email: 'founder@example.com', password: 'correct horse' };
const WAIT_OPTIONS = { timeout: 30_000 };

let server;
let socketManager;

beforeAll(async () => {
  server = await startStandInServer();
}, STAND_IN_START_TIMEOUT_MS);
afterEach(() => socketManager?.setEnabled(false));
afterAll(() => server.stop());

async function restoreClient(session) {
  const tokenStore = createFakeTokenStore(session);
  const onSessionExpired = jest.fn();
  const onWaitingPhaseChange = jest.fn();
  const api = createApi({
    apiUrl: server.apiUrl,
    tokenStore,
    onSessionExpired,
    onWaitingPhaseChange,
  });
  await api.session.restoreSession();
  return { api, tokenStore, onSessionExpired };
}

async function logInClient() {
  const client = await restoreClient(null);
  await client.api.session.startSession(() => client.api.auth.logIn(CREDENTIALS));
  return { ...client, session: await client.tokenStore.loadSession() };
}

async function restoreClientWithExpiredToken() {
  const { session } = await logInClient();
  return restoreClient({ ...session, accessToken: 'expired' });
}

async function connectSocket({ api }) {
  const onOpen = jest.fn();
  const onFrame = jest.fn();
  socketManager = createSocketManager({
    services: { config: { apiUrl: server.apiUrl }, openSocket: openNodeSocket },
    getAccessToken: api.session.getAccessToken,
    refreshTokens: api.session.refreshTokens,
    verifySession: api.account.getAccount,
    onOpen,
    onFrame,
  });
  socketManager.setEnabled(true);
  await waitFor(() => expect(onOpen).toHaveBeenCalled(), WAIT_OPTIONS);
  return { onFrame };
}

describe('auth client', () => {
  test('log-in stores a session that authorizes requests', async () => {
    const { api } = await logInClient();

    expect(await api.account.getAccount()).toMatchObject({ email: CREDENTIALS.email });
  });

  test('three requests that receive 401 together share one refresh', async () => {
    const { api, tokenStore } = await restoreClientWithExpiredToken();
    const refreshSession = jest.spyOn(api.auth, 'refreshSession');

    const accounts = await Promise.all([1, 2, 3].map(() => api.account.getAccount()));

    expect(accounts.map(({ email }) => email)).toEqual(Array(3).fill(CREDENTIALS.email));
    expect(refreshSession).toHaveBeenCalledTimes(1);
    expect((await tokenStore.loadSession()).accessToken).not.toBe('expired');
  });

  test('after a log-out, a copy of the session expires', async () => {
    const { api, session } = await logInClient();
    const copy = await restoreClient(session);

    await api.session.logOut();
    await api.session.deliverLogOut();

    expect(await copy.api.account.getAccount().catch(toApiFailure)).toEqual({ kind: 'cancelled' });
    expect(copy.onSessionExpired).toHaveBeenCalledTimes(1);
  });
});

describe('socket client', () => {
  test('a message sent twice gets the same ack twice', async () => {
    const { onFrame } = await connectSocket(await logInClient());
    const data = { matchId: 'a_b', text: 'Hello', clientId: 'client-1' };

    socketManager.sendFrame({ type: 'message.send', data });
    socketManager.sendFrame({ type: 'message.send', data });
    await waitFor(() => expect(onFrame).toHaveBeenCalledTimes(2), WAIT_OPTIONS);

    const [[firstAck], [secondAck]] = onFrame.mock.calls;
    expect(firstAck).toMatchObject({ type: 'message.ack', data: { clientId: 'client-1' } });
    expect(secondAck).toEqual(firstAck);
  });

  test('a handshake with an expired token leads to a refresh and a connection', async () => {
    const client = await restoreClientWithExpiredToken();

    await connectSocket(client);

    expect(client.api.session.getAccessToken()).not.toBe('expired');
  });

  test('a session that is revoked while its socket is open expires', async () => {
    const client = await logInClient();
    await connectSocket(client);

    await client.api.auth.logOut({ refreshToken: client.session.refreshToken });

    await waitFor(() => expect(client.onSessionExpired).toHaveBeenCalledTimes(1), WAIT_OPTIONS);
  });
});
