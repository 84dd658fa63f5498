import { createTransport } from 'nodemailer';

import type { Mailer } from './senders';

/** Nodemailer's default timeouts are minutes long, and the HTTP request waits for the send. */
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
