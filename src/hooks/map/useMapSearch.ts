import {
  keepPreviousData,
  onlineManager,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Circle } from '@domain/geo/distance';
import { runMapSearch, type MapSearch, type MapSearchResult } from '@domain/geo/mapSearch';
import { deriveCachedResult, MAP_CACHE_MAX_AGE_MS } from '@domain/geo/mapSearchCache';
import type { Profile } from '@domain/profile';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { fetchNearbyProfiles } from '@/database/nearbyProfiles';
import { reconnectToServer } from '@/database/serverConnection';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import { useProfileFilters } from './useProfileFilters';

const QUERY_KEY_PREFIX = 'mapSearch';

export type MapSearchState = {
  /** Undefined until this search has an answer. */
  result: MapSearchResult<Profile> | undefined;
  /** Without own and blocked profiles. While `isLoading`, those of the previous search. */
  profiles: Profile[];
  isLoading: boolean;
  isError: boolean;
  retry: () => void;
};

function readCachedResult(
  queryClient: QueryClient,
  search: MapSearch,
): MapSearchResult<Profile> | undefined {
  const isOnline = onlineManager.isOnline();
  const cachedResults = queryClient
    .getQueriesData<MapSearchResult<Profile>>({
      queryKey: [QUERY_KEY_PREFIX],
      predicate: ({ state }) => !isOnline || !state.isInvalidated,
    })
    .flatMap(([, result]) => result ?? []);
  const maxAgeMs = isOnline ? MAP_CACHE_MAX_AGE_MS : Infinity;
  return deriveCachedResult(cachedResults, search, { now: Date.now(), maxAgeMs });
}

/** Searches the shared area with the shared filters, while the screen is focused. */
export function useMapSearch(visibleArea?: Circle): MapSearchState {
  const { firestore } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { center, radiusKm } = useSearchArea();
  const [filters] = useProfileFilters();
  const ownProfileIds = useAccountData().account.profileIds;
  const isProfileVisible = useIsProfileVisible();

  const search: MapSearch = { area: { center, radiusKm }, filters, visibleArea };
  const { data, isPending, isPlaceholderData, isLoadingError, refetch } = useQuery({
    queryKey: [QUERY_KEY_PREFIX, search],
    queryFn: () =>
      readCachedResult(queryClient, search) ??
      runMapSearch<Profile>(
        search,
        (options) => fetchNearbyProfiles(firestore, options),
        Date.now(),
      ),
    initialData: () => readCachedResult(queryClient, search),
    placeholderData: keepPreviousData,
    enabled: isFocused,
    // readCachedResult decides whether a refetch reads, from the age of the underlying data.
    staleTime: 0,
  });
  const items = data?.items;

  return {
    result: isPlaceholderData ? undefined : data,
    profiles: items?.filter(({ id }) => isProfileVisible(id) && !ownProfileIds.includes(id)) ?? [],
    isLoading: isPending || isPlaceholderData,
    isError: isLoadingError,
    async retry() {
      if (!onlineManager.isOnline()) await reconnectToServer(firestore);
      await refetch();
    },
  };
}
