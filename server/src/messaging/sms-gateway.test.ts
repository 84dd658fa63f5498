import { startMockHttpServer } from '@whichdoor/test/server/mock-http-server';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createSmsGateway } from './sms-gateway';

const GATEWAY_PATH = '/send?key=url-secret';

const gatewayMock = await startMockHttpServer();
const sms = createSmsGateway(`${gatewayMock.url}${GATEWAY_PATH}`, 'bearer-secret');
const server = await startTestServer({ sms });
afterAll(gatewayMock.stop);
afterAll(server.stop);
beforeEach(gatewayMock.reset);

function requestCode(phone = '(512) 555-0142') {
  return server.http.post('/auth/code').send({ phone });
}

test('the gateway receives the E.164 number and the code as JSON', async () => {
  gatewayMock.setResponse(GATEWAY_PATH, '', 202);
  await requestCode().expect(204);

  const [{ headers, body }] = gatewayMock.requests;
  expect(headers).toMatchObject({
    authorization: 'Bearer bearer-secret',
    'content-type': 'application/json',
  });
  expect(JSON.parse(body)).toEqual({ to: '+15125550142', text: expect.stringMatching(/^\d{6} /) });
});

test('a number outside phoneCountries never reaches the gateway', async () => {
  await requestCode('+44 20 7946 0958').expect(400);
  expect(gatewayMock.requests).toEqual([]);
});

test.each([401, 429, 500])('HTTP %i from the gateway is a 503', async (httpStatus) => {
  gatewayMock.setResponse(GATEWAY_PATH, '', httpStatus);
  await requestCode().expect(503);
});

test('a gateway that never responds is a 503', async () => {
  await requestCode().expect(503);
});

test('a gateway error is logged without the secrets or the number', async () => {
  gatewayMock.setResponse(GATEWAY_PATH, '', 502);
  await requestCode().expect(503);

  const logOutput = server.logLines.join('');
  expect(logOutput).toContain('The SMS gateway responded with HTTP 502.');
  expect(logOutput).not.toMatch(/url-secret|bearer-secret|5125550142/);
});
