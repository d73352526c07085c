import type { Instant } from '@vialdesk/domain/calendar';
import { useSyncExternalStore } from 'react';
import { useBackend } from '@/contexts/SessionContext';

const TICK_MS = 250;
const readers = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

// One timer serves every countdown, and each redraws only when its own reading changes.
function onTick(reader: () => void): () => void {
  if (readers.size === 0) ticker = setInterval(() => readers.forEach((read) => read()), TICK_MS);
  readers.add(reader);
  return () => {
    readers.delete(reader);
    if (readers.size === 0) clearInterval(ticker);
  };
}

/** The server's clock, for event handlers. */
export function useClock(): { now(): Date } {
  return useBackend().connection;
}

/** The server's time in milliseconds. Call it in the smallest component that shows it. */
export function useNow(everyMs = 1000): number {
  const { now } = useClock();
  return useSyncExternalStore(onTick, () => readEvery(everyMs, now().getTime()));
}

const readings = new Map<number, number>();

function readEvery(everyMs: number, time: number): number {
  const last = readings.get(everyMs);
  if (last !== undefined && Math.floor(last / everyMs) === Math.floor(time / everyMs)) return last;
  readings.set(everyMs, time);
  return time;
}

/** Redraws once, when the moment passes on the server's clock. */
export function useHasPassed(moment: Instant | null | undefined): boolean {
  const { now } = useClock();
  return useSyncExternalStore(onTick, () => moment != null && now() >= new Date(moment));
}
