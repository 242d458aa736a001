/** What ListScreen needs to know about a list's data. A static list sets `items` only. */
export type ListState<T> = {
  items: readonly T[];
  /** The first page is loading. Shows the skeleton while `items` is empty. */
  isLoading?: boolean;
  /** The first page failed. Shows ErrorView while `items` is empty, so cached items stay visible. */
  isError?: boolean;
  /** Replaces the default message of ErrorView. */
  errorMessage?: string;
  onRetry?: () => void;
  isRefreshing?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  hasNextPage?: boolean;
  isLoadingNextPage?: boolean;
  isNextPageError?: boolean;
  onLoadNextPage?: () => void;
};

/** After a failure only Retry loads the page, so that scrolling does not repeat the request. */
export function canLoadNextPage(list: ListState<unknown>): boolean {
  return !!list.hasNextPage && !list.isLoadingNextPage && !list.isNextPageError;
}
