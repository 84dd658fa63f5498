import type { User } from '@whichdoor/core/api/auth';
import { propertySchema, type Property } from '@whichdoor/core/api/properties';
import { z } from 'zod';

import type { Services } from '@/device/services';

import { openCollection, type Collection } from './collection';
import { openFileStore, type FileStore } from './file-store';
import * as schemas from './schemas';
import { createSingleRecord, type SingleRecord } from './single-record';

/** One account's persisted data. Collections are keyed by property id unless noted. */
export interface LocalData {
  profile: SingleRecord<schemas.Profile>;
  properties: Collection<Property>;
  /** Values are last-opened timestamps. */
  recents: Collection<number>;
  favorites: Collection<schemas.LocalFavorite>;
  notes: Collection<schemas.LocalNote>;
  noteDrafts: Collection<string>;
  noteConflicts: Collection<schemas.NoteConflict>;
  surveyDrafts: Collection<schemas.SurveyDraft>;
  uploadDraft: SingleRecord<schemas.UploadDraft>;
  /** Keyed by upload id. */
  queuedUploads: Collection<schemas.QueuedUpload>;
  mapFiles: FileStore;
  photoFiles: FileStore;
  deleteAll(): Promise<void>;
}

export async function openLocalData(
  { storage, openDirectory }: Services,
  user: User,
  signal: AbortSignal,
): Promise<LocalData> {
  const namespace = `v${schemas.FORMAT_VERSION}-${user.id}`;
  const accountKeyPrefix = `whichdoor/${namespace}/`;
  const collections: Pick<Collection<unknown>, 'flushWrites'>[] = [];

  async function loadCollection<Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): Promise<Collection<Value>> {
    const keyPrefix = `${accountKeyPrefix}${name}/`;
    const collection = await openCollection({ storage, keyPrefix, schema, signal });
    collections.push(collection);
    return collection;
  }

  const mapFiles = await openFileStore(openDirectory(`${namespace}-maps`));
  const photoFiles = await openFileStore(openDirectory(`${namespace}-photos`));
  const profiles = await loadCollection('profile', schemas.profileSchema);
  const uploadDrafts = await loadCollection('upload-draft', schemas.uploadDraftSchema);
  const defaultProfile = { user, hasPro: null, clockOffsetMs: 0, supportEmail: null };

  return {
    profile: createSingleRecord(profiles, defaultProfile),
    properties: await loadCollection('properties', propertySchema),
    recents: await loadCollection('recents', z.number()),
    favorites: await loadCollection('favorites', schemas.localFavoriteSchema),
    notes: await loadCollection('notes', schemas.localNoteSchema),
    noteDrafts: await loadCollection('note-drafts', z.string()),
    noteConflicts: await loadCollection('note-conflicts', schemas.noteConflictSchema),
    surveyDrafts: await loadCollection('survey-drafts', schemas.surveyDraftSchema),
    uploadDraft: createSingleRecord(uploadDrafts, schemas.EMPTY_UPLOAD_DRAFT),
    queuedUploads: await loadCollection('queued-uploads', schemas.queuedUploadSchema),
    mapFiles,
    photoFiles,
    async deleteAll() {
      await Promise.all(collections.map((collection) => collection.flushWrites()));
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(accountKeyPrefix));
      if (keys.length > 0) await storage.multiRemove(keys);
      await Promise.all([mapFiles.deleteDirectory(), photoFiles.deleteDirectory()]);
    },
  };
}
