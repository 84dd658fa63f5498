import type { Pin } from '@whichdoor/core/api/maps';
import type { UnitMatch } from '@whichdoor/core/units/match';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { getUnitLabels } from '@/lib/map/unit-labels';
import { PALETTES } from '@/theme/tokens';

import { MapAnchor, useAnchorPoint } from './MapAnchor';

const MARKER_BOX_SIZE = 240;
// Map images are light in both themes, so markers always use the light palette.
const LABEL_STYLE = { color: PALETTES.light['on-accent'] };

function ActiveMarker({ label, isGuess }: { label: string; isGuess: boolean }): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View testID="unit-marker" className="rounded-full border-[6px] border-light-page/90">
        <View
          className={clsx(
            'h-[104px] w-[104px] rounded-full border-4 border-light-accent',
            isGuess ? 'border-dashed' : 'border-solid',
          )}
        />
      </View>
      <View className="absolute top-4 rounded-full bg-light-accent px-3.5 py-2">
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2} style={LABEL_STYLE}>
          {label}
        </Text>
      </View>
    </View>
  );
}

function UnitMarker({
  match,
  pin,
  isActive,
}: {
  match: UnitMatch;
  pin: Pin;
  isActive: boolean;
}): ReactNode {
  const anchorPoint = useAnchorPoint(pin);
  return (
    <MapAnchor point={anchorPoint} size={MARKER_BOX_SIZE}>
      {isActive ? (
        <ActiveMarker label={getUnitLabels(match, pin).marker} isGuess={match.kind === 'guess'} />
      ) : (
        <View
          testID="other-unit-marker"
          className="h-16 w-16 rounded-full border-[3px] border-light-accent bg-light-accent/10"
        />
      )}
    </MapAnchor>
  );
}

export function UnitMarkers({
  match,
  activeIndex,
}: {
  match: UnitMatch;
  activeIndex: number;
}): ReactNode {
  return match.pins.map((pin, index) => (
    <UnitMarker key={index} match={match} pin={pin} isActive={index === activeIndex} />
  ));
}
