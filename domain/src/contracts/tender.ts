import { z } from 'zod';
import { exceeds, ZERO } from '../money/amount';
import { methods } from '../payments/methods';
import { whyReferenceIsRefused } from '../payments/references';
import { plainTyping } from '../typing';
import { amountIn, dayIn, noteIn } from './fields';

export const paymentAmountIn = amountIn.refine(
  (amount) => amount !== ZERO,
  'The amount must be more than zero.',
);

const MAX_REFERENCE = 64;
const MAX_CHEQUE_NO = 20;

export const tenderFields = z.object({
  method: z.enum(methods, 'Choose cash, upi, card or cheque.'),
  amount: paymentAmountIn.describe('What is kept, after any change'),
  cashGiven: amountIn.nullish().describe('The notes handed over, when change was given back'),
  reference: noteIn(MAX_REFERENCE).nullish(),
  cardLast4: noteIn(20).transform(plainTyping).nullish(),
  chequeNo: noteIn(MAX_CHEQUE_NO).transform(plainTyping).nullish(),
  chequeDate: dayIn.or(z.literal('')).nullish(),
});
export type Tender = z.output<typeof tenderFields>;

const referenceAsked = {
  upi: 'Enter the UPI reference.',
  card: 'Enter the approval code or slip reference.',
  cheque: 'Enter a reference, such as the bank’s name.',
};

/** What each method needs besides its amount. */
export function checkTender(tender: Tender, context: z.RefinementCtx): void {
  const { method, amount, cashGiven, reference, cardLast4, chequeNo, chequeDate } = tender;
  const refuse = (field: keyof Tender, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (method === 'cash') {
    if (cashGiven && exceeds(amount, cashGiven))
      refuse('cashGiven', 'This is less than the amount.');
    return;
  }
  // Too long a reference is already refused, and is not worth searching.
  if (reference && reference.length > MAX_REFERENCE) return;
  if (!plainTyping(reference ?? '')) refuse('reference', referenceAsked[method]);
  const forbidden = whyReferenceIsRefused(tender);
  if (forbidden) refuse('reference', forbidden);
  if (method === 'card' && cardLast4 && !/^\d{4}$/.test(cardLast4)) {
    refuse('cardLast4', 'Enter only the last four digits.');
  }
  if (method === 'cheque' && !chequeNo) refuse('chequeNo', 'Enter the cheque number.');
  if (method === 'cheque' && !chequeDate) refuse('chequeDate', 'Choose the date on the cheque.');
}

/** Money handed over in one way: some cash, one transfer, one card slip or one cheque. */
export const tenderIn = tenderFields.superRefine(checkTender);
