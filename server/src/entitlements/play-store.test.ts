import { createPublicKey, randomUUID } from 'node:crypto';

import { startMockHttpServer } from '@whichdoor/test/server/mock-http-server';
import { countStatuses } from '@whichdoor/test/server/requests';
import {
  ACCESS_TOKEN_RESPONSE,
  APP_ID,
  createIntegrityResponse,
  generateServiceAccountKeys,
  PLAY_DECODE_PATH,
  PLAY_TOKEN_PATH,
} from '@whichdoor/test/server/store-responses';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { createTestClock, DAY, MINUTE } from '@whichdoor/test/support/clock';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createPlayStore } from './play-store';

const INTEGRITY_TOKEN = 'encrypted-integrity-token';

const googleMock = await startMockHttpServer();
const { publicKey, privateKey } = generateServiceAccountKeys();
const settings = {
  packageName: APP_ID,
  clientEmail: 'verifier@example.com',
  privateKey,
  tokenUrl: `${googleMock.url}${PLAY_TOKEN_PATH}`,
  integrityUrl: googleMock.url,
};
const clock = createTestClock();
const server = await startTestServer({ clock, playStore: createPlayStore(settings, clock) });
afterAll(googleMock.stop);
afterAll(server.stop);

let driver;
beforeEach(async () => {
  // Expires the previous test's per-network count.
  clock.advance(DAY);
  googleMock.reset();
  googleMock.setResponse(PLAY_TOKEN_PATH, ACCESS_TOKEN_RESPONSE);
  driver = await server.addUser({ pro: false });
});

/** Requests a challenge for `user`, and makes the mock return a verdict for it. */
async function createProof(user, verdictOverrides) {
  const { body } = await user.http.post('/entitlement/challenge').expect(200);
  const { challenge } = body;
  const verdict = { requestHash: challenge, requestedAt: clock.now(), ...verdictOverrides };
  googleMock.setResponse(PLAY_DECODE_PATH, createIntegrityResponse(verdict));
  return {
    store: 'play_store',
    integrityToken: INTEGRITY_TOKEN,
    challenge,
    installId: randomUUID(),
  };
}

function postProof(user, proof) {
  return user.http.post('/entitlement').send(proof);
}

async function activateAccounts(accountCount, proofOverrides) {
  const responses = [];
  for (let index = 0; index < accountCount; index++) {
    const user = await server.addUser({ pro: false });
    const proof = await createProof(user);
    responses.push(await postProof(user, { ...proof, ...proofOverrides }));
  }
  return responses;
}

describe('the request to Google', () => {
  test('authenticates with a JWT signed by the service account', async () => {
    await postProof(driver, await createProof(driver));

    const form = new URLSearchParams(googleMock.requests[0].body);
    const { payload } = await jwtVerify(form.get('assertion'), createPublicKey(publicKey));
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect(payload).toMatchObject({
      iss: settings.clientEmail,
      aud: settings.tokenUrl,
      scope: 'https://www.googleapis.com/auth/playintegrity',
    });
  });

  test('sends the integrity token with the access token', async () => {
    await postProof(driver, await createProof(driver));

    expect(googleMock.requests[1]).toMatchObject({
      path: '/v1/com.whichdoor.pro:decodeIntegrityToken',
      headers: { authorization: `Bearer ${ACCESS_TOKEN_RESPONSE.access_token}` },
      body: JSON.stringify({ integrityToken: INTEGRITY_TOKEN }),
    });
  });
});

describe('the verdict', () => {
  test('PLAY_RECOGNIZED and LICENSED grants Pro', async () => {
    await postProof(driver, await createProof(driver)).expect(200, { pro: true });
    await driver.http.get('/properties').expect(200);
  });

  test.each([
    { appLicensingVerdict: 'UNLICENSED' },
    { appRecognitionVerdict: 'UNRECOGNIZED_VERSION' },
    { packageName: 'com.example.other' },
    { requestHash: 'another-challenge' },
  ])('%j grants nothing', async (overrides) => {
    await postProof(driver, await createProof(driver, overrides)).expect(200, { pro: false });
    await driver.http.get('/properties').expect(402);
  });

  test('grants nothing when it is over ten minutes old', async () => {
    const requestedAt = new Date(clock.now().getTime() - 10 * MINUTE - 1);
    await postProof(driver, await createProof(driver, { requestedAt })).expect(200, { pro: false });
  });

  test.each([{ appLicensingVerdict: 'UNEVALUATED' }, { appRecognitionVerdict: 'UNEVALUATED' }])(
    '%j is a 503, not a rejection',
    async (overrides) => {
      await postProof(driver, await createProof(driver, overrides)).expect(503);
    },
  );
});

describe('an error from Google', () => {
  test('for an invalid integrity token grants nothing', async () => {
    const proof = await createProof(driver);
    googleMock.setResponse(PLAY_DECODE_PATH, { error: { status: 'INVALID_ARGUMENT' } }, 400);

    await postProof(driver, proof).expect(200, { pro: false });
  });

  test.each([
    [PLAY_TOKEN_PATH, 400, { error: 'invalid_grant' }],
    [PLAY_DECODE_PATH, 403, { error: { status: 'PERMISSION_DENIED' } }],
    [PLAY_DECODE_PATH, 429, { error: { status: 'RESOURCE_EXHAUSTED' } }],
    [PLAY_DECODE_PATH, 503, { error: { status: 'UNAVAILABLE' } }],
  ])('at %s with HTTP %i is a 503, not a rejection', async (path, httpStatus, body) => {
    const proof = await createProof(driver);
    googleMock.setResponse(path, body, httpStatus);

    await postProof(driver, proof).expect(503);
  });
});

describe('a challenge', () => {
  test('is single-use', async () => {
    const proof = await createProof(driver, { appLicensingVerdict: 'UNLICENSED' });
    await postProof(driver, proof);
    const licensedVerdict = { requestHash: proof.challenge, requestedAt: clock.now() };
    googleMock.setResponse(PLAY_DECODE_PATH, createIntegrityResponse(licensedVerdict));

    await postProof(driver, proof).expect(200, { pro: false });
  });

  test('is valid only for its own account', async () => {
    const otherDriver = await server.addUser({ pro: false });
    await postProof(otherDriver, await createProof(driver)).expect(200, { pro: false });
  });

  test('expires after ten minutes', async () => {
    const proof = await createProof(driver);
    clock.advance(10 * MINUTE);

    await postProof(driver, proof).expect(200, { pro: false });
  });
});

describe('activations', () => {
  test('are limited to three per install', async () => {
    const responses = await activateAccounts(4, { installId: randomUUID() });
    expect(countStatuses(responses)).toEqual({ 200: 3, 403: 1 });
  });

  test('are limited to twenty a day per IP address', async () => {
    expect(countStatuses(await activateAccounts(21))).toEqual({ 200: 20, 429: 1 });
  });
});

test('a receipt grants nothing when only Play is configured', async () => {
  await postProof(driver, { store: 'app_store', receipt: 'cmVjZWlwdA==' }).expect(200, {
    pro: false,
  });
});
