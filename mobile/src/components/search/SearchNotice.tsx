import type { ReactNode } from 'react';

import { Button, EmptyState, MenuGroup, MenuRow } from '@/components/ui';
import { useOpenUpload } from '@/hooks/useOpenUpload';
import type { PropertySearch } from '@/hooks/usePropertySearch';

const NO_MAP_TITLE = 'No map yet. Upload one';

/** The list header for a search that failed or has no full match. */
export function SearchNotice({ search }: { search: PropertySearch }): ReactNode {
  const { openUploadForSearch } = useOpenUpload();
  const { queryText, results, status } = search;
  if (status === 'error' && results.length > 0) {
    return (
      <MenuGroup>
        <MenuRow
          icon="refresh"
          tone="warning"
          title="Search didn't work. Try again"
          detail="Showing saved properties only"
          onPress={search.refetch}
        />
      </MenuGroup>
    );
  }
  if (results.some(({ match }) => match === 'full')) return null;

  if (status === 'offline' && results.length === 0) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={queryText ? 'Not saved on this phone' : 'Nothing saved yet'}
        message="The full search comes back with your signal. Star a property to keep its map with you."
      >
        <Button variant="secondary" icon="refresh" label="Try again" onPress={search.refetch} />
      </EmptyState>
    );
  }
  const hasServerResponse = status === 'success' || (status === 'loading' && results.length > 0);
  if (!hasServerResponse) return null;

  const startUpload = (): void => openUploadForSearch(queryText);

  if (results.length > 0) {
    return (
      <MenuGroup>
        <MenuRow
          icon="camera"
          title={NO_MAP_TITLE}
          detail="Nothing matches exactly"
          onPress={startUpload}
        />
      </MenuGroup>
    );
  }
  return (
    <EmptyState
      icon="map-outline"
      title={NO_MAP_TITLE}
      message="Photograph the map board at the gate, and the next driver will find it here."
    >
      <Button icon="camera" label="Upload a map" onPress={startUpload} />
    </EmptyState>
  );
}
