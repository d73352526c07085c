import type { Stamp, StepEvent } from '../contracts/order-parts';
import type { Order } from '../contracts/orders';
import { eventLabels, type EventKind } from './terms';

type Particulars = Partial<Pick<StepEvent, 'reason' | 'detail' | 'note'>>;

export function withEvent(
  order: Order,
  stamp: Stamp,
  step: EventKind,
  { reason, detail, note }: Particulars = {},
): Order {
  const event: StepEvent = {
    step,
    ...stamp,
    attempt: order.attempt,
    reason: reason ?? null,
    detail: detail ?? null,
    note: note?.trim() || null,
  };
  return { ...order, history: [...order.history, event] };
}

/** Dates queued work when it was done, held between what came before it and its arrival. */
export function backdated(
  arrival: Stamp,
  doneAt: string | undefined,
  earliest = arrival.at,
): Stamp {
  const claimed = Math.min(Date.parse(doneAt ?? arrival.at), Date.parse(arrival.at));
  return { ...arrival, at: new Date(Math.max(claimed, Date.parse(earliest))).toISOString() };
}

/** `Priya Shetty`, or `Priya Shetty (sent by Anita Rao)`. */
export function creditOf({ staffName, sentByName }: Stamp): string {
  return sentByName ? `${staffName} (sent by ${sentByName})` : staffName;
}

export interface Wording {
  title: string;
  who: string;
  detail: string | null;
}

export function describeEvent(event: StepEvent): Wording {
  return {
    title: eventLabels[event.step],
    who: creditOf(event),
    detail: [event.detail, event.note].filter(Boolean).join(' · ') || null,
  };
}
