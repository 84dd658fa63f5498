import type { Pin } from '@whichdoor/core/api/maps';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { PALETTES } from '@/theme/tokens';

const PIN_WIDTH = 30;
const PIN_HEIGHT = 40;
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
        marginLeft: -PIN_WIDTH / 2,
        marginTop: -PIN_HEIGHT,
      }}
    >
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path
          d="M15 38C9 29 2 23 2 15a13 13 0 0 1 26 0c0 8-7 14-13 23Z"
          fill={accent}
          stroke={outline}
          strokeWidth={2}
        />
        <Circle cx={15} cy={15} r={4.5} fill={outline} />
      </Svg>
    </View>
  ));
}
