import { findBlockedTerm } from './blockedTerms';
import { AppError } from './errors';
import type { Profile } from './profile';
import { resolvePublicLocation } from './profileLocation';
import type { ProfileFormValues } from './profileSchema';
import { buildYouTubeUrl } from './youtube';

export type ProfileFieldName = keyof ProfileFormValues;

const FILTERED_TEXT_FIELDS = ['name', 'handle', 'bio', 'address', 'openingHours'] as const;

/** `type` and `location` have no default: the user must choose them. */
export const NEW_PROFILE_VALUES: Omit<ProfileFormValues, 'type' | 'location'> = {
  name: '',
  handle: '',
  bio: '',
  avatarUrl: null,
  isMapVisible: true,
  instruments: [],
  genres: [],
  youtubeLinks: [],
  whatsapp: '',
  level: null,
  commitment: null,
  availableDays: [],
  isSubstitute: false,
  address: '',
  openingHours: '',
};

export function convertProfileToFormValues(
  profile: Profile,
  whatsapp: string | null,
): ProfileFormValues {
  const { lat, lng, city, region, countryCode, cityCenter } = profile;
  return {
    type: profile.type,
    name: profile.name,
    handle: profile.handle,
    bio: profile.bio,
    avatarUrl: profile.avatarUrl,
    location: {
      precision: profile.locationPrecision,
      point: profile.locationPrecision === 'city' ? cityCenter : { lat, lng },
      city: { name: city, region, countryCode, ...cityCenter },
    },
    isMapVisible: profile.isMapVisible,
    instruments: profile.instruments,
    genres: profile.genres,
    youtubeLinks: profile.youtubeIds.map(buildYouTubeUrl),
    whatsapp: whatsapp ?? '',
    level: profile.level,
    commitment: profile.commitment,
    availableDays: profile.availableDays,
    isSubstitute: profile.isSubstitute,
    address: profile.address,
    openingHours: profile.openingHours,
  };
}

/**
 * Replaces the chosen point with the one that others will see, so a GPS fix leaves the device only
 * for a business that chose its exact location. The server derives the same point from the result.
 */
export function reduceLocationPrecision(
  profileId: string,
  values: ProfileFormValues,
): ProfileFormValues {
  const { point, precision } = resolvePublicLocation(profileId, values);
  return { ...values, location: { ...values.location, point, precision } };
}

/** The field that made the server refuse `values`, or null when `error` is not about one field. */
export function findRefusedProfileField(
  error: unknown,
  values: ProfileFormValues,
): ProfileFieldName | null {
  if (!(error instanceof AppError)) return null;
  const { code, term } = error.details;
  if (code === 'HANDLE_TAKEN') return 'handle';
  if (code.startsWith('PHOTO_')) return 'avatarUrl';
  if (term === undefined) return null;
  return FILTERED_TEXT_FIELDS.find((name) => findBlockedTerm(values[name], [term])) ?? null;
}
