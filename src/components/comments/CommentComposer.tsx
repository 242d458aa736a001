import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_COMMENT_LENGTH } from '@domain/limits';
import { findActiveMention, replaceActiveMention } from '@domain/mentions';
import type { Post } from '@domain/post';
import type { ProfileSummary } from '@domain/profile';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import ComposerBar from '@/components/ui/ComposerBar';
import IconButton from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { generateDocumentId } from '@/database/firestoreReads';
import {
  EMPTY_COMMENT_DRAFT,
  useCommentDraft,
  useUpdateCommentDraft,
} from '@/hooks/comments/commentDrafts';
import { useCommentSender } from '@/hooks/comments/unsentComments';
import { useMentionSuggestions } from '@/hooks/comments/useMentionSuggestions';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { spacing } from '@/theme/spacing';
import { playSelectionHaptic } from '@/utils/haptics';
import MentionSuggestions from './MentionSuggestions';

type Props = {
  post: Post;
  commenterIds: readonly string[];
  inputRef: Ref<TextInput>;
  onSend: (commentId: string) => void;
};

export default function CommentComposer({
  post,
  commenterIds,
  inputRef,
  onSend,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const { name } = useActiveProfile();
  const canWrite = useCanWrite();
  const { sendComment } = useCommentSender();
  const { text, replyTarget } = useCommentDraft(post.id);
  const updateDraft = useUpdateCommentDraft(post.id);
  // The input's selection is controlled only after a mention is inserted, since a controlled
  // selection lags behind fast typing.
  const [caret, setCaret] = useState({ index: 0, isControlled: false });
  const mention = findActiveMention(text, caret.index);
  const suggestions = useMentionSuggestions(mention?.query ?? null, post.author, commenterIds);

  function changeText(newText: string): void {
    setCaret((previous) => ({ ...previous, isControlled: false }));
    updateDraft((draft) => ({ ...draft, text: newText }));
  }

  function insertMention({ handle }: ProfileSummary): void {
    if (!mention) return;
    const replacement = replaceActiveMention(text, mention, handle);
    changeText(replacement.text);
    setCaret({ index: replacement.caretIndex, isControlled: true });
    playSelectionHaptic();
  }

  function sendDraft(): void {
    const id = generateDocumentId(firestore);
    onSend(id);
    sendComment({ id, postId: post.id, text: text.trim(), replyTarget });
    updateDraft(() => EMPTY_COMMENT_DRAFT);
    setCaret({ index: 0, isControlled: false });
  }

  return (
    <>
      <MentionSuggestions profiles={suggestions} onSelect={insertMention} />
      {replyTarget && (
        <View style={styles.replyBar}>
          <AppIcon name="reply" size={18} color="primary" />
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.replyLabel}
          >
            {t('comments.replyingTo', { name: replyTarget.authorName })}
          </AppText>
          <IconButton
            variant="plain"
            icon="close"
            label={t('comments.cancelReply')}
            onPress={() => updateDraft((draft) => ({ ...draft, replyTarget: null }))}
          />
        </View>
      )}
      <ComposerBar
        ref={inputRef}
        label={t(replyTarget ? 'comments.replyAs' : 'comments.commentAs', { name })}
        value={text}
        selection={caret.isControlled ? { start: caret.index, end: caret.index } : undefined}
        characterLimit={MAX_COMMENT_LENGTH}
        isSendDisabled={!canWrite}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) =>
          setCaret({ index: nativeEvent.selection.end, isControlled: false })
        }
        onSend={sendDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  replyBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.sm,
  },
  replyLabel: { flex: 1 },
});
