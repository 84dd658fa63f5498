import type { Position } from '@whichdoor/core/api/fields';

import type { LocationPermission, LocationProvider } from '@/device/services';

import { readPreviewSetting, writePreviewSetting } from './settings';
import { DEMO_CITY } from '../demo/city';

const GEOLOCATION_OPTIONS = { timeout: 8000, maximumAge: 0 };

function getBrowserPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      GEOLOCATION_OPTIONS,
    );
  });
}

async function getPermission(): Promise<LocationPermission> {
  if (readPreviewSetting('usesDemoLocation')) {
    return readPreviewSetting('isDemoLocationGranted') ? 'granted' : 'undetermined';
  }
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const previewLocationProvider: LocationProvider = {
  getPermission,
  async requestPermission() {
    if (readPreviewSetting('usesDemoLocation')) writePreviewSetting('isDemoLocationGranted', true);
    // A browser prompts only when a position is requested.
    else await getBrowserPosition();
    return getPermission();
  },
  async getPosition() {
    return readPreviewSetting('usesDemoLocation') ? DEMO_CITY.position : getBrowserPosition();
  },
};
