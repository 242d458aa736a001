import {
  documentId,
  orderBy,
  startAfter,
  Timestamp,
  type OrderByDirection,
  type QueryConstraint,
} from 'firebase/firestore';
import type { SortKey } from '@domain/feed/feedOrder';

/** Orders by `timeField` and then by id, and continues after `lastReadKey`. */
export function buildOrderConstraints(
  timeField: string,
  direction: OrderByDirection,
  lastReadKey: SortKey | null,
): QueryConstraint[] {
  const ordering = [orderBy(timeField, direction), orderBy(documentId(), direction)];
  if (!lastReadKey) return ordering;
  return [...ordering, startAfter(Timestamp.fromMillis(lastReadKey.time), lastReadKey.id)];
}
