import type { Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { isSeekingCategory } from '@domain/catalog';
import { AppError } from '@domain/errors';
import type { Post } from '@domain/post';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { convertFromStored, type Stored } from '../core/stored';
import { readDocument, runTransaction } from '../core/transaction';
import { loadEditablePost, requireAuthor } from './loadPost';
import { markPostDeleted } from './markPostDeleted';
import { buildActivePeriod } from './postExpiry';

function writePostChanges(
  transaction: Transaction,
  post: Stored<Post>,
  changes: Partial<Stored<Post>>,
): Post {
  transaction.update(collections.posts.doc(post.id), changes);
  return convertFromStored<Post>({ ...post, ...changes });
}

/** Also reopens a filled post, which would otherwise stay out of the feeds. */
export function renewPost(input: ParsedInput<'renewPost'>, { now }: AccountContext): Promise<Post> {
  return runTransaction(async (transaction) => {
    const post = await loadEditablePost(transaction, input);
    return writePostChanges(transaction, post, {
      ...buildActivePeriod(input.durationDays, now),
      filledAt: null,
      updatedAt: now,
    });
  });
}

export function setPostFilled(
  input: ParsedInput<'setPostFilled'>,
  { now }: AccountContext,
): Promise<Post> {
  return runTransaction(async (transaction) => {
    const post = await loadEditablePost(transaction, input);
    if (!isSeekingCategory(post.category)) {
      throw new AppError('INVALID_INPUT', `A post of category '${post.category}' cannot be filled`);
    }
    const filledAt = input.isFilled ? (post.filledAt ?? now) : null;
    return writePostChanges(transaction, post, { filledAt, updatedAt: now });
  });
}

export function deletePost(
  { profileId, postId }: ParsedInput<'deletePost'>,
  { now }: AccountContext,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const post = await readDocument(transaction, collections.posts.doc(postId));
    if (!post) throw new AppError('POST_NOT_FOUND', `Post ${postId} does not exist`);
    requireAuthor(post, profileId);
    if (post.status !== 'deleted') markPostDeleted(transaction, post, now);
  });
}
