import type { Position } from '@whichdoor/core/api/fields';

import { showToast } from '@/store/toast';

import { useAccount } from './useAccount';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

const NO_POSITION_MESSAGE = "Couldn't find your location. Check that location is turned on.";
const PERMISSION_DENIED_MESSAGE = 'Location is off. You can allow it in Settings.';

/** Requests the position for a button press, and shows a toast when none is available. */
export function usePositionRequest(onPosition: (position: Position) => void): AsyncAction<[]> {
  const { locationStore } = useAccount();

  return useAsyncAction(async () => {
    const { requestPosition } = locationStore.getState();
    const position = await requestPosition().catch(() => null);
    if (position) return onPosition(position);

    const isGranted = locationStore.getState().permission === 'granted';
    showToast({ message: isGranted ? NO_POSITION_MESSAGE : PERMISSION_DENIED_MESSAGE });
  });
}
