import { generateServiceAccountKeys } from '@whichdoor/test/server/store-responses';
import { expect, test } from 'vitest';

import { readSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/whichdoor',
  HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Whichdoor <codes@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
};
const PLAY_ACCOUNT = { PLAY_PACKAGE_NAME: 'com.whichdoor.pro', PLAY_CLIENT_EMAIL: 'a@example.com' };

function readWithOverrides(overrides) {
  return readSettings({ ...REQUIRED_SETTINGS, ...overrides });
}

test('an empty value selects the default', () => {
  expect(readWithOverrides({ PORT: '', TRUSTED_PROXIES: '' })).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXIES: 0,
  });
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/whichdoor'],
  ['HASH_KEY', 'too-short'],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['RESIDENT_SERVICE_KEY', 'too-short'],
  ['PHONE_COUNTRIES', 'USA'],
  ['SMS_GATEWAY_URL', 'sms.example.com'],
  ['SMS_GATEWAY_URL', 'https://user:password@sms.example.com'],
  ['PLAY_PRIVATE_KEY', '-----BEGIN PRIVATE KEY-----'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readWithOverrides({ [name]: value })).toThrow(`${name} must`);
});

test('the error does not contain the invalid value', () => {
  expect(() => readWithOverrides({ HASH_KEY: 'short-secret' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('short-secret') }),
  );
});

test('the Play settings are required together', () => {
  expect(() => readWithOverrides(PLAY_ACCOUNT)).toThrow('PLAY_PRIVATE_KEY is not set.');
});

test('PLAY_PRIVATE_KEY accepts escaped newlines', () => {
  const { privateKey } = generateServiceAccountKeys();
  const escapedKey = privateKey.replaceAll('\n', '\\n');

  const settings = readWithOverrides({ ...PLAY_ACCOUNT, PLAY_PRIVATE_KEY: escapedKey });
  expect(settings.PLAY_PRIVATE_KEY).toBe(privateKey);
});

test('PHONE_COUNTRIES ignores letter case and spaces', () => {
  expect(readWithOverrides({ PHONE_COUNTRIES: 'us, mx' }).PHONE_COUNTRIES).toEqual(['US', 'MX']);
});
