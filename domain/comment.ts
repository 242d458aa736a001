import { MAX_COMMENT_LENGTH } from './limits';
import type { EpochMs } from './time';
import { multilineSchema } from './validation';

/** Removing a comment blanks `text`, `profileId` and the mentions. */
export type PostComment = {
  id: string;
  postId: string;
  profileId: string | null;
  /** The thread's first comment, also for a reply to a reply. */
  parentId: string | null;
  text: string;
  /** Mentioned profile ids. */
  mentions: string[];
  /** The handle that `text` uses for each entry of `mentions`, in the same order. */
  mentionHandles: string[];
  status: 'visible' | 'hidden' | 'deleted';
  /** Visible replies. A removed comment shows as a placeholder only while this is positive. */
  replyCount: number;
  /** Sorts threads oldest first, each followed by its replies, so one query pages the list. */
  sortKey: string;
  createdAt: EpochMs;
};

export const commentTextSchema = multilineSchema
  .min(1, 'textRequired')
  .max(MAX_COMMENT_LENGTH, 'commentTooLong');
