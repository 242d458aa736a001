import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { appendOlderPage, mergeLatestPage, type PagedHistory } from '@domain/pagedHistory';
import type { ListState } from '@/components/ui/listState';
import type { DataObserver, Unsubscribe } from '@/database/firestoreReads';
import type { HistorySource } from '@/database/historySource';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useErrorMessage } from '@/i18n/errorMessages';

type Options<T> = { queryKey: QueryKey; source: HistorySource<T>; isListening?: boolean };

/** The items of `source`, newest first. Only the latest page is live and persisted. */
export function useLiveHistory<T extends { id: string }>({
  queryKey,
  source,
  isListening = true,
}: Options<T>): ListState<T> {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const historyKey = [...queryKey, 'history'];

  function subscribe({ onData, onError }: DataObserver<T[]>): Unsubscribe {
    return source.subscribeToLatestPage({
      onData: (page) => {
        onData(page);
        queryClient.setQueryData<PagedHistory<T>>(historyKey, (current) =>
          mergeLatestPage(current, page, source),
        );
      },
      onError,
    });
  }

  const latestPage = useLiveQuery({
    queryKey,
    subscribe: isListening ? subscribe : null,
    isPersisted: true,
  });
  const { data } = useQuery<PagedHistory<T>>({ queryKey: historyKey, queryFn: skipToken });
  const history = data ?? mergeLatestPage(undefined, latestPage.data ?? [], source);

  const olderPage = useMutation({
    mutationKey: historyKey,
    mutationFn: async (cursor: T) => {
      const page = await source.fetchOlderPage(cursor);
      queryClient.setQueryData<PagedHistory<T>>(
        historyKey,
        (current) => current && appendOlderPage(current, cursor, page, source.pageSize),
      );
    },
    meta: { isErrorShownInline: true },
  });

  return {
    items: history.items,
    isLoading: latestPage.isLoading,
    isError: latestPage.error !== null,
    errorMessage: latestPage.error ? getErrorMessage(latestPage.error) : undefined,
    onRetry: latestPage.retry,
    hasNextPage: history.hasOlderItems,
    isLoadingNextPage: olderPage.isPending,
    isNextPageError: olderPage.isError,
    onLoadNextPage: () => {
      const oldestItem = history.items.at(-1);
      if (oldestItem) olderPage.mutate(oldestItem);
    },
  };
}
