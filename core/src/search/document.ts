import { DIRECTIONS, STREET_TYPES } from './lexicon';
import { spellingsOfState } from './states';
import { isKeyword, joinTokens, tokenizeText, type Token } from './tokenizer';
import type { PropertyDetails } from '../api/properties';

/** "1200 N Oak Ridge Dr" has the house number 1200, a direction, the name "oak ridge" and a type. */
export interface Street {
  houseNumber: Token | undefined;
  directions: Token[];
  name: Token[];
  type: Token | undefined;
}

/** The tokenized fields of a property. */
export interface SearchDocument {
  name: Token[];
  street: Street;
  city: Token[];
  /** The state's code and its full name. */
  regions: Token[][];
  zip: Token[];
}

function normalizePhrase(tokens: Token[]): Token[] {
  // A field of stop words only, such as the name "The Complex", must still be searchable.
  if (!tokens.some(isKeyword)) return tokens.map((token) => ({ ...token, role: 'keyword' }));
  // A leading "St" means "Saint", so that the prefix "sain" matches it.
  return tokens.map((token, index) =>
    index === 0 && token.raw === 'st' ? { ...token, raw: 'saint' } : token,
  );
}

/** Never removes the only token, which is the street name in "North St" and "W Circle". */
function removeTokenAt(tokens: Token[], index: 0 | -1, words: ReadonlySet<string>): Token[] {
  const isRemovable = tokens.length > 1 && words.has(tokens.at(index)?.normalized ?? '');
  return isRemovable ? tokens.splice(index, 1) : [];
}

function parseStreet(text: string): Street {
  const tokens = tokenizeText(text).filter(({ role, raw }) => role !== 'unit' && raw !== 'ofc');
  const hasHouseNumber = tokens.length > 1 && tokens[0]?.numeralKind === 'cardinal';
  const houseNumber = hasHouseNumber ? tokens.shift() : undefined;
  const trailingDirections = removeTokenAt(tokens, -1, DIRECTIONS);
  const [type] = removeTokenAt(tokens, -1, STREET_TYPES);
  const directions = [...removeTokenAt(tokens, 0, DIRECTIONS), ...trailingDirections];
  return { houseNumber, directions, name: normalizePhrase(tokens), type };
}

/** Memoizes the tokens of US states, which every document repeats. */
const stateTokensByText = new Map<string, Token[][]>();

function parseRegion(text: string): Token[][] {
  const memoized = stateTokensByText.get(text);
  if (memoized) return memoized;
  const tokens = tokenizeText(text);
  const stateTokens = spellingsOfState(joinTokens(tokens, 'raw'))?.map(tokenizeText);
  if (stateTokens) stateTokensByText.set(text, stateTokens);
  return stateTokens ?? [tokens];
}

export function createDocument(property: PropertyDetails): SearchDocument {
  return {
    name: normalizePhrase(tokenizeText(property.name)),
    street: parseStreet(property.street),
    city: normalizePhrase(tokenizeText(property.city)),
    regions: parseRegion(property.region),
    zip: tokenizeText(property.postalCode),
  };
}

export function getStreetTokens({ houseNumber, directions, name, type }: Street): Token[] {
  return [houseNumber, ...directions, ...name, type].filter((token) => token !== undefined);
}
