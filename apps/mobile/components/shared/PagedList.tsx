import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { PagedQuery } from '@/hooks/shared/use-paged-query';

import { ErrorView, LoadingView, QueryView } from './QueryView';

const TYPICAL_ROW_HEIGHT = 74;
/** A row that arrives on top is shown to a reader at the top, and moves nobody further down. */
const KEEP_PLACE = { data: true, autoscrollToTopThreshold: TYPICAL_ROW_HEIGHT / 2 };
const GUTTERS = { padding: 16, paddingTop: 8 };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** `above` is the item before this one, for headings between groups. */
  renderItem: (item: Item, above: Item | undefined) => ReactElement;
  /** Usually a `StatusView`. */
  empty: ReactElement;
  /** Scrolls with the items. A field belongs in the screen's `toolbar` instead. */
  header?: ReactElement;
  /** Pass false when a filter in the header replaces the items, which must not scroll it. */
  keepsPlace?: boolean;
}

/** A virtualised list over `usePagedQuery`, with all its states. It needs `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  keepsPlace = true,
}: PagedListProps<Item>) {
  const { data: items = [], hasNextPage, isFetching, isFetchNextPageError } = query;
  const absence = <QueryView query={query}>{() => empty}</QueryView>;
  // A header stays in the list, so that it is not mounted afresh when the first items arrive.
  if (items.length === 0 && !header) {
    return (
      <ScrollView
        contentContainerStyle={{ ...GUTTERS, flexGrow: 1 }}
        keyboardShouldPersistTaps="handled">
        {absence}
      </ScrollView>
    );
  }

  async function readMore() {
    // Reading on would abandon a refresh that is under way, and leave the earlier pages stale.
    if (isFetching && !query.isFetchingNextPage) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const more = isFetchNextPageError ? (
    <ErrorView error={query.error} onRetry={readMore} />
  ) : (
    <LoadingView />
  );
  return (
    <LegendList
      data={items}
      extraData={renderItem}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View className="pb-2">{renderItem(item, items[index - 1])}</View>
      )}
      maintainVisibleContentPosition={keepsPlace && KEEP_PLACE}
      recycleItems={false}
      estimatedItemSize={TYPICAL_ROW_HEIGHT}
      onEndReached={hasNextPage ? readMore : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={absence}
      ListFooterComponent={hasNextPage ? more : undefined}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={GUTTERS}
    />
  );
}
