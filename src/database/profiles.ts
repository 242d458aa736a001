import DataLoader from 'dataloader';
import { collection, limit, query, where, type Firestore } from 'firebase/firestore';
import { MAX_QUERY_DISJUNCTIONS } from '@domain/limits';
import type { Profile } from '@domain/profile';
import { fetchDocuments } from './firestoreReads';

const loaders = new WeakMap<Firestore, DataLoader<string, Profile | null>>();

async function fetchProfileBatch(
  firestore: Firestore,
  profileIds: readonly string[],
): Promise<(Profile | null)[]> {
  const profiles = await fetchDocuments<Profile>(
    query(
      collection(firestore, 'profiles'),
      where('hidden', '==', false),
      where('id', 'in', profileIds),
      limit(profileIds.length),
    ),
  );
  return profileIds.map((id) => profiles.find((profile) => profile.id === id) ?? null);
}

/** Null for a deleted or hidden profile. Calls in the same tick share one query. */
export function fetchProfile(firestore: Firestore, profileId: string): Promise<Profile | null> {
  const loader =
    loaders.get(firestore) ??
    new DataLoader((profileIds: readonly string[]) => fetchProfileBatch(firestore, profileIds), {
      maxBatchSize: MAX_QUERY_DISJUNCTIONS,
      batchScheduleFn: (dispatch) => setTimeout(dispatch),
      // TanStack Query is the cache.
      cache: false,
    });
  loaders.set(firestore, loader);
  return loader.load(profileId);
}
