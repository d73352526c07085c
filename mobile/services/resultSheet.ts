import { createStore, type StoreApi } from 'zustand';
import { subjectOf } from '@vialdesk/domain/bookings/patient';
import type { Param } from '@vialdesk/domain/contracts/lab-tests';
import type { Result, Stamp } from '@vialdesk/domain/contracts/order-parts';
import { saveResults, type Order, type ResultInput } from '@vialdesk/domain/contracts/orders';
import { panicsIn } from '@vialdesk/domain/pipeline/alerts';
import { Refusal } from '@vialdesk/domain/refusal';
import { applyResults, seenValues } from '@vialdesk/domain/results/entry';
import { paramsOf, qcBlockers, type Blocker } from '@vialdesk/domain/results/rows';
import { isBlank, readValue, valueText } from '@vialdesk/domain/results/values';
import type { Draft } from './outbox/item';
import { tryRule } from './queuedWork';
import { createTurns } from './timing';

/** What has been typed on a row and is not in the outbox yet. */
interface Typed {
  value?: string;
  ackNote?: string;
  notPerformed?: string;
  /** The row's values when typing began. One that a colleague saves meanwhile is not replaced. */
  seen: (string | null)[];
  /** The sample attempt that it was typed for. */
  attempt: number;
  /** Why the last try to save it failed. */
  problem?: string;
}

export type TypedRows = ReadonlyMap<string, Typed>;
type Change = Omit<Typed, 'seen' | 'attempt' | 'problem'>;

export interface SheetContext {
  order: Order;
  /** Why values are being corrected after QC. */
  reason: string;
  stamp(): Stamp;
  /** Resolves with why the write could not be stored, or null. */
  send(draft: Draft<'results'>): Promise<string | null>;
}

/** Holds typing outside React, so that a keystroke redraws its own row and no other. */
export interface ResultSheet {
  typed: StoreApi<TypedRows>;
  follow(context: SheetContext): void;
  type(paramKey: string, change: Change): void;
  forget(paramKey: string): void;
  /** Queues every row that can be saved, and says whether that was all of them. */
  save(): Promise<boolean>;
}

export function valueProblem(param: Param, value: string | undefined): string | null {
  const reading = value === undefined || isBlank(value) ? null : readValue(param, value);
  return reading && !reading.ok ? reading.message : null;
}

function inputOf(paramKey: string, { problem, attempt, ...typed }: Typed): ResultInput {
  return { paramKey, ...typed };
}

/** What would still block QC if everything typed were saved now. */
export function blockersWith(order: Order, typed: TypedRows, stamp: Stamp): Blocker[] {
  const unsaveable: Blocker[] = [];
  let ahead = order;
  for (const [paramKey, row] of typed) {
    const command = { results: [inputOf(paramKey, row)], attempt: row.attempt, reason: 'Trial' };
    const next = tryRule(() => applyResults(ahead, command, stamp));
    if (next instanceof Refusal) unsaveable.push({ paramKey, message: next.message });
    else ahead = next;
  }
  return unsaveable.length > 0 ? unsaveable : qcBlockers(ahead);
}

function wordsFor(param: Param, { value, notPerformed }: Typed): string {
  if (notPerformed) return `${param.name} not performed`;
  if (value === undefined) return `Note on ${param.name}`;
  return isBlank(value)
    ? `${param.name} cleared`
    : `${param.name} ${valueText(param, value.trim())}`;
}

export function createResultSheet(first: SheetContext): ResultSheet {
  const typed = createStore<TypedRows>(() => new Map());
  const inTurn = createTurns();
  let context = first;

  function put(paramKey: string, row: Typed | null): void {
    const rows = new Map(typed.getState());
    if (row) rows.set(paramKey, row);
    else rows.delete(paramKey);
    typed.setState(rows, true);
  }

  function saved(paramKey: string): Result | undefined {
    return context.order.results.find((result) => result.paramKey === paramKey);
  }

  async function queue(paramKey: string, row: Typed): Promise<string | null> {
    const { order, reason } = context;
    const body = {
      results: [inputOf(paramKey, row)],
      attempt: row.attempt,
      reason: reason.trim() || undefined,
    };
    const malformed = saveResults.body.safeParse(body).error?.issues[0];
    if (malformed) return malformed.message;
    const panics = panicsIn(order, body.results).map(({ label }) => ({ paramKey, label }));
    const trial = tryRule(() => applyResults(order, body, context.stamp()));
    // A panic value goes even when it will be refused, because the server still raises its alert.
    if (trial instanceof Refusal && panics.length === 0) return trial.message;
    return context.send({
      kind: 'results',
      input: { params: { id: order.id }, body },
      subject: subjectOf(order),
      detail: wordsFor(paramsOf(order).get(paramKey)!, row),
      panics,
    });
  }

  async function saveAll(): Promise<boolean> {
    for (const [paramKey, row] of typed.getState()) {
      const problem = await queue(paramKey, row);
      if (typed.getState().get(paramKey) === row)
        put(paramKey, problem ? { ...row, problem } : null);
    }
    return typed.getState().size === 0;
  }

  return {
    typed,
    follow: (next) => void (context = next),
    type(paramKey, change) {
      const old = typed.getState().get(paramKey);
      const seen = old?.seen ?? seenValues(saved(paramKey));
      const { attempt } = context.order;
      // A note belongs to the value that it was written for, so a new value starts without one.
      put(
        paramKey,
        'ackNote' in change
          ? { value: old?.value, ...change, seen, attempt }
          : { ...change, seen, attempt },
      );
    },
    forget: (paramKey) => put(paramKey, null),
    save: () => inTurn(saveAll),
  };
}
