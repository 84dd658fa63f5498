import { bareName, BUILDING_WORD, plainText, UNIT_WORD } from './words';

/** What the text itself says. A blank field is one that it doesn't give. */
export interface UnitQuery {
  building: string;
  unit: string;
  /** A name with no word to say which of the two it is: "12", "J", "12-204". */
  either: string;
}

const NOTHING: UnitQuery = { building: '', unit: '', either: '' };
const FLOOR = /\b\d+(st|nd|rd|th) (floor|flr|fl)\b|\b(floor|flr|fl)[ .]*\d{1,2}\b/gi;
const START_OF_UNIT = new RegExp(`,|${UNIT_WORD.source}`, 'iu');
const SECTION = /^(\p{L}{3,}|(Phase|Section) \w+)$/u;

function cutAt(pattern: RegExp, text: string): [before: string, rest: string] {
  const index = text.search(pattern);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

/** "Bldg 12, 204", "apt 204 bldg 12", "North building 3", "J building". */
function readAroundBuildingWord(before: string, rest: string): UnitQuery {
  const [nameText, after] = cutAt(START_OF_UNIT, rest.replace(BUILDING_WORD, ''));
  const name = bareName(nameText);
  const startsBeforeWord = !UNIT_WORD.test(before) && (!name || SECTION.test(bareName(before)));
  return startsBeforeWord
    ? { ...NOTHING, building: bareName(`${before} ${name}`), unit: bareName(after) }
    : { ...NOTHING, building: name, unit: bareName(`${before} ${after}`) };
}

export function readQuery(typed: string): UnitQuery {
  const text = plainText(typed).replace(FLOOR, '');
  if (BUILDING_WORD.test(text)) return readAroundBuildingWord(...cutAt(BUILDING_WORD, text));

  const [before, rest] = cutAt(START_OF_UNIT, text);
  const unit = bareName(rest);
  return unit
    ? { ...NOTHING, building: bareName(before), unit }
    : { ...NOTHING, either: bareName(before) };
}
