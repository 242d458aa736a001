import type { PostCategory, ProfileType } from '../catalog';
import { getSeekingCategory, matchProfileToPost } from '../matching';
import type { Post } from '../post';
import type { Profile } from '../profile';

export type FeedSegment = 'nearby' | 'network';
export type FeedFilter = 'all' | 'for_me' | PostCategory;

/** In display order. */
const FEED_FILTERS: FeedFilter[] = [
  'all',
  'for_me',
  'gig_event',
  'seeking_musician',
  'seeking_band',
  'service_offer',
  'promotion',
];

/** No post seeks a business, so a business has no 'for_me'. */
export function listFeedFilters(viewerType: ProfileType): FeedFilter[] {
  const hasSeekingCategory = getSeekingCategory(viewerType) !== null;
  return FEED_FILTERS.filter((filter) => filter !== 'for_me' || hasSeekingCategory);
}

/** The part of `filter` that a query can apply. Null is every category. */
export function getFilterCategory(
  filter: FeedFilter,
  viewerType: ProfileType,
): PostCategory | null {
  if (filter === 'all') return null;
  return filter === 'for_me' ? getSeekingCategory(viewerType) : filter;
}

export function matchesFeedFilter(post: Post, filter: FeedFilter, viewer: Profile): boolean {
  if (filter === 'for_me') return matchProfileToPost(viewer, post) !== null;
  return filter === 'all' || post.category === filter;
}
