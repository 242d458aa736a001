import { z } from 'zod';
import { documentIdSchema, pairIdSchema } from './ids';
import { MAX_REPORT_NOTE_LENGTH } from './limits';
import type { ProfileSummary } from './profile';
import type { EpochMs } from './time';
import { multilineSchema, singleLineSchema } from './validation';

export const REPORT_REASONS = ['spam', 'offensive', 'fraud', 'other'] as const;
export const REPORT_DECISIONS = ['dismiss', 'hide', 'suspend'] as const;
export const MAX_BLOCKED_TERM_LENGTH = 60;

export const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['post', 'comment', 'profile']), id: documentIdSchema }),
  z.object({ type: z.literal('message'), id: documentIdSchema, conversationId: pairIdSchema }),
]);

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'reasonRequired'),
  note: multilineSchema.max(MAX_REPORT_NOTE_LENGTH, 'noteTooLong'),
});

export const blockedTermSchema = singleLineSchema
  .max(MAX_BLOCKED_TERM_LENGTH, 'termTooLong')
  .regex(/[\p{L}\p{N}]/u, 'termRequired');

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

/** The content as it was when reported, so moderators need no access to the original. */
export type ReportedContent = {
  author: ProfileSummary;
  title: string;
  text: string;
  photos: string[];
  youtubeIds: string[];
};

export type Report = {
  id: string;
  reporterProfileId: string;
  targetType: ReportTarget['type'];
  targetId: string;
  /** The target's document path. The queue groups reports by it. */
  targetPath: string;
  targetProfileId: string;
  /** The post that the target is, or belongs to. */
  postId: string | null;
  /** Null once the report is resolved and its author's profile is deleted. */
  content: ReportedContent | null;
  reason: (typeof REPORT_REASONS)[number];
  note: string | null;
  status: 'open' | 'dismissed' | 'actioned';
  createdAt: EpochMs;
};

/** The record of one decision on all the open reports of one target. */
export type ModerationAction = {
  id: string;
  /** No account id is stored, since it would let other moderators link this one's profiles. */
  moderatorProfileId: string;
  decision: ReportDecision;
  targetType: ReportTarget['type'];
  targetPath: string;
  targetProfileId: string;
  reportIds: string[];
  createdAt: EpochMs;
  undoneAt: EpochMs | null;
  undoneByProfileId: string | null;
};

/** Tells an author that a moderator hid their content. */
export type ModerationNotice = {
  id: string;
  profileId: string;
  targetType: ReportTarget['type'];
  excerpt: string;
  createdAt: EpochMs;
};

/** `moderationSettings/blockedTerms` */
export type BlockedTermList = { terms: string[] };
