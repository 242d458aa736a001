import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { summarizeProfile, type ProfileSummary } from '@domain/profile';
import { PERSISTED_QUERY_OPTIONS } from '@/hooks/queries/queryPersistence';
import { useProfile } from './profileQueries';

type SummariesById = Record<string, ProfileSummary | null>;

const PROFILE_SUMMARIES_KEY = ['chatProfiles'];

/**
 * Null for a deleted profile, undefined while unknown. `useProfile` is not persisted, so this stores
 * the last known name and avatar for the chats and notifications that show offline.
 */
export function usePersistedProfileSummary(profileId: string): ProfileSummary | null | undefined {
  const queryClient = useQueryClient();
  const profile = useProfile(profileId).data;
  const { data: persistedSummary } = useQuery({
    queryKey: PROFILE_SUMMARIES_KEY,
    queryFn: skipToken,
    select: (summaries: SummariesById) => summaries[profileId],
    ...PERSISTED_QUERY_OPTIONS,
  });

  useEffect(() => {
    if (profile === undefined) return;
    queryClient.setQueryData<SummariesById>(PROFILE_SUMMARIES_KEY, (summaries) => ({
      ...summaries,
      [profileId]: profile && summarizeProfile(profile),
    }));
  }, [queryClient, profileId, profile]);

  return profile === undefined ? persistedSummary : profile;
}
