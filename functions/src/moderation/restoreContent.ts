import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { prepareMessageUpdate } from '../chat/messageUpdate';
import { prepareCommentRestore } from '../comments/commentRemoval';
import { collections } from '../core/collections';
import { readDocument, type PendingWrite } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { hiddenContents, type HiddenContent } from './hiddenContents';

async function preparePostRestore(
  transaction: Transaction,
  postId: string,
  now: Timestamp,
): Promise<PendingWrite> {
  const reference = collections.posts.doc(postId);
  const post = await readDocument(transaction, reference);
  return () => {
    if (post?.status !== 'hidden') return;
    const hasExpired = post.expiresAt.toMillis() <= now.toMillis();
    transaction.update(reference, { status: hasExpired ? 'expired' : 'active' });
  };
}

async function prepareTargetRestore(
  transaction: Transaction,
  { target, profileId, postId }: HiddenContent,
  now: Timestamp,
): Promise<PendingWrite | null> {
  switch (target.type) {
    case 'post':
      return preparePostRestore(transaction, target.id, now);
    case 'comment':
      return postId ? prepareCommentRestore(transaction, { ...target, profileId, postId }) : null;
    case 'message':
      return prepareMessageUpdate(transaction, { ...target, hidden: false });
    case 'profile':
      return () => {
        transaction.update(collections.profiles.doc(target.id), { hidden: false });
        enqueueJob(transaction, 'syncPostVisibility', target.id, now);
      };
  }
}

/**
 * Removes one `hiddenContents` document and its notice. The target returns unless its author has
 * deleted it, or another document hides it too. Null when there is no such document.
 */
export async function prepareContentRestore(
  transaction: Transaction,
  hiddenContentId: string,
  now: Timestamp,
): Promise<PendingWrite | null> {
  const reference = hiddenContents.doc(hiddenContentId);
  const content = await readDocument(transaction, reference);
  if (!content) return null;
  const sameTargetQuery = hiddenContents
    .where('target.type', '==', content.target.type)
    .where('target.id', '==', content.target.id);
  const [author, sameTargetContents, restoreTarget] = await Promise.all([
    readDocument(transaction, collections.profiles.doc(content.profileId)),
    transaction.get(sameTargetQuery.limit(2)),
    prepareTargetRestore(transaction, content, now),
  ]);

  return () => {
    transaction.delete(reference);
    transaction.delete(collections.moderationNotices.doc(hiddenContentId));
    if (author && sameTargetContents.size === 1) restoreTarget?.();
  };
}
