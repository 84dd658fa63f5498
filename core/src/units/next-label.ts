import { advance, lastSteps, nextName } from './counting';
import { isNumber, isSameLabel, stepsBetween, toLabel, type Label, type Part } from './label';
import { isSingleUnit, type Span } from './spans';
import { readUnitList } from './unit-list';
import type { Pin, PinLabel } from '../api/maps';

/** Units 301 and 3101 carry building 3 in their hundreds and thousands. */
const BUILDING_PLACE_VALUES = [100, 1000];

function counterOf(building: string | undefined): Part | undefined {
  return toLabel(building ?? '').at(-1);
}

/** For units that carry their building's name: 3 "301-316", A "A101-A116", 14 "14A-14D". */
function stepsWithBuilding(last: PinLabel, nextBuilding: string | undefined): number[] | null {
  const counter = counterOf(last.building);
  const step = stepsBetween(counter, counterOf(nextBuilding));
  if (!step) return null;

  const parts = toLabel(last.units ?? '');
  const spans = readUnitList(last);
  const isPrefixed = ([first]: Span): boolean => first?.low === counter && first?.high === counter;
  if (spans.every(isPrefixed)) {
    return parts.map((part) => (part === counter ? step : 0));
  }

  const numbers = spans.flat().flatMap(({ low, high }) => [low, high].filter(isNumber));
  const placeValue = BUILDING_PLACE_VALUES.find((value) =>
    numbers.every((number) => Math.floor(number / value) === counter),
  );
  if (!placeValue) return null;
  return parts.map((part) => (isNumber(part) && part >= placeValue ? step * placeValue : 0));
}

/** The length of the first unbroken run: 12 for "109-114, 115-120", 4 for "101-104, 201-204". */
function runLength(label: PinLabel): number {
  const bounds = readUnitList(label).flatMap((span) => span.filter(({ low }) => isNumber(low)));
  const start = bounds[0]?.low;
  let length = 0;
  for (const { low, high } of bounds) {
    if (stepsBetween(start, low) === length) length += stepsBetween(low, high) + 1;
  }
  return length;
}

function stepsRunningOn(last: PinLabel): number[] {
  return toLabel(last.units ?? '').map((part) => (isNumber(part) ? runLength(last) : 0));
}

/** For ranges with a gap between them: "101-116", then "201-212". */
function stepsAcrossGap(previous: PinLabel, last: PinLabel): number[] | null {
  const steps = lastSteps([previous.units ?? '', last.units ?? '']);
  const stride = steps?.find((step) => step !== 0);
  if (!steps || !stride || stride === runLength(previous)) return null;
  // Buildings differ in size, so the start of the range sets the stride for its end too.
  return steps.map((step) => (step === 0 ? 0 : stride));
}

function firstUnit(label: PinLabel): Label {
  const [span = []] = readUnitList(label);
  return span.map(({ low }) => low);
}

function nextUnits(pins: Pin[], last: Pin, building: string | undefined): string | null {
  const spans = readUnitList(last);
  const isLot = building === last.building && spans.length === 1 && spans.every(isSingleUnit);
  if (isLot) return nextName(pins.map((pin) => pin.units ?? ''));

  const units = last.units ?? '';
  const previous = pins.at(-2) ?? {};
  const startsOverInEachBuilding = isSameLabel(firstUnit(previous), firstUnit(last));
  if (startsOverInEachBuilding) return units;

  const steps =
    stepsWithBuilding(last, building) ?? stepsAcrossGap(previous, last) ?? stepsRunningOn(last);
  return advance(units, steps);
}

function nextBuilding(pins: Pin[], last: Pin): string | undefined {
  // Two pins in a row with one name are the lots of a section, or the doors of a long building.
  if (last.building === pins.at(-2)?.building) return last.building;
  return nextName(pins.map((pin) => pin.building ?? '')) ?? undefined;
}

function isTaken(pins: Pin[], proposal: PinLabel): boolean {
  const whole = ({ building = '', units = '' }: PinLabel): Label => toLabel(`${building} ${units}`);
  return pins.some((pin) => isSameLabel(whole(pin), whole(proposal)));
}

/** The label that continues the pins so far, or null where they show no way on. */
export function proposeNextLabel(pins: Pin[]): PinLabel | null {
  const last = pins.at(-1);
  if (!last) return null;

  const building = nextBuilding(pins, last);
  if (last.building && !building) return null;
  const units = last.units && nextUnits(pins, last, building);
  if (!building && !units) return null;

  const proposal = { ...(building && { building }), ...(units && { units }) };
  return isTaken(pins, proposal) ? null : proposal;
}
