import { isDeepStrictEqual } from 'node:util';
import { summarizeProfile } from '@domain/profile';
import { collections } from '../core/collections';
import { readDocument, runTransaction } from '../core/transaction';
import type { JobPosition, JobProgress } from '../jobs/jobQueue';
import { reducePostLocation } from './postLocation';
import { POST_PAGE_SIZE, queryProfilePostPage, reloadPosts } from './postPages';

/** Applies the profile's current summary and location privacy to one page of its posts. */
export async function syncProfilePosts({
  targetId: profileId,
  cursor,
}: JobPosition): Promise<JobProgress> {
  const page = await queryProfilePostPage(profileId, cursor, POST_PAGE_SIZE).get();

  return runTransaction(async (transaction) => {
    const [profile, posts] = await Promise.all([
      readDocument(transaction, collections.profiles.doc(profileId)),
      reloadPosts(transaction, page),
    ]);
    if (!profile) return { isDone: true };

    const author = summarizeProfile(profile);
    for (const post of posts.filter(({ status }) => status !== 'deleted')) {
      const updated = { ...post, ...reducePostLocation(post, profile), author };
      if (!isDeepStrictEqual(post, updated))
        transaction.set(collections.posts.doc(post.id), updated);
    }
    const lastOfFullPage = page.docs[POST_PAGE_SIZE - 1];
    return lastOfFullPage ? { isDone: false, cursor: lastOfFullPage.id } : { isDone: true };
  });
}
