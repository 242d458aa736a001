import type { PostComment } from '@domain/comment';
import { getCollection } from '../core/collections';

/** What Hide removed from the target. A post or profile keeps its fields, behind the rules. */
export type HiddenTarget =
  | { type: 'post' | 'profile'; id: string }
  | ({ type: 'comment' } & Pick<PostComment, 'id' | 'text' | 'mentions' | 'mentionHandles'>)
  | { type: 'message'; id: string; conversationId: string; text: string };

/**
 * Server-only: one reason for which a target is hidden, usually stored under its action's id. Undo
 * restores nothing once this is deleted.
 */
export type HiddenContent = {
  /** The author. */
  profileId: string;
  /** The post that the target is, or belongs to. */
  postId: string | null;
  target: HiddenTarget;
};

export const hiddenContents = getCollection<HiddenContent>('hiddenContents');
