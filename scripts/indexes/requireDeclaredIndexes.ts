import { DEV_PROJECT_ID } from '@dev/emulatorConfig';
import { getEmulatorAddress } from '@dev/server/address';
import { removeDuplicates } from '@domain/arrays';
import { indexes as declaredIndexes } from '../../firestore.indexes.json';
import {
  findMissingIndexes,
  removeImplicitNameField,
  type CompositeIndex,
} from './findMissingIndexes';

type IndexUsage = {
  reports?: { index: Omit<CompositeIndex, 'collectionGroup'> & { name: string } }[];
};

/** The composite indexes that the queries executed on the emulator would need in production. */
async function fetchRequiredIndexes(portOffset: number): Promise<CompositeIndex[]> {
  const { host, ports } = getEmulatorAddress(portOffset);
  const project = `projects/${DEV_PROJECT_ID}`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The index usage request failed with ${response.status}.`);

  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/^.*collectionGroups\/([^/]+).*$/, '$1'),
    queryScope: index.queryScope,
    fields: removeImplicitNameField(index.fields),
  }));
}

/** The emulator runs any query without an index, so this is what catches a missing one. */
export async function requireDeclaredIndexes(
  portOffsets: number[],
  { isFullRun }: { isFullRun: boolean },
): Promise<void> {
  const requiredIndexes = (await Promise.all(portOffsets.map(fetchRequiredIndexes))).flat();
  if (isFullRun && requiredIndexes.length === 0) {
    throw new Error('The emulator reported no index usage for the whole test suite.');
  }
  const missingIndexes = findMissingIndexes(requiredIndexes, declaredIndexes);
  if (missingIndexes.length > 0) {
    const entries = removeDuplicates(missingIndexes.map((index) => JSON.stringify(index))).join(
      ',\n',
    );
    throw new Error(`firestore.indexes.json lacks indexes that executed queries need:\n${entries}`);
  }
  console.log('firestore.indexes.json declares every index that the executed queries need.');
}
