import type { Transaction } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocument, readDocuments, runTransaction } from '../core/transaction';
import type { JobPosition, JobProgress } from '../jobs/jobQueue';
import { queryProfilePostPage } from '../posts/postPages';
import { hiddenContents } from './hiddenContents';
import { prepareContentRestore } from './restoreContent';

const PAGE_SIZE = 50;

/** Distinct from any action id, so a post that a moderator hid directly stays hidden on undo. */
function getHiddenContentId(postId: string): string {
  return `author_${postId}`;
}

function hidePostOfHiddenAuthor(transaction: Transaction, profileId: string, postId: string): void {
  transaction.update(collections.posts.doc(postId), { status: 'hidden' });
  transaction.set(hiddenContents.doc(getHiddenContentId(postId)), {
    profileId,
    postId,
    target: { type: 'post', id: postId },
  });
}

/** Hides or restores one page of a profile's posts, to match the profile's current `hidden`. */
export function syncPostVisibility(
  { targetId: profileId, cursor }: JobPosition,
  { now }: ServerContext,
): Promise<JobProgress> {
  return runTransaction(async (transaction) => {
    const profile = await readDocument(transaction, collections.profiles.doc(profileId));
    if (!profile) return { isDone: true };
    const page = await readDocuments(
      transaction,
      queryProfilePostPage(profileId, cursor, PAGE_SIZE),
    );
    const postIds = page.filter(({ status }) => status !== 'deleted').map(({ id }) => id);

    if (profile.hidden) {
      for (const postId of postIds) hidePostOfHiddenAuthor(transaction, profileId, postId);
    } else {
      const restorations = await Promise.all(
        postIds.map((id) => prepareContentRestore(transaction, getHiddenContentId(id), now)),
      );
      for (const restorePost of restorations) restorePost?.();
    }
    const lastOfFullPage = page[PAGE_SIZE - 1];
    return lastOfFullPage ? { isDone: false, cursor: lastOfFullPage.id } : { isDone: true };
  });
}
