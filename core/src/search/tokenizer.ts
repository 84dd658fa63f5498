import { isWithinEditDistance } from './edit-distance';
import { APARTMENTS, LONG_FORMS, STOP_WORDS } from './lexicon';
import { parseNumeral, SPOKEN_NUMBER, type Numeral } from './numbers';
import { findUnitMentions } from '../units/extract';

export interface Token {
  /** The canonical form: "street" for "St", "5" for "Fifth". */
  normalized: string;
  /** The original spelling, with case and accents folded. */
  raw: string;
  /** Only keywords are required to match. */
  role: 'keyword' | 'stopWord' | 'unit';
  numeralKind: Numeral['kind'] | undefined;
  /** The token is first, or follows a separator such as a comma or a line break. */
  startsClause: boolean;
}

type Replacement = [pattern: RegExp, replacement: string];

/** Returns a function that applies `replacements` in order. Their only flag must be `g`. */
function createReplacer(replacements: Replacement[]): (text: string) => string {
  // Most texts match no pattern, and one combined test is faster than a `replace` for each.
  const anyPattern = new RegExp(replacements.map(([pattern]) => pattern.source).join('|'));
  return (text) => {
    if (!anyPattern.test(text)) return text;
    return replacements.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      text,
    );
  };
}

/** Combining accents, invisible formatting characters and apostrophes. */
const IGNORED_CHARACTER = /[\u0300-\u036f\ufe0f\p{Cf}'’‘`]/gu;
/** Once these are replaced, every non-ASCII character is part of a word. */
const NON_ASCII_SYMBOL = /[^\p{ASCII}\p{L}\p{Mn}\p{Mc}\p{N}]/gu;

const normalizeSpellings = createReplacer([
  [/ {2,}/g, ' '],
  // HTML tags and entities.
  [/<\/?[a-z]+ ?\/?>/g, ','],
  [/&(nbsp|amp);/g, ' '],
  // Percent-encoded punctuation in a map link.
  [/%(2c|0a)/g, ','],
  [/%[23][\da-f]/g, ' '],
  // A phone number, and the last four digits of a ZIP+4.
  [/(\+?\b1[ .-]?)?\(?\b\d{3}\)?[ .-]?\d{3}[.-]?\d{4}\b/g, ','],
  [/\b(\d{5})-?\d{4}\b/g, '$1'],
  // "N.W." and "North West" are one token each; "CA94115" is two.
  [/\b([a-z])\.(?=[a-z]\b)/g, '$1'],
  [/\b(north|south)[ -](east|west)\b(?! (st|street|ave|avenue)\b)/g, '$1$2'],
  [/([a-z]{2})(\d{3})/g, '$1 $2'],
  // The fraction in "12 1/2 Elm St".
  [/(\d) ?1[/\u2044]2\b/g, '$1'],
  // Alternative forms of names.
  [/([a-z]{3})(apartments|apts|complex)\b/g, '$1 $2'],
  [/\b(aka|fka|dba|a\/k\/a)\b/g, ','],
  [/\bunited states( of america)?\b/g, 'usa'],
  [/\b(mlk|m ?l king)\b/g, 'martin luther king'],
  [/\bjfk\b/g, 'john f kennedy'],
]);

/** Replaces characters that OCR confuses. Each replacement preserves the length of the text. */
const correctOcrErrors = createReplacer([
  [/(?<=\d[\do]*)o(?=[\do]*\b)/g, '0'],
  [/(?<=[a-z])0(?!\d)|\b0(?=[a-z]{2})/g, 'o'],
  [/(?<=[a-z])1(?=[a-z])(?!st\b)/g, 'i'],
]);

const DIGITS = '\\d+(?:-\\d+)*(?:[a-z]{1,2}(?![a-z]))?';
const TOKEN = new RegExp(`${SPOKEN_NUMBER}|${DIGITS}|[a-z\\d\\u0080-\\uffff]+`, 'g');
const CLAUSE_SEPARATOR = /[^ .&+_-]| -|- /;
const MAX_TOKEN_LENGTH = 40;

function normalizeText(text: string): string {
  const folded = text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTER, '');
  return normalizeSpellings(folded).replace(NON_ASCII_SYMBOL, ',');
}

function normalizeWord(word: string): string {
  return LONG_FORMS.get(word) ?? (isWithinEditDistance(word, APARTMENTS, 2) ? APARTMENTS : word);
}

function createToken(word: string, startsClause: boolean): Token {
  const raw = truncateText(word, MAX_TOKEN_LENGTH);
  const numeral = parseNumeral(raw);
  const normalized = numeral?.digits ?? normalizeWord(raw);
  const role = STOP_WORDS.has(normalized) ? 'stopWord' : 'keyword';
  return { normalized, raw, role, numeralKind: numeral?.kind, startsClause };
}

/** "Apartment Homes" and "Apartment Community" are synonyms of "Apartments". */
function isApartmentsSuffix(token: Token, previous: Token | undefined): boolean {
  return previous?.normalized === APARTMENTS && ['homes', 'community'].includes(token.raw);
}

/** Queries and property fields share this tokenizer, which makes their tokens comparable. */
export function tokenizeText(text: string): Token[] {
  const normalized = normalizeText(text);
  // A number without a unit designator could also be a house number or part of a name.
  const units = findUnitMentions(normalized).filter((unit) => unit.isDesignated);
  // Applied after unit detection, because a label such as "A1B" looks like an OCR error.
  const corrected = correctOcrErrors(normalized);
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const word of corrected.match(TOKEN) ?? []) {
    const index = corrected.indexOf(word, previousEnd);
    const separator = corrected.slice(previousEnd, index);
    const token = createToken(word, tokens.length === 0 || CLAUSE_SEPARATOR.test(separator));
    if (isApartmentsSuffix(token, tokens.at(-1))) token.role = 'stopWord';
    if (units.some(({ start, end }) => start <= index && index < end)) token.role = 'unit';
    tokens.push(token);
    previousEnd = index + word.length;
  }
  return tokens;
}

export function isKeyword(token: Token): boolean {
  return token.role === 'keyword';
}

export function getSpellings({ normalized, raw }: Token): string[] {
  return normalized === raw ? [raw] : [normalized, raw];
}

/** Concatenates without spaces, so that "Oak Ridge" and "Oakridge" produce the same key. */
export function joinTokens(tokens: Token[], form: 'normalized' | 'raw' = 'normalized'): string {
  return tokens.reduce((key, token) => key + token[form], '');
}

/** `maxLength` counts code points, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}
