import { Platform } from 'react-native';
import Geolocation, { PositionError, type GeoOptions } from 'react-native-geolocation-service';
import { PERMISSIONS } from 'react-native-permissions';
import type { LocationResult, LocationService } from '../types';
import { requestPermission } from './permissions';

/** The position only selects a city, so a recent coarse one is enough. */
const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: 'balanced', ios: 'threeKilometers' },
  maximumAge: 10 * 60_000,
  timeout: 15_000,
};

function getPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const location: LocationService = {
  async getCoarseLocation() {
    const permission = await requestPermission(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    );
    return permission === 'granted' ? getPosition() : { status: permission };
  },
};
