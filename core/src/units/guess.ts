import { isLetter, isNumber, type Identifier } from './identifier';
import { filterByBuilding, filterByUnit, findFirstNonEmpty, type ParsedPin } from './parsed-pins';
import { includesUnit, type UnitRange } from './ranges';

/** Gives 12 for 1204 and 12204, and both 14 and B for 14B. */
function inferBuildings([first, second, ...extraTokens]: Identifier): Identifier[] {
  if (first === undefined || extraTokens.length > 0) return [];
  if (second === undefined) {
    if (!isNumber(first) || first < 100) return [];
    return [[Math.floor(first / (first < 10_000 ? 100 : 1000))]];
  }
  if (isNumber(first) && isLetter(second)) return [[first], [second]];
  return isLetter(first) && isNumber(second) ? [[first]] : [];
}

/** Excludes pins with a unit list, because that list does not contain `unit`. */
function guessByBuilding(pins: ParsedPin[], unit: Identifier): ParsedPin[] {
  return inferBuildings(unit)
    .flatMap((building) => filterByBuilding(pins, building))
    .filter(({ ranges }) => ranges.length === 0);
}

/** "1204B" can be a bedroom of 1204, unless the map uses letters for buildings. */
function guessWithoutLetterSuffix(pins: ParsedPin[], unit: Identifier): ParsedPin[] {
  const hasLetteredBuildings = pins.some(({ building }) => isLetter(building[0]));
  if (hasLetteredBuildings || !isLetter(unit.at(-1))) return [];
  return filterByUnit(pins, unit.slice(0, -1));
}

function getLastNumericBounds(range: UnitRange): UnitRange {
  return range.filter(({ low }) => isNumber(low)).slice(-1);
}

/** "104" can be an abbreviation of A104 or 104B. */
function guessByNumericToken(pins: ParsedPin[], unit: Identifier): ParsedPin[] {
  return pins.filter(({ ranges }) =>
    ranges.some((range) => includesUnit(getLastNumericBounds(range), unit)),
  );
}

/** Returns the probable pins for a `unit` that no pin lists. */
export function guessPins(pins: ParsedPin[], unit: Identifier): ParsedPin[] {
  return findFirstNonEmpty(
    guessWithoutLetterSuffix(pins, unit),
    guessByNumericToken(pins, unit),
    guessByBuilding(pins, unit),
  );
}
