import type { ReactNode } from 'react';

import { usePalette } from '@/theme/palette';

/** Stands in for react-native-maps, which has no web version. It ignores the position. */
export function SchematicLocationMap(): ReactNode {
  const palette = usePalette();
  return (
    <svg viewBox="0 0 350 128" preserveAspectRatio="xMidYMid slice" width="100%" height="100%">
      <path d="M225 0h80l8 44-82 8z" fill={palette['success-tint']} />
      <path
        d="M-10 72 360 44M-10 114l370-10M84-10 70 138M220-10l22 148M308-10l20 148"
        stroke={palette.card}
        strokeWidth={9}
      />
      <circle cx={175} cy={44} r={20} fill={palette.accent} opacity={0.2} />
      <circle cx={175} cy={44} r={8} fill={palette.accent} stroke={palette.card} strokeWidth={3} />
    </svg>
  );
}
