import { FlashList } from '@shopify/flash-list';
import { use, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { CoveredContext } from '@/contexts/PlaceContext';
import { column } from './column';
import { ErrorState } from './ErrorState';
import { Loadable, type Source } from './Loadable';
import { LoadingState } from './LoadingState';
import { usePullToRefresh } from './usePullToRefresh';

interface Pages<Item> extends Source<unknown> {
  items?: readonly Item[];
  hasMore?: boolean;
  isLoadingMore?: boolean;
  loadMore?(): unknown;
}

type Rows<Item> =
  | { source: Pages<Item>; items?: undefined }
  /** `items` is shown in place of the source's own. */
  | { source: Pages<unknown>; items: readonly Item[] };

type Props<Item> = Rows<Item> & {
  keyOf(item: Item): string;
  /** Rows are recycled only into rows of the same type. */
  typeOf?(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
};

export function EndlessList<Item>(props: Props<Item>): ReactNode {
  const { source, keyOf, typeOf, renderItem, header, footer, empty } = props;
  const items = props.items ? props.items : (props.source.items ?? []);
  const refreshControl = usePullToRefresh(() => source.refetch());
  const stalled = source.hasMore && !source.isLoadingMore && source.error;
  // A browser gives a covered screen's rows no height, so the list would draw every one of them.
  const isPaused = use(CoveredContext) && Platform.OS === 'web';

  return (
    <Freeze freeze={isPaused}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item, index }) => (
          <View style={[column, styles.row]}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View style={[column, styles.header, Boolean(header) && styles.row]}>{header}</View>
        }
        ListFooterComponent={
          <View style={[column, styles.footer]}>
            {items.length === 0 && <Loadable source={source}>{() => empty}</Loadable>}
            {source.isLoadingMore && <LoadingState />}
            {stalled && <ErrorState error={stalled} onRetry={() => source.loadMore?.()} />}
            {footer}
          </View>
        }
        onEndReached={() => source.hasMore && !source.isLoadingMore && source.loadMore?.()}
        onEndReachedThreshold={1}
        // An urgent row that arrives at the top must come into view, not hide above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </Freeze>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
  row: { paddingBottom: space.sm },
  footer: { paddingBottom: space.lg },
});
