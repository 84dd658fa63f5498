import { getExtraTokenAfter, getExtraTokenBefore, isExtraToken, type Alignment } from './alignment';
import type { PhraseMatch } from './phrase-match';
import { hasZipFormat, isSignificant, type QueryToken } from './query';
import { spellingsOfState } from './states';
import { joinTokens } from './tokenizer';

/** ZIPs with a common prefix of this length are in one area. */
const ZIP_AREA_PREFIX_LENGTH = 2;
const CUSTOMER_NAME_TOKEN_COUNT = 2;

/** "San Fran" matches San Francisco, but "Spring" does not match Springfield. */
function matchesCity({ city, query }: Alignment): boolean {
  if (!city?.isAnchored) return false;
  if (city.queryEnd - city.queryStart > 1) return true;
  return !city.isAmbiguous && (city.isComplete || city.queryEnd === query.tokens.length);
}

/** Whether the query contains the document's city or ZIP. */
export function matchesLocality(alignment: Alignment): boolean {
  return alignment.zip?.isComplete === true || matchesCity(alignment);
}

/** Whether the query has more extra words than a customer's name, and not the city or ZIP. */
export function isProseWithoutLocality(alignment: Alignment): boolean {
  const extraWords = alignment.unmatchedKeywords.filter(
    (token) => isSignificant(token) && !token.numeralKind,
  );
  return extraWords.length > CUSTOMER_NAME_TOKEN_COUNT && !matchesLocality(alignment);
}

function hasDifferentZip(alignment: Alignment, trailingTokens: QueryToken[]): boolean {
  const areaPrefix = joinTokens(alignment.document.zip, 'raw').slice(0, ZIP_AREA_PREFIX_LENGTH);
  return trailingTokens.some((token, index) => {
    // "order 55120", "gate code 55120".
    const previous = trailingTokens[index - 1];
    if (previous?.isNoise && !spellingsOfState(previous.raw)) return false;
    if (!hasZipFormat(token) || !isExtraToken(alignment, token)) return false;
    return !matchesCity(alignment) || !token.raw.startsWith(areaPrefix);
  });
}

/** Many state codes are also words, so one counts only before a ZIP or at the end of the query. */
function hasDifferentState(alignment: Alignment, trailingTokens: QueryToken[]): boolean {
  const zipIndex = trailingTokens.findIndex(hasZipFormat);
  const beforeZip = zipIndex < 0 ? trailingTokens : trailingTokens.slice(0, zipIndex);
  const documentKeys = alignment.document.regions.map((region) => joinTokens(region, 'raw'));
  return [1, 2].some((tokenCount) => {
    const tokens = beforeZip.slice(-tokenCount);
    const key = joinTokens(tokens, 'raw');
    if (!spellingsOfState(key) || documentKeys.includes(key)) return false;
    const isUnmatched = tokens.every(
      (token) => token.role === 'stopWord' || alignment.unmatchedKeywords.includes(token),
    );
    return isUnmatched && !beforeZip.at(-tokenCount - 1)?.isNoise;
  });
}

export function couldBeCityName(token: QueryToken | undefined): boolean {
  return token !== undefined && token.normalized.length > 1 && !/\d/.test(token.normalized);
}

function couldHaveDifferentCity(alignment: Alignment, trailingTokens: QueryToken[]): boolean {
  const { city, query, unmatchedKeywords } = alignment;
  if (city && matchesCity(alignment)) {
    // "South San Francisco", "Miami Beach".
    const adjacent = [getExtraTokenBefore(alignment, city), getExtraTokenAfter(alignment, city)];
    return adjacent.some(couldBeCityName);
  }
  const cityToken = city && query.tokens[city.queryStart];
  const next = trailingTokens.find(
    (token) => token === cityToken || (unmatchedKeywords.includes(token) && couldBeCityName(token)),
  );
  return next !== undefined && !next.isNoise;
}

/**
 * Checks whether the tokens after `match` name a different city, state or ZIP. An unknown word
 * there is only a possible conflict, because it could be a city or the customer's name.
 */
export function detectLocalityConflict(
  alignment: Alignment,
  match: PhraseMatch,
): 'definite' | 'possible' | 'none' {
  if (alignment.zip?.isComplete) return 'none';
  const trailingTokens = alignment.query.tokens.slice(match.queryEnd);
  if (hasDifferentZip(alignment, trailingTokens) || hasDifferentState(alignment, trailingTokens)) {
    return 'definite';
  }
  if (!couldHaveDifferentCity(alignment, trailingTokens)) return 'none';
  return alignment.region || alignment.city ? 'definite' : 'possible';
}
