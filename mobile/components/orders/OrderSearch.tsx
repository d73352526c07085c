import type { ReactNode } from 'react';
import { isSearchable, MIN_SEARCH } from '@vialdesk/domain/pipeline/search';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { SearchBox } from '@/components/ui/SearchBox';
import type { Batch } from '@/hooks/useBatch';
import type { OrderSearch } from '@/hooks/useOrderSearch';
import { OrderRow } from './OrderRow';

export function OrderSearchBox({ search }: { search: OrderSearch }): ReactNode {
  const isShort = search.text.trim() !== '' && !isSearchable(search.text);
  return (
    <>
      <SearchBox
        value={search.text}
        maxLength={200}
        hint={isShort ? `Type at least ${MIN_SEARCH} characters.` : undefined}
        onChange={search.setText}
        onSubmit={search.submit}
      />
      {search.found.isPartial && (
        <Banner
          tone="info"
          icon="cloud-offline-outline"
          title="Searching only the orders saved on this device"
        />
      )}
    </>
  );
}

export function NoMatch(): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      title="No order matches"
      hint="Check the spelling, or try the order ID."
    />
  );
}

/** For a screen that scrolls by itself. A list takes `search.found` as its source instead. */
export function SearchResults({
  search: { found },
  batch,
}: {
  search: OrderSearch;
  batch?: Batch;
}): ReactNode {
  return (
    <Loadable source={found} isEmpty={() => found.items.length === 0} empty={<NoMatch />}>
      {() => (
        <>
          {found.items.map((order) => (
            <OrderRow key={order.id} order={order} action="collect" batch={batch} />
          ))}
          {found.hasMore && (
            <Button
              variant="secondary"
              label="Show more"
              busy={found.isLoadingMore}
              onPress={found.loadMore}
            />
          )}
        </>
      )}
    </Loadable>
  );
}
