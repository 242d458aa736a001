import type { QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import type { Post } from '@domain/post';
import type { Stored } from '../core/stored';

export const POST_PAGE_SIZE = 100;

/** Reads a page again in the transaction, which locks its posts and not the query's index range. */
export async function reloadPosts(
  transaction: Transaction,
  page: QuerySnapshot<Stored<Post>>,
): Promise<Stored<Post>[]> {
  if (page.empty) return [];
  const snapshots = await transaction.getAll(...page.docs.map(({ ref }) => ref));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}
