// The rules admit these reads for moderators only.
import {
  collection,
  doc,
  limit,
  query,
  where,
  type Firestore,
  type OrderByDirection,
  type Query,
} from 'firebase/firestore';
import type { SortKey } from '@domain/feed/feedOrder';
import { isDocumentId } from '@domain/ids';
import type { BlockedTermList, ModerationAction, Report } from '@domain/moderation';
import {
  fetchDocument,
  fetchDocuments,
  subscribeToDocument,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';
import { buildOrderConstraints } from './orderConstraints';

const PAGE_SIZE = 30;
/** The rules' limit for a list. */
const MAX_REPORTS_PER_TARGET = 200;

export type ModerationPage<T> = { items: T[]; nextCursor: SortKey | null };

async function fetchPage<T extends Report | ModerationAction>(
  documents: Query,
  direction: OrderByDirection,
  cursor: SortKey | null,
): Promise<ModerationPage<T>> {
  const ordering = buildOrderConstraints('createdAt', direction, cursor);
  const items = await fetchDocuments<T>(query(documents, ...ordering, limit(PAGE_SIZE)));
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? { time: lastItem.createdAt, id: lastItem.id } : null };
}

export function fetchOpenReportPage(
  firestore: Firestore,
  cursor: SortKey | null,
): Promise<ModerationPage<Report>> {
  const openReports = query(collection(firestore, 'reports'), where('status', '==', 'open'));
  return fetchPage(openReports, 'asc', cursor);
}

export function fetchModerationActionPage(
  firestore: Firestore,
  cursor: SortKey | null,
): Promise<ModerationPage<ModerationAction>> {
  return fetchPage(collection(firestore, 'moderationActions'), 'desc', cursor);
}

/** Also null for a malformed id in a link. */
export async function fetchReport(firestore: Firestore, reportId: string): Promise<Report | null> {
  if (!isDocumentId(reportId)) return null;
  return fetchDocument<Report>(doc(firestore, 'reports', reportId));
}

/** Open and resolved reports, newest first. */
export function fetchTargetReports(firestore: Firestore, targetPath: string): Promise<Report[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'reports'),
      where('targetPath', '==', targetPath),
      ...buildOrderConstraints('createdAt', 'desc', null),
      limit(MAX_REPORTS_PER_TARGET),
    ),
  );
}

export function subscribeToBlockedTerms(
  firestore: Firestore,
  { onData, onError }: DataObserver<string[]>,
): Unsubscribe {
  return subscribeToDocument<BlockedTermList>(doc(firestore, 'moderationSettings/blockedTerms'), {
    onData: (list) => onData(list?.terms ?? []),
    onError,
  });
}
