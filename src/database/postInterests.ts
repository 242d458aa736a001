import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  documentId,
  type Firestore,
} from 'firebase/firestore';
import { getInterestId, type Interest, type Post } from '@domain/post';
import { fetchDocument, fetchDocuments } from './firestoreReads';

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
  after: Interest | null,
): Promise<Interest[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'interests'),
      where('postId', '==', post.id),
      where('postProfileId', '==', post.profileId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(Timestamp.fromMillis(after.createdAt), after.id)] : []),
      limit(POST_INTEREST_PAGE_SIZE),
    ),
  );
}
