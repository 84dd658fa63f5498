import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayLabel, RoundButton } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/lib/map/geometry';
import { goBack } from '@/lib/navigation';
import { DarkPaletteProvider } from '@/theme/palette';

import type { ZoomableViewHandle } from './ZoomableView';

const ZOOM_STEP = 1.8;
const CONTROL_MARGIN = 16;

/** The props that connect a ZoomableView to the frame's size and buttons. */
interface ViewerSlotProps {
  ref: Ref<ZoomableViewHandle>;
  viewport: Size;
  bottomInset: number;
}

interface ViewerFrameProps {
  title: string;
  subtitle?: string;
  fallbackHref: Href;
  /** Content of a bottom panel that stays above the keyboard. */
  panel?: ReactNode;
  children: (slotProps: ViewerSlotProps) => ReactNode;
}

/** The full-screen chrome shared by the map viewer, the photo viewer and the pin editor. */
export function ViewerFrame({
  title,
  subtitle,
  fallbackHref,
  panel,
  children,
}: ViewerFrameProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [viewport, handleLayout] = useLayoutSize();
  const [zoomable, setZoomable] = useState<ZoomableViewHandle | null>(null);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = Math.max(0, keyboardHeight - insets.bottom);
  const controlsBottom = (panel ? bottomInset : insets.bottom) + CONTROL_MARGIN;

  return (
    <DarkPaletteProvider>
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-black">
        <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
          <View className="absolute inset-0">
            {viewport && children({ ref: setZoomable, viewport, bottomInset })}
          </View>
          <View
            className="pointer-events-none absolute inset-x-0 top-0 bg-black/60"
            style={{ height: insets.top }}
          />
          <View
            className="pointer-events-none absolute inset-x-[72px] items-center gap-1.5 pt-2"
            style={{ top: insets.top + CONTROL_MARGIN }}
          >
            <OverlayLabel label={title} />
            {subtitle !== undefined && <OverlayLabel label={subtitle} />}
          </View>
          <View className="absolute left-4" style={{ top: insets.top + CONTROL_MARGIN }}>
            <RoundButton icon="close" label="Close" onPress={() => goBack(fallbackHref)} />
          </View>
          <View className="absolute right-4 gap-2.5" style={{ bottom: controlsBottom }}>
            <RoundButton
              icon="refresh"
              label="Rotate"
              onPress={() => zoomable?.rotateClockwise()}
            />
            <RoundButton icon="add" label="Zoom in" onPress={() => zoomable?.zoomBy(ZOOM_STEP)} />
            <RoundButton
              icon="remove"
              label="Zoom out"
              onPress={() => zoomable?.zoomBy(1 / ZOOM_STEP)}
            />
          </View>
        </View>
        {panel && (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View className="bg-dark-page" style={{ paddingBottom: insets.bottom }}>
              <View className="w-full max-w-content gap-2 self-center px-gutter pb-4 pt-2">
                {panel}
              </View>
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </DarkPaletteProvider>
  );
}
