import type { MailSender, Sms, SmsSender } from '@vialdesk/server/mail/senders';

export type Message = Sms & { subject?: string };

/** Keeps mail and SMS in memory instead of sending them. */
export interface Mailbox extends MailSender, SmsSender {
  messages: Message[];
  send(message: Message): Promise<void>;
}

export function createMailbox(): Mailbox {
  const messages: Message[] = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
    },
  };
}

export function codeIn(message: Message): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}
