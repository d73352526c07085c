import type { Answer, Endpoint, Sent } from '@vialdesk/domain/contracts/endpoint';
import type { Change, Topic } from '@vialdesk/domain/contracts/live';
import { queueable } from '@vialdesk/domain/contracts/queueable';

/** Items outlive releases. Raise this only together with code that still reads the old format. */
export const FORMAT = 1;

export type Kind = keyof typeof queueable;
export type AnswerTo<K extends Kind> = Answer<(typeof queueable)[K]>;

export interface PanicValue {
  paramKey: string;
  /** `Potassium 6.9 mmol/L` */
  label: string;
}

/** A write, with the words that the sync tray needs once the lists behind it have been cleared. */
export type Draft<K extends Kind = Kind> = {
  [Each in K]: {
    kind: Each;
    input: Sent<(typeof queueable)[Each]>;
    /** `Meera Iyer · ORD-24081` */
    subject: string;
    /** `Sodium 138 mmol/L` */
    detail?: string;
    panics?: PanicValue[];
  };
}[K];

export interface Progress {
  state: 'waiting' | 'refused' | 'applied';
  /** The outbox's stamp of when the server's verdict arrived. */
  settled?: number;
  refusal?: { code: string; message: string };
  /** Whether the server raised the alert for panic values that it has not saved. */
  alerted?: boolean;
}

export type Item<K extends Kind = Kind> = Draft<K> &
  Progress & {
    format: typeof FORMAT;
    /** Also its idempotency key. */
    id: string;
    author: { id: string; name: string; labId: string };
    /** By the server's clock. */
    doneAt: string;
    /** The outbox's stamp, which orders the items. */
    made: number;
  };

export function endpointOf({ kind }: Draft): Endpoint {
  return queueable[kind];
}

export function isPending(item: Item): boolean {
  return item.state !== 'applied';
}

export function isMoney(item: Item): item is Item<'collection' | 'unapplied'> {
  return item.kind === 'collection' || item.kind === 'unapplied';
}

/** It holds a panic value that the server has yet to hear of. */
export function needsAlert(item: Item): boolean {
  return isPending(item) && Boolean(item.panics?.length) && item.alerted === undefined;
}

/** The ids of the booking or the orders that it is about. */
export function recordsOf(item: Item): string[] {
  return isMoney(item)
    ? item.input.body.orders.map(({ orderId }) => orderId)
    : [item.input.params.id];
}

const families = {
  accept: 'booking',
  reject: 'booking',
  step: 'sample',
  results: 'sample',
  call: 'sample',
  collection: 'due',
  unapplied: 'due',
} as const;

const familyTopics: Record<(typeof families)[Kind], Topic[]> = {
  booking: ['bookings', 'orders', 'money'],
  sample: ['orders', 'alerts'],
  due: ['orders', 'money'],
};

/** Items that share a lane go in order. An order's steps and its payments are separate lanes. */
export function lanesOf(item: Item): string[] {
  return recordsOf(item).map((record) => `${families[item.kind]} ${record}`);
}

export function changesOf(item: Item): Change[] {
  return recordsOf(item).flatMap((id) =>
    familyTopics[families[item.kind]].map((topic) => ({ topic, id })),
  );
}

export function withTimeDone(draft: Draft, time: string): Draft {
  if (draft.kind === 'accept' || draft.kind === 'reject') return draft;
  const field = families[draft.kind] === 'due' ? 'takenAt' : 'doneAt';
  const body = { ...draft.input.body, [field]: time };
  return { ...draft, input: { ...draft.input, body } } as Draft;
}
