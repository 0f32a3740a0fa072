import type { LocationService } from '../../../src/services/types';
import { isPermissionGranted } from './permissions';

const TIMEOUT_MS = 10_000;

export const location: LocationService = {
  async getCoarseLocation() {
    if (!isPermissionGranted('location')) {
      return { status: 'denied' };
    }
    return new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: TIMEOUT_MS },
      );
    });
  },
};
