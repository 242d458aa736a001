import { z } from 'zod';
import { replyTargetSchema } from '@domain/commentRows';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import type { LocalEntry } from '@/services/localStore';

const draftSchema = z.object({ text: z.string(), replyTarget: replyTargetSchema.nullable() });
const draftsByPostIdSchema = z.record(z.string(), draftSchema);

type CommentDraft = z.infer<typeof draftSchema>;

export const EMPTY_COMMENT_DRAFT: CommentDraft = { text: '', replyTarget: null };
const NO_DRAFTS = {};

function getDraftsEntry(profileId: string): LocalEntry<Record<string, CommentDraft>> {
  return {
    key: `commentDrafts.${profileId}`,
    schema: draftsByPostIdSchema,
    defaultValue: NO_DRAFTS,
  };
}

/** Renders its caller on each keystroke, so only the composer calls it. */
export function useCommentDraft(postId: string): CommentDraft {
  const [drafts] = useLocalValue(getDraftsEntry(useActiveProfile().id));
  return drafts[postId] ?? EMPTY_COMMENT_DRAFT;
}

export function useUpdateCommentDraft(
  postId: string,
): (getUpdatedDraft: (draft: CommentDraft) => CommentDraft) => void {
  const { localStore } = useServices();
  const entry = getDraftsEntry(useActiveProfile().id);
  return (getUpdatedDraft) =>
    localStore.update(entry, (drafts) =>
      replaceDraft(drafts, postId, getUpdatedDraft(drafts[postId] ?? EMPTY_COMMENT_DRAFT)),
    );
}

function replaceDraft(
  drafts: Record<string, CommentDraft>,
  postId: string,
  draft: CommentDraft,
): Record<string, CommentDraft> {
  const { [postId]: _previousDraft, ...otherDrafts } = drafts;
  const isEmpty = draft.text === '' && draft.replyTarget === null;
  return isEmpty ? otherDrafts : { ...otherDrafts, [postId]: draft };
}
