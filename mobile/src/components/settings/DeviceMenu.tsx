import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet, MenuGroup, MenuRow } from '@/components/ui';
import type { LocationPermission } from '@/device/services';
import { useAccount, useLocation } from '@/hooks/useAccount';
import { useOnScreenActive } from '@/hooks/useIsScreenActive';
import { useRecords } from '@/hooks/useLocalData';
import { useSystemApps } from '@/hooks/useSystemApps';
import { formatCount, formatMegabytes } from '@/lib/format';
import { clearRecents } from '@/lib/offline/eviction';
import { sumFileSizes } from '@/lib/offline/map-files';

const PERMISSION_LABELS: Record<LocationPermission, string> = {
  granted: 'Allowed',
  denied: 'Not allowed, so Near me is hidden',
  undetermined: 'Not asked yet',
};

function LocationRow(): ReactNode {
  const { permission, refreshPosition, requestPosition } = useLocation();
  const { openSettings } = useSystemApps();
  useOnScreenActive(refreshPosition);
  // iOS lists a permission in its settings only after the app has requested it.
  const wasRequested = permission !== 'undetermined';

  return (
    <MenuRow
      icon="navigate-outline"
      title="Location"
      detail={PERMISSION_LABELS[permission]}
      isExternal={wasRequested}
      onPress={wasRequested ? openSettings : requestPosition}
    />
  );
}

function StorageRow(): ReactNode {
  const { localData } = useAccount();
  const recentCount = useRecords(localData.recents).size;
  const mapFiles = useRecords(localData.mapFiles);
  const photoFiles = useRecords(localData.photoFiles);
  const usedBytes = sumFileSizes([...mapFiles.values(), ...photoFiles.values()]);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <>
      <MenuRow
        icon="download-outline"
        title="Offline storage"
        detail={`${formatMegabytes(usedBytes)} used · ${formatCount(recentCount, 'recent')}`}
        onPress={() => setIsConfirmingClear(true)}
      />
      {isConfirmingClear && (
        <ConfirmSheet
          title="Clear recent properties?"
          message="Their maps are removed from this phone. My Properties and your notes stay."
          confirmLabel="Clear recents"
          onConfirm={() => clearRecents(localData)}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

export function DeviceMenu(): ReactNode {
  const queuedCount = useRecords(useAccount().localData.queuedUploads).size;
  return (
    <MenuGroup title="Maps">
      <MenuRow
        icon="cloud-upload-outline"
        title="My uploads"
        detail={queuedCount > 0 ? `${queuedCount} not sent yet` : undefined}
        onPress={() => router.push('/uploads')}
      />
      <StorageRow />
      <LocationRow />
    </MenuGroup>
  );
}
