import { useFocusEffect } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { isSearchable, MIN_SEARCH, readSearch } from '@vialdesk/domain/pipeline/search';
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
  const box = useRef<TextInput>(null);
  const wasScanned = useRef(false);

  // Back from a scanned order, the next tube can be scanned without a tap.
  useFocusEffect(() => {
    if (wasScanned.current) box.current?.focus();
    wasScanned.current = false;
  });

  function submit(typed: string): void {
    wasScanned.current = readSearch(typed).scanned;
    search.submit(typed);
  }

  return (
    <>
      <SearchBox
        ref={box}
        value={search.text}
        maxLength={200}
        hint={isShort ? `Type at least ${MIN_SEARCH} characters.` : undefined}
        onChange={search.setText}
        onSubmit={submit}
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
