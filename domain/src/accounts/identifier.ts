import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { plainTyping, type Reading } from '../typing';

export function readEmail(typed: string): Reading<string> {
  const value = plainTyping(typed).toLowerCase();
  return z.regexes.email.test(value)
    ? { ok: true, value }
    : { ok: false, message: 'Enter an email address such as name@example.com.' };
}

/** Gives the E.164 form. A number without a country code is Indian. */
export function readPhone(typed: string): Reading<string> {
  const phone = parsePhoneNumberFromString(plainTyping(typed).replace(/[()]/g, ''), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phone?.isValid() && !phone.ext
    ? { ok: true, value: phone.number }
    : { ok: false, message: 'Enter a phone number with all 10 digits.' };
}

export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}

/** The one spelling of the email address or phone number that somebody signs in with. */
export function readIdentifier(typed: string): Reading<string> {
  return /[@a-z]/i.test(plainTyping(typed)) ? readEmail(typed) : readPhone(typed);
}

/** `+91 98450 00000`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function formatIdentifier(identifier: string): string {
  return isEmail(identifier) ? identifier : formatPhone(identifier);
}
