import { collection, limit, query, Timestamp, where, type Firestore } from 'firebase/firestore';
import { NEWEST_FIRST, type SortKey } from '@domain/feed/feedOrder';
import {
  readFeedPage,
  type FeedCursor,
  type FeedPage,
  type FeedSource,
} from '@domain/feed/feedPage';
import {
  isPostCurrent,
  readPostFeedPage,
  type PostFeed,
  type PostQuery,
} from '@domain/feed/postFeed';
import { FEED_PAGE_SIZE } from '@domain/limits';
import type { Interest, Post } from '@domain/post';
import { fetchDocuments } from './firestoreReads';
import { buildOrderConstraints } from './orderConstraints';
import { fetchPost } from './posts';

/** A filled post, a past event and a post that the expiry job has yet to reach are all 'active'. */
const INACTIVE_POST_STATUSES = ['active', 'expired', 'hidden'] as const;

function createPostSource(firestore: Firestore, postQuery: PostQuery): FeedSource<Post> {
  const { scopeField, scopeValues, status, category, eventsAfter } = postQuery;
  const filters = [
    where(scopeField, scopeField === 'profileId' ? 'in' : 'array-contains-any', scopeValues),
    where('status', '==', status),
  ];
  if (category !== null) filters.push(where('category', '==', category));
  if (eventsAfter !== null) filters.push(where('eventAt', '>', Timestamp.fromMillis(eventsAfter)));

  return (maxCount, lastReadKey) => {
    const ordering =
      eventsAfter === null
        ? buildOrderConstraints('createdAt', 'desc', lastReadKey)
        : buildOrderConstraints('eventAt', 'asc', lastReadKey);
    return fetchDocuments<Post>(
      query(collection(firestore, 'posts'), ...filters, ...ordering, limit(maxCount)),
    );
  };
}

export function fetchFeedPage(
  firestore: Firestore,
  feed: PostFeed,
  cursor: FeedCursor<Post> | null,
  predicate?: (post: Post) => boolean,
): Promise<FeedPage<Post>> {
  return readPostFeedPage({
    feed,
    cursor,
    predicate,
    now: Date.now(),
    createSource: (postQuery) => createPostSource(firestore, postQuery),
  });
}

/** The posts that no feed lists any more. Only the owner of `profileId` may read them. */
export function fetchInactivePostPage(
  firestore: Firestore,
  profileId: string,
  cursor: FeedCursor<Post> | null,
): Promise<FeedPage<Post>> {
  const now = Date.now();
  const sources = INACTIVE_POST_STATUSES.map((status) =>
    createPostSource(firestore, {
      scopeField: 'profileId',
      scopeValues: [profileId],
      status,
      category: null,
      eventsAfter: null,
    }),
  );
  return readFeedPage({
    sources,
    order: NEWEST_FIRST,
    cursor,
    predicate: (post) => !isPostCurrent(post, now),
  });
}

/** Latest interest first, without deleted and hidden posts. Only the last page can be empty. */
export async function fetchInterestedPostPage(
  firestore: Firestore,
  profileId: string,
  cursor: SortKey | null,
): Promise<{ items: Post[]; nextCursor: SortKey | null }> {
  const interests = await fetchDocuments<Interest>(
    query(
      collection(firestore, 'interests'),
      where('profileId', '==', profileId),
      ...buildOrderConstraints('createdAt', 'desc', cursor),
      limit(FEED_PAGE_SIZE),
    ),
  );
  const posts = await Promise.all(interests.map(({ postId }) => fetchPost(firestore, postId)));
  const items = posts.filter((post) => post !== null);
  const lastInterest = interests[FEED_PAGE_SIZE - 1];
  const nextCursor = lastInterest ? NEWEST_FIRST.getSortKey(lastInterest) : null;
  if (items.length > 0 || nextCursor === null) return { items, nextCursor };
  return fetchInterestedPostPage(firestore, profileId, nextCursor);
}
