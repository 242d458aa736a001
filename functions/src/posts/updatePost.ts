import type { Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { isSeekingCategory } from '@domain/catalog';
import type { Post } from '@domain/post';
import type { AccountContext } from '../core/context';
import { convertFromStored, type Stored } from '../core/stored';
import { runTransaction } from '../core/transaction';
import { loadEditablePost } from './loadPost';
import { buildPostContent, preparePostSave, rejectPastEventDate } from './postContent';

export async function applyPostUpdate(
  transaction: Transaction,
  input: ParsedInput<'updatePost'>,
  context: AccountContext,
): Promise<Post> {
  const { category, eventAt } = input.fields;
  const previous = await loadEditablePost(transaction, input);
  const savedEventAt = previous.eventAt?.toMillis() ?? null;
  rejectPastEventDate(eventAt, savedEventAt, context.now);

  const content = buildPostContent(input);
  const updated: Stored<Post> = {
    ...previous,
    ...content,
    // An author who edits the text while travelling must not shift the displayed time.
    eventTimeZone: eventAt === savedEventAt ? previous.eventTimeZone : content.eventTimeZone,
    filledAt: isSeekingCategory(category) ? previous.filledAt : null,
    updatedAt: context.now,
  };
  const savePost = await preparePostSave(transaction, updated, context);

  savePost();
  return convertFromStored<Post>(updated);
}

export function updatePost(
  input: ParsedInput<'updatePost'>,
  context: AccountContext,
): Promise<Post> {
  return runTransaction((transaction) => applyPostUpdate(transaction, input, context));
}
