import { countExtraTokens, countSignificantTokens } from '../alignment';
import { matchesLocality } from '../locality';
import { hasZipFormat, isSignificant } from '../query';
import { isLocal, type MatchPartition, type ScoredCandidate } from '../rank';

/** Whether the best full match is certain enough that no later stage could improve on it. */
export function hasConfidentMatch({ full: [best] }: MatchPartition): boolean {
  if (!best || !isLocal(best)) return false;
  const { alignment } = best;
  return (
    countExtraTokens(alignment) === 0 ||
    matchesLocality(alignment) ||
    alignment.street?.hasType === true
  );
}

/** One word is not enough: the customer Madison Washington is not Washington in Madison. */
export function hasNameAndLocality({ full: [best] }: MatchPartition): boolean {
  const alignment = best?.alignment;
  if (!alignment?.name || !matchesLocality(alignment)) return false;
  return countSignificantTokens(alignment, alignment.name) > 1;
}

export function differsOnlyInHouseNumber({ matchClass, alignment }: ScoredCandidate): boolean {
  return (
    matchClass === 'nearbyAddress' &&
    matchesLocality(alignment) &&
    countExtraTokens(alignment) === 0
  );
}

export function differsOnlyInZip({ alignment }: ScoredCandidate): boolean {
  return (
    alignment.street?.houseNumberDifference === 0 &&
    matchesLocality(alignment) &&
    alignment.unmatchedKeywords.filter(isSignificant).every(hasZipFormat)
  );
}
