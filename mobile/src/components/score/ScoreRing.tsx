import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { usePalette } from '@/theme/palette';

import { getBandStyle } from './bands';

const SIZES = {
  small: { diameter: 46, stroke: 4.5, variant: 'strong' },
  medium: { diameter: 58, stroke: 5.5, variant: 'section' },
  large: { diameter: 78, stroke: 7, variant: 'title' },
} as const;

// An SVG circle stroke starts on the positive x axis; the rotation starts it at the top.
const RING_STYLE = { position: 'absolute', transform: [{ rotate: '-90deg' }] } as const;

interface ScoreRingProps {
  score: number | null;
  size?: keyof typeof SIZES;
}

export function ScoreRing({ score, size = 'small' }: ScoreRingProps): ReactNode {
  const palette = usePalette();
  const { diameter, stroke, variant } = SIZES[size];

  if (score === null) {
    return (
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1}
        className="text-center"
        style={{ width: diameter }}
      >
        Not yet rated
      </Text>
    );
  }

  const radius = (diameter - stroke) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    strokeWidth: stroke,
    fill: 'none',
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} out of 100`}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View style={RING_STYLE}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={palette.border} />
          <Circle
            {...circleProps}
            stroke={palette[getBandStyle(score).color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
          />
        </Svg>
      </View>
      <Text variant={variant} maxFontSizeMultiplier={1}>
        {score}
      </Text>
    </View>
  );
}
