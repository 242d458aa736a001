import type { Commitment, Genre, Instrument, ProfileType, SkillLevel, Weekday } from './catalog';
import type { Coordinates } from './geo/coordinates';
import type { LocationPrecision } from './profileLocation';
import type { EpochMs } from './time';

/** Readable by every signed-in user, so it holds nothing that identifies the account. */
export type Profile = {
  id: string;
  type: ProfileType;
  name: string;
  handle: string;
  bio: string;
  avatarUrl: string | null;
  instruments: Instrument[];
  genres: Genre[];
  youtubeIds: string[];

  lat: number;
  lng: number;
  geohash: string;
  locationPrecision: LocationPrecision;
  city: string;
  region: string;
  countryCode: string;
  cityCenter: Coordinates;
  /** The owner's choice. `hidden` is the moderator's. */
  isMapVisible: boolean;

  // Musicians and bands only.
  level: SkillLevel | null;
  commitment: Commitment | null;
  availableDays: Weekday[];
  isSubstitute: boolean;

  // Businesses only. `address` also needs an exact location.
  address: string;
  openingHours: string;

  searchKeys: string[];
  nameTokens: string[];
  hidden: boolean;
  /** The start of a UTC day, so it reveals no time of day. */
  lastActiveAt: EpochMs;
  createdAt: EpochMs;
};

/** `profiles/{id}/private/details`, readable by the owner only. */
export type PrivateProfileDetails = { accountId: string; whatsapp: string | null };

export type ProfileSummary = Pick<Profile, 'id' | 'name' | 'handle' | 'type' | 'avatarUrl'>;

export function summarizeProfile(profile: ProfileSummary): ProfileSummary {
  const { id, name, handle, type, avatarUrl } = profile;
  return { id, name, handle, type, avatarUrl };
}
