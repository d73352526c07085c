import type { SmsSender } from './senders';

const TIMEOUT_MS = 10_000;

export function createGatewaySms(url: string): SmsSender {
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(new Error('The SMS gateway refused.'), { code: response.status });
      }
    },
  };
}
