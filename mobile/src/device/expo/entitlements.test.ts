import * as AppIntegrity from '@expo/app-integrity';
import { ApiError } from '@whichdoor/core/api/errors';
import { createServer } from '@whichdoor/test/app/server';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { storeEntitlements } from './entitlements';

jest.mock('@expo/app-integrity', () => ({
  prepareIntegrityTokenProviderAsync: jest.fn(),
  requestIntegrityCheckAsync: jest.fn(async (requestHash) => `token-for-${requestHash}`),
}));

let isPurchase;
let api;

beforeEach(() => {
  isPurchase = jest.fn(() => true);
  api = createServer({ isPurchase }).connectAs({ pro: false });
});

describe('the App Store', () => {
  const receiptDirectory = new Directory(Paths.document.parentDirectory, 'StoreKit');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    receiptDirectory.create({ intermediates: true, overwrite: true });
  });

  function writeReceipt(fileName = 'receipt') {
    new File(receiptDirectory, fileName).write('signed');
  }

  test.each(['receipt', 'sandboxReceipt'])('the file %s is sent in base64', async (fileName) => {
    writeReceipt(fileName);

    expect(await storeEntitlements.isProActive(api)).toBe(true);
    expect(isPurchase).toHaveBeenCalledWith({ store: 'app_store', receipt: 'c2lnbmVk' });
  });

  test('the receipt is not sent again once the server has granted Pro', async () => {
    writeReceipt();
    await storeEntitlements.isProActive(api);

    expect(await storeEntitlements.isProActive(api)).toBe(true);
    expect(isPurchase).toHaveBeenCalledTimes(1);
  });

  test('a missing receipt means no Pro', async () => {
    expect(await storeEntitlements.isProActive(api)).toBe(false);
  });

  test('a receipt that the store rejects means no Pro', async () => {
    writeReceipt();
    isPurchase.mockReturnValue(false);

    expect(await storeEntitlements.isProActive(api)).toBe(false);
  });

  test('a store outage rejects instead of returning false', async () => {
    writeReceipt();
    api.proveEntitlement = () => Promise.reject(new ApiError('unavailable', 'Store is down.'));

    await expect(storeEntitlements.isProActive(api)).rejects.toThrow('Store is down.');
  });
});

describe('Google Play', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    process.env.EXPO_PUBLIC_PLAY_CLOUD_PROJECT = '123456';
  });

  test("the token is requested for the server's challenge", async () => {
    api.createChallenge = async () => ({ challenge: 'abc' });

    expect(await storeEntitlements.isProActive(api)).toBe(true);
    expect(AppIntegrity.prepareIntegrityTokenProviderAsync).toHaveBeenCalledWith('123456');
    expect(isPurchase).toHaveBeenCalledWith(
      expect.objectContaining({
        store: 'play_store',
        challenge: 'abc',
        integrityToken: 'token-for-abc',
      }),
    );
  });

  test('a second attempt has a new challenge and the same installId', async () => {
    isPurchase.mockReturnValue(false);
    await storeEntitlements.isProActive(api);
    await storeEntitlements.isProActive(api);

    const [[firstProof], [secondProof]] = isPurchase.mock.calls;
    expect(secondProof.challenge).not.toBe(firstProof.challenge);
    expect(secondProof.installId).toBe(firstProof.installId);
  });

  test('a build without a cloud project has no Pro', async () => {
    process.env.EXPO_PUBLIC_PLAY_CLOUD_PROJECT = '';
    expect(await storeEntitlements.isProActive(api)).toBe(false);
  });

  test('a Play Integrity failure rejects instead of returning false', async () => {
    AppIntegrity.requestIntegrityCheckAsync.mockRejectedValueOnce(new Error('NETWORK_ERROR'));
    await expect(storeEntitlements.isProActive(api)).rejects.toThrow('NETWORK_ERROR');
  });
});
