import { collection, query, where, type Firestore } from 'firebase/firestore';
import type { ModerationNotice } from '@domain/moderation';
import { createHistorySource, type HistorySource } from './historySource';

export function createModerationNoticeSource(
  firestore: Firestore,
  profileIds: string[],
  pageSize: number,
): HistorySource<ModerationNotice> {
  const notices = query(
    collection(firestore, 'moderationNotices'),
    where('profileId', 'in', profileIds),
  );
  return createHistorySource(notices, 'createdAt', pageSize);
}
