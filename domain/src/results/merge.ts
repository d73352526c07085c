import type { Param } from '../contracts/lab-tests';
import type { Result, ResultEntry, Stamp } from '../contracts/order-parts';
import type { ResultInput } from '../contracts/orders';
import { invalid } from '../refusal';
import { isBlank, readValue } from './values';

/** A row's value, followed by any that contest it. */
export function entriesOf(result: Result | null | undefined): ResultEntry[] {
  if (!result) return [];
  const { paramKey, rivals, ...first } = result;
  return [first, ...rivals];
}

export function isSameEntry(one: ResultEntry, other: ResultEntry): boolean {
  return one.value === other.value && one.notPerformed === other.notPerformed;
}

export function newEntry(stamp: Stamp, content: Partial<ResultEntry>): ResultEntry {
  return {
    value: null,
    flag: null,
    ackNote: null,
    notPerformed: null,
    ...content,
    enteredBy: stamp.staffId,
    enteredByName: stamp.staffName,
    sentByName: stamp.sentByName,
    enteredAt: stamp.at,
  };
}

/** Null for a blank, which clears the row. */
function readEntry(param: Param, input: ResultInput, stamp: Stamp): ResultEntry | null {
  const notPerformed = input.notPerformed?.trim();
  if (isBlank(input.value)) return notPerformed ? newEntry(stamp, { notPerformed }) : null;
  if (notPerformed)
    throw invalid(param.key, `${param.name}: Give a value or mark it not performed, not both.`);
  const reading = readValue(param, input.value!);
  if (!reading.ok) throw invalid(param.key, `${param.name}: ${reading.message}`);
  return newEntry(stamp, reading.value);
}

/**
 * A row's entries after a write. The write replaces what its sender saw, and their own older
 * value. Any other value stays beside it, so that neither of two technicians silently wins.
 */
export function mergeEntries(
  entries: ResultEntry[],
  param: Param,
  input: ResultInput,
  stamp: Stamp,
): ResultEntry[] {
  const known = (entry: ResultEntry): boolean =>
    !input.seen ||
    input.seen.includes(entry.value) ||
    (entry.enteredBy === stamp.staffId && entry.enteredAt <= stamp.at);
  const noted = (entry: ResultEntry): ResultEntry => {
    const note = input.ackNote?.trim() || null;
    // A blank from somebody who never saw the entry is no wish to remove its note.
    return note || (input.ackNote !== undefined && known(entry))
      ? { ...entry, ackNote: note }
      : entry;
  };

  if (input.value === undefined && !input.notPerformed) {
    if (input.ackNote && !entries.some(known)) {
      throw invalid(
        param.key,
        `${param.name}: The value that this note is for is not on the order.`,
      );
    }
    return entries.map((entry) => (known(entry) ? noted(entry) : entry));
  }

  const entry = readEntry(param, input, stamp);
  if (!entry) return entries.filter((old) => !known(old));
  const same = entries.find((old) => isSameEntry(old, entry));
  return [...entries.filter((old) => old !== same && !known(old)), noted(same ?? entry)];
}
