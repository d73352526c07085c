import { plainTyping, type Reading } from '../typing';

export function readUpiId(typed: string): Reading<string> {
  const value = plainTyping(typed).replace(/ ?@ ?/, '@').toLowerCase();
  return /^[a-z\d][a-z\d._-]+@[a-z][a-z\d]+$/.test(value)
    ? { ok: true, value }
    : { ok: false, message: 'Enter a UPI ID such as yourlab@okbank, with no dot after the @.' };
}
