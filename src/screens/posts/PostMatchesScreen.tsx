import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import MatchList from '@/components/postDetail/MatchList';
import PostLoader from '@/components/postDetail/PostLoader';

export default function PostMatchesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PostLoader postId={id} isAuthorOnly>
      {(post) => <MatchList post={post} />}
    </PostLoader>
  );
}
