import { DIRECTIONS } from './lexicon';
import { likenessOf } from './likeness';
import type { Street } from './listing';
import type { AskedWord } from './query';
import { findRuns, type Run } from './runs';
import { isPlain, type Word } from './words';

/** A run over a street's core, grown to take in the number, directions and type around it. */
export interface StreetRun extends Run {
  /** How far the house number asked for is from the property's. */
  houseGap?: number;
  hasType: boolean;
  /** A direction that the text gives and the street lacks. */
  hasExtraDirection: boolean;
  /** The street's directions that the text does not give. */
  missingDirections: Word[];
}

/** House numbers this close may be doors of one complex. */
export const NEARBY_HOUSE_GAP = 150;

const EXTRA_DIRECTION_POINTS = 0.2;

/** "120-55" is one number, as in Queens. "1170-1180" and "204-1170" hold two. */
export function houseNumbersOf({ text, written }: Word): number[] {
  const numbers = /^\d+-\d{3,}$/.test(written) ? written.split('-') : [text];
  return numbers.map((number) => parseInt(number, 10));
}

function houseGapOf(asked: Word, house: Word | undefined): number {
  if (!house) return Infinity;
  // "12B" may be a unit of number 12, but it is not "12A".
  const areBothLettered = /\D$/.test(asked.text) && /\D$/.test(house.text);
  const least = areBothLettered && asked.text !== house.text ? 1 : 0;
  const gaps = houseNumbersOf(asked).flatMap((number) =>
    houseNumbersOf(house).map((own) => Math.abs(number - own)),
  );
  return Math.max(least, Math.min(...gaps));
}

function housePoints(gap: number): number {
  if (gap === 0) return 1.1;
  return gap > NEARBY_HOUSE_GAP ? 0 : 0.9 - (0.5 * gap) / (gap + 40);
}

/** Grows the run by its next word, if that is `word`. */
function takeNext(run: StreetRun, asked: AskedWord[], word: Word | undefined): boolean {
  const next = asked[run.end];
  const likeness = next && word && !next.opensClause ? likenessOf(next, word) : undefined;
  if (!likeness || likeness.isDoubtful) return false;
  run.end += 1;
  run.points += likeness.quality;
  run.typos += likeness.isTypo ? 1 : 0;
  return true;
}

function takeLeadingDirection(run: StreetRun, asked: AskedWord[]): void {
  const previous = asked[run.start - 1];
  if (!previous || !isPlain(previous)) return;
  const own = run.missingDirections.find((word) => {
    const likeness = likenessOf(previous, word);
    return likeness && !likeness.isDoubtful;
  });
  if (!own && !DIRECTIONS.has(previous.text)) return;
  run.start -= 1;
  run.points += own ? 1 : EXTRA_DIRECTION_POINTS;
  run.hasExtraDirection = !own;
  run.missingDirections = run.missingDirections.filter((word) => word !== own);
}

/** What may stand between a number and its street: "12-B Elm", "12 Apt 4 Elm", "12 Dr King". */
function isInterjected(word: Word | undefined): boolean {
  return word !== undefined && (!isPlain(word) || /^([a-z]|dr)$/.test(word.written));
}

function takeHouseNumber(run: StreetRun, asked: AskedWord[], street: Street): void {
  let index = run.start - 1;
  while (isInterjected(asked[index])) index -= 1;
  const number = asked[index];
  if (number?.numeral !== 'cardinal') return;
  run.start = index;
  run.houseGap = houseGapOf(number, street.house);
  run.points += housePoints(run.houseGap);
}

export function findStreetRuns(asked: AskedWord[], street: Street): StreetRun[] {
  return findRuns(asked, street.core).map((coreRun) => {
    const missingDirections = street.directions;
    const run = { ...coreRun, hasType: false, hasExtraDirection: false, missingDirections };
    takeLeadingDirection(run, asked);
    takeHouseNumber(run, asked, street);
    run.hasType = takeNext(run, asked, street.type);
    run.missingDirections = run.missingDirections.filter((word) => !takeNext(run, asked, word));
    return run;
  });
}
