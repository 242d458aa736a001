import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import { getPostState, type Post } from '@domain/post';
import { collections } from '../core/collections';
import { convertFromStored, type Stored } from '../core/stored';
import { readDocument } from '../core/transaction';
import { loadActingProfile } from '../profiles/loadProfile';
import { loadReachableRecipient, type Recipient } from '../safety/reachability';

/** `profileId` is the profile that acts on the post. */
export type PostRequest = { profileId: string; postId: string };

export function requireAuthor(post: Stored<Post>, profileId: string): void {
  if (post.profileId !== profileId) {
    throw new AppError('PERMISSION_DENIED', `Profile ${profileId} does not own post ${post.id}`);
  }
}

export function requireActivePost(post: Stored<Post>, now: Timestamp): void {
  const state = getPostState(convertFromStored<Post>(post), now.toMillis());
  if (state !== 'active') throw new AppError('POST_NOT_ACTIVE', `Post ${post.id} is ${state}`);
}

/** Also refuses an acting profile that is deleted or hidden. */
async function loadPost(
  transaction: Transaction,
  { profileId, postId }: PostRequest,
): Promise<Stored<Post>> {
  const [post] = await Promise.all([
    readDocument(transaction, collections.posts.doc(postId)),
    loadActingProfile(transaction, profileId),
  ]);
  if (!post || post.status === 'deleted') {
    throw new AppError('POST_NOT_FOUND', `Post ${postId} does not exist or is deleted`);
  }
  return post;
}

/** Loads a post for its author to change. No change may undo a deletion or a moderator's Hide. */
export async function loadEditablePost(
  transaction: Transaction,
  request: PostRequest,
): Promise<Stored<Post>> {
  const post = await loadPost(transaction, request);
  requireAuthor(post, request.profileId);
  if (post.status === 'hidden') throw new AppError('POST_HIDDEN', `Post ${post.id} is hidden`);
  return post;
}

/** Loads a post for a reader to respond to. A block is reported as POST_NOT_FOUND. */
export async function loadReachablePost(
  transaction: Transaction,
  request: PostRequest,
): Promise<{ post: Stored<Post>; author: Recipient }> {
  const post = await loadPost(transaction, request);
  const author = await loadReachableRecipient(transaction, request.profileId, post.profileId);
  if (!author || post.status === 'hidden') {
    throw new AppError(
      'POST_NOT_FOUND',
      `Post ${post.id} is not visible to profile ${request.profileId}`,
    );
  }
  return { post, author };
}
