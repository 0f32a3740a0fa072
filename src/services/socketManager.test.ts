import { createFakeServices } from '../../test/fakeServices';
import { advanceTime } from '../../test/testApp';
import { HANDSHAKE_TIMEOUT_MS } from './socketClient';
import { createSocketManager } from './socketManager';

function startManager(services = createFakeServices()) {
  let accessToken = 'access-1';
  const dependencies = {
    services,
    getAccessToken: () => accessToken,
    refreshTokens: jest.fn(async () => {
      accessToken = 'access-2';
    }),
    verifySession: jest.fn(async () => {}),
    onOpen: jest.fn(),
    onFrame: jest.fn(),
  };
  const manager = createSocketManager(dependencies);
  manager.setEnabled(true);
  return { manager, server: services.socketServer, ...dependencies };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('failed handshakes are retried ever less often', async () => {
  const { server } = startManager();
  server.isAccepting = false;

  await advanceTime(60_000);

  // The delays lie between half of and all of 1, 2, 4, 8, 16, 30 and 30 seconds.
  expect(server.accessTokens.length).toBeGreaterThanOrEqual(6);
  expect(server.accessTokens.length).toBeLessThanOrEqual(8);
});

test('a handshake without an answer is given up and retried', async () => {
  const openSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  startManager(createFakeServices({ openSocket }));

  await advanceTime(HANDSHAKE_TIMEOUT_MS + 1_000);

  expect(openSocket).toHaveBeenCalledTimes(2);
  expect(openSocket.mock.results[0].value.close).toHaveBeenCalled();
});

test('close code 4401 refreshes the token and reconnects without a delay', async () => {
  const { server } = startManager();
  await advanceTime(60_000);

  server.close(4401);
  await advanceTime(0);

  expect(server.accessTokens).toEqual(['access-1', 'access-2']);
});

test('another close code reconnects with the same token', async () => {
  const { server, onOpen } = startManager();
  await advanceTime(0);

  server.close(1012);
  await advanceTime(1_000);

  expect(server.accessTokens).toEqual(['access-1', 'access-1']);
  expect(onOpen).toHaveBeenCalledTimes(2);
});

test('a disabled manager stops reconnecting', async () => {
  const { manager, server } = startManager();
  await advanceTime(0);
  server.close(1006);

  manager.setEnabled(false);
  await advanceTime(60_000);

  expect(server.accessTokens).toHaveLength(1);
});

test('a socket that opened after the unanswered frame is not replaced', async () => {
  const sentAt = Date.now() - 1;
  const { manager, server } = startManager();
  await advanceTime(0);

  manager.replaceSocketOpenSince(sentAt);

  expect(server.accessTokens).toHaveLength(1);
});
