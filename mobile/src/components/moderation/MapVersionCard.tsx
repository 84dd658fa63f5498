import type { PropertyMap } from '@whichdoor/core/api/maps';
import { useState, type ReactNode } from 'react';

import { MapThumbnail } from '@/components/map/Thumbnail';
import { ChipButton, ChipRow, ConfirmSheet, ErrorNotice, MediaCard, Tag } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { refreshProperty } from '@/lib/api/properties';
import { formatCount, formatMonth } from '@/lib/format';
import { openPropertyScreen } from '@/lib/navigation';

export function MapVersionCard({
  propertyId,
  map,
}: {
  propertyId: string;
  map: PropertyMap;
}): ReactNode {
  const account = useAccount();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const restoreMap = useAsyncAction(async () => {
    await account.api.restoreMap(map.id);
    await refreshProperty(account, propertyId);
  });

  async function deleteMap(): Promise<void> {
    await account.api.deleteMap(map.id);
    await refreshProperty(account, propertyId);
  }

  const footer = (
    <>
      <ChipRow>
        {!map.isCurrent && (
          <ChipButton
            icon="arrow-undo-outline"
            label="Make current"
            onPress={() => restoreMap.execute()}
          />
        )}
        <ChipButton
          icon="location-outline"
          label="Edit pins"
          onPress={() => openPropertyScreen(propertyId, 'pins', { mapId: map.id })}
        />
        <ChipButton
          icon="trash-outline"
          label="Take down"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ChipRow>
      <ErrorNotice error={restoreMap.error} />
    </>
  );

  return (
    <>
      <MediaCard
        thumbnail={<MapThumbnail map={map} />}
        title={`Added ${formatMonth(map.addedAt)}`}
        subtitle={formatCount(map.pins.length, 'pin')}
        tag={
          map.isCurrent ? (
            <Tag tone="success" icon="checkmark-circle" label="Current" />
          ) : (
            <Tag label="Older" />
          )
        }
        footer={footer}
        onPress={() => openPropertyScreen(propertyId, 'map', { mapId: map.id })}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Take this map down?"
          message="The map and its pins are deleted for everyone. This can't be undone."
          confirmLabel="Take it down"
          onConfirm={deleteMap}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
