import { useTranslation } from 'react-i18next';
import { countActiveFilters, EMPTY_PROFILE_FILTERS } from '@domain/geo/profileFilters';
import { getWiderRadiusKm } from '@domain/geo/searchRadius';
import { RADIUS_KM } from '@domain/limits';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useProfileFilters } from './useProfileFilters';

type PromptAction = { label: string; onPress: () => void };
type EmptyAreaPrompt = { title: string; action: PromptAction; clearFiltersAction?: PromptAction };

/** The message and the next steps for a search without results. */
export function useEmptyAreaPrompt(openCitySearch: () => void): EmptyAreaPrompt {
  const { t } = useTranslation();
  const { radiusKm, setRadiusKm } = useSearchArea();
  const [filters, setFilters] = useProfileFilters();
  const clearFiltersAction =
    countActiveFilters(filters) > 0
      ? { label: t('map.empty.clearFilters'), onPress: () => setFilters(EMPTY_PROFILE_FILTERS) }
      : undefined;

  if (radiusKm === RADIUS_KM.max) {
    const action = { label: t('map.empty.tryAnotherCity'), onPress: openCitySearch };
    return { title: t('map.empty.widestTitle'), action, clearFiltersAction };
  }
  const widerRadiusKm = getWiderRadiusKm(radiusKm);
  const action = {
    label: t('map.empty.widenRadius', { radiusKm: widerRadiusKm }),
    onPress: () => setRadiusKm(widerRadiusKm),
  };
  return { title: t('map.empty.title'), action, clearFiltersAction };
}
