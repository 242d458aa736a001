import { doc, writeBatch } from 'firebase/firestore/lite';
import { encodeGeohash, GEOHASH_PRECISION } from '@domain/geo/geohash';
import { createTestProfile } from '@test/support/accounts';
import { createTestHandle, createTestId } from '@test/support/builders';
import { moveNorth } from '@test/support/locations';
import { adminFirestore, readStoredDocument } from './adminFirestore';

/** A profile of another account, `distanceKm` north of `viewer`. A negative distance is south. */
export function createNeighbor(viewer, distanceKm, values) {
  return createTestProfile({ point: moveNorth(viewer, distanceKm), ...values });
}

/** Copies `profile` to each point as "Copy <index>", in one write: hundreds of calls are too slow. */
export async function copyProfileToPoints(profile, points) {
  const template = await readStoredDocument(`profiles/${profile.id}`);
  const batch = writeBatch(adminFirestore);
  points.forEach((point, index) => {
    const id = createTestId();
    batch.set(doc(adminFirestore, 'profiles', id), {
      ...template,
      ...point,
      id,
      name: `Copy ${index}`,
      handle: createTestHandle(),
      // The SDK rejects the template's array, which fetch created outside Jest's realm.
      nameTokens: profile.nameTokens,
      geohash: encodeGeohash(point, GEOHASH_PRECISION),
    });
  });
  await batch.commit();
}
