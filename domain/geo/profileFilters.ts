import {
  PROFILE_TYPES,
  type Commitment,
  type Genre,
  type Instrument,
  type ProfileType,
  type SkillLevel,
} from '../catalog';
import { getMaxDisjunctionCount } from '../queryLimits';
import {
  buildCommitmentKeys,
  buildGenreKeys,
  buildInstrumentKeys,
  buildPairKeys,
  buildSubstituteKeys,
  SUBSTITUTE_KEY,
} from '../searchKeys';
import { DAY_MS, type EpochMs } from '../time';

const RECENT_ACTIVITY_WINDOW_MS = 30 * DAY_MS;

/** Every map query filters on `hidden`, `isMapVisible` and the two geohash bounds. */
const FIXED_FILTER_COUNT = 4;

/** An empty array or `false` means that the filter is off. */
export type ProfileFilters = {
  types: ProfileType[];
  instruments: Instrument[];
  genres: Genre[];
  levels: SkillLevel[];
  commitments: Commitment[];
  isSubstitute: boolean;
  isRecentlyActive: boolean;
};

export const EMPTY_PROFILE_FILTERS: ProfileFilters = {
  types: [],
  instruments: [],
  genres: [],
  levels: [],
  commitments: [],
  isSubstitute: false,
  isRecentlyActive: false,
};

export type FilterableProfile = {
  type: ProfileType;
  instruments: readonly Instrument[];
  genres: readonly Genre[];
  level: SkillLevel | null;
  commitment: Commitment | null;
  isSubstitute: boolean;
  lastActiveAt: EpochMs;
};

/** Values for `type in`, `level in` and `searchKeys array-contains-any`. Empty means no filter. */
export type IndexedFilters = { types: ProfileType[]; levels: SkillLevel[]; searchKeys: string[] };

/** The number of filters that are on, however many values each has. */
export function countActiveFilters(filters: ProfileFilters): number {
  return Object.values(filters).filter((value) => (Array.isArray(value) ? value.length > 0 : value))
    .length;
}

function matchesSelection<T>(selection: T[], values: readonly (T | null)[]): boolean {
  return selection.length === 0 || selection.some((selected) => values.includes(selected));
}

/** A profile must pass every filter, and passes a filter with any one of its values. */
export function matchesProfileFilters(
  profile: FilterableProfile,
  filters: ProfileFilters,
  now: EpochMs,
): boolean {
  return (
    matchesSelection(filters.types, [profile.type]) &&
    matchesSelection(filters.instruments, profile.instruments) &&
    matchesSelection(filters.genres, profile.genres) &&
    matchesSelection(filters.levels, [profile.level]) &&
    matchesSelection(filters.commitments, [profile.commitment]) &&
    (!filters.isSubstitute || profile.isSubstitute) &&
    (!filters.isRecentlyActive || now - profile.lastActiveAt <= RECENT_ACTIVITY_WINDOW_MS)
  );
}

function fitsOneQuery(plan: IndexedFilters): boolean {
  const valueLists = Object.values(plan).filter((values) => values.length > 0);
  const disjunctionCount = valueLists.reduce((product, values) => product * values.length, 1);
  return disjunctionCount <= getMaxDisjunctionCount(FIXED_FILTER_COUNT + valueLists.length);
}

/** Key lists of which every matching profile has at least one key, the most selective first. */
function listSearchKeyOptions(filters: ProfileFilters): string[][] {
  const singleValueOptions = [
    buildInstrumentKeys(filters.instruments),
    buildGenreKeys(filters.genres),
  ].sort((first, second) => first.length - second.length);
  const musicOptions = [buildPairKeys(filters.instruments, filters.genres), ...singleValueOptions];
  const options = filters.isSubstitute
    ? [...musicOptions.map(buildSubstituteKeys), [SUBSTITUTE_KEY]]
    : [...musicOptions, buildCommitmentKeys(filters.commitments)];
  return options.filter((keys) => keys.length > 0);
}

/**
 * The part of `filters` that fits one Firestore query. The query returns a superset of the matching
 * profiles, so the caller still applies `matchesProfileFilters`.
 */
export function planIndexedFilters(filters: ProfileFilters): IndexedFilters {
  const searchKeys = listSearchKeyOptions(filters).find((keys) =>
    fitsOneQuery({ types: [], levels: [], searchKeys: keys }),
  );
  const plan: IndexedFilters = { types: [], levels: [], searchKeys: searchKeys ?? [] };
  const { types, levels } = filters;
  if (types.length < PROFILE_TYPES.length && fitsOneQuery({ ...plan, types })) plan.types = types;
  if (fitsOneQuery({ ...plan, levels })) plan.levels = levels;
  return plan;
}
