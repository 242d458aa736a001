import type { PostComment } from '@domain/comment';
import { findMentions } from '@domain/mentions';

type MentionFields = Pick<PostComment, 'text' | 'mentions' | 'mentionHandles'>;

/** Stored in other people's comments, so it has to read the same in every language. */
const REDACTED_MENTION = '@…';

/** Removes the handle of `profileId`, which names the person and can pass to someone else. */
export function redactMention(comment: MentionFields, profileId: string): MentionFields {
  const redactedHandle = comment.mentionHandles[comment.mentions.indexOf(profileId)];
  const ranges = findMentions(comment.text).filter(({ handle }) => handle === redactedHandle);
  return {
    text: ranges.reduceRight(
      (text, { start, end }) => text.slice(0, start) + REDACTED_MENTION + text.slice(end),
      comment.text,
    ),
    mentions: comment.mentions.filter((id) => id !== profileId),
    mentionHandles: comment.mentionHandles.filter((handle) => handle !== redactedHandle),
  };
}
