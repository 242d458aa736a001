import { doc, type Firestore } from 'firebase/firestore';
import type { PrivateProfileDetails } from '@domain/profile';
import { fetchDocument } from './firestoreReads';

/** The rules admit only the owner of `profileId`. */
export async function fetchOwnWhatsAppNumber(
  firestore: Firestore,
  profileId: string,
): Promise<string | null> {
  const reference = doc(firestore, 'profiles', profileId, 'private', 'details');
  return (await fetchDocument<PrivateProfileDetails>(reference))?.whatsapp ?? null;
}
