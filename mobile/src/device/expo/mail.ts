import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '../services';

export const expoMailComposer: MailComposer = {
  async composeMail({ to, subject, body }) {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ recipients: [to], subject, body });
    return true;
  },
};
