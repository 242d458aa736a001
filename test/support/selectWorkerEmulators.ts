import { once } from 'node:events';
import { request } from 'node:http';
import { DEV_PROJECT_ID } from '@dev/emulatorConfig';
import { getEmulatorAddress } from '@dev/server/address';

/**
 * `npm test` starts emulators for each worker, so that each file can start with an empty database.
 * The emulator keeps the listeners of a dropped connection and runs their queries on every write,
 * so writes to one shared, growing database would come to take seconds.
 */
module.exports = async function selectWorkerEmulators() {
  const { EARSHOT_WORKER_PORT_OFFSETS, JEST_WORKER_ID } = process.env;
  // `npx jest` uses the emulators that are running, and leaves their data.
  if (!EARSHOT_WORKER_PORT_OFFSETS) return;
  process.env.EARSHOT_PORT_OFFSET = EARSHOT_WORKER_PORT_OFFSETS.split(',')[JEST_WORKER_ID - 1];

  const { host, ports } = getEmulatorAddress();
  const path = `/emulator/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
  const deletion = request({ method: 'DELETE', host, port: ports.firestore, path, agent: false });
  const [response] = await once(deletion.end(), 'response');
  response.resume();
};
