import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { summarizeProfile, type ProfileSummary } from '@domain/profile';
import { useProfile } from '@/hooks/profiles/profileQueries';
import { PERSISTED_QUERY_OPTIONS } from '@/hooks/queries/queryPersistence';

type SummariesById = Record<string, ProfileSummary | null>;

const CHAT_PROFILES_KEY = ['chatProfiles'];

/**
 * The other party of a chat: null when deleted, undefined while unknown. Profile look-ups are not
 * persisted, so this keeps the last known name and avatar for the next start and for offline use.
 */
export function useChatProfile(profileId: string): ProfileSummary | null | undefined {
  const queryClient = useQueryClient();
  const profile = useProfile(profileId).data;
  const { data: persistedSummary } = useQuery({
    queryKey: CHAT_PROFILES_KEY,
    queryFn: skipToken,
    select: (summaries: SummariesById) => summaries[profileId],
    ...PERSISTED_QUERY_OPTIONS,
  });

  useEffect(() => {
    if (profile === undefined) return;
    queryClient.setQueryData<SummariesById>(CHAT_PROFILES_KEY, (summaries) => ({
      ...summaries,
      [profileId]: profile && summarizeProfile(profile),
    }));
  }, [queryClient, profileId, profile]);

  return profile === undefined ? persistedSummary : profile;
}
