import { zodResolver } from '@hookform/resolvers/zod';
import { minus, type Amount } from '@vialdesk/domain/money/amount';
import { lesserOf } from '@vialdesk/domain/payments/allocation';
import { methods } from '@vialdesk/domain/payments/methods';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import {
  amountText,
  blankTender,
  tendersSchema,
  totalSoFar,
  type TendersForm,
  type TenderValues,
} from '@/utils/tenderForm';

export interface Tenders {
  form: TendersForm;
  keys: string[];
  typed: TenderValues[];
  add(): void;
  remove(place: number): void;
  /** Makes the last amount that is not yet fixed cover the rest of the due. */
  refill(newDue?: Amount): void;
}

/** Once there is a reference, the transfer, slip or cheque was for the amount then in view. */
const isFixed = (tender: TenderValues): boolean => tender.isTyped || tender.reference.trim() !== '';

/**
 * The methods of one collection. Amounts move only when the user acts: if a colleague collects
 * meanwhile, the figure on the button must still be the money in this person's hand.
 */
export function useTenders(due: Amount): Tenders {
  const form: TendersForm = useForm({
    resolver: zodResolver(tendersSchema),
    defaultValues: { tenders: [blankTender('cash', due)] },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'tenders' });
  const typed = useWatch({ control: form.control, name: 'tenders' });

  const restOf = (whole: Amount, tenders: TenderValues[]): Amount =>
    minus(whole, lesserOf(whole, totalSoFar(tenders)));

  function refill(newDue?: Amount): void {
    const tenders = form.getValues('tenders');
    const place = tenders.map(isFixed).lastIndexOf(false);
    if (place < 0) return;
    const others = tenders.filter((_, each) => each !== place);
    form.setValue(`tenders.${place}.amount`, amountText(restOf(newDue ?? due, others)));
    form.clearErrors(`tenders.${place}.amount`);
  }

  return {
    form,
    keys: fields.map((field) => field.id),
    typed,
    refill,
    add() {
      const unused = methods.find((method) => typed.every((tender) => tender.method !== method));
      append(blankTender(unused ?? 'upi', restOf(due, typed)), { shouldFocus: false });
    },
    remove(place) {
      remove(place);
      refill();
    },
  };
}
