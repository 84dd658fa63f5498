import type { TextMessage } from '@whichdoor/server/messaging/senders';

const MAX_MESSAGE_COUNT = 100;

/** Implements both `Mailer` and `SmsSender` by storing messages in memory. */
export interface Inbox {
  send(message: TextMessage): Promise<void>;
  /** Newest first. */
  listMessages(): TextMessage[];
}

export function createInbox(onMessage?: (message: TextMessage) => void): Inbox {
  let messages: TextMessage[] = [];
  return {
    async send({ to, text }) {
      messages = [{ to, text }, ...messages].slice(0, MAX_MESSAGE_COUNT);
      onMessage?.({ to, text });
    },
    listMessages: () => messages,
  };
}
