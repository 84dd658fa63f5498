import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow } from '@/components/ui';
import { useIsModerator } from '@/hooks/useAccount';
import { useOpenUpload } from '@/hooks/useOpenUpload';
import { formatCount, formatFullAddress, formatMonth } from '@/lib/format';
import { openPropertyScreen } from '@/lib/navigation';

function openProblemReport(property: Property, map: PropertyMap): void {
  const subject = `Problem with the map of ${property.name}`;
  const lines = [
    property.name,
    formatFullAddress(property),
    `Map added ${formatMonth(map.addedAt)}`,
    '',
    "What's wrong: ",
  ];
  router.push({ pathname: '/support', params: { subject, message: lines.join('\n') } });
}

export function DetailMenus({
  property,
  map,
}: {
  property: Property;
  map: PropertyMap | undefined;
}): ReactNode {
  const isModerator = useIsModerator();
  const { openUploadForProperty } = useOpenUpload();
  const { id } = property;

  return (
    <>
      {map && (
        <MenuGroup>
          <MenuRow
            icon="camera-outline"
            title="Upload a newer map"
            onPress={() => openUploadForProperty(property)}
          />
          <MenuRow
            icon="flag-outline"
            title="Report a problem with this map"
            onPress={() => openProblemReport(property, map)}
          />
        </MenuGroup>
      )}
      {isModerator && (
        <MenuGroup title="Moderator">
          <MenuRow
            icon="create-outline"
            title="Edit property"
            detail="Details, features, maps and visibility"
            onPress={() => openPropertyScreen(id, 'edit')}
          />
          {map && (
            <MenuRow
              icon="location-outline"
              title="Edit pins"
              detail={`${formatCount(map.pins.length, 'pin')} on this map`}
              onPress={() => openPropertyScreen(id, 'pins', { mapId: map.id })}
            />
          )}
        </MenuGroup>
      )}
    </>
  );
}
