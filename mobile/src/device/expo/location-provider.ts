import type { Position } from '@whichdoor/core/api/fields';
import * as Location from 'expo-location';

import type { LocationProvider } from '../services';

/** A vehicle moves a few blocks within `maxAge`; an older fix could rank the wrong property. */
const LAST_KNOWN_OPTIONS = { maxAge: 30_000, requiredAccuracy: 200 };
const LOCATION_TIMEOUT_MS = 8000;

function getCurrentLocation(): Promise<Location.LocationObject | null> {
  // getCurrentPositionAsync has no timeout option and can hang indoors.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition(): Promise<Position | null> {
  const lastKnown = await Location.getLastKnownPositionAsync(LAST_KNOWN_OPTIONS).catch(() => null);
  const location = lastKnown ?? (await getCurrentLocation());
  return location && { lat: location.coords.latitude, lng: location.coords.longitude };
}

export function createLocationProvider(): LocationProvider {
  let wasDeniedSinceLaunch = false;

  return {
    getPosition,
    async getPermission() {
      const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied.
      const isExpired = status === 'denied' && canAskAgain && !wasDeniedSinceLaunch;
      return isExpired ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await Location.requestForegroundPermissionsAsync();
      wasDeniedSinceLaunch = status === 'denied';
      return status;
    },
  };
}
