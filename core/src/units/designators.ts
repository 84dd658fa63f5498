// A designator is the word that precedes a unit or building name in an address: "Apt", "Bldg".

const NUMBER_SIGN = String.raw`#|(?<!\p{L})(?:no|num|number)(?!\p{L})`;

/** Matches any of `alternatives`, with an optional plural, period and number sign: "Apt. #". */
function buildDesignatorPattern(alternatives: string): string {
  return String.raw`(?<!\p{L})(?:${alternatives})s?(?!\p{L})[\s.:]*(?:${NUMBER_SIGN})?`;
}

const BUILDING_WORDS = 'building|bldng|bldg|bld|blg|bdg|block|blk';
const UNIT_WORDS = 'apartment|apto|appt|apt|unit|flat|condo|suite|ste|room|rm|door';
const LOT_WORDS = 'lot|space|spc|site|trailer|trlr';

export const BUILDING_DESIGNATOR = new RegExp(buildDesignatorPattern(BUILDING_WORDS), 'iu');

export const UNIT_DESIGNATOR = new RegExp(
  `${buildDesignatorPattern(UNIT_WORDS)}|${NUMBER_SIGN}`,
  'iu',
);

/** A lot can be pinned as a unit or as a building, so this designator matches both. */
export const LOT_DESIGNATOR = new RegExp(buildDesignatorPattern(LOT_WORDS), 'iu');

const ANY_DESIGNATOR = new RegExp(
  `${buildDesignatorPattern(`${BUILDING_WORDS}|${UNIT_WORDS}|${LOT_WORDS}`)}|${NUMBER_SIGN}`,
  'giu',
);
const TRIMMED_NAME_PATTERN = /[\p{L}\p{N}](.*[\p{L}\p{N}])?/u;
const FLOOR_PATTERN = /\b\d+(st|nd|rd|th) (floor|flr|fl)\b|\b(floor|flr|fl)[ .]*\d{1,2}\b/gi;

export function normalizeDashes(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Normalizes dashes, whitespace and the fraction in "12 1/2". */
export function normalizeText(text: string): string {
  return normalizeDashes(text)
    .replace(/\s+/g, ' ')
    .replace(/(\d) 1\/2(?!\d)/g, '$1½');
}

export function removeFloors(text: string): string {
  return text.replace(FLOOR_PATTERN, '');
}

/** Words of one or two letters are abbreviations, so they are uppercased entirely. */
function capitalizeWord(word: string): string {
  if (word.length <= 2) return word.toUpperCase();
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** Strips designators and punctuation: "apt. #14b" gives "14B", "BLDG NORTH 3" gives "North 3". */
export function normalizeName(text: string): string {
  const strippedText = normalizeText(text.replace(ANY_DESIGNATOR, ' ').replace(/[,()]/g, ' '));
  const [name = ''] = TRIMMED_NAME_PATTERN.exec(strippedText) ?? [];
  return name.replace(/\p{L}+/gu, capitalizeWord);
}
