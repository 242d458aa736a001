import { FieldPath } from 'firebase-admin/firestore';
import { collections, getMessageCollection } from '../core/collections';
import { deleteDocumentPage } from '../jobs/erasureJob';
import type { JobPosition, JobProgress } from '../jobs/jobQueue';

export const CONVERSATION_PAGE_SIZE = 50;

async function hasRemainingParticipant(profileIds: string[]): Promise<boolean> {
  const profiles = await Promise.all(profileIds.map((id) => collections.profiles.doc(id).get()));
  return profiles.some(({ exists }) => exists);
}

/** Deletes the conversation's document last, so an interrupted deletion is found again. */
async function deleteConversation(conversationId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await deleteDocumentPage(getMessageCollection(conversationId));
  await collections.conversations.doc(conversationId).delete();
}

/**
 * A deleted profile's messages are kept for their recipient. Among one page of its conversations,
 * this erases those whose other participant is deleted too.
 */
export async function eraseOrphanedConversations({
  targetId: profileId,
  cursor,
}: JobPosition): Promise<JobProgress> {
  const query = collections.conversations
    .where('profileIds', 'array-contains', profileId)
    .orderBy(FieldPath.documentId())
    .limit(CONVERSATION_PAGE_SIZE);
  const page = await (cursor === null ? query : query.startAfter(cursor)).get();

  for (const snapshot of page.docs) {
    const { id, profileIds } = snapshot.data();
    if (!(await hasRemainingParticipant(profileIds))) await deleteConversation(id);
  }
  const lastOfFullPage = page.docs[CONVERSATION_PAGE_SIZE - 1];
  return lastOfFullPage ? { isDone: false, cursor: lastOfFullPage.id } : { isDone: true };
}
