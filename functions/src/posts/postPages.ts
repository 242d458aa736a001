import {
  FieldPath,
  type Query,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Post } from '@domain/post';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';

export const POST_PAGE_SIZE = 100;

/** The profile's posts in any status, ordered by id. `cursor` is the previous page's last id. */
export function queryProfilePostPage(
  profileId: string,
  cursor: string | null,
  pageSize: number,
): Query<Stored<Post>> {
  const query = collections.posts
    .where('profileId', '==', profileId)
    .orderBy(FieldPath.documentId())
    .limit(pageSize);
  return cursor === null ? query : query.startAfter(cursor);
}

/** Reads a page again in the transaction, which locks its posts and not the query's index range. */
export async function reloadPosts(
  transaction: Transaction,
  page: QuerySnapshot<Stored<Post>>,
): Promise<Stored<Post>[]> {
  if (page.empty) return [];
  const snapshots = await transaction.getAll(...page.docs.map(({ ref }) => ref));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}
