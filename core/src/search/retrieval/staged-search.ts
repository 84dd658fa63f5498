import { NO_CORRECTIONS, type Corrections } from './corrections';
import type { TermFilter } from './filters';
import { STAGES, type Stage } from './stages';
import type { Position } from '../../api/fields';
import { parseQuery, type Query } from '../query';
import {
  partitionMatches,
  rankCandidates,
  scoreCandidate,
  type Candidate,
  type Rankable,
  type Ranked,
  type ScoredCandidate,
} from '../rank';

/**
 * A request to an inverted index. The index applies `filters` in order until it has `totalLimit`
 * documents. Each filter adds at most `filterLimit` documents that match no earlier filter,
 * preferring those nearest to `position`.
 */
export interface IndexLookup {
  filters: TermFilter[];
  filterLimit: number;
  totalLimit: number;
  position: Position | undefined;
}

/** Filters are alternative interpretations of the query, so the total exceeds one filter's limit. */
const TOTAL_LIMIT_FACTOR = 1.4;

/** The state of one search. It does no I/O, so the server and the phone each supply an index. */
export class StagedSearch<T extends Rankable> {
  readonly query: Query;
  private readonly position: Position | undefined;
  private readonly resultLimit: number;
  private readonly candidates: ScoredCandidate<T>[] = [];

  /** `resultLimit` is how many results the caller needs. The search can return more. */
  constructor(text: string, position: Position | undefined, resultLimit: number) {
    this.query = parseQuery(text);
    this.position = position;
    this.resultLimit = resultLimit;
  }

  /** Yields stages until the candidates added after one of them are conclusive. */
  *iterateStages(): Generator<Stage> {
    if (this.query.keywords.length === 0) return;
    for (const stage of STAGES) {
      yield stage;
      if (stage.isConclusive(partitionMatches(this.candidates))) return;
    }
  }

  buildLookup(stage: Stage, corrections: Corrections = NO_CORRECTIONS): IndexLookup {
    const { query, position, resultLimit } = this;
    // With no typos and no distances, a later filter is never a better match than an earlier one.
    const isInRankingOrder = !stage.isFuzzy && !position;
    return {
      filters: stage.buildFilters({ query, position, corrections }),
      filterLimit: resultLimit,
      totalLimit: isInRankingOrder ? resultLimit : Math.ceil(resultLimit * TOTAL_LIMIT_FACTOR),
      position,
    };
  }

  addCandidate(candidate: Candidate<T>): void {
    this.candidates.push(scoreCandidate(this.query, candidate, this.position));
  }

  getResults(): Ranked<T>[] {
    return rankCandidates(this.candidates);
  }
}
