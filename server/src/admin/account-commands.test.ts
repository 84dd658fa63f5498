import { runAccountCommand } from '@whichdoor/test/server/account-command';
import { createEmailAddress, signInByEmail } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

test.each([
  ['grant-pro', { pro: false }, '/properties', 402, 200],
  ['revoke-pro', { pro: true }, '/properties', 200, 402],
  ['grant-moderator', { role: 'user' }, '/uploads/pending', 403, 200],
  ['revoke-moderator', { role: 'moderator' }, '/uploads/pending', 200, 403],
  ['delete-account', {}, '/account', 200, 401],
])(
  '%s applies to an existing session',
  async (command, account, path, statusBefore, statusAfter) => {
    const user = await server.addUser(account);
    await user.http.get(path).expect(statusBefore);

    await runAccountCommand(server, command, user.authSubject);
    await user.http.get(path).expect(statusAfter);
  },
);

test.each([
  ['grant-pro', '/properties'],
  ['grant-moderator', '/uploads/pending'],
])('%s works before the first sign-in', async (command, path) => {
  const email = createEmailAddress();
  await runAccountCommand(server, command, email);

  const { body } = await signInByEmail(server, email);
  await server.http.get(path).auth(body.token, { type: 'bearer' }).expect(200);
});

test.each([
  [['revoke-pro', 'unknown@example.com'], 'unknown@example.com has no account.'],
  [['grant-pro', 'not-an-address'], 'Enter a valid email address.'],
  [['suspend', '555'], 'Enter a phone number with its area code.'],
  [['lookups', 'K7P'], 'A ResID has 6 to 10 letters and digits.'],
  [['decisions', '--last', '0'], '--last takes a whole number above 0.'],
])('%j fails with its reason', async (commandArguments, expectedMessage) => {
  await expect(runAccountCommand(server, ...commandArguments)).rejects.toThrow(expectedMessage);
});
