import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that keeps what it is sent, in the shape of a mailbox's messages. */
export async function startSmtp() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const raw = await text(stream).catch((cutOff) => void done(cutOff));
      if (!raw) return;
      const subject = /^Subject: (.*)\r$/m.exec(raw)?.[1];
      const body = raw.slice(raw.indexOf('\r\n\r\n')).trim();
      for (const { address } of envelope.rcptTo)
        messages.push({ to: address, subject, text: body });
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
