import {
  getFirestore,
  type DocumentReference,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Message } from '@domain/chat';
import type { Report } from '@domain/moderation';
import { truncateText } from '@domain/text';
import { prepareMessageUpdate } from '../chat/messageUpdate';
import { prepareCommentRemoval } from '../comments/commentRemoval';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { readDocument, type PendingWrite } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { hiddenContents, type HiddenTarget } from './hiddenContents';

/** Null when the target has been removed already. */
type PendingHide = { target: HiddenTarget; excerpt: string; hideTarget: PendingWrite } | null;

const MAX_EXCERPT_LENGTH = 120;

async function preparePostHide(transaction: Transaction, id: string): Promise<PendingHide> {
  const reference = collections.posts.doc(id);
  const post = await readDocument(transaction, reference);
  if (!post || post.status === 'deleted') return null;
  return {
    target: { type: 'post', id },
    excerpt: post.title,
    hideTarget: () => transaction.update(reference, { status: 'hidden' }),
  };
}

async function prepareCommentHide(transaction: Transaction, id: string): Promise<PendingHide> {
  const comment = await readDocument(transaction, collections.comments.doc(id));
  if (comment?.status !== 'visible') return null;
  const { text, mentions, mentionHandles } = comment;
  return {
    target: { type: 'comment', id, text, mentions, mentionHandles },
    excerpt: text,
    hideTarget: await prepareCommentRemoval(transaction, comment, 'hidden'),
  };
}

async function prepareProfileHide(
  transaction: Transaction,
  id: string,
  now: Timestamp,
): Promise<PendingHide> {
  const reference = collections.profiles.doc(id);
  const profile = await readDocument(transaction, reference);
  if (!profile) return null;
  return {
    target: { type: 'profile', id },
    excerpt: profile.name,
    hideTarget: () => {
      transaction.update(reference, { hidden: true });
      enqueueJob(transaction, 'syncPostVisibility', id, now);
    },
  };
}

async function prepareMessageHide(transaction: Transaction, path: string): Promise<PendingHide> {
  const reference = getFirestore().doc(path) as DocumentReference<Stored<Message>>;
  const message = await readDocument(transaction, reference);
  if (!message || message.hidden) return null;
  const { id, conversationId, text } = message;
  return {
    target: { type: 'message', id, conversationId, text },
    excerpt: text,
    hideTarget: await prepareMessageUpdate(transaction, {
      id,
      conversationId,
      text: '',
      hidden: true,
    }),
  };
}

function prepareTargetHide(
  transaction: Transaction,
  report: Stored<Report>,
  now: Timestamp,
): Promise<PendingHide> {
  switch (report.targetType) {
    case 'post':
      return preparePostHide(transaction, report.targetId);
    case 'comment':
      return prepareCommentHide(transaction, report.targetId);
    case 'profile':
      return prepareProfileHide(transaction, report.targetId, now);
    case 'message':
      return prepareMessageHide(transaction, report.targetPath);
  }
}

/** Hides the report's target, keeps a copy for undo and tells the author. Null if it is gone. */
export async function prepareContentHide(
  transaction: Transaction,
  actionId: string,
  report: Stored<Report>,
  now: Timestamp,
): Promise<PendingWrite | null> {
  const { targetProfileId: profileId, targetType, postId } = report;
  const [hide, author] = await Promise.all([
    prepareTargetHide(transaction, report, now),
    readDocument(transaction, collections.profiles.doc(profileId)),
  ]);
  if (!hide) return null;

  return () => {
    hide.hideTarget();
    // A deleted profile's erasure job may have finished, and nothing would erase these copies.
    if (!author) return;
    transaction.create(hiddenContents.doc(actionId), { profileId, postId, target: hide.target });
    transaction.create(collections.moderationNotices.doc(actionId), {
      id: actionId,
      profileId,
      targetType,
      excerpt: truncateText(hide.excerpt, MAX_EXCERPT_LENGTH),
      createdAt: now,
    });
  };
}
