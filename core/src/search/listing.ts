import { DIRECTIONS, STREET_TYPES } from './lexicon';
import { spellingsOfState } from './states';
import { isPlain, keyOf, toWords, type Word } from './words';
import type { PropertyDetails } from '../api/properties';

/** "1200 N Oak Ridge Dr" has the house 1200, a direction, the core "oak ridge" and a type. */
export interface Street {
  house: Word | undefined;
  directions: Word[];
  core: Word[];
  type: Word | undefined;
}

/** A property as search reads it. */
export interface Listing {
  name: Word[];
  street: Street;
  city: Word[];
  /** The state's code and its name. */
  regions: Word[][];
  zip: Word[];
}

/** A field of nothing but fillers, such as the name "The Complex", must be findable too. */
function withPlainWord(words: Word[]): Word[] {
  return words.some(isPlain) ? words : words.map((word) => ({ ...word, role: 'plain' }));
}

/** Lets "sain" begin to spell "St. Mary". */
function toPhrase(words: Word[]): Word[] {
  return withPlainWord(words).map((word, index) =>
    index === 0 && word.written === 'st' ? { ...word, written: 'saint' } : word,
  );
}

function toStreet(text: string): Street {
  const core = toWords(text).filter((word) => word.role !== 'unit' && word.text !== 'ofc');
  const house = core.length > 1 && core[0]?.numeral === 'cardinal' ? core.shift() : undefined;

  // The last word standing is the core, whatever it is: "North St", "W Circle".
  function takeFrom(end: 0 | -1, kind: ReadonlySet<string>): Word[] {
    return core.length > 1 && kind.has(core.at(end)?.text ?? '') ? core.splice(end, 1) : [];
  }
  const trailing = takeFrom(-1, DIRECTIONS);
  const [type] = takeFrom(-1, STREET_TYPES);
  const directions = [...takeFrom(0, DIRECTIONS), ...trailing];
  return { house, directions, core: toPhrase(core), type };
}

export function toListing({ name, street, city, region, postalCode }: PropertyDetails): Listing {
  const spellings = spellingsOfState(keyOf(toWords(region), 'written')) ?? [region];
  return {
    name: toPhrase(toWords(name)),
    street: toStreet(street),
    city: toPhrase(toWords(city)),
    regions: spellings.map(toWords),
    zip: toWords(postalCode),
  };
}

export function wordsOfStreet({ house, directions, core, type }: Street): Word[] {
  return [house, ...directions, ...core, type].filter((word) => word !== undefined);
}
