import type { Pin } from '@whichdoor/core/api/maps';
import { findUnit, type UnitMatch } from '@whichdoor/core/units/match';
import { useMemo, useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Prevents the camera from moving to buildings 1 and 12 while "1204" is being typed. */
const MATCH_DEBOUNCE_MS = 300;

export interface UnitSearch {
  inputText: string;
  setInputText(text: string): void;
  /** The debounced text that produced `match`. */
  queryText: string;
  match: UnitMatch | null;
  activeIndex: number;
  activePin: Pin | undefined;
  moveActiveIndex(step: 1 | -1): void;
}

export function useUnitSearch(pins: Pin[], initialText: string): UnitSearch {
  const [inputText, setInputText] = useState(initialText);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const queryText = useDebouncedValue(inputText.trim(), MATCH_DEBOUNCE_MS);
  const match = useMemo(() => findUnit(pins, queryText), [pins, queryText]);
  const matchCount = match?.pins.length ?? 0;
  const activeIndex = requestedIndex < matchCount ? requestedIndex : 0;

  return {
    inputText,
    setInputText(text) {
      setInputText(text);
      setRequestedIndex(0);
    },
    queryText,
    match,
    activeIndex,
    activePin: match?.pins[activeIndex],
    moveActiveIndex: (step) => setRequestedIndex((activeIndex + step + matchCount) % matchCount),
  };
}
