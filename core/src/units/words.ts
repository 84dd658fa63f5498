const NUMBER_SIGN = String.raw`#|(?<!\p{L})(?:no|num|number)(?!\p{L})`;

/** Any of the words, with the dot or number sign that may follow it: "Apt. #". */
function anyOf(words: string): string {
  return String.raw`(?<!\p{L})(?:${words})s?(?!\p{L})[\s.:]*(?:${NUMBER_SIGN})?`;
}

export const BUILDING_WORD = new RegExp(anyOf('building|bldg|bld|blg|bdg|block|blk'), 'iu');

export const UNIT_WORD = new RegExp(
  `${anyOf('apartment|apt|unit|suite|ste|room|rm|door')}|${NUMBER_SIGN}`,
  'iu',
);

/** A lot is a unit and a building at once, so these words rule out neither. */
export const LOT_WORD = new RegExp(anyOf('lot|space|spc|site|trailer|trlr'), 'iu');

const ANY_WORD = new RegExp(
  `${BUILDING_WORD.source}|${LOT_WORD.source}|${UNIT_WORD.source}`,
  'giu',
);
const FIRST_TO_LAST_PART = /[\p{L}\p{N}](.*[\p{L}\p{N}])?/u;

/** One way to write each of dashes, spaces and the half in "12 1/2". */
export function plainText(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(\d) 1\/2(?!\d)/g, '$1½');
}

function capitalize(word: string): string {
  const capitals = word.length > 2 ? 1 : word.length;
  return word.slice(0, capitals).toUpperCase() + word.slice(capitals).toLowerCase();
}

/** The name alone, fit to show: "apt. #14b" gives "14B", and "BLDG NORTH 3" gives "North 3". */
export function bareName(text: string): string {
  const spaced = plainText(text.replace(ANY_WORD, ' ').replace(/[,()]/g, ' '));
  const [name = ''] = FIRST_TO_LAST_PART.exec(spaced) ?? [];
  return name.replace(/\p{L}+/gu, capitalize);
}
