import { Refusal } from '@vialdesk/domain/refusal';
import { Piscina } from 'piscina';
import type { Jobs } from '../document-worker';

/** The file that holds `document-worker.ts`, in a form that a thread can load. */
export interface WorkerScript {
  filename: string;
}

export interface DocumentWorkers {
  /** The input is copied to the thread, so it must be plain data. */
  run<J extends keyof Jobs>(
    job: J,
    input: Parameters<Jobs[J]>[0],
  ): Promise<Awaited<ReturnType<Jobs[J]>>>;
  close(): Promise<void>;
}

/** Waiting included, so that the app hears the answer before its own 15 seconds are up. */
const JOB_LIMIT_MS = 14_000;

/** One thread, started by the first job and kept warm. Only a job past its limits ends it. */
export function openDocumentWorkers({ filename }: WorkerScript): DocumentWorkers {
  const pool = new Piscina({
    filename,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 8 },
  });
  // A thread that fails between jobs is replaced. Unheard, its error would end the server.
  pool.on('error', () => undefined);

  return {
    run: (job, input) =>
      pool.run({ job, input }, { signal: AbortSignal.timeout(JOB_LIMIT_MS) }).catch((cause) => {
        const message = 'The server could not finish working on this PDF. Try again in a moment.';
        throw Object.assign(new Refusal('UNAVAILABLE', message), { cause });
      }),
    close: () => pool.destroy(),
  };
}
