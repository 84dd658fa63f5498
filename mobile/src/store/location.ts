import type { Position } from '@whichdoor/core/api/fields';
import { distanceMeters } from '@whichdoor/core/geo';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermission, LocationProvider } from '@/device/services';

/** Smaller movements are GPS jitter and must not trigger a new search. */
const MIN_MOVEMENT_METERS = 15;

export interface LocationState {
  permission: LocationPermission;
  position: Position | null;
  /** Updates `position` if permission is already granted. Never prompts. */
  refreshPosition(): Promise<Position | null>;
  /** Prompts for permission if necessary. Call it only from a press handler. */
  requestPosition(): Promise<Position | null>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(provider: LocationProvider): LocationStore {
  return createStore<LocationState>((set, get) => {
    async function updatePosition(permission: LocationPermission): Promise<Position | null> {
      if (permission !== 'granted') {
        set({ permission, position: null });
        return null;
      }
      set({ permission });
      const position = await provider.getPosition();
      if (!position) return null;

      const previous = get().position;
      if (!previous || distanceMeters(position, previous) >= MIN_MOVEMENT_METERS) set({ position });
      return position;
    }

    return {
      permission: 'undetermined',
      position: null,
      refreshPosition: () => provider.getPermission().then(updatePosition),
      requestPosition: () => provider.requestPermission().then(updatePosition),
    };
  });
}
