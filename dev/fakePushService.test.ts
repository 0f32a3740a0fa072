/** @jest-environment node */
import { WebSocket } from 'ws';
import { createFakePushService } from './fakePushService';
import { startPushGateway } from './stack/pushGateway';

global.WebSocket = WebSocket;

const NOTICE = { matchId: 'a_b', partnerName: 'Gridwise' };

let gateway;
let push;
let uploadDeviceToken;
let requestPermission;

beforeEach(async () => {
  gateway = await startPushGateway({ host: '127.0.0.1', port: 0, onPush() {} });
  uploadDeviceToken = jest.fn();
  requestPermission = jest.fn().mockResolvedValue('granted');
  push = createFakePushService(
    { uploadDeviceToken, deleteDeviceToken: jest.fn() },
    { gatewayUrl: gateway.url.replace('http', 'ws'), requestPermission },
  );
});

afterEach(async () => {
  await push.unregister();
  gateway.stop();
});

function getPushToken() {
  return uploadDeviceToken.mock.lastCall[0].pushToken;
}

function postNotification(data) {
  const notifications = [{ tokens: [getPushToken()], platform: 1, message: 'text', data }];
  return fetch(`${gateway.url}/api/push`, {
    method: 'POST',
    body: JSON.stringify({ notifications }),
  });
}

test('raises onMatch for a match notification and not for a message', async () => {
  const firstNotice = new Promise(resolve => push.onMatch(resolve));
  await push.register();

  await postNotification({ type: 'message', matchId: 'c_d', partnerName: 'Other' });
  await postNotification({ type: 'match', ...NOTICE });

  expect(await firstNotice).toEqual(NOTICE);
});

test('uploads no token when permission is denied', async () => {
  requestPermission.mockResolvedValue('denied');

  expect(await push.register()).toBe('denied');
  expect(uploadDeviceToken).not.toHaveBeenCalled();
});

test('registers with a new token after unregister', async () => {
  await push.register();
  const firstToken = getPushToken();

  await push.unregister();
  await push.register();

  expect(getPushToken()).not.toBe(firstToken);
});
