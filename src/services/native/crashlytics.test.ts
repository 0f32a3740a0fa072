import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

test.each([
  ['user-1', 'user-1'],
  [null, ''],
])('passes the user id %p as %p', (userId, identifier) => {
  createCrashlyticsReporter().setUserId(userId);

  expect(setUserId).toHaveBeenLastCalledWith('instance', identifier);
});

test('records a non-fatal error', () => {
  const error = new Error('render failed');

  createCrashlyticsReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});
