import { startMockHttpServer } from '@whichdoor/test/server/mock-http-server';
import { countStatuses, runConcurrently } from '@whichdoor/test/server/requests';
import {
  APP_ID,
  APP_STORE_VERIFY_PATH,
  createReceiptResponse,
} from '@whichdoor/test/server/store-responses';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY } from '@whichdoor/test/support/clock';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createAppStore } from './app-store';

const RECEIPT = 'cmVjZWlwdA==';

const appleMock = await startMockHttpServer();
const verifyUrl = `${appleMock.url}${APP_STORE_VERIFY_PATH}`;
const server = await startTestServer({ appStore: createAppStore({ verifyUrl, bundleId: APP_ID }) });
afterAll(appleMock.stop);
afterAll(server.stop);

let driver;
beforeEach(async () => {
  // The purchase time identifies the purchase, so each test gets a new one.
  server.clock.advance(DAY);
  appleMock.reset();
  setAppleResponse(createReceiptResponse({ purchasedAt: server.clock.now() }));
  driver = await addFreeUser();
});

function setAppleResponse(body, httpStatus) {
  appleMock.setResponse(APP_STORE_VERIFY_PATH, body, httpStatus);
}

function addFreeUser(email) {
  return server.addUser({ email, pro: false });
}

function postReceipt(user) {
  return user.http.post('/entitlement').send({ store: 'app_store', receipt: RECEIPT });
}

test('the receipt is posted as receipt-data', async () => {
  await postReceipt(driver);
  expect(JSON.parse(appleMock.requests[0].body)).toEqual({ 'receipt-data': RECEIPT });
});

test('status 0 grants Pro', async () => {
  await postReceipt(driver).expect(200, { pro: true });
  await driver.http.get('/properties').expect(200);
});

test('a verified purchase is not verified again', async () => {
  await postReceipt(driver);
  await postReceipt(driver).expect(200, { pro: true });

  expect(appleMock.requests).toHaveLength(1);
});

test("another app's receipt grants nothing", async () => {
  setAppleResponse(
    createReceiptResponse({ bundleId: 'com.example.other', purchasedAt: server.clock.now() }),
  );
  await postReceipt(driver).expect(200, { pro: false });
});

test.each([
  [21002, 'malformed'],
  [21003, 'not authentic'],
  [21007, 'from the sandbox'],
  [21010, 'account not found'],
])('status %i (%s) grants nothing', async (status) => {
  setAppleResponse({ status });

  await postReceipt(driver).expect(200, { pro: false });
  await driver.http.get('/properties').expect(402);
});

test.each([
  ['status 21005 (unavailable)', { status: 21005 }, 200],
  ['status 21009 (internal error)', { status: 21009 }, 200],
  ['status 21199 (internal error)', { status: 21199, 'is-retryable': true }, 200],
  ['HTTP 503', '', 503],
  ['a body that is not JSON', '<html></html>', 200],
])('%s is a 503, not a rejection', async (_description, body, httpStatus) => {
  setAppleResponse(body, httpStatus);
  await postReceipt(driver).expect(503);
});

test('an account gets twenty verifications an hour', async () => {
  setAppleResponse({ status: 21003 });
  const responses = await runConcurrently(25, () => postReceipt(driver));

  expect(countStatuses(responses)).toEqual({ 200: 20, 429: 5 });
  expect(appleMock.requests).toHaveLength(20);
});

test('one purchase unlocks exactly three of six concurrent accounts', async () => {
  const users = await runConcurrently(6, () => addFreeUser());
  const responses = await Promise.all(users.map(postReceipt));

  expect(countStatuses(responses)).toEqual({ 200: 3, 403: 3 });
});

describe("after one of a purchase's three accounts is deleted", () => {
  beforeEach(async () => {
    const users = [driver, await addFreeUser(), await addFreeUser()];
    await Promise.all(users.map(postReceipt));
    await driver.http.delete('/account').expect(204);
  });

  test('the same address can be unlocked again immediately', async () => {
    await postReceipt(await addFreeUser(driver.authSubject)).expect(200, { pro: true });
  });

  test('another address can be unlocked after 30 days', async () => {
    const newUser = await addFreeUser();
    server.clock.advance(29 * DAY);
    await postReceipt(newUser).expect(403);

    server.clock.advance(2 * DAY);
    await postReceipt(newUser).expect(200, { pro: true });
  });
});

test('a Play proof grants nothing when only the App Store is configured', async () => {
  const { body } = await driver.http.post('/entitlement/challenge').expect(200);
  const proof = { store: 'play_store', integrityToken: 'token', installId: driver.id, ...body };
  await driver.http.post('/entitlement').send(proof).expect(200, { pro: false });
});
