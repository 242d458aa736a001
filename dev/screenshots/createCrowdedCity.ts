import '../server/connectAdminToEmulators';
import type { Coordinates } from '@domain/geo/coordinates';
import { calculateDestination } from '@domain/geo/distance';
import { encodeGeohash, GEOHASH_PRECISION } from '@domain/geo/geohash';
import { collections } from '@functions/core/collections';

const TEMPLATE_COUNT = 120;
const COPIES_PER_TEMPLATE = 3;
const GOLDEN_ANGLE_DEGREES = 137.5;

/** This many profiles share the centre's coordinates, so their cluster cannot split. */
const COLOCATED_PROFILE_COUNT = 5;

/** Copies demo profiles around `center`, since the demo data stays below the map's cap. */
export async function createCrowdedCity(center: Coordinates): Promise<void> {
  const { profiles } = collections;
  const { docs } = await profiles.where('city', '==', 'São Paulo').limit(TEMPLATE_COUNT).get();
  const templates = Array.from({ length: COPIES_PER_TEMPLATE }, () => docs).flat();
  const batch = profiles.firestore.batch();
  templates.forEach((template, index) => {
    const distanceKm = index < COLOCATED_PROFILE_COUNT ? 0 : 4 + index / 60;
    const point = calculateDestination(center, distanceKm, index * GOLDEN_ANGLE_DEGREES);
    const id = `crowd${String(index).padStart(15, '0')}`;
    batch.set(profiles.doc(id), {
      ...template.data(),
      ...point,
      id,
      geohash: encodeGeohash(point, GEOHASH_PRECISION),
      locationPrecision: 'approximate',
      isMapVisible: true,
      hidden: false,
      // Keeps the copies out of other scenarios' name searches and mentions.
      handle: id,
      nameTokens: [],
    });
  });
  await batch.commit();
}
