import type { Weekday } from '@domain/catalog';
import type { Coordinates } from '@domain/geo/coordinates';
import type { Report, ReportDecision } from '@domain/moderation';
import type { PostFormValues } from '@domain/postSchema';
import type { ProfileFormValues } from '@domain/profileSchema';
import type { TestLoginName } from '../../testLogins';

// Records refer to a profile by its handle, and to a post, comment or message by its slug.
// `ageMs` is the time from an action to the start of seeding.

export type SeedProfile = Pick<ProfileFormValues, 'type' | 'name' | 'handle' | 'bio'> &
  Partial<Omit<ProfileFormValues, 'avatarUrl' | 'location' | 'youtubeLinks'>> & {
    /** Without it, the profile has an account of its own that nobody can sign in to. */
    login?: TestLoginName;
    /** A file name in images/avatars/, without its extension. */
    avatar?: string;
    /** Shown exactly when the profile has an `address`. */
    point: Coordinates;
    videoCount?: number;
    /** Omitted for a profile that is active today, as every profile that posts is. */
    inactiveDays?: number;
  };

/** The first future `hour` in São Paulo that is at least `minDaysAhead` away and on `weekday`. */
export type SeedEventDate = { minDaysAhead: number; weekday?: Weekday; hour: number };

export type SeedPost = Pick<PostFormValues, 'category' | 'title' | 'body'> &
  Partial<Omit<PostFormValues, 'eventAt' | 'eventTimeZone' | 'youtubeLinks'>> & {
    slug: string;
    author: string;
    ageMs: number;
    /** File names in images/photos/, without their extension. */
    photos?: string[];
    videoCount?: number;
    eventDate?: SeedEventDate;
    filledAgeMs?: number;
    /** Off by default, because each fan-out writes to over 100 profiles. */
    notifiesNearbyProfiles?: boolean;
  };

export type SeedComment = {
  slug: string;
  post: string;
  author: string;
  ageMs: number;
  text: string;
  /** The slug of a comment that is listed earlier. */
  replyTo?: string;
};

export type SeedConnection = { from: string; to: string; ageMs: number; isPending?: boolean };

type SeedMessage = { slug?: string; sender: string; ageMs: number; text: string };

export type SeedConversation = {
  handles: [string, string];
  originPost?: string;
  /** Oldest first. */
  messages: SeedMessage[];
  /** Leaves the last sender's final run of messages unread. */
  isUnread?: boolean;
};

export type SeedReport = {
  reporter: string;
  /** `key` is a handle or a slug. */
  target:
    | { type: 'post' | 'comment' | 'profile'; key: string }
    | { type: 'message'; key: string; sender: string };
  reason: Report['reason'];
  note: string;
  ageMs: number;
  /** Without it, the report stays open. */
  decision?: ReportDecision;
};
