import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VisibleComment } from '@domain/commentRows';
import type { ProfileSummary } from '@domain/profile';
import LinkedText from '@/components/ui/LinkedText';
import { useServices } from '@/contexts/ServicesContext';
import { useRefreshPost } from '@/hooks/posts/postQueries';
import { useProfile } from '@/hooks/profiles/profileQueries';
import { useSafetyActions } from '@/hooks/safety/useSafetyActions';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useFormatters } from '@/i18n/useFormatters';
import CommentAction from './CommentAction';
import CommentLayout from './CommentLayout';

type Props = {
  comment: VisibleComment;
  isHighlighted: boolean;
  /** Null when the reader cannot comment. */
  onReply: ((comment: VisibleComment, author: ProfileSummary) => void) | null;
};

export default function CommentRow({ comment, isHighlighted, onReply }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatRelativeAge } = useFormatters();
  const { buildReportAction } = useSafetyActions();
  const confirmAction = useConfirmation();
  const refreshPost = useRefreshPost();
  const { id: commentId, profileId, mentions, mentionHandles } = comment;
  const author = useProfile(profileId).data;
  const isOwnComment = useIsOwnProfile(profileId);
  // The listener for removed comments then removes the row.
  const deletion = useMutation({
    mutationFn: () => api.deleteComment({ profileId, commentId }),
    onSuccess: () => refreshPost(comment.postId),
  });
  const isDeleting = deletion.isPending || deletion.isSuccess;

  function confirmDeletion(): void {
    confirmAction({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      actionLabel: t('common.delete'),
      onConfirm: deletion.mutate,
    });
  }

  return (
    <CommentLayout
      author={author}
      detail={isDeleting ? t('comments.deleting') : formatRelativeAge(comment.createdAt)}
      isReply={comment.parentId !== null}
      isHighlighted={isHighlighted}
    >
      <LinkedText
        variant="subhead"
        color={isDeleting ? 'onSurfaceVariant' : 'onSurface'}
        text={comment.text}
        getMentionedProfileId={(handle) => mentions[mentionHandles.indexOf(handle)]}
      />
      <View style={styles.actions}>
        {onReply && author && (
          <CommentAction
            label={t('comments.reply')}
            accessibilityLabel={t('comments.replyTo', { name: author.name })}
            onPress={() => onReply(comment, author)}
          />
        )}
        {isOwnComment ? (
          <CommentAction
            label={t('common.delete')}
            accessibilityLabel={t('comments.deleteLabel')}
            onPress={confirmDeletion}
          />
        ) : (
          <CommentAction
            label={t('comments.report')}
            accessibilityLabel={t('comments.reportLabel')}
            onPress={buildReportAction({ type: 'comment', id: commentId }).onPress}
          />
        )}
      </View>
    </CommentLayout>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap' } });
