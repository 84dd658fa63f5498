import { LOT_DESIGNATOR, normalizeName, normalizeText, removeFloors } from './designators';
import {
  getTokenOffsets,
  isNumber,
  isSameIdentifier,
  parseIdentifier,
  type Identifier,
} from './identifier';
import { createRange, type UnitRange } from './ranges';
import type { PinLabel } from '../api/maps';

/** One list item, split at its hyphens. */
type Segments = Identifier[];

const RANGE_SEPARATOR = /\b(?:to|thru|through)\b|\.{2,}|[…~]/gi;
/** A space separates "101 102" and "14A 14B", but not "A 101" or "101 -116". */
const ITEM_SEPARATOR = /[,;&/+]|\band\b|(?<=\d[a-z]?) +(?=(?:[a-z]-?)?\d)/i;
/** Distinguishes the descending range "108-97" from the single unit "1204-2". */
const MAX_DESCENDING_DISTANCE = 30;

/** Restores the digits that "1201-16" and "115-8" omit. Returns NaN if `end` ends no range. */
function expandEndNumber(start: number, end: number): number {
  if (start < 100 || end >= 100 || start - end <= MAX_DESCENDING_DISTANCE) return end;
  const modulus = end < 10 ? 10 : 100;
  const expandedEnd = start - (start % modulus) + end;
  return expandedEnd > start ? expandedEnd : NaN;
}

/** Restores the leading tokens that "14A-D" and "A101-116" omit. */
function expandRangeEnd(first: Identifier, end: Identifier): Identifier {
  const omittedTokens = first.slice(0, Math.max(first.length - end.length, 0));
  return [...omittedTokens, ...end].map((token, index) => {
    const start = first[index];
    return isNumber(start) && isNumber(token) ? expandEndNumber(start, token) : token;
  });
}

/** The middle hyphen separates the bounds, because units can contain hyphens: "A-101 - A-116". */
function parseItem(segments: Segments): UnitRange[] {
  const middleIndex = Math.ceil(segments.length / 2);
  const first = segments.slice(0, middleIndex).flat();
  const last = expandRangeEnd(first, segments.slice(middleIndex).flat());

  const offsets = getTokenOffsets(first, last);
  if (!offsets) return [createRange(segments.flat())];
  if (offsets.every((offset) => offset >= 0)) return [createRange(first, last)];
  if (offsets.every((offset) => offset <= 0)) return [createRange(last, first)];
  // "14C-15B" does not specify the last letter of 14, so only its bounds are certain.
  return [createRange(first), createRange(last)];
}

/** "12-204" is one unit if 12 is the pin's `building`, or is the prefix of several `items`. */
function isCompoundUnit(segments: Segments, items: Segments[], building: Identifier): boolean {
  const [prefix, suffix, ...extraTokens] = segments.flat();
  if (!isNumber(prefix) || !isNumber(suffix) || extraTokens.length > 0) return false;

  const itemsWithPrefix = items.filter(
    ([first = [], second]) => second && isSameIdentifier(first, [prefix]),
  );
  if (itemsWithPrefix.length > 1) return true;
  // Building 1 with "1-120" and building 9 with "9-16" are ranges.
  return isSameIdentifier(building, [prefix]) && prefix > 1 && prefix < 100 && suffix >= 100;
}

export function parseUnitList({ building = '', units }: PinLabel): UnitRange[] {
  const text = units ?? (LOT_DESIGNATOR.test(building) ? building : '');
  const items = removeFloors(normalizeText(text))
    .replace(RANGE_SEPARATOR, '-')
    .split(ITEM_SEPARATOR)
    .map(normalizeName)
    .filter(Boolean)
    .map((item) => item.split(/-+/).map(parseIdentifier));
  const buildingIdentifier = parseIdentifier(normalizeName(building));
  return items.flatMap((segments) =>
    isCompoundUnit(segments, items, buildingIdentifier)
      ? [createRange(segments.flat())]
      : parseItem(segments),
  );
}
