import { tenderIn, type Tender } from '@vialdesk/domain/contracts/tender';
import { readAmount, sumOf, ZERO, type Amount } from '@vialdesk/domain/money/amount';
import type { Method } from '@vialdesk/domain/payments/methods';
import { instrumentOf } from '@vialdesk/domain/payments/references';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** One method's fields as they are typed. */
export interface TenderValues {
  method: Method;
  amount: string;
  /** Until the amount is typed over, the form keeps it equal to what is left to pay. */
  isTyped: boolean;
  cashGiven: string;
  reference: string;
  cardLast4: string;
  chequeNo: string;
  chequeDate: string;
}

export type TendersForm = UseFormReturn<
  { tenders: TenderValues[] },
  unknown,
  { tenders: Tender[] }
>;

export const tendersSchema = z.object({
  tenders: z.array(
    z
      .custom<TenderValues>()
      .transform((typed): z.input<typeof tenderIn> => {
        const cashGiven = (typed.method === 'cash' && typed.cashGiven.trim()) || null;
        return { ...instrumentOf(typed), amount: typed.amount, cashGiven };
      })
      .pipe(tenderIn),
  ),
});

export function amountText(amount: Amount): string {
  return amount === ZERO ? '' : amount;
}

export function blankTender(method: Method, amount: Amount): TenderValues {
  const details = { cashGiven: '', reference: '', cardLast4: '', chequeNo: '', chequeDate: '' };
  return { method, amount: amountText(amount), isTyped: false, ...details };
}

export function hasTyping({ method, amount, ...typed }: TenderValues): boolean {
  return Object.values(typed).some(Boolean);
}

/** For running totals, where an amount that cannot be read yet counts as nothing. */
export function amountSoFar(typed: string): Amount {
  const reading = readAmount(typed);
  return reading.ok ? reading.value : ZERO;
}

export function totalSoFar(tenders: readonly TenderValues[]): Amount {
  return sumOf(tenders.map((tender) => amountSoFar(tender.amount)));
}
