// Runs Jest against fresh emulators. Arguments are passed to Jest.
import { availableParallelism } from 'node:os';
import { getPortOffset } from '@dev/server/address';
import { startEmulators } from '@dev/server/emulators';
import { runProcess, runScript } from '@dev/server/processes';
import { requireDeclaredIndexes } from './indexes/requireDeclaredIndexes';

const JEST_PATH = 'node_modules/.bin/jest';
/** Ports of its own let the tests run beside `npm run dev`. */
const FIRST_PORT_OFFSET = 200;
const PORTS_PER_WORKER = 20;
const MAX_WORKERS = 3;
/** A limit makes a worker collect its garbage instead of growing its heap. */
const MAX_HEAP_MB = 1280;

runScript(async () => {
  const jestArguments = process.argv.slice(2);
  const isSerial = jestArguments.includes('--runInBand');
  const workerCount = isSerial ? 1 : Math.min(MAX_WORKERS, availableParallelism());
  const portOffsets = Array.from(
    { length: workerCount },
    (_, index) => getPortOffset() + FIRST_PORT_OFFSET + index * PORTS_PER_WORKER,
  );

  await Promise.all(portOffsets.map((portOffset) => startEmulators({ portOffset })));
  const workerArguments = isSerial ? [] : [`--maxWorkers=${workerCount}`];
  await runProcess(
    'node',
    [`--max-old-space-size=${MAX_HEAP_MB}`, JEST_PATH, ...workerArguments, ...jestArguments],
    { env: { ...process.env, EARSHOT_WORKER_PORT_OFFSETS: portOffsets.join() } },
  );
  await requireDeclaredIndexes(portOffsets, { isFullRun: jestArguments.length === 0 });
});
