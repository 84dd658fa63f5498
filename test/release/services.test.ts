import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { createReleaseSettings, PROJECT_ROOT, startReleaseServer } from './server-process';
import { startSmtpServer } from './smtp-server';
import { startMockHttpServer } from '../server/mock-http-server';
import { createEmailAddress, getJson, signInByEmail } from '../server/requests';
import {
  ACCESS_TOKEN_RESPONSE,
  APP_ID,
  APP_STORE_VERIFY_PATH,
  createIntegrityResponse,
  createReceiptResponse,
  generateServiceAccountKeys,
  PLAY_DECODE_PATH,
  PLAY_TOKEN_PATH,
} from '../server/store-responses';
import { startTestServer } from '../server/test-server';
import { latestCode } from '../support/codes';

const testServer = await startTestServer();
const serviceMock = await startMockHttpServer();
afterAll(testServer.stop);
afterAll(serviceMock.stop);
beforeEach(serviceMock.reset);

function startServer(overrides) {
  return startReleaseServer(createReleaseSettings(testServer, overrides));
}

function runAdminCommand(...commandArguments) {
  return promisify(execFile)('npm', ['run', 'admin', '--', ...commandArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...createReleaseSettings(testServer) },
  });
}

test('a driver signs in over SMTP, gets 402, is granted Pro, and searches', async () => {
  const propertyId = await testServer.addProperty({ name: 'Oak Ridge Apartments' });
  const smtpServer = await startSmtpServer();
  const server = await startServer({ SMTP_URL: smtpServer.url });
  const email = createEmailAddress();

  const { body } = await signInByEmail({ http: server.http, inbox: smtpServer.inbox }, email);
  const driver = server.createClient(body.token);
  await driver.http.get('/properties?q=oak ridge').expect(402);

  await runAdminCommand('grant-pro', email);

  const { items } = await getJson(driver, '/properties?q=oak ridge');
  expect(items).toMatchObject([{ id: propertyId }]);
});

test('mail is sent from MAIL_FROM to the requested address', async () => {
  const smtpServer = await startSmtpServer();
  const server = await startServer({ SMTP_URL: smtpServer.url });
  const email = createEmailAddress();

  await server.http.post('/auth/code').send({ email }).expect(204);
  expect(smtpServer.inbox).toMatchObject([{ from: 'codes@example.com', to: email }]);
});

test('rejected SMTP credentials give 503', async () => {
  const smtpServer = await startSmtpServer();
  const smtpUrl = new URL(smtpServer.url);
  smtpUrl.password = 'incorrect';
  const server = await startServer({ SMTP_URL: smtpUrl.href });

  await server.http.post('/auth/code').send({ email: createEmailAddress() }).expect(503);
});

test('SMS_GATEWAY_URL enables sign-in by phone', async () => {
  serviceMock.setResponse('/sms', {});
  const server = await startServer({ SMS_GATEWAY_URL: `${serviceMock.url}/sms` });
  const phone = '+15125550142';

  await server.http.post('/auth/code').send({ phone }).expect(204);
  const code = latestCode(serviceMock.requests.map(({ body }) => JSON.parse(body)));
  await server.http.post('/auth/sign-in').send({ phone, code }).expect(200);
});

test('the App Store settings enable receipt verification', async () => {
  serviceMock.setResponse(
    APP_STORE_VERIFY_PATH,
    createReceiptResponse({ purchasedAt: new Date() }),
  );
  const server = await startServer({
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_VERIFY_URL: `${serviceMock.url}${APP_STORE_VERIFY_PATH}`,
  });
  const { token } = await testServer.addUser({ pro: false });
  const driver = server.createClient(token);

  const proof = { store: 'app_store', receipt: 'cmVjZWlwdA==' };
  await driver.http.post('/entitlement').send(proof).expect(200, { pro: true });
});

test('the Play settings enable integrity verification', async () => {
  const server = await startServer({
    PLAY_PACKAGE_NAME: APP_ID,
    PLAY_CLIENT_EMAIL: 'verifier@example.com',
    PLAY_PRIVATE_KEY: generateServiceAccountKeys().privateKey,
    PLAY_TOKEN_URL: `${serviceMock.url}${PLAY_TOKEN_PATH}`,
    PLAY_INTEGRITY_URL: serviceMock.url,
  });
  const { token } = await testServer.addUser({ pro: false });
  const driver = server.createClient(token);
  const { body } = await driver.http.post('/entitlement/challenge').expect(200);
  const verdict = { requestHash: body.challenge, requestedAt: new Date() };
  serviceMock.setResponse(PLAY_TOKEN_PATH, ACCESS_TOKEN_RESPONSE);
  serviceMock.setResponse(PLAY_DECODE_PATH, createIntegrityResponse(verdict));

  const proof = { store: 'play_store', integrityToken: 'token', installId: randomUUID(), ...body };
  await driver.http.post('/entitlement').send(proof).expect(200, { pro: true });
});
