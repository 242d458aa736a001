import type { Query, Transaction } from 'firebase-admin/firestore';
import { prepareCommentRemoval } from '../comments/commentRemoval';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments, runTransaction, type PendingWrite } from '../core/transaction';
import { createErasureJob, deleteDocumentPage } from '../jobs/erasureJob';
import { mediaFiles, prepareMediaRelease } from '../media/mediaUsage';
import { removeUnusedFilePage } from '../media/removeMedia';
import { eraseModerationData } from '../moderation/eraseModerationData';
import { eraseConnections } from '../network/eraseConnections';
import { markPostDeleted } from '../posts/markPostDeleted';
import { removeInterest } from '../posts/setInterest';
import { eraseBlocks } from '../safety/eraseBlocks';
import { redactMention } from './redactMention';

export const TRANSACTION_PAGE_SIZE = 20;

/** Changes one page of `query` in one transaction, and returns whether more may remain. */
function updatePage<T>(
  query: Query<T>,
  prepareUpdate: (transaction: Transaction, document: T) => PendingWrite | Promise<PendingWrite>,
): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const documents = await readDocuments(transaction, query.limit(TRANSACTION_PAGE_SIZE));
    const updates = await Promise.all(
      documents.map((document) => prepareUpdate(transaction, document)),
    );
    for (const applyUpdate of updates) applyUpdate();
    return documents.length === TRANSACTION_PAGE_SIZE;
  });
}

function erasePosts(profileId: string, { now }: ServerContext): Promise<boolean> {
  const posts = collections.posts
    .where('profileId', '==', profileId)
    .where('status', 'in', ['active', 'expired', 'hidden']);
  return updatePage(posts, async (transaction, post) => {
    // The post's own job releases them too, but possibly after erasePhotos has run.
    const { path } = collections.posts.doc(post.id);
    const releasePhotos = await prepareMediaRelease(transaction, path, now);
    return () => {
      releasePhotos();
      markPostDeleted(transaction, post, now);
    };
  });
}

function eraseComments(profileId: string): Promise<boolean> {
  return updatePage(
    collections.comments.where('profileId', '==', profileId),
    (transaction, comment) => prepareCommentRemoval(transaction, comment, 'deleted'),
  );
}

function eraseMentions(profileId: string): Promise<boolean> {
  const comments = collections.comments.where('mentions', 'array-contains', profileId);
  return updatePage(comments, (transaction, comment) => () => {
    transaction.update(collections.comments.doc(comment.id), redactMention(comment, profileId));
  });
}

async function eraseInterests(profileId: string): Promise<boolean> {
  const interests = collections.interests.where('profileId', '==', profileId);
  const page = await interests.limit(TRANSACTION_PAGE_SIZE).get();
  for (const snapshot of page.docs) {
    await runTransaction((transaction) => removeInterest(transaction, snapshot.data()));
  }
  return page.size === TRANSACTION_PAGE_SIZE;
}

/** Uploads that were never used stay, since they may belong to another profile's draft. */
async function erasePhotos(profileId: string): Promise<boolean> {
  const access = (await collections.profileAccess.doc(profileId).get()).data();
  if (!access) return false;
  return removeUnusedFilePage(
    mediaFiles.where('accountId', '==', access.accountId).where('wasUsed', '==', true),
  );
}

/** Erases what a deleted profile created, starting with what others see. Its messages stay. */
export const eraseProfile = createErasureJob({
  posts: erasePosts,
  comments: eraseComments,
  mentions: eraseMentions,
  interests: eraseInterests,
  connections: eraseConnections,
  sentNotifications: (profileId) =>
    deleteDocumentPage(collections.notifications.where('actorProfileId', '==', profileId)),
  receivedNotifications: (profileId) =>
    deleteDocumentPage(collections.notifications.where('recipientProfileId', '==', profileId)),
  blocks: eraseBlocks,
  moderationData: eraseModerationData,
  photos: erasePhotos,
});
