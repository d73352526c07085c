import { plainTyping } from '../typing';

export const MIN_SEARCH = 3;

/**
 * The form in which names are compared: without case, Latin accents, apostrophes or joiners, and
 * with the punctuation between words as one space.
 */
function foldName(text: string): string {
  return plainTyping(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u200c|\u200d|['`´‘’ʼ]/g, '')
    .replace(/[ .,-]+/g, ' ')
    .trim();
}

interface SearchTerm {
  /** To be found within an order's `searchText`. Empty when nothing can match. */
  text: string;
  /** The order that the term names in full, by its ID or a tube's barcode. */
  orderId: string | null;
  /** It is a tube's barcode, which means that order and no other. */
  scanned: boolean;
}

export function readSearch(typed: string): SearchTerm {
  const text = foldName(typed);
  const [, prefix, number, tube] = /^#?(ord ?)?(\d+)( \d{1,3})?$/.exec(text) ?? [];
  if (number)
    return {
      text: prefix ? `ord ${number}` : number,
      orderId: `ORD-${number}`,
      scanned: Boolean(tube),
    };
  const onlySymbols = /^[ -/:-@[-`{-~]*$/.test(text);
  return { text: onlySymbols ? '' : text, orderId: null, scanned: false };
}

interface Searchable {
  id: string;
  patientName: string;
}

/** Folding leaves no full stop, so no term can match across the one between name and ID. */
export function searchText(order: Searchable): string {
  return `${foldName(order.patientName)}.${foldName(order.id)}`;
}

export function matchesSearch(order: Searchable, typed: string): boolean {
  const { text, orderId, scanned } = readSearch(typed);
  return scanned ? order.id === orderId : text !== '' && searchText(order).includes(text);
}

export function isSearchable(typed: string): boolean {
  return typed.trim().length >= MIN_SEARCH;
}
