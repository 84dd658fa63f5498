import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { useReducer, type ReactNode } from 'react';

import { useUnsavedChangesGuard } from '@/components/shell/useUnsavedChangesGuard';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { ZoomableMap } from '@/components/viewer/ZoomableMap';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { UserFacingError } from '@/lib/api/failures';
import { refreshProperty } from '@/lib/api/properties';
import { triggerHaptic } from '@/lib/haptics';
import type { Point } from '@/lib/map/geometry';
import { createPinEditorState, hasLabel, reducePinEditor } from '@/lib/map/pin-editor';
import { buildPropertyHref } from '@/lib/navigation';
import { showToast } from '@/store/toast';

import { DraggablePin } from './DraggablePin';
import { PinPanel } from './PinPanel';

export function PinEditor({ property, map }: { property: Property; map: PropertyMap }): ReactNode {
  const account = useAccount();
  const detailHref = buildPropertyHref(property.id);
  const [state, dispatch] = useReducer(reducePinEditor, map.pins, createPinEditorState);
  const guard = useUnsavedChangesGuard(state.undoStack.length > 0);

  const savePins = useAsyncAction(async () => {
    const unlabeledIndex = state.pins.findIndex((pin) => !hasLabel(pin));
    if (unlabeledIndex >= 0) {
      dispatch({ type: 'select', index: unlabeledIndex });
      throw new UserFacingError('Give the pin marked “?” a building or its units.');
    }
    await account.api.putPins(map.id, state.pins);
    await refreshProperty(account, property.id);
    showToast({ message: 'Pins saved' });
    guard.exitWithoutPrompt(detailHref);
  });

  function addPin(point: Point): void {
    triggerHaptic();
    dispatch({ type: 'add', point });
  }

  const pinMarkers = state.pins.map((pin, index) => (
    <DraggablePin
      key={index}
      pin={pin}
      index={index}
      isSelected={index === state.selectedIndex}
      dispatch={dispatch}
    />
  ));

  return (
    <>
      <ViewerFrame
        title={property.name}
        fallbackHref={detailHref}
        panel={<PinPanel state={state} dispatch={dispatch} savePins={savePins} />}
      >
        {(slotProps) => (
          <ZoomableMap
            property={property}
            map={map}
            overlay={pinMarkers}
            onImageTap={addPin}
            {...slotProps}
          />
        )}
      </ViewerFrame>
      {guard.discardSheet}
    </>
  );
}
