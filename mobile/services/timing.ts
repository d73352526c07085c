/** Doubles with each failure up to a limit. The jitter keeps a lab's phones from returning as one. */
export function backOffMs(failures: number, limitMs: number): number {
  return Math.min(limitMs, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** The work's result, or undefined if it takes longer. The work itself carries on. */
export function within<T>(ms: number, work: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs jobs one after another, whether or not the earlier ones fail. */
export function createTurns(): <T>(job: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

export interface Watchdog {
  signal: AbortSignal;
  /** Aborts the signal after this long, unless called again first. */
  allow(ms: number): void;
  abort(): void;
  stop(): void;
}

export function createWatchdog(firstMs: number): Watchdog {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, firstMs);
  return {
    signal: controller.signal,
    allow(ms) {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    },
    abort,
    stop: () => clearTimeout(timer),
  };
}
