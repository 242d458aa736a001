import {
  queryOptions,
  skipToken,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Profile } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { fetchProfile } from '@/database/profiles';
import type { LoadState } from '@/hooks/queries/loadState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import type { Services } from '@/services/services';

const DELETED_PROFILE_IDS_KEY = ['deletedProfileIds'];

function getProfileQueryKey(profileId: string): readonly unknown[] {
  return ['profile', profileId];
}

export function getProfileQueryOptions(
  firestore: Services['firestore'],
  profileId: string,
): UseQueryOptions<Profile | null> {
  return queryOptions({
    queryKey: getProfileQueryKey(profileId),
    queryFn: () => fetchProfile(firestore, profileId),
  });
}

/** Call before opening a profile that another query has loaded, so that its screen needs no read. */
export function cacheProfile(queryClient: QueryClient, profile: Profile): void {
  queryClient.setQueryData(getProfileQueryKey(profile.id), profile);
}

export function cacheProfileRemoval(queryClient: QueryClient, profileId: string): void {
  queryClient.setQueryData(getProfileQueryKey(profileId), null);
  queryClient.setQueryData<string[]>(DELETED_PROFILE_IDS_KEY, (ids = []) => [...ids, profileId]);
}

/** The profiles that this device has deleted. Their posts exist until the erasure job has run. */
export function useDeletedProfileIds(): string[] {
  return useQuery<string[]>({ queryKey: DELETED_PROFILE_IDS_KEY, queryFn: skipToken }).data ?? [];
}

/** `data` is null for a deleted, hidden or blocked profile. Look-ups are batched and cached. */
export function useProfile(profileId: string): LoadState<Profile | null> {
  const { firestore } = useServices();
  const isVisible = useIsProfileVisible()(profileId);
  const ownProfile = useAccountData().profiles.find(({ id }) => id === profileId);
  const { data, isLoading, error, refetch } = useQuery({
    ...getProfileQueryOptions(firestore, profileId),
    enabled: isVisible && !ownProfile,
  });
  return { data: isVisible ? (ownProfile ?? data) : null, isLoading, error, retry: refetch };
}
