import type { Pin } from '@whichdoor/core/api/maps';
import { clsx } from 'clsx';
import { memo, type Dispatch, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui';
import { MapAnchor, useAnchorPoint } from '@/components/viewer/MapAnchor';
import { useCameraContext } from '@/components/viewer/useAnimatedCamera';
import { projectPoint, unprojectPoint } from '@/lib/map/camera';
import { clampValue } from '@/lib/map/geometry';
import { getPinName, type PinEditorAction } from '@/lib/map/pin-editor';
import { PALETTES } from '@/theme/tokens';

const TOUCH_TARGET_SIZE = 48;
const LABEL_STYLE = { color: PALETTES.light['on-accent'] };

interface DraggablePinProps {
  pin: Pin;
  index: number;
  isSelected: boolean;
  dispatch: Dispatch<PinEditorAction>;
}

export const DraggablePin = memo(function DraggablePin({
  pin,
  index,
  isSelected,
  dispatch,
}: DraggablePinProps): ReactNode {
  const { layout, getCamera } = useCameraContext();
  const anchorPoint = useAnchorPoint(pin);
  const selectPin = (): void => dispatch({ type: 'select', index });

  const tap = Gesture.Tap().runOnJS(true).onStart(selectPin);
  const drag = Gesture.Pan()
    .withTestId(`pin-drag-${index}`)
    .onUpdate(({ translationX, translationY }) => {
      const start = projectPoint(layout, getCamera(), pin);
      const point = unprojectPoint(layout, getCamera(), {
        x: start.x + translationX,
        y: start.y + translationY,
      });
      anchorPoint.set({ x: clampValue(point.x, [0, 1]), y: clampValue(point.y, [0, 1]) });
    })
    .onEnd(() => scheduleOnRN(dispatch, { type: 'move', index, point: anchorPoint.get() }));

  return (
    <MapAnchor isInteractive point={anchorPoint} size={TOUCH_TARGET_SIZE}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          collapsable={false}
          accessible
          role="button"
          aria-label={`Pin ${getPinName(pin)}`}
          onAccessibilityTap={selectPin}
        >
          <View className="min-h-12 min-w-12 items-center justify-center">
            <View
              className={clsx(
                'min-w-7 max-w-12 items-center rounded-full border-2 border-light-page p-1',
                isSelected ? 'bg-light-accent' : 'bg-dark-page',
              )}
            >
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={LABEL_STYLE}
              >
                {getPinName(pin)}
              </Text>
            </View>
          </View>
        </View>
      </GestureDetector>
    </MapAnchor>
  );
});
