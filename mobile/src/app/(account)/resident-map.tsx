import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MapViewer } from '@/components/viewer/MapViewer';
import { useAccount } from '@/hooks/useAccount';
import { getResidentUnitQuery } from '@/lib/map/unit-labels';

/** Reads the lookup store, because profile data must never appear in route parameters. */
export default function ResidentMapRoute(): ReactNode {
  const { result } = useStore(useAccount().lookupStore);
  const resident = result.status === 'found' ? result.resident : null;

  useEffect(() => {
    if (!resident?.property) router.dismissTo('/resid');
  }, [resident]);

  if (!resident?.property) return null;
  return (
    <MapViewer
      property={resident.property}
      fallbackHref="/resid"
      initialUnit={getResidentUnitQuery(resident)}
    />
  );
}
