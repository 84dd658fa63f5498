// Response bodies in the formats that Apple and Google document.

import { generateKeyPairSync } from 'node:crypto';

export const APP_ID = 'com.whichdoor.pro';
export const APP_STORE_VERIFY_PATH = '/verifyReceipt';
export const PLAY_TOKEN_PATH = '/token';
export const PLAY_DECODE_PATH = `/v1/${APP_ID}:decodeIntegrityToken`;

export const ACCESS_TOKEN_RESPONSE = {
  access_token: 'test-access-token',
  expires_in: 3599,
  token_type: 'Bearer',
};

export function generateServiceAccountKeys() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function createReceiptResponse({ bundleId = APP_ID, purchasedAt }) {
  return {
    status: 0,
    environment: 'Production',
    receipt: {
      receipt_type: 'Production',
      bundle_id: bundleId,
      application_version: '1',
      original_purchase_date_ms: String(purchasedAt.getTime()),
      in_app: [],
    },
  };
}

export function createIntegrityResponse({
  requestHash,
  requestedAt,
  packageName = APP_ID,
  appRecognitionVerdict = 'PLAY_RECOGNIZED',
  appLicensingVerdict = 'LICENSED',
}) {
  return {
    tokenPayloadExternal: {
      requestDetails: {
        requestPackageName: packageName,
        requestHash,
        timestampMillis: String(requestedAt.getTime()),
      },
      appIntegrity: { appRecognitionVerdict },
      deviceIntegrity: { deviceRecognitionVerdict: ['MEETS_DEVICE_INTEGRITY'] },
      accountDetails: { appLicensingVerdict },
    },
  };
}
