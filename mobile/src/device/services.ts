import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Position } from '@whichdoor/core/api/fields';
import type { ComponentType } from 'react';

import type { ApiClient, ConnectApi } from '@/lib/api/client';

/** Storage for the serialized session that other apps and backups cannot read. */
export interface SecureStorage {
  readSession(): Promise<string | null>;
  writeSession(session: string): Promise<void>;
  deleteSession(): Promise<void>;
}

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export interface StoredFile {
  name: string;
  /** Never persist `uri`: the iOS container path changes when the app is updated. */
  uri: string;
  byteCount: number;
}

export interface RemoteFile {
  uri: string;
  headers: Record<string, string>;
}

/** A directory that the OS does not purge. Writes are atomic: no partial file is ever listed. */
export interface FileDirectory {
  listFiles(): Promise<StoredFile[]>;
  downloadFile(name: string, source: RemoteFile, signal: AbortSignal): Promise<StoredFile>;
  /** Moves the file at `sourceUri` into the directory. */
  importFile(name: string, sourceUri: string): Promise<StoredFile>;
  deleteFile(name: string): Promise<void>;
  deleteDirectory(): Promise<void>;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to null on timeout. */
  getPosition(): Promise<Position | null>;
}

export interface NetworkMonitor {
  /** Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** The photo methods resolve to a file URI, or to null when the user cancels. */
export interface PhotoPicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<string | null>;
  pickPhoto(): Promise<string | null>;
  /** The result of a picker that was open when Android killed the app. */
  getPendingPhoto(): Promise<string | null>;
}

export interface MailDraft {
  to: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Resolves to false when no mail account exists. True does not imply delivery. */
  composeMail(draft: MailDraft): Promise<boolean>;
}

export interface Destination {
  label: string;
  /** When `position` is absent, the maps app searches for `label`. */
  position?: Position;
}

export interface SystemApps {
  buildDirectionsUrl(destination: Destination): string;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Entitlements {
  /** Rejects when the status is unknown. Callers must not treat a rejection as false. */
  isProActive(api: ApiClient): Promise<boolean>;
}

export interface LocationMapProps {
  position: Position;
  onError: () => void;
}

/** The app's external dependencies, injected by the entry point. */
export interface Services {
  apiUrl: string;
  connectApi: ConnectApi;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  openDirectory(name: string): FileDirectory;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  mailComposer: MailComposer;
  systemApps: SystemApps;
  entitlements: Entitlements;
  /** Undefined in a build without a Google Maps key. */
  LocationMap?: ComponentType<LocationMapProps>;
}
