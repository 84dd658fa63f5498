import type { SmsSender } from './senders';
import { assertSuccessStatus, postJson } from '../http/outbound';

export function createSmsGateway(url: string, bearerToken?: string): SmsSender {
  return {
    async send({ to, text }) {
      const response = await postJson(url, { to, text }, bearerToken);
      assertSuccessStatus(response, 'The SMS gateway');
    },
  };
}
