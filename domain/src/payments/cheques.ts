import { addMonths } from 'date-fns/addMonths';
import { formatDay, fromLocalDate, toLocalDate, type Day } from '../calendar';
import { ZERO, type Amount } from '../money/amount';
import { Refusal } from '../refusal';

/** What staff record about a cheque after taking it. */
export const chequeMarks = ['deposited', 'cleared', 'bounced'] as const;
export type ChequeMark = (typeof chequeMarks)[number];

export const chequeStatuses = ['post_dated', 'to_deposit', ...chequeMarks, 'reversed'] as const;
export type ChequeStatus = (typeof chequeStatuses)[number];

export const chequeStatusLabels: Record<ChequeStatus, string> = {
  post_dated: 'Post-dated',
  to_deposit: 'To deposit',
  deposited: 'Deposited',
  cleared: 'Cleared',
  bounced: 'Bounced',
  reversed: 'Reversed',
};

export interface ChequeState {
  mark: ChequeMark | null;
  chequeDate: Day;
  /** The part that still counts as paid. */
  standing: Amount;
}

export function chequeStatusOf(cheque: ChequeState, today: Day): ChequeStatus {
  if (cheque.standing === ZERO) return 'reversed';
  return cheque.mark ?? (cheque.chequeDate > today ? 'post_dated' : 'to_deposit');
}

// A bank can return a cheque after crediting it, and a bounced one can be presented again.
const nextMarks: Record<ChequeStatus, readonly ChequeMark[]> = {
  post_dated: [],
  to_deposit: ['deposited', 'bounced'],
  deposited: ['cleared', 'bounced'],
  cleared: ['bounced'],
  bounced: ['deposited'],
  reversed: [],
};

type Registered = { status: ChequeStatus; chequeDate: Day };

export function marksOffered(cheque: Registered): readonly ChequeMark[] {
  return nextMarks[cheque.status];
}

export function whyNotMarkable(cheque: Registered, mark: ChequeMark): Refusal | null {
  if (marksOffered(cheque).includes(mark)) return null;
  const obstacles: Record<ChequeStatus, string> = {
    post_dated: `is dated ${formatDay(cheque.chequeDate)}`,
    to_deposit: 'has not been deposited',
    deposited: 'is with the bank',
    cleared: 'has cleared',
    bounced: 'has bounced',
    reversed: 'was reversed',
  };
  const obstacle = obstacles[cheque.status];
  return new Refusal('CONFLICT', `This cheque ${obstacle}, so it cannot be marked ${mark} now.`);
}

export function isUncleared(status: ChequeStatus): boolean {
  return status === 'post_dated' || status === 'to_deposit' || status === 'deposited';
}

/** A cheque's status as it is shown beside its payment. */
export function describeClearing(status: ChequeStatus): string {
  if (status === 'post_dated') return 'Post-dated, uncleared';
  return isUncleared(status) ? 'Uncleared' : chequeStatusLabels[status];
}

/** Banks honour a cheque for three months from its date. */
export function oldestChequeDate(today: Day): Day {
  return fromLocalDate(addMonths(toLocalDate(today), -3));
}
