import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@domain/post';
import DetailPageSkeleton from '@/components/skeletons/DetailPageSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useLivePost } from '@/hooks/postDetail/useLivePost';
import { useErrorMessage } from '@/i18n/errorMessages';

type Props = {
  postId: string;
  /** Any other profile than the post's author sees "not found". */
  isAuthorOnly?: boolean;
  children: (post: Post) => ReactElement;
};

/** The loading, error and not-found states of every screen under /post/[id]. */
export default function PostLoader({
  postId,
  isAuthorOnly = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const activeProfileId = useActiveProfile().id;
  const { data: post, isLoading, error, retry } = useLivePost(postId);
  if (post && (!isAuthorOnly || post.profileId === activeProfileId)) return children(post);

  return (
    <ScrollScreen headerVariant="compact">
      {isLoading && <DetailPageSkeleton />}
      {post === undefined && !isLoading && (
        <ErrorView message={getErrorMessage(error)} onRetry={retry} />
      )}
      {post !== undefined && (
        <EmptyView
          icon="feed"
          title={t('posts.notFoundTitle')}
          message={t('posts.notFoundMessage')}
          action={{ label: t('posts.openFeed'), onPress: openFeed }}
        />
      )}
    </ScrollScreen>
  );
}

function openFeed(): void {
  router.dismissTo('/feed');
}
