import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Profile } from '@domain/profile';
import { cacheProfile } from './profileQueries';

/** Opens a profile that is already loaded, so its screen shows at once and needs no read. */
export function useOpenProfile(): (profile: Profile) => void {
  const queryClient = useQueryClient();
  return (profile) => {
    cacheProfile(queryClient, profile);
    router.navigate(`/profile/${profile.id}`);
  };
}
