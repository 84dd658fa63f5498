import type { Label } from './label';
import { toPlace, type Place } from './places';
import { firstSharedUnit } from './spans';
import type { Pin } from '../api/maps';

export interface Overlap {
  /** Indexes into the pins, the lower one first. */
  first: number;
  second: number;
  /** One of the units that both claim. */
  unit: string;
}

function showUnit(unit: Label): string {
  // Only two numbers in a row need the dash: "12-204", but "14B".
  return unit.join('-').replace(/(?<!\d)-|-(?!\d)/g, '');
}

function sharedUnit(one: Place, other: Place): Label | null {
  const shared = one.spans.flatMap((span) =>
    other.spans.map((otherSpan) => firstSharedUnit(span, otherSpan)),
  );
  return shared.find(Boolean) ?? null;
}

/** Each pair of pins that claim the same unit. */
export function findOverlaps(pins: Pin[]): Overlap[] {
  const places = pins.map(toPlace);
  return places.flatMap((place, second) =>
    places.slice(0, second).flatMap((earlier, first) => {
      const unit = sharedUnit(earlier, place);
      return unit ? [{ first, second, unit: showUnit(unit) }] : [];
    }),
  );
}
