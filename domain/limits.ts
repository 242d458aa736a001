import { DAY_MS, HOUR_MS } from './time';

export const MAX_PROFILES_PER_ACCOUNT = 5;

// Lengths are in UTF-16 code units, as String.length counts them.
export const NAME_LENGTH = { min: 2, max: 40 } as const;
export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const MAX_BIO_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 160;
export const MAX_OPENING_HOURS_LENGTH = 200;
export const MAX_POST_TITLE_LENGTH = 80;
export const MAX_POST_BODY_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const MAX_POST_PHOTOS = 9;
export const MAX_VIDEOS = 3;
export const MAX_PRICE_CENTS = 99_999_999_999;
export const DISCOUNT_PCT = { min: 1, max: 90 } as const;
export const POST_DURATIONS_DAYS = [7, 15, 30] as const;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** `maxSizePx` bounds an image's longer side. */
export const IMAGE_VARIANTS = {
  photo: { maxSizePx: 1600, jpegQuality: 0.8 },
  // About 70 kB for a detailed photograph, so the 20 of a feed page stay under 1.5 MB.
  thumbnail: { maxSizePx: 800, jpegQuality: 0.6 },
  avatar: { maxSizePx: 480, jpegQuality: 0.8 },
} as const;

export const RADIUS_KM = { min: 5, max: 100, default: 25 } as const;
export const MAX_MAP_MARKERS = 300;
/** A map search that filters in code stops here and reports its result as truncated. */
export const MAP_READ_BUDGET = 1500;
export const FEED_PAGE_SIZE = 20;
/** One feed load stops here and offers "Load older posts". */
export const FEED_READ_BUDGET = 200;
/** Firestore's limit on `in` and `array-contains-any` values, multiplied across a query. */
export const MAX_QUERY_DISJUNCTIONS = 30;

export const MAX_NEARBY_NOTIFICATIONS_PER_DAY = 10;

export type RateLimit = { maxCount: number; windowMs: number };

/** Rolling windows per profile. An account's total is MAX_PROFILES_PER_ACCOUNT times each. */
export const PROFILE_RATE_LIMITS = {
  post: { maxCount: 20, windowMs: DAY_MS },
  comment: { maxCount: 60, windowMs: HOUR_MS },
  message: { maxCount: 120, windowMs: HOUR_MS },
  // Abuse limits, far above normal use.
  whatsAppLookup: { maxCount: 100, windowMs: DAY_MS },
  connectionRequest: { maxCount: 200, windowMs: DAY_MS },
  report: { maxCount: 100, windowMs: DAY_MS },
} as const satisfies Record<string, RateLimit>;
