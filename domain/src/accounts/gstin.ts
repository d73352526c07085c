import { plainTyping, type Reading } from '../typing';

const SHAPE = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/;

/** Luhn's algorithm in base 36, over the first 14 characters. */
export function gstinCheckCharacter(gstin: string): string {
  const sum = [...gstin.slice(0, 14)].reduce((total, character, place) => {
    const product = parseInt(character, 36) * ((place % 2) + 1);
    return total + Math.floor(product / 36) + (product % 36);
  }, 0);
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
}

export function readGstin(typed: string): Reading<string> {
  const value = plainTyping(typed).replace(/[ -]/g, '').toUpperCase();
  if (!SHAPE.test(value)) {
    return { ok: false, message: 'A GSTIN has 15 characters: a state code, a PAN and three more.' };
  }
  return value.endsWith(gstinCheckCharacter(value))
    ? { ok: true, value }
    : { ok: false, message: 'This GSTIN fails its checksum. Look for a mistyped character.' };
}

export function readStateCode(typed: string): Reading<string> {
  const value = plainTyping(typed).padStart(2, '0');
  return /^(?!00)\d{2}$/.test(value)
    ? { ok: true, value }
    : { ok: false, message: 'Use the two-digit GST state code, such as 29.' };
}
