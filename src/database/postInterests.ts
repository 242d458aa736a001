import { collection, doc, limit, query, where, type Firestore } from 'firebase/firestore';
import { NEWEST_FIRST } from '@domain/feed/feedOrder';
import { getInterestId, type Interest, type Post } from '@domain/post';
import { fetchDocument, fetchDocuments } from './firestoreReads';
import { buildOrderConstraints } from './orderConstraints';

export const POST_INTEREST_PAGE_SIZE = 20;

export async function fetchIsInterested(
  firestore: Firestore,
  postId: string,
  profileId: string,
): Promise<boolean> {
  return (
    (await fetchDocument(doc(firestore, 'interests', getInterestId(postId, profileId)))) !== null
  );
}

/** Newest first. The rules admit the post's author only. */
export function fetchPostInterests(
  firestore: Firestore,
  post: Post,
  cursor: Interest | null,
): Promise<Interest[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'interests'),
      where('postId', '==', post.id),
      where('postProfileId', '==', post.profileId),
      ...buildOrderConstraints('createdAt', 'desc', cursor && NEWEST_FIRST.getSortKey(cursor)),
      limit(POST_INTEREST_PAGE_SIZE),
    ),
  );
}
