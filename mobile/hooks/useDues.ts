import type { DuesPage, DuesTotals } from '@vialdesk/domain/contracts/dues';
import { minus, ZERO } from '@vialdesk/domain/money/amount';
import { bandOf } from '@vialdesk/domain/payments/ageing';
import { isSearchable, matchesSearch, MIN_SEARCH } from '@vialdesk/domain/pipeline/search';
import {
  balancesResource,
  duesResource,
  dueWithQueued,
  totalsLess,
  type DuesFilter,
  type ShownDue,
} from '@/services/dues';
import { queuedFor } from '@/services/queuedMoney';
import { useDebounced } from './useDebounced';
import { useKnownDues } from './useKnownDues';
import { usePagedResource, useResource, type Loaded, type LoadedPages } from './useResource';

interface DuesList {
  source: LoadedPages<DuesPage>;
  rows: ShownDue[];
  /** The search in force, which lags behind typing. */
  q: string | undefined;
  hint: string | undefined;
}

/** A settled due stays in view until its payment has synced. */
const isListed = (due: ShownDue): boolean => due.balance !== ZERO || due.pending !== ZERO;

export function useDues({
  search,
  band,
  sort,
}: Omit<DuesFilter, 'q'> & { search: string }): DuesList {
  const term = useDebounced(search.trim());
  const q = isSearchable(term) ? term : undefined;
  const source = usePagedResource(duesResource({ q, band, sort }), { keepPrevious: true });
  const findKnown = useKnownDues();

  const isCutOff = !source.data && source.error?.isConnection;
  const known = isCutOff ? findKnown(() => true).filter(isListed) : [];
  if (known.length > 0) {
    const rows = known
      .filter((due) => (!q || matchesSearch(due, q)) && (!band || bandOf(due.ageDays) === band))
      .sort((one, other) => `${one.date} ${one.id}`.localeCompare(`${other.date} ${other.id}`));
    return {
      source: { ...source, data: { items: [], nextCursor: null, totals: null } },
      rows: sort === 'newest' ? rows.reverse() : rows,
      q,
      hint: 'Offline: showing only the dues saved on this device.',
    };
  }
  return {
    source,
    rows: source.items.map((due) => dueWithQueued(due, source.queued)).filter(isListed),
    q,
    hint: term && !q ? `Type at least ${MIN_SEARCH} characters.` : undefined,
  };
}

/** The whole lab's dues, less this user's queued payments. */
export function useDuesTotals(): DuesTotals | undefined {
  const { data, items, hasMore, queued } = usePagedResource(duesResource({}));
  const findKnown = useKnownDues();
  if (!data?.totals || queued.length === 0) return data?.totals ?? undefined;

  const hasQueued = ({ id }: { id: string }): boolean => queuedFor(id, queued) !== ZERO;
  const loaded = items.filter(hasQueued).map((row) => {
    const due = dueWithQueued(row, queued);
    return { due, paid: minus(row.balance, due.balance) };
  });
  const furtherDown = findKnown(
    (order) => hasMore && hasQueued(order) && loaded.every(({ due }) => due.id !== order.id),
  ).map((due) => ({ due, paid: queuedFor(due.id, queued) }));
  return totalsLess(data.totals, [...loaded, ...furtherDown]);
}

/** What these orders owe: at once from the cache, and from the server when it can be reached. */
export function useBalances(orderIds: string[]): Loaded<ShownDue[]> {
  const source = useResource(balancesResource(orderIds));
  const findKnown = useKnownDues();
  const known = findKnown(({ id }) => orderIds.includes(id));
  return { ...source, data: known.length > 0 ? known : undefined };
}
