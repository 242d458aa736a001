import {
  POST_CATEGORIES,
  type Genre,
  type Instrument,
  type PostCategory,
  type ProfileType,
} from './catalog';
import { calculateDistanceKm } from './geo/distance';
import { EMPTY_PROFILE_FILTERS, type ProfileFilters } from './geo/profileFilters';
import type { Post } from './post';
import type { Profile } from './profile';
import { createZonedDateTimeFormat } from './zonedDateTimeFormat';

/** Why a profile fits a seeking post. `instruments` and `genres` are those that both list. */
export type ProfileMatch = {
  instruments: Instrument[];
  genres: Genre[];
  distanceKm: number;
  isAvailableAsSubstitute: boolean;
  isFreeOnEventDay: boolean;
};

const TARGET_TYPES_BY_CATEGORY: Partial<Record<PostCategory, ProfileType>> = {
  seeking_musician: 'musician',
  seeking_band: 'band',
};

/** The category of the posts that seek a profile of `type`. Null for a business. */
export function getSeekingCategory(type: ProfileType): PostCategory | null {
  return POST_CATEGORIES.find((category) => TARGET_TYPES_BY_CATEGORY[category] === type) ?? null;
}

/** What `post` asks of a profile. Null unless it is a seeking post with something to match on. */
export function getMatchFilters(post: Post): ProfileFilters | null {
  const type = TARGET_TYPES_BY_CATEGORY[post.category];
  // A 'seeking_band' post lists what its author plays, which the band does not have to list.
  const instruments = type === 'musician' ? post.instruments : [];
  if (!type || instruments.length + post.genres.length === 0) return null;
  return { ...EMPTY_PROFILE_FILTERS, types: [type], instruments, genres: post.genres };
}

function isAvailableOnEventDay({ availableDays }: Profile, post: Post): boolean {
  if (post.eventAt === null || availableDays.length === 0) return false;
  const timeZone = post.eventTimeZone ?? undefined;
  const weekdayFormat = createZonedDateTimeFormat('en-US', { weekday: 'short' }, timeZone);
  const weekday = weekdayFormat.format(post.eventAt);
  return availableDays.some((day) => day === weekday.toLowerCase());
}

/**
 * A profile matches when it has the post's target type and one value from each list in the post's
 * filters. The caller's query decides the radius and leaves out profiles that are not on the map.
 */
export function matchProfileToPost(profile: Profile, post: Post): ProfileMatch | null {
  const filters = getMatchFilters(post);
  if (!filters?.types.includes(profile.type) || profile.id === post.profileId) return null;

  const instruments = filters.instruments.filter((value) => profile.instruments.includes(value));
  const genres = filters.genres.filter((value) => profile.genres.includes(value));
  if (filters.instruments.length > 0 && instruments.length === 0) return null;
  if (filters.genres.length > 0 && genres.length === 0) return null;

  return {
    instruments,
    genres,
    distanceKm: calculateDistanceKm(post, profile),
    isAvailableAsSubstitute: profile.isSubstitute && post.engagement !== 'permanent',
    isFreeOnEventDay: isAvailableOnEventDay(profile, post),
  };
}

function getAvailabilityScore(match: ProfileMatch): number {
  return Number(match.isAvailableAsSubstitute) + Number(match.isFreeOnEventDay);
}

/** Sorts the most available first, then the nearest. */
export function compareMatches(first: ProfileMatch, second: ProfileMatch): number {
  return (
    getAvailabilityScore(second) - getAvailabilityScore(first) ||
    first.distanceKm - second.distanceKm
  );
}
