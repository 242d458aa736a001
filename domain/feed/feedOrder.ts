import type { EpochMs } from '../time';

/** An item's position in a feed. The stored timestamp must be a whole number of milliseconds. */
export type SortKey = { time: EpochMs; id: string };

/** By time, then by id in the same direction, as Firestore orders a query on one field. */
export type FeedOrder<T> = { direction: 'asc' | 'desc'; getSortKey: (item: T) => SortKey };

export const NEWEST_FIRST: FeedOrder<{ id: string; createdAt: EpochMs }> = {
  direction: 'desc',
  getSortKey: ({ id, createdAt }) => ({ time: createdAt, id }),
};

/** A null `eventAt` sorts first, as it does in Firestore. */
export const SOONEST_FIRST: FeedOrder<{ id: string; eventAt: EpochMs | null }> = {
  direction: 'asc',
  getSortKey: ({ id, eventAt }) => ({ time: eventAt ?? 0, id }),
};

function compareAscending(first: SortKey, second: SortKey): number {
  if (first.time !== second.time) return first.time - second.time;
  // Not localeCompare: Firestore compares ids by their bytes.
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}

/** Negative when `first` comes before `second` in `order`. */
export function compareSortKeys<T>(order: FeedOrder<T>, first: SortKey, second: SortKey): number {
  return order.direction === 'asc'
    ? compareAscending(first, second)
    : compareAscending(second, first);
}

export function sortFeedItems<T>(order: FeedOrder<NoInfer<T>>, items: T[]): T[] {
  return [...items].sort((first, second) =>
    compareSortKeys(order, order.getSortKey(first), order.getSortKey(second)),
  );
}
