import type { Deps } from '../deps';
import { transact, type Tx } from './transact';

const BATCH = 50;

/**
 * Handles every row that `claim` finds, a short transaction at a time. `claim` must lock its rows
 * with SKIP LOCKED and `handle` must make them no longer due: then each is handled exactly once,
 * however many servers sweep.
 */
export async function inBatches<Row>(
  deps: Deps,
  claim: (tx: Tx, limit: number) => Promise<Row[]>,
  handle: (tx: Tx, row: Row) => Promise<void>,
): Promise<void> {
  let handled: number;
  do {
    handled = await transact(deps, async (tx) => {
      const rows = await claim(tx, BATCH);
      for (const row of rows) await handle(tx, row);
      return rows.length;
    });
  } while (handled === BATCH);
}
