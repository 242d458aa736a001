import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS_KM } from '@domain/limits';
import { getMatchFilters } from '@domain/matching';
import type { Post } from '@domain/post';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import Button from '@/components/ui/Button';
import EmptyView from '@/components/ui/EmptyView';
import ListScreen from '@/components/ui/ListScreen';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useMatchReason } from '@/hooks/postDetail/useMatchReason';
import { usePostMatches } from '@/hooks/postDetail/usePostMatches';
import ContactRow from './ContactRow';

export default function MatchList({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const getMatchReason = useMatchReason();
  const [radiusKm, setRadiusKm] = useState(useSearchArea().radiusKm);
  const { list, showMore, isLoadingMore } = usePostMatches(post, radiusKm);

  const editAction = {
    label: t('posts.matches.editPost'),
    onPress: () => router.navigate(`/compose?postId=${post.id}`),
  };
  const widenAction = {
    label: t('posts.matches.widen', { radiusKm: RADIUS_KM.max }),
    onPress: () => setRadiusKm(RADIUS_KM.max),
  };
  const emptyView = getMatchFilters(post) ? (
    <EmptyView
      icon="radius"
      title={t('posts.matches.emptyTitle')}
      message={t('posts.matches.emptyMessage', { radiusKm })}
      action={radiusKm < RADIUS_KM.max ? widenAction : editAction}
    />
  ) : (
    <EmptyView
      icon="music"
      title={t('posts.matches.noCriteriaTitle')}
      message={t('posts.matches.noCriteriaMessage')}
      action={editAction}
    />
  );

  return (
    <ListScreen
      title={t('posts.matches.title')}
      subtitle={t('posts.matches.summary', { title: post.title, radiusKm })}
      list={list}
      getItemKey={({ profile }) => profile.id}
      renderItem={(item) => (
        <ContactRow profile={item.profile} subtitle={getMatchReason(item)} postId={post.id} />
      )}
      skeleton={<ProfileRowsSkeleton />}
      emptyView={emptyView}
      listFooter={
        showMore && (
          <Button
            variant="text"
            label={t('posts.matches.showMore')}
            isLoading={isLoadingMore}
            onPress={showMore}
          />
        )
      }
    />
  );
}
