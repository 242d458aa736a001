import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Profile } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import { getProfileQueryOptions } from './profileQueries';

/** Unlike useProfile it ignores blocks, for the blocked list and for the moderators' records. */
export function useUnfilteredProfile(profileId: string): UseQueryResult<Profile | null> {
  const { firestore } = useServices();
  return useQuery(getProfileQueryOptions(firestore, profileId));
}
