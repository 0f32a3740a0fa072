import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1 },
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 48.1, longitude: 11.6 } }),
  );
});

test('returns the coordinates', async () => {
  expect(await location.getCoarseLocation()).toEqual({
    status: 'located',
    coordinates: { lat: 48.1, lng: 11.6 },
  });
});

test("requests the platform's weakest location permission", async () => {
  await location.getCoarseLocation();

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      android: 'android.permission.ACCESS_COARSE_LOCATION',
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
    }),
  );
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a permission that is %s gives %s', async (permission, status) => {
  request.mockResolvedValue(permission);

  expect(await location.getCoarseLocation()).toEqual({ status });
});

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'unavailable', 3],
  ['PLAY_SERVICE_NOT_AVAILABLE', 'unavailable', 4],
  ['SETTINGS_NOT_SATISFIED', 'unavailable', 5],
  ['INTERNAL_ERROR', 'unavailable', -1],
])('the error %s gives %s', async (_, status, code) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

  expect(await location.getCoarseLocation()).toEqual({ status });
});
