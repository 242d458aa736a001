import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import ErrorView from './ErrorView';
import { canLoadNextPage, type ListState } from './listState';
import NextPageStatus from './NextPageStatus';
import ScreenFrame from './ScreenFrame';
import ThemedRefreshControl from './ThemedRefreshControl';
import { useScrollingScreen, type ScrollingScreenOptions } from './useScrollingScreen';

type Props<T> = ScrollingScreenOptions & {
  list: ListState<T>;
  renderItem: (item: T, index: number) => ReactNode;
  getItemKey: (item: T) => string;
  skeleton?: ReactNode;
  emptyView?: ReactNode;
  /** Scrolls with the items and shows in every state: segments, chips or a detail section. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  itemGap?: number;
  estimatedItemSize?: number;
  listRef?: Ref<LegendListRef>;
};

export default function ListScreen<T>({
  list,
  renderItem,
  getItemKey,
  skeleton,
  emptyView,
  listHeader,
  listFooter,
  itemGap = 0,
  estimatedItemSize = 72,
  listRef,
  ...options
}: Props<T>): ReactElement {
  const { frameProps, scrollProps, scrollingHeader } = useScrollingScreen(options);

  function renderPlaceholder(): ReactNode {
    if (list.isLoading) return skeleton;
    if (list.isError)
      return (
        <ErrorView
          message={list.errorMessage}
          hasIcon={!options.hero}
          onRetry={() => list.onRetry?.()}
        />
      );
    return emptyView;
  }

  function handleEndReached(): void {
    if (canLoadNextPage(list)) list.onLoadNextPage?.();
  }

  return (
    <ScreenFrame {...frameProps}>
      <LegendList
        ref={listRef}
        data={list.items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: itemGap }}>{renderItem(item, index)}</View>
        )}
        // Legend List renders a row again only when its item or `extraData` changes.
        extraData={renderItem}
        recycleItems={false}
        estimatedItemSize={estimatedItemSize}
        ListHeaderComponent={
          <>
            {scrollingHeader}
            {!!listHeader && <View style={styles.listHeader}>{listHeader}</View>}
          </>
        }
        ListEmptyComponent={<View>{renderPlaceholder()}</View>}
        ListFooterComponent={
          <>
            <NextPageStatus list={list} />
            {listFooter}
          </>
        }
        onEndReached={handleEndReached}
        refreshControl={
          list.onRefresh && (
            <ThemedRefreshControl
              refreshing={list.isRefreshing ?? false}
              onRefresh={list.onRefresh}
            />
          )
        }
        style={styles.list}
        {...scrollProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.sm },
});
