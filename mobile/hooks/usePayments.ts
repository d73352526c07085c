import type { Page } from '@vialdesk/domain/contracts/fields';
import type { Link } from '@vialdesk/domain/contracts/media';
import {
  getReceiptLink,
  reversePayment,
  settleUnapplied,
  type Receipt,
  type Unapplied,
} from '@vialdesk/domain/contracts/payments';
import { receiptFileName } from '@vialdesk/domain/payments/receipts';
import {
  unusualReference,
  usedReference,
  type Instrument,
} from '@vialdesk/domain/payments/references';
import { receiptResource, referenceUseResource, unappliedResource } from '@/services/payments';
import { useApi } from './useApi';
import { useDebounced } from './useDebounced';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';
import { useWrite, type Write } from './useWrite';

export function useReceipt(id: string): Loaded<Receipt> {
  return useResource(receiptResource(id));
}

export function useReceiptFile(id: string): { fileName: string; getLink(): Promise<Link> } {
  const { call } = useApi();
  return { fileName: receiptFileName(id), getLink: () => call(getReceiptLink, { params: { id } }) };
}

/** Says, once typing pauses, that a reference is already used or looks wrong. */
export function useReferenceWarning(typed: Instrument): string | null {
  const { method } = typed;
  const reference = useDebounced(typed.reference?.trim());
  const chequeNo = useDebounced(typed.chequeNo?.trim());
  const isCurrent = reference === typed.reference?.trim();
  const instrument = { method, reference, chequeNo };
  const unusual = unusualReference(instrument);
  // Anything longer than an approval code may be a card number, which must not leave the phone.
  const mayAsk = isCurrent && reference && !(method === 'card' && unusual);
  const receiptNo = useResource(mayAsk ? referenceUseResource(instrument) : null).data?.receiptNo;
  return receiptNo ? usedReference(receiptNo) : unusual;
}

export function useReversePayment(): Write<typeof reversePayment> {
  return useWrite(reversePayment, { refreshes: ['money', 'orders'] });
}

export function useUnapplied(status: 'open' | 'settled'): LoadedPages<Page<Unapplied>> {
  return usePagedResource(unappliedResource(status));
}

export function useSettleUnapplied(): Write<typeof settleUnapplied> {
  return useWrite(settleUnapplied, { refreshes: ['money', 'orders', 'notifications'] });
}
