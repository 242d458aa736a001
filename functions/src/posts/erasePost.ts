import { getFirestore, type Query } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import type { JobPosition, JobProgress } from '../jobs/jobQueue';
import { prepareMediaRelease } from '../media/mediaUsage';
import { hiddenContents } from '../moderation/hiddenContents';

export const ERASURE_PAGE_SIZE = 200;

const DEPENDENT_COLLECTIONS: Query[] = [
  collections.comments,
  collections.interests,
  collections.notifications,
  hiddenContents,
];

/** Removes what belongs to a deleted post. Deleted documents leave the queries, so it has no cursor. */
export async function erasePost(
  { targetId: postId }: JobPosition,
  { now }: ServerContext,
): Promise<JobProgress> {
  const pages = await Promise.all(
    DEPENDENT_COLLECTIONS.map((collection) =>
      collection.where('postId', '==', postId).select().limit(ERASURE_PAGE_SIZE).get(),
    ),
  );
  const batch = getFirestore().batch();
  for (const { ref } of pages.flatMap(({ docs }) => docs)) batch.delete(ref);
  await batch.commit();
  if (pages.some(({ size }) => size === ERASURE_PAGE_SIZE)) return { isDone: false, cursor: null };

  await runTransaction(async (transaction) => {
    const { path } = collections.posts.doc(postId);
    const releaseMedia = await prepareMediaRelease(transaction, path, now);
    releaseMedia();
  });
  return { isDone: true };
}
