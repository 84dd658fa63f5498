import type { MapImage } from '@whichdoor/core/api/maps';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RemoteFile } from '@/device/services';

import { createBackgroundTask, processSequentially, type BackgroundTask } from './background-task';
import { mergeChanges, type Records } from './collection';
import { evictUnusedData } from './eviction';
import { getMapFileName, getMissingSizes } from './map-files';
import type { SyncContext } from './sync-task';
import { UnreachableError } from '../api/failures';
import { startAbortTimeout } from '../timeout';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Stores the current map of every favorite and recent property on the device. */
export interface MapDownloader extends BackgroundTask {
  /** In-flight downloads by map id, so that the viewer does not request the same file again. */
  store: StoreApi<Records<Promise<void>>>;
  /** Starts downloading `map` without waiting for the queue. */
  prioritizeMap(map: MapImage): void;
}

interface MapSource {
  getRemoteFile(path: string): RemoteFile;
  isOnline(): boolean;
}

export function createMapDownloader(
  { localData, signal }: SyncContext,
  source: MapSource,
): MapDownloader {
  const { mapFiles, favorites, properties } = localData;
  const store = createStore<Records<Promise<void>>>(() => new Map());

  async function downloadMissingSizes(map: MapImage): Promise<void> {
    for (const size of getMissingSizes(mapFiles.store.getState(), map)) {
      if (!source.isOnline()) throw new UnreachableError();
      const timeout = startAbortTimeout(DOWNLOAD_TIMEOUT_MS, signal);
      const remoteFile = source.getRemoteFile(map.urls[size]);
      await mapFiles
        .downloadFile(getMapFileName(map, size), remoteFile, timeout.signal)
        .finally(timeout.clearTimer);
    }
  }

  function trackDownload(map: MapImage, download: Promise<void> | undefined): void {
    store.setState((downloads) => mergeChanges(downloads, [[map.id, download]]), true);
  }

  function downloadMap(map: MapImage): Promise<void> {
    const inFlight = store.getState().get(map.id);
    if (inFlight) return inFlight;
    const download = downloadMissingSizes(map).finally(() => trackDownload(map, undefined));
    trackDownload(map, download);
    return download;
  }

  function listMissingMaps(): MapImage[] {
    const getPriority = (id: string): number => favorites.get(id)?.lastOpenedAt ?? 0;
    return properties
      .entries()
      .sort(([a], [b]) => getPriority(b) - getPriority(a))
      .flatMap(([, property]) => property.currentMap ?? [])
      .filter((map) => getMissingSizes(mapFiles.store.getState(), map).length > 0);
  }

  async function downloadMissingMaps(): Promise<void> {
    await evictUnusedData(localData);
    try {
      await processSequentially(listMissingMaps(), signal, downloadMap);
    } finally {
      await evictUnusedData(localData);
    }
  }

  const { requestRun } = createBackgroundTask(downloadMissingMaps, signal);

  return {
    requestRun,
    store,
    prioritizeMap(map) {
      // The task then evicts the replaced map on success, or retries on failure.
      void downloadMap(map).then(requestRun, requestRun);
    },
  };
}
