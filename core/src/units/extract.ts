import { normalizeDashes } from './designators';

export interface UnitAddress {
  unit?: string;
  building?: string;
}

/** Where a text names a unit or a building, designator included. */
export interface UnitMention {
  part: keyof UnitAddress;
  label: string;
  start: number;
  end: number;
  /** A word such as "Apt" announces it, or a "#". */
  isDesignated: boolean;
}

const UNIT_WORDS = 'apartment|apartamento|apto|appt|apt|unit|suite|ste|flat|condo';
// These name a unit only where nothing plainer does: "Lot 2, #14" is unit 14.
const LESSER_UNIT_WORDS = 'room|rm|lot|trailer|trlr|space|spc|ofc';
const BUILDING_WORDS = 'building|bldng|bldg|bld|blg|edificio|edif';
const NUMBER_SIGN = '(?:#|\\b(?:number|num|no)(?![a-z])\\.?(?=\\s*[a-z]?\\d))';
const ADDRESS_ENDINGS =
  'street|st|avenue|ave|road|rd|drive|dr|lane|ln|court|ct|circle|cir|place|pl|way|' +
  'boulevard|blvd|parkway|pkwy|terrace|ter|trail|trl|apartments|apts';
const NUMBERED_ROADS =
  '(?:county|state|u\\.?s\\.?|farm|ranch|market|township) (?:road|rd|highway|hwy|route)';
const OTHER_NUMBERED_THINGS =
  'order|tracking|invoice|ticket|ref|confirmation|delivery|package|stop|store|' +
  'code|gate|pin|phone|cell|call|box|lockbox|locker';

const NO_ORDINAL = '(?!\\d+(?:st|nd|rd|th)\\b)';
const CLAUSE_END = '(?= *(?:[,\\r\\n]|$))';
const LETTERS_AFTER = `(?:[a-z]\\d{1,3}| [a-z]${CLAUSE_END}|[a-z]{0,2})`;
const NUMBERED = `${NO_ORDINAL}[a-z]{0,2}-?\\d{1,6}${LETTERS_AFTER}`;
// A letter stands apart from its designator, or "apts" would be apartment S.
const LETTERED = '\\b(?:[a-z]|aa|bb|cc|dd|ee|ff|gg|hh|ll|ph)';
const LABEL = `((?:${NUMBERED}|${LETTERED})(?:-(?:[a-z]?\\d{1,4}[a-z]?|[a-z]))*)(?![\\w'’])`;
const GAP = `[\\s.:-]*(?:${NUMBER_SIGN}\\s*)?`;

interface Rule {
  part: keyof UnitAddress;
  /** Captures what leads up to the mention, then its label. */
  pattern: RegExp;
  notAfter?: RegExp;
}

function designatedBy(words: string): RegExp {
  return new RegExp(`()\\b(?:${words})${GAP}${LABEL}`, 'gi');
}

function endingIn(words: string): RegExp {
  return new RegExp(`\\b(?:${words})[\\s.:]*$`, 'i');
}

/** The surest first. */
const RULES: Rule[] = [
  { part: 'building', pattern: designatedBy(BUILDING_WORDS) },
  { part: 'unit', pattern: designatedBy(UNIT_WORDS) },
  {
    part: 'unit',
    pattern: new RegExp(`()${NUMBER_SIGN}\\s*${LABEL}`, 'gi'),
    notAfter: endingIn(`${OTHER_NUMBERED_THINGS}|${NUMBERED_ROADS}`),
  },
  { part: 'unit', pattern: designatedBy(LESSER_UNIT_WORDS), notAfter: endingIn('parking|mail') },
  {
    // A bare number that closes the street line, as in "40 Elm St, 12C, Chicago". Never a ZIP.
    part: 'unit',
    pattern: new RegExp(
      `([a-z] (?:${ADDRESS_ENDINGS})\\b[ .,]+)(?=[a-z]?-?\\d{1,4}(?!\\d))${LABEL}${CLAUSE_END}`,
      'gi',
    ),
    notAfter: endingIn(NUMBERED_ROADS),
  },
];

const PHONE_NUMBER = /\d{3}-\d{4}$/;

export function findUnitMentions(text: string): UnitMention[] {
  const mentions: UnitMention[] = [];
  for (const { part, pattern, notAfter } of RULES) {
    // `matchAll` clones `pattern`, which is slower than searching a text that has no match.
    if (text.search(pattern) === -1) continue;
    for (const match of text.matchAll(pattern)) {
      const [whole, lead = '', label = ''] = match;
      const start = match.index + lead.length;
      const end = match.index + whole.length;
      const isTaken = mentions.some((other) => start < other.end && other.start < end);
      if (isTaken || PHONE_NUMBER.test(label) || notAfter?.test(text.slice(0, start))) continue;
      mentions.push({
        part,
        label: label.replace(' ', '').toUpperCase(),
        start,
        end,
        isDesignated: !lead,
      });
    }
  }
  return mentions;
}

const CODE_WORDS = `${OTHER_NUMBERED_THINGS}|\\w+code|keypad|callbox|access|entry|dial|press|enter`;
/** Precedes a "#" that belongs to a code or a reference number: "gate code is #412", "0412# 3". */
const CODE_PREFIX_PATTERN = new RegExp(`(?:\\b(?:${CODE_WORDS})(?: is| id)?[\\s.:=(-]*|\\d)$`, 'i');

/** Precedes a unit or a building that is only a reference point: "across from building 3". */
const LANDMARK_PREFIX_PATTERN = endingIn(
  'across from|next to|beside|behind|near|opposite|past|park (?:in|by)|office (?:is )?(?:in|at)|' +
    'package|laundry|locker|visitor',
);

/** Matches "Oak Ridge Apartment 4200 Oak Ridge Dr" up to the end of the house number. */
const NAME_AND_HOUSE_NUMBER_PATTERN = new RegExp(
  `^\\D*[a-z] apartment\\s+\\d+(?= (?:\\w+ ){1,4}(?:${ADDRESS_ENDINGS})\\b)`,
  'i',
);

// Without a designator the second number must end its clause, or it could be a house number.
const UNDESIGNATED_SUFFIX = `[ ./-]+\\d{1,4}(?:[a-z]|/2)?${CLAUSE_END}`;
const DESIGNATED_SUFFIX = ` *(?:#|(?:${UNIT_WORDS})${GAP}) ?${LABEL}(?![*#])`;
/** Matches the second part of a compound label, such as "12/204", "B 204" or "12 Apt 204". */
const LABEL_SUFFIX_PATTERN = new RegExp(`^(?:${UNDESIGNATED_SUFFIX}|${DESIGNATED_SUFFIX})`, 'i');

/** False if the surrounding `text` shows that `mention` is not the recipient's unit or building. */
function isDestination(text: string, { start, end }: UnitMention): boolean {
  const prefix = text.slice(0, start);
  const isCode = text[start] === '#' && (CODE_PREFIX_PATTERN.test(prefix) || text[end] === '*');
  const isHouseNumber = NAME_AND_HOUSE_NUMBER_PATTERN.exec(text)?.[0].length === end;
  return !isCode && !isHouseNumber && !LANDMARK_PREFIX_PATTERN.test(prefix);
}

/** A truncated label would name a different unit: 12 instead of "12 - 204". */
function readFullLabel(text: string, { label, end }: UnitMention): string {
  const [suffix = '', suffixLabel] = LABEL_SUFFIX_PATTERN.exec(text.slice(end).toUpperCase()) ?? [];
  const isRepeated = suffixLabel === label;
  return isRepeated ? label : label + suffix;
}

/** The unit and building in a typed or pasted address, in capitals. */
export function extractUnit(input: string): UnitAddress {
  const text = normalizeDashes(input);
  const address: UnitAddress = {};
  for (const mention of findUnitMentions(text)) {
    if (!isDestination(text, mention)) continue;
    if (mention.part === 'building') address.building ??= mention.label;
    else address.unit ??= readFullLabel(text, mention);
  }
  return address;
}
