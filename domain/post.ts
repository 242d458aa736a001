import {
  isSeekingCategory,
  type Engagement,
  type Genre,
  type Instrument,
  type PostCategory,
  type PriceUnit,
} from './catalog';
import type { POST_DURATIONS_DAYS } from './limits';
import type { ProfileSummary } from './profile';
import type { LocationPrecision } from './profileLocation';
import type { Coordinates } from './geo/coordinates';
import type { EpochMs } from './time';

export type PostDurationDays = (typeof POST_DURATIONS_DAYS)[number];

export type Post = {
  id: string;
  profileId: string;
  /** A copy, refreshed when the profile changes, so a feed needs no profile reads. */
  author: ProfileSummary;
  category: PostCategory;
  title: string;
  body: string;
  photos: string[];
  /** A small version of `photos[0]`, for lists. */
  thumbnailUrl: string | null;
  youtubeIds: string[];
  /** In hundredths, for every currency. */
  price: number | null;
  currency: string;
  priceUnit: PriceUnit | null;
  discountPct: number | null;
  /** The date of a gig, or the date that a seeking post is for. */
  eventAt: EpochMs | null;
  /** The IANA time zone in which `eventAt` was entered and is displayed. */
  eventTimeZone: string | null;
  showWhatsapp: boolean;

  // Seeking posts only.
  instruments: Instrument[];
  genres: Genre[];
  engagement: Engagement | null;
  filledAt: EpochMs | null;

  // Copied from the profile at publication.
  lat: number;
  lng: number;
  geohash: string;
  geohashPrefixes: string[];
  locationPrecision: LocationPrecision;
  city: string;
  cityCenter: Coordinates;

  status: 'active' | 'expired' | 'hidden' | 'deleted';
  interestCount: number;
  commentCount: number;
  durationDays: PostDurationDays;
  expiresAt: EpochMs;
  createdAt: EpochMs;
  updatedAt: EpochMs;
};

export type Interest = {
  id: string;
  postId: string;
  profileId: string;
  /** Lets the rules admit the post's author without a look-up. */
  postProfileId: string;
  createdAt: EpochMs;
};

export function getInterestId(postId: string, profileId: string): string {
  return `${postId}_${profileId}`;
}

export function getPostMediaUrls({
  photos,
  thumbnailUrl,
}: Pick<Post, 'photos' | 'thumbnailUrl'>): string[] {
  return thumbnailUrl === null ? photos : [...photos, thumbnailUrl];
}

/** A gig requires a date, and a seeking post may have one. */
export function hasEventDate(category: PostCategory): boolean {
  return category === 'gig_event' || isSeekingCategory(category);
}

/** A new or changed date must be in the future. An edit may keep a date that has passed. */
export function isEventDateAllowed(
  eventAt: EpochMs | null,
  savedEventAt: EpochMs | null,
  now: EpochMs,
): boolean {
  return eventAt === null || eventAt === savedEventAt || eventAt > now;
}

export type PostState = Post['status'] | 'filled';

/** The state at `now`. The stored status lags behind `expiresAt` by up to one expiry job. */
export function getPostState(
  post: Pick<Post, 'status' | 'expiresAt' | 'filledAt'>,
  now: EpochMs,
): PostState {
  if (post.status === 'hidden' || post.status === 'deleted') return post.status;
  if (post.filledAt !== null) return 'filled';
  return now >= post.expiresAt ? 'expired' : post.status;
}
