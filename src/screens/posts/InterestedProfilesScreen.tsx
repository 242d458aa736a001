import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import InterestedProfileList from '@/components/postDetail/InterestedProfileList';
import PostLoader from '@/components/postDetail/PostLoader';

export default function InterestedProfilesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PostLoader postId={id} isAuthorOnly>
      {(post) => <InterestedProfileList post={post} />}
    </PostLoader>
  );
}
