import { limit, query, type Query } from 'firebase/firestore';
import type { SortKey } from '@domain/feed/feedOrder';
import type { HistoryPaging } from '@domain/pagedHistory';
import type { EpochMs } from '@domain/time';
import {
  fetchDocuments,
  subscribeToDocuments,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';
import { buildOrderConstraints } from './orderConstraints';

/** A list that is read newest first: its latest page live, and each older page once. */
export type HistorySource<T> = HistoryPaging<T> & {
  subscribeToLatestPage: (observer: DataObserver<T[]>) => Unsubscribe;
  fetchOlderPage: (cursor: T) => Promise<T[]>;
};

export function createHistorySource<
  Field extends string,
  T extends { id: string } & Record<Field, EpochMs>,
>(documents: Query, timeField: Field, pageSize: number): HistorySource<T> {
  function buildPageQuery(lastReadKey: SortKey | null): Query {
    const ordering = buildOrderConstraints(timeField, 'desc', lastReadKey);
    return query(documents, ...ordering, limit(pageSize));
  }
  return {
    pageSize,
    getTime: (item) => item[timeField],
    subscribeToLatestPage: (observer) => subscribeToDocuments(buildPageQuery(null), observer),
    fetchOlderPage: (cursor) =>
      fetchDocuments(buildPageQuery({ time: cursor[timeField], id: cursor.id })),
  };
}
