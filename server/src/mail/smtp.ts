import { createTransport } from 'nodemailer';
import type { MailSender } from './senders';

export function createSmtpMail(url: string, from: string): MailSender {
  // Short enough that a dead mail server is reported before the app stops waiting.
  const transport = createTransport(
    {
      url,
      dnsTimeout: 5000,
      connectionTimeout: 5000,
      greetingTimeout: 8000,
      socketTimeout: 20_000,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    async check() {
      await transport.verify();
    },
  };
}
