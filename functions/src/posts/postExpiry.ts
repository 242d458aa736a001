import { Timestamp } from 'firebase-admin/firestore';
import type { Post, PostDurationDays } from '@domain/post';
import { calculateExpiry } from '@domain/postDuration';
import { collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Stored } from '../core/stored';
import { runTransaction } from '../core/transaction';
import { POST_PAGE_SIZE, reloadPosts } from './postPages';

export function buildActivePeriod(
  durationDays: PostDurationDays,
  now: Timestamp,
): Pick<Stored<Post>, 'status' | 'durationDays' | 'expiresAt'> {
  const expiresAt = Timestamp.fromMillis(calculateExpiry(durationDays, now.toMillis()));
  return { status: 'active', durationDays, expiresAt };
}

/** Needs no cursor: an expired post leaves the query, so the next run resumes an interrupted one. */
export async function expirePosts({ now }: ServerContext): Promise<void> {
  const overdueQuery = collections.posts
    .where('status', '==', 'active')
    .where('expiresAt', '<=', now)
    .limit(POST_PAGE_SIZE);

  for (;;) {
    const page = await overdueQuery.get();
    await runTransaction(async (transaction) => {
      for (const post of await reloadPosts(transaction, page)) {
        // The post may have been renewed, hidden or deleted since the query.
        if (post.status === 'active' && post.expiresAt.toMillis() <= now.toMillis()) {
          transaction.update(collections.posts.doc(post.id), { status: 'expired' });
        }
      }
    });
    if (page.size < POST_PAGE_SIZE) return;
  }
}
