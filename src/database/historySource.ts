import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Query,
} from 'firebase/firestore';
import type { HistoryPaging } from '@domain/pagedHistory';
import type { EpochMs } from '@domain/time';
import {
  fetchDocuments,
  subscribeToDocuments,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';

/** A list that is read newest first: its latest page live, and each older page once. */
export type HistorySource<T> = HistoryPaging<T> & {
  subscribeToLatestPage: (observer: DataObserver<T[]>) => Unsubscribe;
  fetchOlderPage: (cursor: T) => Promise<T[]>;
};

export function createHistorySource<
  Field extends string,
  T extends { id: string } & Record<Field, EpochMs>,
>(documents: Query, timeField: Field, pageSize: number): HistorySource<T> {
  const pageQuery = query(
    documents,
    orderBy(timeField, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(pageSize),
  );
  return {
    pageSize,
    getTime: (item) => item[timeField],
    subscribeToLatestPage: (observer) => subscribeToDocuments(pageQuery, observer),
    fetchOlderPage: (cursor) =>
      fetchDocuments(
        query(pageQuery, startAfter(Timestamp.fromMillis(cursor[timeField]), cursor.id)),
      ),
  };
}
