import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Post } from '@domain/post';
import { useServices } from '@/contexts/ServicesContext';
import type { DataObserver, Unsubscribe } from '@/database/firestoreReads';
import { subscribeToPost } from '@/database/posts';
import { cachePost, cachePostRemoval } from '@/hooks/posts/postCache';
import { getPostQueryOptions } from '@/hooks/posts/postQueries';
import type { LoadState } from '@/hooks/queries/loadState';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';

/** Like `usePost`, but a listener updates the cached post while the screen is focused. */
export function useLivePost(postId: string): LoadState<Post | null> {
  const { firestore } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isProfileVisible = useIsProfileVisible();
  const { data } = useQuery({ ...getPostQueryOptions(firestore, postId), enabled: false });

  function subscribe(observer: DataObserver<Post | null>): Unsubscribe {
    return subscribeToPost(firestore, postId, {
      onError: observer.onError,
      onData(post) {
        if (post) cachePost(queryClient, post);
        else cachePostRemoval(queryClient, postId);
        observer.onData(post);
      },
    });
  }

  const { error, retry } = useLiveQuery({
    queryKey: ['livePost', postId],
    subscribe: isFocused ? subscribe : null,
  });
  const isBlocked = !!data && !isProfileVisible(data.profileId);
  return { data: isBlocked ? null : data, isLoading: data === undefined && !error, error, retry };
}
