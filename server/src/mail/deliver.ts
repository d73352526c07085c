import { isEmail } from '@vialdesk/domain/accounts/identifier';
import type { Deps } from '../deps';
import type { Mail } from './senders';

/** Sends now: by mail, or as an SMS where `to` is a phone number. */
export function deliver({ mail, sms }: Deps, message: Mail): Promise<void> {
  const { to, text } = message;
  return sms && !isEmail(to) ? sms.send({ to, text }) : mail.send(message);
}
