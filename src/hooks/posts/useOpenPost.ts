import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Post } from '@domain/post';
import { cachePost } from './postCache';

/** Opens a listed post, which its screen then draws from the cache. */
export function useOpenPost(): (post: Post) => void {
  const queryClient = useQueryClient();
  return (post) => {
    cachePost(queryClient, post);
    router.navigate(`/post/${post.id}`);
  };
}
