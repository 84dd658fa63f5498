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

/** The unit and building in a typed or pasted address, in capitals. */
export function extractUnit(text: string): UnitAddress {
  const address: UnitAddress = {};
  for (const { part, label } of findUnitMentions(text)) address[part] ??= label;
  return address;
}
