import '../server/connectAdminToEmulators';
import { Timestamp } from 'firebase-admin/firestore';
import { getGeohashPrefixes } from '@domain/geo/cellCover';
import { FEED_READ_BUDGET } from '@domain/limits';
import { MINUTE_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { getSeedId } from '../seed/seedId';

/**
 * Stores one current post at the profile `handle`, and more older, filled posts than a feed page
 * may read. Returns a function that deletes them.
 */
export async function storePostsBeyondReadBudget(handle: string): Promise<() => Promise<void>> {
  const { posts, profiles } = collections;
  const template = (await posts.doc(getSeedId('jazz-drummer')).get()).data();
  const profile = (await profiles.doc(getSeedId(handle)).get()).data();
  if (!template || !profile) throw new Error(`The demo data lacks 'jazz-drummer' or '${handle}'`);

  const { lat, lng } = profile;
  const references = Array.from({ length: 2 * FEED_READ_BUDGET }, () => posts.doc());
  const batch = posts.firestore.batch();
  references.forEach((reference, index) => {
    const createdAt = Timestamp.fromMillis(Date.now() - index * MINUTE_MS);
    batch.set(reference, {
      ...template,
      id: reference.id,
      lat,
      lng,
      geohashPrefixes: getGeohashPrefixes({ lat, lng }),
      createdAt,
      filledAt: index === 0 ? null : createdAt,
    });
  });
  await batch.commit();

  return async () => {
    const deletionBatch = posts.firestore.batch();
    for (const reference of references) deletionBatch.delete(reference);
    await deletionBatch.commit();
  };
}
