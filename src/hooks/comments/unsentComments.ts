import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import type { PostComment } from '@domain/comment';
import { unsentCommentSchema, type UnsentComment } from '@domain/commentRows';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useRefreshPost } from '@/hooks/posts/postQueries';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import type { LocalEntry, LocalStore } from '@/services/localStore';
import { cacheSavedComment } from './commentQueries';

const NO_COMMENTS: UnsentComment[] = [];
const unsentCommentsSchema = z.array(unsentCommentSchema);

function getUnsentEntry(profileId: string): LocalEntry<UnsentComment[]> {
  return {
    key: `unsentComments.${profileId}`,
    schema: unsentCommentsSchema,
    defaultValue: NO_COMMENTS,
  };
}

function removeUnsentComment(localStore: LocalStore, profileId: string, commentId: string): void {
  localStore.update(getUnsentEntry(profileId), (comments) =>
    comments.filter(({ id }) => id !== commentId),
  );
}

/** The active profile's comments on the post that are not among `savedComments`. */
export function useUnsentComments(postId: string, savedComments: PostComment[]): UnsentComment[] {
  const { localStore } = useServices();
  const profileId = useActiveProfile().id;
  const [comments] = useLocalValue(getUnsentEntry(profileId));
  const savedIds = comments
    .map(({ id }) => id)
    .filter((id) => savedComments.some((saved) => saved.id === id));

  // After a lost response, only the listener tells that the server has saved the comment.
  useEffect(() => {
    savedIds.forEach((id) => removeUnsentComment(localStore, profileId, id));
  }, [localStore, profileId, savedIds]);

  return comments.filter((comment) => comment.postId === postId && !savedIds.includes(comment.id));
}

type CommentSender = {
  /** Stores the comment on the device until the server confirms it. */
  sendComment: (comment: UnsentComment) => void;
  retryComment: (comment: UnsentComment) => void;
  discardComment: (commentId: string) => void;
};

export function useCommentSender(): CommentSender {
  const { t } = useTranslation();
  const { api, localStore } = useServices();
  const queryClient = useQueryClient();
  const refreshPost = useRefreshPost();
  const profileId = useActiveProfile().id;
  const { mutate } = useMutation({
    mutationKey: ['addComment', profileId],
    // Mutations of one scope run in turn, which keeps the comments in the order they were sent.
    scope: { id: 'addComment' },
    meta: { isErrorShownInline: true },
    mutationFn: ({ id, postId, text, replyTarget }: UnsentComment) =>
      api.addComment({
        profileId,
        postId,
        commentId: id,
        replyToCommentId: replyTarget?.commentId ?? null,
        text,
      }),
    onSuccess(comment) {
      cacheSavedComment(queryClient, comment);
      refreshPost(comment.postId);
      removeUnsentComment(localStore, profileId, comment.id);
      AccessibilityInfo.announceForAccessibility(t('comments.sent'));
    },
  });

  return {
    sendComment(comment) {
      mutate(comment);
      localStore.update(getUnsentEntry(profileId), (comments) => [...comments, comment]);
    },
    retryComment: (comment) => mutate(comment),
    discardComment: (commentId) => removeUnsentComment(localStore, profileId, commentId),
  };
}

/** The latest attempt to send the comment. After a restart there is none, and `error` is null. */
export function useCommentSendState(commentId: string): { isSending: boolean; error: unknown } {
  const attempt = useMutationState({ filters: { mutationKey: ['addComment'] } }).findLast(
    ({ variables }) => (variables as UnsentComment | undefined)?.id === commentId,
  );
  return { isSending: !!attempt && attempt.status !== 'error', error: attempt?.error ?? null };
}
