import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import PostLoader from '@/components/postDetail/PostLoader';
import PostWithComments from '@/components/postDetail/PostWithComments';

export default function PostDetailScreen(): ReactElement {
  const { id, commentId } = useLocalSearchParams<{ id: string; commentId?: string }>();
  return (
    <PostLoader postId={id}>
      {(post) => <PostWithComments post={post} linkedCommentId={commentId} />}
    </PostLoader>
  );
}
