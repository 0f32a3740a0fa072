import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.com';

beforeEach(() => jest.clearAllMocks());

test("probes the app's own server", () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/healthz` });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline = %s', (state, isOnline) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('refreshes the state when the app returns from the background', () => {
  createConnectivity(API_URL).subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
