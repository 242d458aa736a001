import type { Query } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { createErasureJob, deleteDocumentPage } from '../jobs/erasureJob';
import { prepareMediaRelease } from '../media/mediaUsage';
import { hiddenContents } from '../moderation/hiddenContents';

function deletePageByPostId(collection: Query, postId: string): Promise<boolean> {
  return deleteDocumentPage(collection.where('postId', '==', postId));
}

async function releasePhotos(postId: string, { now }: ServerContext): Promise<boolean> {
  await runTransaction(async (transaction) => {
    const { path } = collections.posts.doc(postId);
    const releaseMedia = await prepareMediaRelease(transaction, path, now);
    releaseMedia();
  });
  return false;
}

/** Removes what belongs to a deleted post. Its tombstone stays. */
export const erasePost = createErasureJob({
  photos: releasePhotos,
  comments: (postId) => deletePageByPostId(collections.comments, postId),
  interests: (postId) => deletePageByPostId(collections.interests, postId),
  hiddenContents: (postId) => deletePageByPostId(hiddenContents, postId),
  notifications: (postId) => deletePageByPostId(collections.notifications, postId),
});
