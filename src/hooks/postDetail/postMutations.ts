import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Post, PostDurationDays } from '@domain/post';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { cachePost, cachePostRemoval, invalidatePostLists } from '@/hooks/posts/postCache';
import { useFormatters } from '@/i18n/useFormatters';
import { deleteDraft } from '@/services/drafts/draftMedia';
import { findDraftByPostId } from '@/services/drafts/draftStorage';
import { playSuccessHaptic } from '@/utils/haptics';

function useApplyPostChange(): (post: Post) => void {
  const queryClient = useQueryClient();
  return (post) => {
    cachePost(queryClient, post);
    invalidatePostLists(queryClient);
    playSuccessHaptic();
  };
}

export function useRenewPost({
  id: postId,
  profileId,
}: Post): UseMutationResult<Post, Error, PostDurationDays> {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatLocalDate } = useFormatters();
  const applyPostChange = useApplyPostChange();
  return useMutation({
    mutationFn: (durationDays) => api.renewPost({ profileId, postId, durationDays }),
    onSuccess(post) {
      applyPostChange(post);
      showToast(t('posts.renew.done', { date: formatLocalDate(post.expiresAt) }));
    },
  });
}

export function useSetPostFilled({
  id: postId,
  profileId,
}: Post): UseMutationResult<Post, Error, boolean> {
  const { t } = useTranslation();
  const { api } = useServices();
  const applyPostChange = useApplyPostChange();
  return useMutation({
    mutationFn: (isFilled) => api.setPostFilled({ profileId, postId, isFilled }),
    onSuccess(post, isFilled) {
      applyPostChange(post);
      showToast(isFilled ? t('posts.fill.done') : t('posts.fill.reopened'));
    },
  });
}

export function useDeletePost({
  id: postId,
  profileId,
}: Post): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => services.api.deletePost({ profileId, postId }),
    onSuccess() {
      cachePostRemoval(queryClient, postId);
      const unsavedEdit = findDraftByPostId(services.localStore, postId);
      if (unsavedEdit) deleteDraft(services, unsavedEdit.id);
      showToast(t('posts.delete.done'));
    },
  });
}
