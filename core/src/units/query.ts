import {
  BUILDING_DESIGNATOR,
  normalizeName,
  normalizeText,
  removeFloors,
  UNIT_DESIGNATOR,
} from './designators';

/** A field is empty when the text does not specify it. */
interface UnitQuery {
  building: string;
  unit: string;
  /** A name without a designator, which can be a unit or a building: "12", "J", "12-204". */
  ambiguousName: string;
}

const EMPTY_QUERY: UnitQuery = { building: '', unit: '', ambiguousName: '' };
const UNIT_START_PATTERN = new RegExp(`,|${UNIT_DESIGNATOR.source}`, 'iu');
const SECTION_PATTERN = /^(\p{L}{3,}|(Phase|Section) \w+)$/u;
const ROOM_PATTERN = /\b(room|rm)[ .#]+\w+/i;

function splitBefore(text: string, pattern: RegExp): [prefix: string, suffix: string] {
  const index = text.search(pattern);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

/** "Room 3" is a unit, but in "Apt 12 Room 3" it is inside one. */
function removeNestedRoom(text: string): string {
  const textWithoutRoom = text.replace(ROOM_PATTERN, '');
  const hasOtherUnit = UNIT_DESIGNATOR.test(textWithoutRoom.replace(BUILDING_DESIGNATOR, ''));
  return hasOtherUnit ? textWithoutRoom : text;
}

/** The name starts at the unit designator, if `text` has one, and ends at the next comma. */
function parseUnitName(text: string): string {
  const [prefix, designatedText] = splitBefore(text, UNIT_DESIGNATOR);
  const segments = (designatedText || prefix).split(',');
  return segments.map(normalizeName).find(Boolean) ?? '';
}

/** Parses "Bldg 12, 204", "apt 204 bldg 12", "North building 3" and "J building". */
function parseBuildingQuery(text: string): UnitQuery {
  const [prefix, designatedText] = splitBefore(text, BUILDING_DESIGNATOR);
  const remainingText = designatedText.replace(BUILDING_DESIGNATOR, '');
  const [nameText, suffix] = splitBefore(remainingText, UNIT_START_PATTERN);
  const name = normalizeName(nameText);

  const isPrefixPartOfName =
    !UNIT_DESIGNATOR.test(prefix) && (!name || SECTION_PATTERN.test(normalizeName(prefix)));
  return isPrefixPartOfName
    ? { ...EMPTY_QUERY, building: normalizeName(`${prefix} ${name}`), unit: parseUnitName(suffix) }
    : { ...EMPTY_QUERY, building: name, unit: parseUnitName(`${prefix},${suffix}`) };
}

export function parseQuery(input: string): UnitQuery {
  const text = removeNestedRoom(removeFloors(normalizeText(input)));
  if (BUILDING_DESIGNATOR.test(text)) return parseBuildingQuery(text);

  const [prefix, suffix] = splitBefore(text, UNIT_START_PATTERN);
  const unit = parseUnitName(suffix);
  // The prefix in "12 #204" is not certain to be a building, so it stays part of the unit name.
  return unit
    ? { ...EMPTY_QUERY, unit: normalizeName(`${prefix} ${unit}`) }
    : { ...EMPTY_QUERY, ambiguousName: normalizeName(prefix) };
}
