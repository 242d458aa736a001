import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { CityIndex } from '@domain/cityIndex';
import { useServices } from '@/contexts/ServicesContext';
import { loadCityIndex } from '@/services/cityList';

function useCityIndexOptions(): UseQueryOptions<CityIndex> {
  const { readTextFile } = useServices();
  return {
    queryKey: ['cityIndex'],
    queryFn: () => loadCityIndex(readTextFile),
    staleTime: Infinity,
  };
}

/** Loads the bundled list on first use. Undefined until then. */
export function useCityIndex(isNeeded = true): CityIndex | undefined {
  return useQuery({ ...useCityIndexOptions(), enabled: isNeeded }).data;
}

export function useLoadCityIndex(): () => Promise<CityIndex> {
  const queryClient = useQueryClient();
  const options = useCityIndexOptions();
  return () => queryClient.fetchQuery(options);
}
