import { isNumber, isSameLabel, stepsBetweenLabels, toLabel, type Label } from './label';
import { spanBetween, type Span } from './spans';
import { bareName, LOT_WORD, plainText } from './words';
import type { PinLabel } from '../api/maps';

const RANGE_WORD = /\b(?:to|thru|through)\b|\.{2,}|[…~]/gi;
/** A space parts "101 102" and "14A 14B", but not "A 101". */
const ITEM_SEPARATOR = /[,;&/+]|\band\b|(?<=\d[a-z]?) (?=[a-z]?-?\d)/i;

function single(unit: Label): Span {
  return spanBetween(unit, unit);
}

/** Fills in what the end of a range leaves out, as in "14A-D", "A101-116" and "1201-16". */
function completeEnd(first: Label, end: Label): Label {
  const omitted = first.slice(0, Math.max(first.length - end.length, 0));
  return [...omitted, ...end].map((part, index) => {
    const start = first[index];
    if (!isNumber(part) || !isNumber(start) || start < 100 || part >= 100) return part;
    const completed = start - (start % 100) + part;
    // The nearer reading wins, so "108-97" still counts down.
    return completed - start < start - part ? completed : part;
  });
}

function readRange(first: Label, end: Label): Span[] | null {
  const last = completeEnd(first, end);
  const steps = stepsBetweenLabels(first, last);
  if (!steps) return null;
  if (steps.every((step) => step >= 0)) return [spanBetween(first, last)];
  if (steps.every((step) => step <= 0)) return [spanBetween(last, first)];
  // "14C-15B" doesn't say where the 14s stop, so only its ends are certain.
  return [single(first), single(last)];
}

/** The middle dash makes the range, since units may have their own: "A-101 - A-116". */
function readItem(pieces: Label[]): Span[] {
  const middle = Math.ceil(pieces.length / 2);
  const range = readRange(pieces.slice(0, middle).flat(), pieces.slice(middle).flat());
  return range ?? [single(pieces.flat())];
}

/** "12-204" is one unit where 12 is the pin's building, or starts other items too. */
function isBuildingAndDoor(pieces: Label[], items: Label[][], building: Label): boolean {
  const [start, door, ...rest] = pieces.flat();
  if (!isNumber(start) || !isNumber(door) || rest.length > 0) return false;
  if (start >= 100 || door < 100) return false;
  const alike = items.filter(([first = []]) => isSameLabel(first, [start]));
  // Building 1 may well hold units 1 to 120.
  return alike.length > 1 || (start > 1 && isSameLabel(building, [start]));
}

/** The units that a pin claims. */
export function readUnitList({ building = '', units }: PinLabel): Span[] {
  const printed = units ?? (LOT_WORD.test(building) ? building : '');
  const items = plainText(printed)
    .replace(RANGE_WORD, '-')
    .split(ITEM_SEPARATOR)
    .map(bareName)
    .filter(Boolean)
    .map((item) => item.split(/-+/).map(toLabel));
  const buildingLabel = toLabel(bareName(building));
  return items.flatMap((pieces) =>
    isBuildingAndDoor(pieces, items, buildingLabel) ? [single(pieces.flat())] : readItem(pieces),
  );
}
