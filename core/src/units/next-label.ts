import {
  getTokenOffset,
  isNumber,
  isSameIdentifier,
  parseIdentifier,
  type Identifier,
  type Token,
} from './identifier';
import { isSingleUnit } from './ranges';
import { applyOffsets, getLastOffsets, predictNextName } from './sequences';
import { parseUnitList } from './unit-list';
import type { Pin, PinLabel } from '../api/maps';

/** Units 301 and 3101 encode building 3 in their hundreds and thousands digit. */
const BUILDING_MULTIPLIERS = [100, 1000];

function getLastToken(building: string | undefined): Token | undefined {
  return parseIdentifier(building ?? '').at(-1);
}

/** For units that encode their building: 3 "301-316", A "A101-A116", 14 "14A-14D". */
function getBuildingOffsets(last: PinLabel, nextBuilding: string | undefined): number[] | null {
  const buildingToken = getLastToken(last.building);
  const offset = getTokenOffset(buildingToken, getLastToken(nextBuilding));
  if (!offset) return null;

  const tokens = parseIdentifier(last.units ?? '');
  const ranges = parseUnitList(last);
  if (ranges.every(([first]) => first?.low === buildingToken && first?.high === buildingToken)) {
    return tokens.map((token) => (token === buildingToken ? offset : 0));
  }

  const bounds = ranges.flat().flatMap(({ low, high }) => [low, high].filter(isNumber));
  const multiplier = BUILDING_MULTIPLIERS.find((candidate) =>
    bounds.every((bound) => Math.floor(bound / candidate) === buildingToken),
  );
  if (!multiplier) return null;
  return tokens.map((token) => (isNumber(token) && token >= multiplier ? offset * multiplier : 0));
}

/** Counts from the first unit: 12 for "109-114, 115-120", 4 for "101-104, 201-204". */
function countConsecutiveUnits(label: PinLabel): number {
  const bounds = parseUnitList(label).flatMap((range) => range.filter(({ low }) => isNumber(low)));
  const start = bounds[0]?.low;
  let unitCount = 0;
  for (const { low, high } of bounds) {
    if (getTokenOffset(start, low) === unitCount) unitCount += getTokenOffset(low, high) + 1;
  }
  return unitCount;
}

/** For ranges without a gap between them: "1-8", then "9-16". */
function getConsecutiveOffsets(last: PinLabel): number[] {
  const unitCount = countConsecutiveUnits(last);
  return parseIdentifier(last.units ?? '').map((token) => (isNumber(token) ? unitCount : 0));
}

/** For ranges with a gap between them: "101-116", then "201-212". */
function getStrideOffsets(previous: PinLabel, last: PinLabel): number[] | null {
  const offsets = getLastOffsets([previous.units ?? '', last.units ?? '']);
  const stride = offsets?.find((offset) => offset !== 0);
  if (!offsets || !stride || stride === countConsecutiveUnits(previous)) return null;
  // Buildings differ in size, so the stride of the lower bound applies to the upper bound too.
  return offsets.map((offset) => (offset === 0 ? 0 : stride));
}

function getFirstUnit(label: PinLabel): Identifier {
  const [range = []] = parseUnitList(label);
  return range.map(({ low }) => low);
}

function predictNextUnits(pins: Pin[], last: Pin, building: string | undefined): string | null {
  const ranges = parseUnitList(last);
  const isLot = building === last.building && ranges.length === 1 && ranges.every(isSingleUnit);
  if (isLot) return predictNextName(pins.map((pin) => pin.units ?? ''));

  const units = last.units ?? '';
  const previous = pins.at(-2) ?? {};
  const isRepeatedPerBuilding = isSameIdentifier(getFirstUnit(previous), getFirstUnit(last));
  if (isRepeatedPerBuilding) return units;

  const offsets =
    getBuildingOffsets(last, building) ??
    getStrideOffsets(previous, last) ??
    getConsecutiveOffsets(last);
  return applyOffsets(units, offsets);
}

function predictNextBuilding(pins: Pin[], last: Pin): string | undefined {
  // Consecutive pins with one name are the lots of a section, or the entrances of one building.
  if (last.building === pins.at(-2)?.building) return last.building;
  return predictNextName(pins.map((pin) => pin.building ?? '')) ?? undefined;
}

function parseLabel({ building = '', units = '' }: PinLabel): Identifier {
  return parseIdentifier(`${building} ${units}`);
}

/** Returns the label that continues the sequence of `pins`, or null if there is no unused one. */
export function proposeNextLabel(pins: Pin[]): PinLabel | null {
  const last = pins.at(-1);
  if (!last) return null;

  const building = predictNextBuilding(pins, last);
  if (last.building && !building) return null;
  const units = last.units && predictNextUnits(pins, last, building);
  if (!building && !units) return null;

  const proposal = { ...(building && { building }), ...(units && { units }) };
  const isDuplicate = pins.some((pin) => isSameIdentifier(parseLabel(pin), parseLabel(proposal)));
  return isDuplicate ? null : proposal;
}
