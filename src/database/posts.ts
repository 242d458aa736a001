import { doc, type Firestore } from 'firebase/firestore';
import { getErrorCode } from '@domain/errors';
import { isDocumentId } from '@domain/ids';
import type { Post } from '@domain/post';
import {
  fetchDocumentIfReadable,
  subscribeToDocument,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';

/** Null for a deleted post, for another profile's hidden post, and for a malformed id in a link. */
export async function fetchPost(firestore: Firestore, postId: string): Promise<Post | null> {
  if (!isDocumentId(postId)) return null;
  return fetchDocumentIfReadable<Post>(doc(firestore, 'posts', postId));
}

/** Reports null in the same cases as `fetchPost`. */
export function subscribeToPost(
  firestore: Firestore,
  postId: string,
  { onData, onError }: DataObserver<Post | null>,
): Unsubscribe {
  if (!isDocumentId(postId)) {
    onData(null);
    return () => undefined;
  }
  return subscribeToDocument<Post>(doc(firestore, 'posts', postId), {
    onData,
    onError: (error) =>
      getErrorCode(error) === 'PERMISSION_DENIED' ? onData(null) : onError(error),
  });
}
