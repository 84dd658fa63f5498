import './app-state';

import { setDraftPhoto, submitDraft } from '@/lib/offline/upload-draft';
import { createSessionStore } from '@/store/session';
import { hideToast } from '@/store/toast';

import { createFakeDocuments } from './fake-file-system';
import { createImageFile } from './fake-image-manipulator';
import { createFakeNetwork } from './fake-network';
import { createFakeSecureStorage, createFakeStorage } from './fake-storage';
import { DRIVER_EMAIL } from './server';
import { flushPromises } from './time';
import { latestCode } from '../support/codes';

const phones = [];

beforeEach(hideToast);
afterEach(() => phones.splice(0).forEach((phone) => phone.killApp()));

function createFakeServices(network, documents) {
  return {
    apiUrl: 'https://api.example.com',
    connectApi: network.connectApi,
    networkMonitor: network,
    secureStorage: createFakeSecureStorage(),
    storage: createFakeStorage(),
    openDirectory: documents.openDirectory,
    entitlements: { isProActive: async (api) => (await api.getEntitlement()).pro },
    locationProvider: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ lat: 30.2, lng: -97.8 })),
    },
    photoPicker: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => createImageFile()),
      pickPhoto: jest.fn(async () => createImageFile()),
      getPendingPhoto: jest.fn(async () => null),
    },
    mailComposer: { composeMail: jest.fn(async () => true) },
    systemApps: {
      buildDirectionsUrl: ({ label }) => `maps:${label}`,
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
  };
}

/** A phone whose storage outlives the app. It runs the session and sync logic without a UI. */
export function createPhone(server) {
  const network = createFakeNetwork(server);
  const documents = createFakeDocuments(network);
  const services = createFakeServices(network, documents);
  let sessionStore = createSessionStore(services);

  const phone = {
    services,
    network,
    documents,
    storage: services.storage,

    get session() {
      return sessionStore.getState();
    },
    get account() {
      return phone.session.account;
    },
    get localData() {
      return phone.account.localData;
    },

    killApp() {
      phone.account?.close();
    },

    async restartApp() {
      phone.killApp();
      sessionStore = createSessionStore(services);
      await phone.session.restoreSession();
      await flushPromises();
    },

    async signIn(email = DRIVER_EMAIL) {
      await phone.session.requestCode({ email });
      await phone.session.signIn({ email }, latestCode(server.inbox));
      await flushPromises();
    },

    /** Invalidates the phone's token on the server, so that its next request gets a 401. */
    async revokeSession() {
      const { token } = JSON.parse(await services.secureStorage.readSession());
      await server.connect(token).signOut();
    },

    async reconnect() {
      network.setConnected(true);
      await flushPromises();
    },

    async saveNote(property, text) {
      await phone.account.noteSync.saveNote(property.id, text);
      await flushPromises();
    },

    async addFavorite(property) {
      await phone.account.favoriteSync.addFavorite(property);
      await flushPromises();
    },

    async submitUpload(property) {
      await phone.localData.uploadDraft.update({ property });
      await setDraftPhoto(phone.localData, createImageFile());
      await submitDraft(phone.localData, phone.account.uploadQueue);
      await flushPromises();
    },
  };
  phones.push(phone);
  return phone;
}

export async function createSignedInPhone(server, email) {
  const phone = createPhone(server);
  await phone.restartApp();
  await phone.signIn(email);
  return phone;
}
