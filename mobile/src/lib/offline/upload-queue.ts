import type { Upload } from '@whichdoor/core/api/uploads';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBackgroundTask, processSequentially, type BackgroundTask } from './background-task';
import { deletePhotoIfUnused } from './photo-files';
import type { QueuedUpload } from './schemas';
import type { SyncContext } from './sync-task';
import { hasErrorCode, isPermanentError } from '../api/failures';

interface UploadProgress {
  uploadId: string;
  fraction: number;
}

export type NewUpload = Pick<QueuedUpload, 'input' | 'name' | 'address' | 'photo'>;

export interface UploadQueue extends BackgroundTask {
  progressStore: StoreApi<UploadProgress | null>;
  enqueueUpload(upload: NewUpload): Promise<void>;
  cancelUpload(uploadId: string): Promise<void>;
}

export function createUploadQueue(
  { api, localData, getServerTime, signal }: SyncContext,
  onUploaded: (upload: Upload) => void,
): UploadQueue {
  const { queuedUploads, photoFiles } = localData;
  const progressStore = createStore<UploadProgress | null>(() => null);
  const controllers = new Map<string, AbortController>();
  signal.addEventListener('abort', () => controllers.forEach((controller) => controller.abort()));

  async function updateUpload(id: string, changes: Partial<QueuedUpload>): Promise<void> {
    const upload = queuedUploads.get(id);
    if (upload) await queuedUploads.set(id, { ...upload, ...changes });
  }

  async function dequeueUpload(id: string): Promise<void> {
    const upload = queuedUploads.get(id);
    if (!upload || signal.aborted) return;
    await queuedUploads.delete(id);
    await deletePhotoIfUnused(localData, upload.photo);
  }

  async function sendPhoto(id: string, { input }: QueuedUpload, uri: string): Promise<Upload> {
    const controller = new AbortController();
    controllers.set(id, controller);
    const onProgress = (fraction: number): void =>
      progressStore.setState({ uploadId: id, fraction }, true);
    try {
      return await api.sendUpload({ ...input, id }, { uri, onProgress, signal: controller.signal });
    } finally {
      controllers.delete(id);
      progressStore.setState(null, true);
    }
  }

  async function processUpload(id: string): Promise<void> {
    const upload = queuedUploads.get(id);
    if (!upload || upload.permanentError) return;
    if (upload.retryAt && upload.retryAt > getServerTime()) {
      // Throwing schedules a retry without transferring a photo that would get a 429.
      throw new Error(`Upload ${id} is rate-limited until retryAt=${upload.retryAt}.`);
    }

    const file = photoFiles.getFile(upload.photo.fileName);
    if (!file) return updateUpload(id, { permanentError: 'The photo is no longer on this phone.' });

    try {
      onUploaded(await sendPhoto(id, upload, file.uri));
      await dequeueUpload(id);
    } catch (error) {
      if (isPermanentError(error)) return updateUpload(id, { permanentError: error.message });
      if (hasErrorCode(error, 'upload_limit')) {
        await updateUpload(id, { retryAt: error.retryAt?.getTime() ?? null });
      }
      throw error;
    }
  }

  async function processQueue(): Promise<void> {
    await queuedUploads.flushWrites();
    const oldestFirst = queuedUploads.entries().sort(([, a], [, b]) => a.createdAt - b.createdAt);
    await processSequentially(oldestFirst, signal, ([id]) => processUpload(id));
  }

  const { requestRun } = createBackgroundTask(processQueue, signal);

  return {
    requestRun,
    progressStore,
    async enqueueUpload(upload) {
      const createdAt = getServerTime();
      await queuedUploads.set(randomUUID(), {
        ...upload,
        createdAt,
        retryAt: null,
        permanentError: null,
      });
      void requestRun();
    },
    cancelUpload(id) {
      controllers.get(id)?.abort();
      return dequeueUpload(id);
    },
  };
}
