import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { Deps } from './deps';
import { deadlineSweeps, tidySweeps, type Sweep } from './features';

/**
 * Repeats each sweep on its own, so that a slow mail server never delays an expiry.
 * Returns the function that stops them and waits for any under way.
 */
export function startSweeper(deps: Deps): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);

  async function repeat(sweep: Sweep, pauseMs: number): Promise<void> {
    while (!signal.aborted) {
      await sweep(deps).catch((err) => deps.log.error({ err, sweep: sweep.name }, 'sweep failed'));
      await sleep(pauseMs, undefined, { signal });
    }
  }

  const running = Promise.allSettled([
    ...deadlineSweeps.map((sweep) => repeat(sweep, millisecondsInSecond)),
    ...tidySweeps.map((sweep) => repeat(sweep, millisecondsInHour)),
  ]);
  return async () => {
    stopping.abort();
    await running;
  };
}
