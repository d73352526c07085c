import type { SecretStore } from '@/types/device';

interface Renewal {
  key: string;
  from: string;
  to: string;
}

/**
 * A desk's PC is shared, so a sign-in ends with its tab. A duplicated tab starts with a copy of the
 * tokens, and an outdated copy would end the sign-in for both, so each passes its renewals on.
 */
export function createSecrets(): SecretStore {
  const tabs = new BroadcastChannel('vialdesk.secrets');
  const replaced = new Map<string, string>();

  function store({ key, from, to }: Renewal): void {
    sessionStorage.setItem(key, to);
    replaced.set(key, from);
  }

  tabs.onmessage = ({ data: renewal }: MessageEvent<Renewal>) => {
    const { key, from, to } = renewal;
    const own = sessionStorage.getItem(key);
    // Tabs that renewed at the same moment settle on the same one of their answers.
    const winsTie = own !== null && replaced.get(key) === from && to > own;
    if (own === from || winsTie) store(renewal);
  };

  return {
    get: async (key) => sessionStorage.getItem(key),
    async set(key, to) {
      const from = sessionStorage.getItem(key) ?? '';
      store({ key, from, to });
      if (from) tabs.postMessage({ key, from, to } satisfies Renewal);
    },
    remove: async (key) => sessionStorage.removeItem(key),
  };
}
