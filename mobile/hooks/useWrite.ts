import type { Answer, Endpoint, Sent } from '@vialdesk/domain/contracts/endpoint';
import type { Topic } from '@vialdesk/domain/contracts/live';
import { useState } from 'react';
import { useBackend } from '@/contexts/SessionContext';
import type { CallError } from '@/services/http/errors';
import { createWriter, type Written } from '@/services/writer';
import type { PickedFile } from '@/types/device';

export interface Write<E extends Endpoint> {
  send(input: Sent<E>, file?: PickedFile): Promise<Written<Answer<E>>>;
  isSending: boolean;
  error: CallError | null;
  /** The share of an upload that has been sent, from 0 to 1. */
  progress: number;
  reset(): void;
}

/** A write that needs a connection, and so does not go through the outbox. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refreshes = [] }: { refreshes?: readonly Topic[] } = {},
): Write<E> {
  const backend = useBackend();
  const [write] = useState(() => createWriter(backend));
  const [underWay, setUnderWay] = useState(0);
  const [error, setError] = useState<CallError | null>(null);
  const [progress, setProgress] = useState(0);

  async function send(input: Sent<E>, file?: PickedFile): Promise<Written<Answer<E>>> {
    setUnderWay((count) => count + 1);
    setError(null);
    setProgress(0);
    const written = await write(endpoint, input, { file, refreshes, onProgress: setProgress });
    setUnderWay((count) => count - 1);
    if (!written.ok) setError(written.error);
    return written;
  }

  return { send, isSending: underWay > 0, error, progress, reset: () => setError(null) };
}
