import { setTimeout as sleep } from 'node:timers/promises';
import type { MailSender, Sms, SmsSender } from '@vialdesk/server/mail/senders';
import type { SentCode } from '../../controls';

type Message = Sms & { subject?: string };

/** Keeps mail and SMS in memory instead of sending them. */
interface Mailbox extends MailSender, SmsSender {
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

/** The last code sent to each address, newest first. */
export function latestCodes({ messages }: Mailbox): SentCode[] {
  const sent = messages.toReversed().flatMap((message) => {
    const code = codeIn(message);
    return code ? [{ to: message.to, code }] : [];
  });
  return sent.filter(({ to }, place) => sent.findIndex((other) => other.to === to) === place);
}

/** Waits for the first code sent to an address since the mailbox held `seen` messages. */
export async function codeSentTo({ messages }: Mailbox, to: string, seen = 0): Promise<string> {
  for (let waited = 0; waited < 10_000; waited += 10) {
    const theirs = messages.slice(seen).filter((message) => message.to === to);
    const code = theirs.map(codeIn).find(Boolean);
    if (code) return code;
    await sleep(10);
  }
  throw new Error(`No code reached ${to}`);
}
