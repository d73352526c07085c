import { formatRupees } from '@vialdesk/domain/money/amount';
import { methodLabels, totalOf } from '@vialdesk/domain/payments/methods';
import { stepLabels } from '@vialdesk/domain/pipeline/terms';
import type { IconName } from '@/components/ui/Icon';
import type { Disconnection } from '@/hooks/useConnection';
import type { Item, Kind } from '@/services/outbox/item';
import { counted, shortName } from '@/utils/words';

export const itemIcons: Record<Kind, IconName> = {
  accept: 'calendar-outline',
  reject: 'calendar-outline',
  step: 'flask-outline',
  results: 'create-outline',
  call: 'call-outline',
  collection: 'cash-outline',
  unapplied: 'cash-outline',
};

export const outageLabels: Record<Disconnection['outage'], string> = {
  NO_NETWORK: 'No network',
  WIFI_LOGIN: 'This Wi-Fi needs a login',
  SERVER_DOWN: 'Server not reachable',
  TIMEOUT: 'Server not answering',
};

export function describeMoney({ input }: Item<'collection' | 'unapplied'>): string {
  const { tenders } = input.body;
  const total = totalOf(tenders.map(({ amount }) => ({ amount: String(amount) })));
  const methods = new Set(tenders.map(({ method }) => methodLabels[method]));
  return `${formatRupees(total)} (${[...methods].join(', ')})`;
}

export function describePanics({ panics = [] }: Item): string {
  return `Panic · ${panics.map(({ label }) => label).join(', ')}`;
}

export function describeItem(item: Item): string {
  switch (item.kind) {
    case 'accept':
      return 'Accept booking';
    case 'reject':
      return 'Reject booking';
    case 'step':
      return stepLabels[item.input.body.step];
    case 'results':
      return item.detail ?? `Save ${counted(item.input.body.results.length, 'result')}`;
    case 'call':
      return 'Log a call about a panic value';
    case 'collection':
      return `Payment of ${describeMoney(item)}`;
    case 'unapplied':
      return `${describeMoney(item)} taken, not applied`;
  }
}

/** `3 unsent items from Priya and Arun` */
export function describeUnsent(items: Item[]): string {
  const names = [...new Set(items.map(({ author }) => shortName(author.name)))];
  const authors = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return `${counted(items.length, 'unsent item')} from ${authors}`;
}
