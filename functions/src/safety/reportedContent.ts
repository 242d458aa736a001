import type { Transaction } from 'firebase-admin/firestore';
import type { Report, ReportedContent, ReportTarget } from '@domain/moderation';
import { summarizeProfile, type ProfileSummary } from '@domain/profile';
import { collections, getMessageCollection } from '../core/collections';
import { readDocument } from '../core/transaction';

type TargetCopy = Pick<Report, 'targetPath' | 'postId'> & { content: ReportedContent };

const EMPTY_CONTENT = { title: '', text: '', photos: [], youtubeIds: [] };

/** A message outlives its sender's profile. That sender's summary has a blank name and handle. */
async function loadAuthor(transaction: Transaction, id: string): Promise<ProfileSummary> {
  const profile = await readDocument(transaction, collections.profiles.doc(id));
  return summarizeProfile(
    profile ?? { id, name: '', handle: '', type: 'musician', avatarUrl: null },
  );
}

async function copyPost(transaction: Transaction, postId: string): Promise<TargetCopy | null> {
  const reference = collections.posts.doc(postId);
  const post = await readDocument(transaction, reference);
  if (post?.status !== 'active' && post?.status !== 'expired') return null;
  const { author, title, body: text, photos, youtubeIds } = post;
  return {
    targetPath: reference.path,
    postId,
    content: { author, title, text, photos, youtubeIds },
  };
}

async function copyComment(
  transaction: Transaction,
  commentId: string,
): Promise<TargetCopy | null> {
  const reference = collections.comments.doc(commentId);
  const comment = await readDocument(transaction, reference);
  // A removed comment has no author.
  if (!comment?.profileId) return null;
  const author = await loadAuthor(transaction, comment.profileId);
  const content = { ...EMPTY_CONTENT, author, text: comment.text };
  return { targetPath: reference.path, postId: comment.postId, content };
}

async function copyProfile(
  transaction: Transaction,
  profileId: string,
): Promise<TargetCopy | null> {
  const reference = collections.profiles.doc(profileId);
  const profile = await readDocument(transaction, reference);
  if (!profile || profile.hidden) return null;
  const content = {
    ...EMPTY_CONTENT,
    author: summarizeProfile(profile),
    text: [profile.bio, profile.address, profile.openingHours].filter(Boolean).join('\n\n'),
    photos: profile.avatarUrl ? [profile.avatarUrl] : [],
    youtubeIds: profile.youtubeIds,
  };
  return { targetPath: reference.path, postId: null, content };
}

async function copyMessage(
  transaction: Transaction,
  { id, conversationId }: Extract<ReportTarget, { type: 'message' }>,
  reporterProfileId: string,
): Promise<TargetCopy | null> {
  if (!conversationId.split('_').includes(reporterProfileId)) return null;
  const reference = getMessageCollection(conversationId).doc(id);
  const message = await readDocument(transaction, reference);
  if (!message || message.hidden) return null;
  const author = await loadAuthor(transaction, message.senderProfileId);
  const content = { ...EMPTY_CONTENT, author, text: message.text };
  return { targetPath: reference.path, postId: null, content };
}

/** Null when the target is missing, already removed, or in a conversation of other profiles. */
export function copyReportTarget(
  transaction: Transaction,
  target: ReportTarget,
  reporterProfileId: string,
): Promise<TargetCopy | null> {
  switch (target.type) {
    case 'post':
      return copyPost(transaction, target.id);
    case 'comment':
      return copyComment(transaction, target.id);
    case 'profile':
      return copyProfile(transaction, target.id);
    case 'message':
      return copyMessage(transaction, target, reporterProfileId);
  }
}
