import type { QueryClient } from '@tanstack/react-query';
import type { Session } from '@whichdoor/core/api/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RemoteFile, Services } from '@/device/services';
import { createLocationStore, type LocationStore } from '@/store/location';
import { createLookupStore, type LookupStore } from '@/store/lookup';

import { createProfileSync, type ProfileSync } from './profile-sync';
import { createServerClock } from './server-clock';
import { cacheUpload, createQueryClient } from '../api/query-cache';
import { createFavoriteSync, type FavoriteSync } from '../offline/favorite-sync';
import { openLocalData } from '../offline/local-data';
import { createMapDownloader, type MapDownloader } from '../offline/map-downloader';
import { createNoteSync, type NoteSync } from '../offline/note-sync';
import type { SyncContext } from '../offline/sync-task';
import { createUploadQueue, type UploadQueue } from '../offline/upload-queue';

/** All state of one signed-in user. It is created at sign-in and never shared between accounts. */
export interface Account extends SyncContext {
  queryClient: QueryClient;
  onlineStore: StoreApi<boolean>;
  locationStore: LocationStore;
  lookupStore: LookupStore;
  profileSync: ProfileSync;
  favoriteSync: FavoriteSync;
  noteSync: NoteSync;
  mapDownloader: MapDownloader;
  uploadQueue: UploadQueue;
  /** Resolves an API `path` to an absolute URI with the session's Authorization header. */
  getRemoteFile(path: string): RemoteFile;
  /** Stops background tasks and blocks further writes. Persisted data is not deleted. */
  close(): void;
}

export async function openAccount(
  services: Services,
  { token, user }: Session,
  onSessionEnded: () => void,
): Promise<Account> {
  const controller = new AbortController();
  const { signal } = controller;
  const localData = await openLocalData(services, user, signal);
  const { getServerTime, updateOffset } = createServerClock(localData.profile);
  const onlineStore = createStore<boolean>(() => true);
  const queryClient = createQueryClient();

  const api = services.connectApi(token, {
    onReply(serverTime) {
      updateOffset(serverTime);
      onlineStore.setState(true);
    },
    onUnreachable: () => onlineStore.setState(false),
    onProRequired: () => void profileSync.requestRun(),
    onSessionEnded() {
      if (!signal.aborted) onSessionEnded();
    },
  });

  function getRemoteFile(path: string): RemoteFile {
    return { uri: services.apiUrl + path, headers: { Authorization: `Bearer ${token}` } };
  }

  const context: SyncContext = { api, localData, getServerTime, signal };
  const profileSync = createProfileSync(context, services.entitlements);
  const mapDownloader = createMapDownloader(context, {
    getRemoteFile,
    isOnline: onlineStore.getState,
  });

  return {
    ...context,
    queryClient,
    onlineStore,
    locationStore: createLocationStore(services.locationProvider),
    lookupStore: createLookupStore(api, signal),
    profileSync,
    favoriteSync: createFavoriteSync(context, mapDownloader.requestRun),
    noteSync: createNoteSync(context),
    mapDownloader,
    uploadQueue: createUploadQueue(context, (upload) => cacheUpload(queryClient, upload)),
    getRemoteFile,
    close() {
      controller.abort();
      queryClient.clear();
    },
  };
}
