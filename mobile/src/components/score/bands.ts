import { scoreBand, type ScoreBand } from '@whichdoor/core/score';

import type { ColorName } from '@/theme/tokens';

interface BandStyle {
  label: string;
  color: ColorName;
}

const BANDS: Record<ScoreBand, BandStyle> = {
  easy: { label: 'Easy to deliver', color: 'success' },
  mixed: { label: 'Mixed', color: 'warning' },
  hard: { label: 'Hard to deliver', color: 'danger' },
};

export function getBandStyle(score: number): BandStyle {
  return BANDS[scoreBand(score)];
}
