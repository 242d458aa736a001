import { DOCUMENTS_PATH, FIRESTORE_URL, postJson } from './emulator';

// Areas are at least 300 km apart, three times the largest radius, and north of the demo data.
const ROW_COUNT = 25;
const COLUMN_COUNT = 72;
const KM_PER_LATITUDE_DEGREE = 111.195;

/** A point that no other test uses, so tests share one database and run in parallel. */
export async function allocateTestArea() {
  const transform = {
    document: `${DOCUMENTS_PATH}/testCounters/area`,
    fieldTransforms: [{ fieldPath: 'value', increment: { integerValue: 1 } }],
  };
  const { writeResults } = await postJson(
    `${FIRESTORE_URL}/${DOCUMENTS_PATH}:commit`,
    { writes: [{ transform }] },
    'owner',
  );
  const index = Number(writeResults[0].transformResults[0].integerValue);
  const row = Math.floor(index / COLUMN_COUNT) % ROW_COUNT;
  return { lat: -15.37 + row * 3, lng: -177.21 + (index % COLUMN_COUNT) * 5 };
}

export function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}
