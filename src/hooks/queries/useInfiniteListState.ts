import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { reconnectToServer } from '@/database/serverConnection';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useErrorMessage } from '@/i18n/errorMessages';

/** Adapts a paged query to ListScreen. `items` are the query's pages, flattened and filtered. */
export function useInfiniteListState<T>(
  query: UseInfiniteQueryResult<unknown>,
  items: readonly T[],
  refetch: () => Promise<unknown> = query.refetch,
): ListState<T> {
  const { firestore } = useServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  // query.isRefetching would also show the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function reloadList(): Promise<void> {
    if (!isOnline) await reconnectToServer(firestore);
    await refetch();
  }

  return {
    items,
    isLoading: query.isPending,
    isError: query.isLoadingError,
    errorMessage: query.error ? getErrorMessage(query.error) : undefined,
    onRetry: reloadList,
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void reloadList().then(() => setIsRefreshing(false));
    },
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    onLoadNextPage: () => void query.fetchNextPage(),
  };
}
