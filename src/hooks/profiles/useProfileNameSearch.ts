import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getNameQueryToken, matchesNameQuery } from '@domain/nameSearch';
import type { Profile } from '@domain/profile';
import { useServices } from '@/contexts/ServicesContext';
import { fetchProfilesByName } from '@/database/profileNameSearch';
import type { LoadState } from '@/hooks/queries/loadState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/**
 * Unblocked profiles anywhere whose name or handle matches `searchText`. The request waits for a
 * pause in typing. While `isLoading`, `data` holds the previous results that still match.
 */
export function useProfileNameSearch(searchText: string): LoadState<Profile[]> {
  const { firestore } = useServices();
  const isProfileVisible = useIsProfileVisible();
  const currentText = searchText.trim().toLowerCase();
  const debouncedText = useDebouncedValue(currentText);
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ['profileNameSearch', debouncedText],
    queryFn: () => fetchProfilesByName(firestore, debouncedText),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
  });
  const hasSearchTerm = getNameQueryToken(currentText) !== null;
  return {
    data: data?.filter(
      (profile) => isProfileVisible(profile.id) && matchesNameQuery(profile, currentText),
    ),
    isLoading: hasSearchTerm && (isFetching || currentText !== debouncedText),
    error,
    retry: refetch,
  };
}
