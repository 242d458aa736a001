import { useQueries } from '@tanstack/react-query';
import { matchesNameQuery } from '@domain/nameSearch';
import type { ProfileSummary } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useProfileNameSearch } from '@/hooks/profiles/useProfileNameSearch';
import { getProfileQueryOptions } from '@/hooks/profiles/profileQueries';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';

const MAX_SUGGESTIONS = 8;

/**
 * The post's author and commenters match at once and without a read. Everyone else follows from the
 * name search. `query` is null while no mention is being typed.
 */
export function useMentionSuggestions(
  query: string | null,
  postAuthor: ProfileSummary,
  commenterIds: readonly string[],
): ProfileSummary[] {
  const { firestore } = useServices();
  const activeProfileId = useActiveProfile().id;
  const isProfileVisible = useIsProfileVisible();
  const searchResults = useProfileNameSearch(query ?? '').data ?? [];
  // The comment rows load these profiles.
  const commenters = useQueries({
    queries: commenterIds.map((id) => ({
      ...getProfileQueryOptions(firestore, id),
      enabled: false,
    })),
  }).flatMap(({ data }) => data ?? []);
  if (query === null) return [];

  const matches = [postAuthor, ...commenters, ...searchResults]
    .filter(({ id }) => id !== activeProfileId && isProfileVisible(id))
    .filter((profile) => profile.handle.startsWith(query) || matchesNameQuery(profile, query));
  const matchesById = new Map(matches.map((profile) => [profile.id, profile]));
  return [...matchesById.values()].slice(0, MAX_SUGGESTIONS);
}
