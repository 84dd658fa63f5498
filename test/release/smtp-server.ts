import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

const USERNAME = 'codes@example.com';
const PASSWORD = 'p@ss:word';

/** A loopback SMTP server that requires authentication. Runs until the current test ends. */
export async function startSmtpServer() {
  const inbox = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    async onData(stream, { envelope }, callback) {
      const message = await text(stream);
      const body = message.slice(message.indexOf('\r\n\r\n'));
      inbox.unshift({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        text: body,
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());

  const credentials = [USERNAME, PASSWORD].map(encodeURIComponent).join(':');
  return { url: `smtp://${credentials}@127.0.0.1:${listener.address().port}`, inbox };
}
