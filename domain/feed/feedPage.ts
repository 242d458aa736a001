import { FEED_PAGE_SIZE, FEED_READ_BUDGET } from '../limits';
import { compareSortKeys, sortFeedItems, type FeedOrder, type SortKey } from './feedOrder';

/** Fetches 15% more than the estimate, because a short page costs another round trip. */
const FETCH_MARGIN = 1.15;

/** Returns the first `limit` items after `startAfter` in feed order; fewer only at the end. */
export type FeedSource<T> = (limit: number, startAfter: SortKey | null) => Promise<T[]>;

type SourcePosition = { lastReadKey: SortKey | null; isExhausted: boolean };

/** JSON-serialisable if `T` is. It is valid only for the same `sources` in the same order. */
export type FeedCursor<T> = {
  positions: SourcePosition[];
  /** Items that were read but not yet returned, so that no item is billed twice. */
  bufferedItems: T[];
};

export type FeedPage<T> = {
  items: T[];
  /** Null at the end of the feed. */
  nextCursor: FeedCursor<T> | null;
  /** The page is short, possibly empty, because of `readBudget`. Load more only on request. */
  isBudgetExhausted: boolean;
};

type FeedPageOptions<T> = {
  /** One source for each query. No item may be in two sources. */
  sources: FeedSource<T>[];
  order: FeedOrder<NoInfer<T>>;
  cursor: FeedCursor<T> | null;
  /** The filters that the sources cannot apply, such as the exact distance and expiry. */
  predicate?: (item: T) => boolean;
  pageSize?: number;
  /** Billed reads after which the page is returned short. */
  readBudget?: number;
};

type SourceReader<T> = SourcePosition & { source: FeedSource<T> };

type PageState<T> = Required<Pick<FeedPageOptions<T>, 'order' | 'predicate' | 'pageSize'>> & {
  readers: SourceReader<T>[];
  /** Items that passed the predicate, in the feed's order. */
  candidates: T[];
  fetchedCount: number;
  acceptedCount: number;
  remainingReads: number;
};

/** The slots of the page that an unread item of `reader` could still take. */
function countOpenSlots<T>(state: PageState<T>, reader: SourceReader<T>): number {
  const { order, candidates, pageSize } = state;
  const { lastReadKey, isExhausted } = reader;
  if (isExhausted) return 0;
  if (lastReadKey === null) return pageSize;
  const precedingItems = candidates.filter(
    (item) => compareSortKeys(order, order.getSortKey(item), lastReadKey) <= 0,
  );
  return Math.max(0, pageSize - precedingItems.length);
}

/** Divides the open slots among the sources that could take one. Empty when the page is final. */
function planFetches<T>(state: PageState<T>): { reader: SourceReader<T>; limit: number }[] {
  const readers = state.readers.filter((reader) => countOpenSlots(state, reader) > 0);
  const matchRate = (state.acceptedCount + 1) / (state.fetchedCount + 1);
  const fetches = [];
  let unassignedReads = state.remainingReads;
  for (const reader of readers) {
    if (unassignedReads === 0) break;
    const slotCount = countOpenSlots(state, reader) / readers.length;
    const limit = Math.min(Math.ceil((slotCount * FETCH_MARGIN) / matchRate), unassignedReads);
    fetches.push({ reader, limit });
    unassignedReads -= limit;
  }
  return fetches;
}

async function fetchCandidates<T>(
  state: PageState<T>,
  reader: SourceReader<T>,
  limit: number,
): Promise<void> {
  const items = await reader.source(limit, reader.lastReadKey);
  const acceptedItems = items.filter((item) => state.predicate(item));
  // An empty result is billed as one read.
  state.remainingReads -= Math.max(1, items.length);
  state.fetchedCount += items.length;
  state.acceptedCount += acceptedItems.length;
  state.candidates = sortFeedItems(state.order, [...state.candidates, ...acceptedItems]);

  const lastItem = items.at(-1);
  if (lastItem !== undefined) reader.lastReadKey = state.order.getSortKey(lastItem);
  reader.isExhausted = items.length < limit;
}

/**
 * Reads the next page of the ordered merge of `sources`, keeping the items that pass `predicate`.
 * A short page is refilled until it is full, the sources end or `readBudget` is spent. Across the
 * pages of one feed, no item is skipped, repeated or out of order.
 */
export async function readFeedPage<T>({
  sources,
  order,
  cursor,
  predicate = () => true,
  pageSize = FEED_PAGE_SIZE,
  readBudget = FEED_READ_BUDGET,
}: FeedPageOptions<T>): Promise<FeedPage<T>> {
  const state: PageState<T> = {
    order,
    predicate,
    pageSize,
    readers: sources.map((source, index) => ({
      source,
      ...(cursor?.positions[index] ?? { lastReadKey: null, isExhausted: false }),
    })),
    // A buffered item may have expired, or its author been blocked, since it was read.
    candidates: cursor?.bufferedItems.filter((item) => predicate(item)) ?? [],
    fetchedCount: 0,
    acceptedCount: 0,
    remainingReads: readBudget,
  };

  for (let fetches = planFetches(state); fetches.length > 0; fetches = planFetches(state)) {
    await Promise.all(fetches.map(({ reader, limit }) => fetchCandidates(state, reader, limit)));
  }
  return buildPage(state);
}

function buildPage<T>(state: PageState<T>): FeedPage<T> {
  const { readers, candidates, pageSize } = state;
  // Slots stay open only when the budget ran out. Filling one could put a later item first.
  const openSlotCount = Math.max(0, ...readers.map((reader) => countOpenSlots(state, reader)));
  const items = candidates.slice(0, pageSize - openSlotCount);
  const bufferedItems = candidates.slice(items.length);
  const positions = readers.map(({ lastReadKey, isExhausted }) => ({ lastReadKey, isExhausted }));
  const hasMore = bufferedItems.length > 0 || positions.some(({ isExhausted }) => !isExhausted);
  return {
    items,
    nextCursor: hasMore ? { positions, bufferedItems } : null,
    isBudgetExhausted: openSlotCount > 0,
  };
}
