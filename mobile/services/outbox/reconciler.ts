import { isAffected, type Scope, type Snapshot } from '../cache/resource';
import { within } from '../timing';
import { findHolds } from './holds';
import { changesOf, isMoney, type Item } from './item';
import { firstInLine } from './plan';
import type { Sender } from './sender';
import type { OutboxStore } from './store';

/**
 * Screens draw queued writes over fetched data, so each answer must be known either to hold a
 * write or not to. Otherwise a payment would count twice, or vanish for a moment.
 */
export interface Reconciler {
  read<T>(scope: Scope, fetch: () => Promise<T>): Promise<Snapshot<T>>;
  hasLanded(scope: Scope, since: number): boolean;
}

const MAX_READS = 3;
const DRAIN_MS = 2_000;

function inScope(items: Item[], staffId: string, scope: Scope): Item[] {
  return items.filter(
    (item) =>
      item.author.id === staffId && changesOf(item).some((change) => isAffected(scope, change)),
  );
}

function landedAfter(item: Item, stamp: number): boolean {
  return item.state === 'applied' && (item.settled ?? 0) > stamp;
}

/** This person's writes that an answer stamped `asOf` does not hold, and that are still on course. */
export function missingFrom(items: Item[], staffId: string, scope: Scope, asOf: number): Item[] {
  const holds = findHolds(items);
  const missing = items.filter(
    (item) => (item.state === 'waiting' && !holds.has(item.id)) || landedAfter(item, asOf),
  );
  return inScope(missing, staffId, scope);
}

export function createReconciler(outbox: OutboxStore, sender: Sender, staffId: string): Reconciler {
  const mine = (scope: Scope): Item[] => inScope(outbox.items(), staffId, scope);
  return {
    hasLanded: (scope, since) => mine(scope).some((item) => landedAfter(item, since)),
    async read(scope, fetch) {
      for (let reads = 1; ; reads += 1) {
        const asOf = outbox.stamp();
        const value = await fetch();
        // What the server has still not applied after the read cannot have been in it.
        await sender.settleApplied(firstInLine(mine(scope)));
        const crossed = mine(scope).filter((item) => landedAfter(item, asOf));
        // A step drawn over an order that already holds it changes nothing. Money would.
        const isTolerable = reads >= MAX_READS && !crossed.some(isMoney);
        if (crossed.length === 0 || isTolerable) return { value, asOf };
        await within(DRAIN_MS, sender.idle());
      }
    },
  };
}
