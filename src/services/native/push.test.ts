import { Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { createPushService } from './push';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const MATCH = { id: 'a_b', partner: { name: 'Gridwise' } };

function createService({ pushToken = 'token', permission = 'granted' } = {}) {
  requestNotifications.mockResolvedValue({ status: permission });
  const dependencies = {
    uploadDeviceToken: jest.fn(),
    deleteDeviceToken: jest.fn(),
    subscribeToNewMatches: jest.fn(),
  };
  const push = createPushService(dependencies, async () => pushToken);
  return { ...dependencies, push, emitMatch: dependencies.subscribeToNewMatches.mock.lastCall[0] };
}

test('uploads the device token once permission is granted', async () => {
  const { push, uploadDeviceToken } = createService();

  expect(await push.register()).toBe('granted');
  expect(uploadDeviceToken).toHaveBeenCalledWith({ pushToken: 'token', platform: Platform.OS });
});

test('uploads nothing without a device token', async () => {
  const { push, uploadDeviceToken } = createService({ pushToken: null });

  expect(await push.register()).toBe('granted');
  expect(uploadDeviceToken).not.toHaveBeenCalled();
});

test.each(['denied', 'blocked', 'unavailable'])(
  'uploads nothing when the permission is %s',
  async permission => {
    const { push, uploadDeviceToken } = createService({ permission });

    expect(await push.register()).toBe('denied');
    expect(uploadDeviceToken).not.toHaveBeenCalled();
  },
);

test('raises onMatch once for a repeated match.new frame', () => {
  const { push, emitMatch } = createService();
  const listener = jest.fn();
  push.onMatch(listener);

  emitMatch(MATCH);
  emitMatch(MATCH);

  expect(listener.mock.calls).toEqual([[{ matchId: 'a_b', partnerName: 'Gridwise' }]]);
});

test('does not call an unsubscribed listener', () => {
  const { push, emitMatch } = createService();
  const listener = jest.fn();
  const unsubscribe = push.onMatch(listener);

  unsubscribe();
  emitMatch(MATCH);

  expect(listener).not.toHaveBeenCalled();
});

test('unregister deletes the device token', async () => {
  const { push, deleteDeviceToken } = createService();

  await push.unregister();

  expect(deleteDeviceToken).toHaveBeenCalledTimes(1);
});
