import { formatDay, type Day } from '../calendar';
import { plainTyping } from '../typing';
import type { Method } from './methods';

/** What tells one UPI transfer, card slip or cheque from another. */
export interface Instrument {
  method: Method;
  reference?: string | null;
  cardLast4?: string | null;
  chequeNo?: string | null;
  chequeDate?: Day | null;
}

function passesCardChecksum(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (1 + (place % 2)));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Finds a card number however it is spaced, and whatever is typed around it. */
export function holdsCardNumber(text: string): boolean {
  const runs = plainTyping(text).match(/\d+(?:[^\dA-Za-z]{1,3}\d+)*/g) ?? [];
  return runs.some((run) => {
    const groups = run.split(/\D+/);
    const stretches = groups.flatMap((_, from) =>
      groups.slice(from, from + 19).map((__, more) => groups.slice(from, from + more + 1).join('')),
    );
    return stretches.some((digits) => /^\d{13,19}$/.test(digits) && passesCardChecksum(digits));
  });
}

export function whyReferenceIsRefused({ method, reference }: Instrument): string | null {
  return method === 'card' && holdsCardNumber(reference ?? '')
    ? 'Never enter a card number. Use the approval code from the slip.'
    : null;
}

function squeezed(text: string | null | undefined): string {
  return plainTyping(text ?? '')
    .replace(/[ -]/g, '')
    .toUpperCase();
}

/** A transfer's 12 digits, without a label pasted with them, as in `UPI Ref No: 7007…`. */
function utrIn(reference: string): string | undefined {
  return /^\D*(\d{12})\D*$/.exec(squeezed(reference))?.[1];
}

/** The same for two entries of one transfer, slip or cheque, however each was typed. */
export function referenceKey({ method, reference, chequeNo }: Instrument): string | null {
  if (method === 'cash' || !reference) return null;
  const code = (method === 'upi' && utrIn(reference)) || squeezed(reference);
  return [method, code, method === 'cheque' ? squeezed(chequeNo) : ''].join(':');
}

/** Why a reference deserves a second look. It never stops the payment. */
export function unusualReference({ method, reference, chequeNo }: Instrument): string | null {
  if (method === 'upi' && reference && !utrIn(reference)) {
    return 'A UPI reference usually has 12 digits.';
  }
  if (method === 'card' && reference && !/^[\dA-Z]{4,12}$/.test(squeezed(reference))) {
    return 'An approval code or slip reference usually has 4 to 12 letters and digits.';
  }
  if (method === 'cheque' && chequeNo && !/^\d{6}$/.test(squeezed(chequeNo))) {
    return 'A cheque number usually has 6 digits.';
  }
  return null;
}

/** Warns of one transfer, slip or cheque entered twice in the same collection. */
export function repeatedReference(
  instrument: Instrument,
  earlier: readonly Instrument[],
): string | null {
  const key = referenceKey(instrument);
  return key && earlier.some((other) => referenceKey(other) === key)
    ? 'This reference is entered twice.'
    : null;
}

export function usedReference(receiptNo: string): string {
  return `This reference is already on receipt ${receiptNo}.`;
}

/** `No. 004512 · dated 7 Jan 2027 · HDFC Bank`, or nothing for plain cash. */
export function describeInstrument(instrument: Instrument): string {
  const { reference, cardLast4, chequeNo, chequeDate } = instrument;
  return [
    chequeNo && `No. ${chequeNo}`,
    chequeDate && `dated ${formatDay(chequeDate)}`,
    reference && `Ref. ${reference}`,
    cardLast4 && `card ending ${cardLast4}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Only the details that belong to the method, so that nothing typed under another is kept. */
export function instrumentOf(tender: Instrument): Required<Instrument> {
  const { method } = tender;
  return {
    method,
    reference: tender.reference || null,
    cardLast4: (method === 'card' && tender.cardLast4) || null,
    chequeNo: (method === 'cheque' && tender.chequeNo) || null,
    chequeDate: (method === 'cheque' && tender.chequeDate) || null,
  };
}
