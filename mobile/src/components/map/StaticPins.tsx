import type { Pin } from '@whichdoor/core/api/maps';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { PALETTES } from '@/theme/tokens';

const MARKER_WIDTH = 48;
const MARKER_HEIGHT = 78;
// The ring surrounds the pin's point, so the building number on the map stays legible.
const RING_PROPS = { cx: 24, cy: 54, r: 20, fill: 'none' };
const { accent, 'on-accent': outline } = PALETTES.light;

/** Markers for a map that is not zoomable. The parent must have the size of the map image. */
export function StaticPins({ pins }: { pins: Pin[] }): ReactNode {
  return pins.map(({ x, y }, index) => (
    <View
      key={index}
      testID="map-pin"
      className="pointer-events-none absolute"
      style={{
        left: `${x * 100}%`,
        top: `${y * 100}%`,
        marginLeft: -RING_PROPS.cx,
        marginTop: -RING_PROPS.cy,
      }}
    >
      <Svg width={MARKER_WIDTH} height={MARKER_HEIGHT}>
        <Circle {...RING_PROPS} stroke={outline} strokeWidth={6} />
        <Circle {...RING_PROPS} stroke={accent} strokeWidth={3} />
        <Path
          d="M24 35C19 27 12 21 12 14a12 12 0 0 1 24 0c0 7-7 13-12 21Z"
          fill={accent}
          stroke={outline}
          strokeWidth={2}
        />
        <Circle cx={24} cy={14} r={4} fill={outline} />
      </Svg>
    </View>
  ));
}
