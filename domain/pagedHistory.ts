import type { EpochMs } from './time';

type HistoryItem = { id: string };

/** The newest items of a list, newest first, with none missing between them. */
export type PagedHistory<T> = { items: T[]; hasOlderItems: boolean };

export type HistoryPaging<T> = { pageSize: number; getTime: (item: T) => EpochMs };

/**
 * Keeps the loaded items that have left the latest page. When that page does not reach back to
 * them, as after a long absence, items may be missing in between, so it starts a new history.
 */
export function mergeLatestPage<T extends HistoryItem>(
  history: PagedHistory<T> | undefined,
  page: T[],
  { pageSize, getTime }: HistoryPaging<T>,
): PagedHistory<T> {
  const lastItemOfFullPage = page[pageSize - 1];
  if (!lastItemOfFullPage) return { items: page, hasOlderItems: false };

  const newestLoadedItem = history?.items[0];
  if (!newestLoadedItem || getTime(newestLoadedItem) < getTime(lastItemOfFullPage)) {
    return { items: page, hasOlderItems: true };
  }

  const pageIds = new Set(page.map(({ id }) => id));
  return { ...history, items: [...page, ...history.items.filter(({ id }) => !pageIds.has(id))] };
}

/** Ignores `page` when the history no longer ends at `cursor`, the item that it was read after. */
export function appendOlderPage<T extends HistoryItem>(
  history: PagedHistory<T>,
  cursor: T,
  page: T[],
  pageSize: number,
): PagedHistory<T> {
  if (history.items.at(-1)?.id !== cursor.id) return history;
  return { items: [...history.items, ...page], hasOlderItems: page.length === pageSize };
}
