import { z } from 'zod';
import { COMMITMENTS, GENRES, INSTRUMENTS, PROFILE_TYPES, SKILL_LEVELS } from '@domain/catalog';
import { EMPTY_PROFILE_FILTERS, type ProfileFilters } from '@domain/geo/profileFilters';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import type { LocalEntry } from '@/services/localStore';

const filtersEntry: LocalEntry<ProfileFilters> = {
  key: 'profileFilters',
  schema: z.object({
    types: z.array(z.enum(PROFILE_TYPES)),
    instruments: z.array(z.enum(INSTRUMENTS)),
    genres: z.array(z.enum(GENRES)),
    levels: z.array(z.enum(SKILL_LEVELS)),
    commitments: z.array(z.enum(COMMITMENTS)),
    isSubstitute: z.boolean(),
    isRecentlyActive: z.boolean(),
  }),
  defaultValue: EMPTY_PROFILE_FILTERS,
};

/** The filters that the map and its list share. */
export function useProfileFilters(): [ProfileFilters, (filters: ProfileFilters) => void] {
  return useLocalValue(filtersEntry);
}
