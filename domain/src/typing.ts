/** What typed text was read as, or why it could not be read. */
export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

// Each Indian script's Unicode block holds its ten digits from offset 0x66.
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Folds what keyboards and pasting add (wide and Indian digits, dashes, hidden marks) to ASCII. */
export function plainTyping(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) & 0x7f) - 0x66))
    .replace(DASH, '-')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export const UNCLEAR_COMMA = 'The comma is unclear. Use a point for decimals.';
const GROUPED = /^(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})$/;

/**
 * Reads a decimal as people type it, keeping the digits after the point: `1,50,000` is `150000`,
 * `.50` is `0.50`. A comma that is not a thousands mark is refused, never guessed at.
 */
export function readNumber(typed: string): Reading<string> {
  const text = plainTyping(typed);
  const parts = /^([+-]?) ?([\d,]*)(?:\.(\d*))?$/.exec(text);
  if (!parts || !/\d/.test(text)) return { ok: false, message: whyNotANumber(text) };

  const [, sign, whole = '', fraction] = parts;
  if (whole.includes(',') && !GROUPED.test(whole)) {
    return { ok: false, message: UNCLEAR_COMMA };
  }
  const units = whole.replaceAll(',', '').replace(/^0+/, '') || '0';
  const digits = fraction ? `${units}.${fraction}` : units;
  return { ok: true, value: sign === '-' && /[1-9]/.test(digits) ? `-${digits}` : digits };
}

function whyNotANumber(text: string): string {
  if (!/\d/.test(text)) return 'Enter a number.';
  if (/\..*\./.test(text)) return 'A number has only one decimal point.';
  if (/\de[+-]?\d/i.test(text)) return 'Write the number in full, without an exponent.';
  if (/\d \d/.test(text)) return 'Remove the space inside the number.';
  return 'Use only digits and a decimal point.';
}
