import { showErrorToast } from '@/store/toast';

import type { Profile } from '../offline/schemas';
import type { SingleRecord } from '../offline/single-record';

/** A smaller difference is indistinguishable from network latency. */
const MIN_CLOCK_SKEW_MS = 2000;

interface ServerClock {
  getServerTime(): number;
  updateOffset(serverTime: Date): void;
}

/** `clockOffsetMs` is persisted, so timestamps stay correct after an offline restart. */
export function createServerClock(profile: SingleRecord<Profile>): ServerClock {
  const getServerTime = (): number => Date.now() + profile.get().clockOffsetMs;
  return {
    getServerTime,
    updateOffset(serverTime) {
      if (Math.abs(serverTime.getTime() - getServerTime()) < MIN_CLOCK_SKEW_MS) return;
      profile.update({ clockOffsetMs: serverTime.getTime() - Date.now() }).catch(showErrorToast);
    },
  };
}
