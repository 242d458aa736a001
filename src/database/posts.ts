import { doc, type Firestore } from 'firebase/firestore';
import { documentIdSchema } from '@domain/ids';
import type { Post } from '@domain/post';
import { fetchDocumentIfReadable } from './firestoreReads';

/** Null for a deleted post, for another profile's hidden post, and for a malformed id in a link. */
export async function fetchPost(firestore: Firestore, postId: string): Promise<Post | null> {
  if (!documentIdSchema.safeParse(postId).success) return null;
  return fetchDocumentIfReadable<Post>(doc(firestore, 'posts', postId));
}
