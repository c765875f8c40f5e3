import './covered-screens.css';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { useFootClearance, usePull } from './Screen';
import { blockingProblem, QueryView, type QueryLike } from './states';

interface Pages<Item> extends QueryLike<unknown> {
  items: Item[];
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => unknown;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  query: Pages<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactNode;
  header?: ReactElement;
  skeleton?: ReactNode;
  gap?: number;
}

const byId = (item: { id: string }) => item.id;
/** Left on, FlashList would hold its place and hide rows that arrive at the top. */
const NO_ANCHOR = { disabled: true };

/** A recycling list over `useApiPages`, with every state, pull to refresh and endless scrolling. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  gap = 12,
  ...rest
}: Props<Item>) {
  const pull = usePull(query.refetch);
  const paddingBottom = useFootClearance() + 24;
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlashList
      data={blockingProblem(query) ? [] : query.items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={byId}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" className="p-4" />
        ) : query.hasNextPage ? (
          <Button
            variant="plain"
            label={query.isFetchNextPageError ? 'Try again' : 'Show more'}
            onPress={loadMore}
          />
        ) : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
      {...pull}
      {...rest}
    />
  );
}
