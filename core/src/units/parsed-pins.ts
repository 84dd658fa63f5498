import { normalizeName } from './designators';
import { hasPrefix, isSameIdentifier, parseIdentifier, type Identifier } from './identifier';
import { includesUnit, isSingleUnit, type UnitRange } from './ranges';
import { parseUnitList } from './unit-list';
import type { Pin } from '../api/maps';

export interface ParsedPin {
  pin: Pin;
  building: Identifier;
  ranges: UnitRange[];
}

const AMENITY_WORDS =
  'CARPORT|DUMPSTER|ELEVATOR|ENTRANCE|ENTRY|EXIT|GARAGE|GATE|LAUNDRY|LOCKER|MAIL|MAILBOX|OFFICE|' +
  'PARKING|POOL|STAIR|STORAGE|TRASH';
const AMENITY_PATTERN = new RegExp(`^(${AMENITY_WORDS})(E?S)?$`);
const NUMBERED_SECTION_PATTERN = /^(PHASE|SECTION) \w+$/;

export function parsePin(pin: Pin): ParsedPin {
  const building = parseIdentifier(normalizeName(pin.building ?? ''));
  return { pin, building, ranges: parseUnitList(pin) };
}

export function findFirstNonEmpty(...candidateLists: ParsedPin[][]): ParsedPin[] {
  return candidateLists.find((pins) => pins.length > 0) ?? [];
}

/** True for "North 3", false for "B 3", "North Gate 3" and "Phase 3". */
function hasSectionPrefix(building: Identifier): boolean {
  const [firstToken] = building;
  if (typeof firstToken !== 'string' || firstToken.length === 1) return false;
  const isAmenity = building.some((token) => AMENITY_PATTERN.test(String(token)));
  return !isAmenity && !NUMBERED_SECTION_PATTERN.test(building.join(' '));
}

/** Without an exact match, "3" matches "North 3" and "South 3". */
export function filterByBuilding(pins: ParsedPin[], name: Identifier): ParsedPin[] {
  return findFirstNonEmpty(
    pins.filter(({ building }) => isSameIdentifier(building, name)),
    pins.filter(
      ({ building }) =>
        hasSectionPrefix(building) && isSameIdentifier(building.slice(-name.length), name),
    ),
  );
}

/** Without a building match, "North" matches "North 3" and "North 4". */
export function filterByBuildingOrSection(pins: ParsedPin[], name: Identifier): ParsedPin[] {
  return findFirstNonEmpty(
    filterByBuilding(pins, name),
    pins.filter(({ building }) => hasPrefix(building, name)),
  );
}

/** Pins that list `unit` individually take precedence over pins that have it in a range. */
export function filterByUnit(pins: ParsedPin[], unit: Identifier): ParsedPin[] {
  const hasUnit = (range: UnitRange): boolean => includesUnit(range, unit);
  const matchingPins = pins.filter(({ ranges }) => ranges.some(hasUnit));
  return findFirstNonEmpty(
    matchingPins.filter(({ ranges }) => ranges.filter(isSingleUnit).some(hasUnit)),
    matchingPins,
  );
}
