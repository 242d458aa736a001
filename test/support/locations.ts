import { DOCUMENTS_PATH, FIRESTORE_URL, postJson } from './emulator';

// Rows start north of the demo data and are 330 km apart. Columns are over 200 km apart, twice the
// largest radius, in the first 20 rows. Areas repeat after the last row.
const ROW_COUNT = 25;
const COLUMN_COUNT = 144;
const KM_PER_LATITUDE_DEGREE = 111.195;

/** A point that no other test uses, so that tests can share a database. */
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
  return { lat: -15.37 + row * 3, lng: -178.71 + (index % COLUMN_COUNT) * 2.5 };
}

export function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}
