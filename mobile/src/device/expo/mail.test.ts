import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { expoMailComposer } from './mail';

jest.mock('expo-mail-composer');

const DRAFT = { to: 'support@example.com', subject: 'Map', body: 'Wrong gate' };

test('the composer opens with the draft', async () => {
  isAvailableAsync.mockResolvedValue(true);

  expect(await expoMailComposer.composeMail(DRAFT)).toBe(true);
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['support@example.com'],
    subject: 'Map',
    body: 'Wrong gate',
  });
});

test('a phone without a mail account returns false', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await expoMailComposer.composeMail(DRAFT)).toBe(false);
});
