import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@domain/post';
import ActionMenuSheet, { type MenuAction } from '@/components/ui/ActionMenuSheet';
import IconButton from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useDeletePost } from '@/hooks/postDetail/postMutations';
import { useSafetyActions } from '@/hooks/safety/useSafetyActions';
import { useIsOwnProfile } from '@/hooks/session/useIsOwnProfile';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useShareLink } from '@/hooks/useShareLink';
import { navigateBack } from '@/utils/navigation';

export default function PostHeaderButtons({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  const confirmAction = useConfirmation();
  const deletion = useDeletePost(post);
  const { buildReportAction, buildBlockAction } = useSafetyActions();
  const isOwnPost = useIsOwnProfile(post.profileId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const deleteAction: MenuAction = {
    label: t('posts.delete.action'),
    icon: 'delete',
    isDestructive: true,
    isDisabled: !isOnline,
    onPress: () =>
      confirmAction({
        title: t('posts.delete.title'),
        message: t('posts.delete.message'),
        actionLabel: t('common.delete'),
        onConfirm() {
          deletion.mutate();
          navigateBack();
        },
      }),
  };
  const actions = isOwnPost
    ? [deleteAction]
    : [buildReportAction({ type: 'post', id: post.id }), buildBlockAction(post.author)];

  return (
    <>
      {post.status !== 'hidden' && (
        <IconButton
          icon="share"
          label={t('common.share')}
          onPress={() => shareLink('post', post.id, post.title)}
        />
      )}
      <IconButton
        icon="more"
        label={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={actions}
      />
    </>
  );
}
