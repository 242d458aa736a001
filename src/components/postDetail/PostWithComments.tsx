import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import {
  getThreadId,
  type CommentListRow,
  type UnsentComment,
  type VisibleComment,
} from '@domain/commentRows';
import type { Post } from '@domain/post';
import type { ProfileSummary } from '@domain/profile';
import CommentComposer from '@/components/comments/CommentComposer';
import CommentRow from '@/components/comments/CommentRow';
import RemovedCommentRow from '@/components/comments/RemovedCommentRow';
import UnsentCommentRow from '@/components/comments/UnsentCommentRow';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ListScreen from '@/components/ui/ListScreen';
import SectionLabel from '@/components/ui/SectionLabel';
import { showToast } from '@/components/ui/toast';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useUpdateCommentDraft } from '@/hooks/comments/commentDrafts';
import { useCommentList } from '@/hooks/comments/useCommentList';
import { useScrollToRow } from '@/hooks/comments/useScrollToRow';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { spacing } from '@/theme/spacing';
import PhotoCarousel from './PhotoCarousel';
import PostContent from './PostContent';
import PostHeaderButtons from './PostHeaderButtons';

type Props = { post: Post; linkedCommentId?: string };

export default function PostWithComments({ post, linkedCommentId }: Props): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const isProfileHidden = useActiveProfile().hidden;
  const listRef = useRef<LegendListRef>(null);
  const inputRef = useRef<TextInput>(null);
  const updateDraft = useUpdateCommentDraft(post.id);
  const { list, commentCount, commenterIds, isLinkedCommentMissing } = useCommentList(
    post,
    linkedCommentId,
  );
  const scrollToRow = useScrollToRow(listRef, list.items, linkedCommentId);
  const hasPhotos = post.photos.length > 0;
  const canComment = !isSuspended && !isProfileHidden && post.status !== 'hidden';

  useEffect(() => {
    if (isLinkedCommentMissing) showToast(t('errors.COMMENT_NOT_FOUND'));
  }, [isLinkedCommentMissing, t]);

  function startReply(comment: VisibleComment, author: ProfileSummary): void {
    // Replies have one level, so only a mention shows which reply is being answered.
    const initialText = comment.parentId === null ? '' : `@${author.handle} `;
    updateDraft(({ text }) => ({
      text: text || initialText,
      replyTarget: {
        commentId: comment.id,
        threadId: getThreadId(comment),
        authorName: author.name,
      },
    }));
    inputRef.current?.focus();
  }

  function editUnsentComment({ text, replyTarget }: UnsentComment): void {
    updateDraft((draft) => ({ text: `${text}\n${draft.text}`.trim(), replyTarget }));
    inputRef.current?.focus();
  }

  function renderRow(row: CommentListRow): ReactElement {
    switch (row.type) {
      case 'comment':
        return (
          <CommentRow
            comment={row.comment}
            isHighlighted={row.id === linkedCommentId}
            onReply={canComment ? startReply : null}
          />
        );
      case 'unsent':
        return <UnsentCommentRow comment={row.comment} onEdit={editUnsentComment} />;
      case 'removed':
        return <RemovedCommentRow status={row.status} />;
      case 'nextPage':
        return (
          <Button
            isCompact
            variant="secondary"
            label={t('comments.showMore')}
            isLoading={list.isLoadingNextPage}
            onPress={() => list.onLoadNextPage?.()}
            style={styles.nextPageButton}
          />
        );
    }
  }

  return (
    <ListScreen
      headerVariant="compact"
      title={hasPhotos ? post.title : t('posts.title')}
      headerActions={<PostHeaderButtons post={post} />}
      hero={
        hasPhotos && (
          <PhotoCarousel
            key={post.photos.join()}
            postId={post.id}
            photos={post.photos}
            thumbnailUrl={post.thumbnailUrl}
          />
        )
      }
      listRef={listRef}
      // The 'nextPage' row has the spinner.
      list={{
        ...list,
        isLoadingNextPage: false,
        hasNextPage: list.hasNextPage && !list.isLoadingNextPage,
      }}
      renderItem={renderRow}
      getItemKey={(row) => row.id}
      estimatedItemSize={96}
      listHeader={
        <>
          <PostContent post={post} />
          <SectionLabel
            label={
              commentCount > 0 ? t('comments.count', { count: commentCount }) : t('comments.title')
            }
            style={styles.commentsLabel}
          />
        </>
      }
      skeleton={<ProfileRowsSkeleton rowCount={2} />}
      emptyView={
        <AppText variant="subhead" color="onSurfaceVariant">
          {canComment ? t('comments.empty') : t('comments.emptyClosed')}
        </AppText>
      }
      footer={
        canComment && (
          <CommentComposer
            post={post}
            commenterIds={commenterIds}
            inputRef={inputRef}
            onSend={scrollToRow}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  commentsLabel: { marginTop: spacing.lg },
  nextPageButton: { marginBottom: spacing.xl },
});
