import { splitIntoChunks } from '../arrays';
import type { PostCategory } from '../catalog';
import { coverCircleWithPrefixes } from '../geo/cellCover';
import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceKm } from '../geo/distance';
import { getPostState, type Post } from '../post';
import { getMaxDisjunctionCount } from '../queryLimits';
import type { EpochMs } from '../time';
import { NEWEST_FIRST, SOONEST_FIRST, type FeedOrder } from './feedOrder';
import { readFeedPage, type FeedCursor, type FeedPage, type FeedSource } from './feedPage';

/** Every query filters on its scope and on `status`. */
const BASE_FILTER_COUNT = 2;

/** The fields that decide whether a feed lists a post, and in which position. */
export type FeedPost = Coordinates &
  Pick<Post, 'id' | 'profileId' | 'category' | 'engagement' | 'status'> &
  Pick<Post, 'createdAt' | 'eventAt' | 'expiresAt' | 'filledAt'>;

export type FeedScope =
  | { kind: 'area'; center: Coordinates; radiusKm: number }
  | { kind: 'authors'; profileIds: string[] };

/** A null `category` lists every category. */
export type PostFeed = { scope: FeedScope; category: PostCategory | null };

/** One Firestore query on posts, as data, so that the benchmark can answer it from memory. */
export type PostQuery = {
  scopeField: 'geohashPrefixes' | 'profileId';
  scopeValues: string[];
  status: Post['status'];
  category: PostCategory | null;
  /** Selects later events, soonest first. Null orders by `createdAt`, newest first. */
  eventsAfter: EpochMs | null;
};

/** The date of a permanent vacancy is when it starts, so that post outlives its date. */
function isEventPast({ eventAt, engagement }: FeedPost, now: EpochMs): boolean {
  return eventAt !== null && eventAt <= now && engagement !== 'permanent';
}

export function isPostCurrent(post: FeedPost, now: EpochMs): boolean {
  return getPostState(post, now) === 'active' && !isEventPast(post, now);
}

export type InactiveReason = 'hidden' | 'filled' | 'past' | 'expired';

/** Why no feed lists the post. 'past' overrides 'expired', because Renew alone would not list it. */
export function getInactiveReason(post: FeedPost, now: EpochMs): InactiveReason | null {
  const state = getPostState(post, now);
  if (state === 'hidden' || state === 'filled') return state;
  if (isEventPast(post, now)) return 'past';
  return state === 'expired' ? state : null;
}

export function isPostInScope(post: FeedPost, scope: FeedScope): boolean {
  return scope.kind === 'area'
    ? calculateDistanceKm(scope.center, post) <= scope.radiusKm
    : scope.profileIds.includes(post.profileId);
}

export function getFeedOrder(category: PostCategory | null): FeedOrder<FeedPost> {
  return category === 'gig_event' ? SOONEST_FIRST : NEWEST_FIRST;
}

export function planPostQueries({ scope, category }: PostFeed, now: EpochMs): PostQuery[] {
  const eventsAfter = getFeedOrder(category) === SOONEST_FIRST ? now : null;
  const filters = { status: 'active', category, eventsAfter } as const;
  const optionalFilterCount = [category, eventsAfter].filter((value) => value !== null).length;
  const maxValueCount = getMaxDisjunctionCount(BASE_FILTER_COUNT + optionalFilterCount);

  if (scope.kind === 'area') {
    const scopeValues = coverCircleWithPrefixes(scope.center, scope.radiusKm, maxValueCount);
    return [{ ...filters, scopeField: 'geohashPrefixes', scopeValues }];
  }
  return splitIntoChunks(scope.profileIds, maxValueCount).map((scopeValues) => ({
    ...filters,
    scopeField: 'profileId',
    scopeValues,
  }));
}

type PostFeedPageOptions<T> = {
  feed: PostFeed;
  /** Valid only for an equal `feed`, with its `profileIds` in the same order. */
  cursor: FeedCursor<T> | null;
  now: EpochMs;
  createSource: (query: PostQuery) => FeedSource<T>;
  /** A further filter that no query can apply. */
  predicate?: (post: T) => boolean;
};

/** Reads the next page of the current posts in `feed`. The app and the benchmark both call this. */
export function readPostFeedPage<T extends FeedPost>({
  feed,
  cursor,
  now,
  createSource,
  predicate = () => true,
}: PostFeedPageOptions<T>): Promise<FeedPage<T>> {
  return readFeedPage({
    sources: planPostQueries(feed, now).map(createSource),
    order: getFeedOrder(feed.category),
    cursor,
    predicate: (post) =>
      isPostCurrent(post, now) && isPostInScope(post, feed.scope) && predicate(post),
  });
}
