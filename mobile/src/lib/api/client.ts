import type { Config, Session, SignInAddress, User } from '@whichdoor/core/api/auth';
import type { Challenge, Entitlement, StoreProof } from '@whichdoor/core/api/entitlement';
import type { Favorite, FavoriteInput } from '@whichdoor/core/api/favorites';
import type { Page } from '@whichdoor/core/api/fields';
import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import type { Note, NoteInput } from '@whichdoor/core/api/notes';
import type { Property, PropertyChanges, PropertySummary } from '@whichdoor/core/api/properties';
import type { ResidentLookup } from '@whichdoor/core/api/residents';
import type { SearchRequest, SearchResult } from '@whichdoor/core/api/search';
import type { SurveyInput } from '@whichdoor/core/api/surveys';
import type { Approval, PendingUploads, Upload, UploadInput } from '@whichdoor/core/api/uploads';

export interface PhotoTransfer {
  /** Where the JPEG is on this device. */
  uri: string;
  /** Called with the share that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Everything that the app asks of the backend. A refusal rejects with `ApiError`, and no answer
 * at all with `UnreachableError`.
 */
export interface ApiClient {
  getConfig(): Promise<Config>;
  requestCode(address: SignInAddress): Promise<void>;
  signIn(address: SignInAddress, code: string): Promise<Session>;
  signOut(): Promise<void>;
  getAccount(): Promise<User>;
  deleteAccount(): Promise<void>;

  getEntitlement(): Promise<Entitlement>;
  createChallenge(): Promise<Challenge>;
  proveEntitlement(proof: StoreProof): Promise<Entitlement>;

  searchProperties(request: SearchRequest, signal?: AbortSignal): Promise<Page<SearchResult>>;
  getProperty(propertyId: string): Promise<Property>;
  lookUpResident(resId: string): Promise<ResidentLookup>;
  submitSurvey(survey: SurveyInput): Promise<Property>;

  listFavorites(cursor?: string): Promise<Page<Favorite>>;
  putFavorite(propertyId: string, input?: FavoriteInput): Promise<void>;
  deleteFavorite(propertyId: string): Promise<void>;

  listNotes(): Promise<Page<Note>>;
  /** Both writes answer with the note that won, which may be another phone's. */
  putNote(propertyId: string, note: NoteInput): Promise<Note>;
  deleteNote(propertyId: string, updatedAt: string): Promise<Note>;

  sendUpload(upload: UploadInput, photo: PhotoTransfer): Promise<Upload>;
  listUploads(cursor?: string): Promise<Page<Upload>>;

  listPendingUploads(cursor?: string): Promise<PendingUploads>;
  getUpload(uploadId: string): Promise<Upload>;
  approveUpload(uploadId: string, approval: Approval): Promise<Upload>;
  rejectUpload(uploadId: string, reason: string): Promise<Upload>;
  updateProperty(propertyId: string, changes: PropertyChanges): Promise<Property>;
  listHiddenProperties(cursor?: string): Promise<Page<PropertySummary>>;
  restoreMap(mapId: string): Promise<void>;
  deleteMap(mapId: string): Promise<void>;
  putPins(mapId: string, pins: Pin[]): Promise<PropertyMap>;
}

/** What the app learns from every request, whichever screen made it. */
export interface ApiObserver {
  onReply(serverTime: Date): void;
  onUnreachable(): void;
  onSessionEnded(): void;
  onProRequired(): void;
}

/** Makes a client for one session's token, or for the public routes when there is none. */
export type ConnectApi = (token: string | null, observer?: ApiObserver) => ApiClient;
