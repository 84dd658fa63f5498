import { min } from 'date-fns/min';

/** A phone's stamp, held back to now: one from the future would outrank every honest write. */
export function clampStamp(stamp: string | undefined, now: Date): Date {
  return min([stamp ?? now, now]);
}

/** The last write wins, and of two with the same stamp, the one that arrives last. */
export function writeWins(stamp: Date, storedStamp: Date): boolean {
  return stamp >= storedStamp;
}
