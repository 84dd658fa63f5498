import { HALF_TYPED, likenessOf, RESPACED, type Likeness } from './likeness';
import type { AskedWord } from './query';
import { isPlain, type Word } from './words';

/** A stretch of the query that follows a phrase (a name, a street, a city) word by word. */
export interface Run {
  /** Indexes into the query's words; `end` is one past the last. */
  start: number;
  end: number;
  /** The same for the phrase. */
  from: number;
  to: number;
  /** About one for each word. */
  points: number;
  typos: number;
  isDoubtful: boolean;
  /** It starts where the phrase does. */
  isOpening: boolean;
  isWhole: boolean;
}

interface Step {
  likeness: Likeness;
  askedCount: number;
  phraseCount: number;
}

const OPTIONAL_WEIGHT = 0.03;
const CHATTER_WEIGHT = 0.6;

function weightOf(word: AskedWord): number {
  if (!isPlain(word)) return OPTIONAL_WEIGHT;
  return word.isChatter ? CHATTER_WEIGHT : 1;
}

/** Takes `parts` off the front of `whole` for as long as they spell it. */
function spellOut(whole: string, parts: Word[], first: number): { count: number; rest: string } {
  let rest = whole;
  let count = 0;
  for (let part = parts[first]; part && rest; part = parts[first + count]) {
    const spelling = rest.startsWith(part.text) ? part.text : part.written;
    if (!rest.startsWith(spelling) || /^\d/.test(spelling)) break;
    rest = rest.slice(spelling.length);
    count += 1;
  }
  return { count, rest };
}

/** "oakridge" for "Oak Ridge". */
function joinedStep(word: AskedWord, phrase: Word[], at: number): Step | undefined {
  const { count, rest } = spellOut(word.written, phrase, at);
  if (count === 0) return undefined;
  if (!rest) return { likeness: RESPACED, askedCount: 1, phraseCount: count };
  if (!word.isLast || !phrase[at + count]?.text.startsWith(rest)) return undefined;
  return { likeness: HALF_TYPED, askedCount: 1, phraseCount: count + 1 };
}

/** "oak ridge" for "Oakridge". */
function splitStep(asked: AskedWord[], at: number, word: Word): Step | undefined {
  const { count, rest } = spellOut(word.text, asked, at);
  if (count < 2 || (rest && at + count < asked.length)) return undefined;
  return { likeness: rest ? HALF_TYPED : RESPACED, askedCount: count, phraseCount: 1 };
}

function stepAt(asked: AskedWord[], i: number, phrase: Word[], j: number): Step | undefined {
  const askedWord = asked[i];
  const word = phrase[j];
  if (!askedWord || !word) return undefined;
  const likeness = likenessOf(askedWord, word);
  const step = likeness && { likeness, askedCount: 1, phraseCount: 1 };
  if (likeness && !likeness.isTypo && !likeness.isDoubtful) return step;
  if (askedWord.written[0] !== word.written[0]) return step;
  return joinedStep(askedWord, phrase, j) ?? splitStep(asked, i, word) ?? step;
}

/** A name such as "Pine Grove aka Skyline View" has two clauses, and either is a whole name. */
function isClauseEdge(phrase: Word[], index: number, direction: 1 | -1): boolean {
  const beyond = phrase[direction > 0 ? index : index - 1];
  if (!beyond || (phrase[index]?.opensClause && !beyond.numeral)) return true;
  return !isPlain(beyond) && isClauseEdge(phrase, index + direction, direction);
}

/** People leave out a middle initial as readily as a filler. */
function isSkippable(word: Word | undefined): boolean {
  return word !== undefined && (!isPlain(word) || /^[a-z]$/.test(word.written));
}

function runFrom(asked: AskedWord[], start: number, phrase: Word[], from: number): Run {
  const run = { start, end: start, from, to: from, points: 0, typos: 0, isDoubtful: false };
  let isCutShort = false;
  let [i, j] = [start, from];
  for (let word = asked[i]; word && j < phrase.length; word = asked[i]) {
    const step = stepAt(asked, i, phrase, j);
    if (step) {
      run.end = i += step.askedCount;
      run.to = j += step.phraseCount;
      run.points += step.likeness.quality * (weightOf(word) + step.askedCount - 1);
      run.typos += step.likeness.isTypo ? 1 : 0;
      run.isDoubtful ||= step.likeness.isDoubtful ?? false;
      isCutShort = (step.likeness.isCutShort ?? false) && phrase[j - 1]?.role === 'plain';
    } else if (!isPlain(word)) i += 1;
    else if (isSkippable(phrase[j])) j += 1;
    else break;
  }
  const isOpening = isClauseEdge(phrase, from, -1);
  const isWhole = isOpening && !isCutShort && isClauseEdge(phrase, run.to, 1);
  return { ...run, isOpening, isWhole };
}

/** Every run with a plain word in it. They may overlap. */
export function findRuns(asked: AskedWord[], phrase: Word[]): Run[] {
  const runs: Run[] = [];
  for (let start = 0; start < asked.length; start += 1) {
    for (let from = 0; from < phrase.length; from += 1) {
      if (stepAt(asked, start, phrase, from)) runs.push(runFrom(asked, start, phrase, from));
    }
  }
  return runs.filter(({ start, end }) => asked.slice(start, end).some(isPlain));
}
