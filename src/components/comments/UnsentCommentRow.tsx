import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnsentComment } from '@domain/commentRows';
import { useAnnouncement } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useCommentSender, useCommentSendState } from '@/hooks/comments/unsentComments';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorMessage } from '@/i18n/errorMessages';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import CommentAction from './CommentAction';
import CommentLayout from './CommentLayout';

type Props = {
  comment: UnsentComment;
  /** Puts the comment back in the composer. */
  onEdit: (comment: UnsentComment) => void;
};

export default function UnsentCommentRow({ comment, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const author = useActiveProfile();
  const canWrite = useCanWrite();
  const confirmAction = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const { retryComment, discardComment } = useCommentSender();
  const { isSending, error } = useCommentSendState(comment.id);
  const errorMessage = error ? getErrorMessage(error) : undefined;
  useAnnouncement(errorMessage);

  function editComment(): void {
    onEdit(comment);
    discardComment(comment.id);
  }

  function confirmDiscard(): void {
    confirmAction({
      title: t('comments.discardTitle'),
      actionLabel: t('common.discard'),
      onConfirm: () => discardComment(comment.id),
    });
  }

  return (
    <CommentLayout
      author={author}
      detail={isSending ? t('comments.sending') : t('comments.notSent')}
      isReply={comment.replyTarget !== null}
    >
      <AppText variant="subhead" color="onSurfaceVariant">
        {comment.text}
      </AppText>
      {!isSending && (
        <AppText variant="footnote" color="error" style={styles.error}>
          {errorMessage ?? t('comments.interrupted')}
        </AppText>
      )}
      <View style={styles.actions}>
        {!isSending && (
          <>
            {canWrite && (
              <CommentAction
                label={t('common.retry')}
                color="primary"
                onPress={() => retryComment(comment)}
              />
            )}
            <CommentAction label={t('common.edit')} onPress={editComment} />
            <CommentAction label={t('common.discard')} onPress={confirmDiscard} />
          </>
        )}
      </View>
    </CommentLayout>
  );
}

const styles = StyleSheet.create({
  error: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', minHeight: MIN_TOUCH_SIZE },
});
