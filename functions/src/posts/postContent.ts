import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { getPostMediaUrls, isEventDateAllowed, type Post } from '@domain/post';
import type { PostFields, PostMedia } from '@domain/postSchema';
import type { EpochMs } from '@domain/time';
import { collections, getPrivateDetailsReference } from '../core/collections';
import type { AccountContext } from '../core/context';
import type { Stored } from '../core/stored';
import { readDocument, type PendingWrite } from '../core/transaction';
import { prepareMediaUsage } from '../media/mediaUsage';
import { rejectBlockedTerms } from '../safety/textFilter';

/** What an edit can change. The duration is not part of it, because only Renew extends a post. */
type PostContent = Pick<Stored<Post>, Exclude<keyof PostFields, 'durationDays'> | keyof PostMedia>;

export function buildPostContent({ fields, media }: ParsedInput<'updatePost'>): PostContent {
  const { durationDays, eventAt, eventTimeZone, ...content } = fields;
  return {
    ...content,
    ...media,
    eventAt: eventAt === null ? null : Timestamp.fromMillis(eventAt),
    eventTimeZone: eventAt === null ? null : eventTimeZone,
  };
}

export function rejectPastEventDate(
  eventAt: EpochMs | null,
  savedEventAt: EpochMs | null,
  now: Timestamp,
): void {
  if (!isEventDateAllowed(eventAt, savedEventAt, now.toMillis())) {
    throw new AppError('EVENT_DATE_IN_PAST', `eventAt ${eventAt} is not after ${now.toMillis()}`);
  }
}

async function requireWhatsAppNumber(transaction: Transaction, profileId: string): Promise<void> {
  const details = await readDocument(transaction, getPrivateDetailsReference(profileId));
  if (!details?.whatsapp) {
    throw new AppError(
      'WHATSAPP_NUMBER_REQUIRED',
      `showWhatsapp is true, but profile ${profileId} has no number`,
    );
  }
}

/** Checks and writes the post with its photos' usage, for publish and update. */
export async function preparePostSave(
  transaction: Transaction,
  post: Stored<Post>,
  context: AccountContext,
): Promise<PendingWrite> {
  const reference = collections.posts.doc(post.id);
  const [markMediaUsed] = await Promise.all([
    prepareMediaUsage(transaction, reference.path, getPostMediaUrls(post), context),
    rejectBlockedTerms([post.title, post.body]),
    post.showWhatsapp && requireWhatsAppNumber(transaction, post.profileId),
  ]);
  return () => {
    markMediaUsed();
    transaction.set(reference, post);
  };
}
