export interface NamedOrder {
  id: string;
  patientName: string;
}

/** Whom a report's text names. `other` means another order, and not the one it is meant for. */
export type Naming = { names: 'patient' | 'nobody' } | { names: 'other'; order: NamedOrder };

const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'master', 'dr', 'smt', 'shri', 'sri', 'kum']);

/** Anything shorter turns up by chance, as a unit or a flag. */
const SHORTEST_NAME = 3;

/** Case, accents and punctuation differ between a booking and an analyser's print-out. */
function wordsOf(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '');
  return plain.toLowerCase().match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}

function nameWordsOf(patientName: string): string[] {
  const words = wordsOf(patientName);
  return TITLES.has(words[0] ?? '') ? words.slice(1) : words;
}

/** An order's ID, its patient's full name, and that name with the surname or initial moved. */
function spellingsOf({ id, patientName }: NamedOrder): string[][] {
  const name = nameWordsOf(patientName);
  if (name.join('').length < SHORTEST_NAME) return [wordsOf(id)];
  const turned = (at: number): string[] => [...name.slice(at), ...name.slice(0, at)];
  return [wordsOf(id), name, turned(-1), turned(1)];
}

const spaced = (words: string[]): string => ` ${words.join(' ')} `;

/** PDFs give Indian scripts back reordered and broken up, but the bare consonants often survive. */
function holdsLettersOf(text: string, name: string): boolean {
  const bare = (source: string): string => source.replace(/[^\u0900-\u0d7f]|\P{L}/gu, '');
  return bare(name).length >= 4 && bare(text).includes(bare(name));
}

export function whomReportNames(text: string, own: NamedOrder, recent: NamedOrder[]): Naming {
  const words = wordsOf(text);
  const known = new Set(words);
  const page = spaced(words);
  const foundOf = (order: NamedOrder): string[] =>
    spellingsOf(order)
      .filter((spelling) => spelling.every((word) => known.has(word)))
      .map(spaced)
      .filter((phrase) => page.includes(phrase));

  const others = recent
    .filter(({ id }) => id !== own.id)
    .flatMap((order) => foundOf(order).map((phrase) => ({ order, phrase })))
    .sort((a, b) => b.phrase.length - a.phrase.length);

  // "Ravi Kumar" is not named by a report that only says "Ravi Kumar Sharma", if he is known too.
  const standsAlone = (ours: string): boolean =>
    others
      .filter(({ phrase }) => phrase !== ours && phrase.includes(ours))
      .reduce((rest, { phrase }) => rest.replaceAll(phrase, ' | '), page)
      .includes(ours);

  if (foundOf(own).some(standsAlone)) return { names: 'patient' };
  if (others[0]) return { names: 'other', order: others[0].order };
  return { names: holdsLettersOf(text, own.patientName) ? 'patient' : 'nobody' };
}

/** `M. I.` for Mrs Meera Iyer. */
export function initialsOf(patientName: string): string {
  return nameWordsOf(patientName)
    .map((word) => `${[...word][0]!.toUpperCase()}.`)
    .join(' ');
}
