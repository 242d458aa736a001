// Keeps empty emulators running, for repeated runs of `npx jest <path>`.
import { once } from 'node:events';
import { startEmulators } from '@dev/server/emulators';
import { runScript } from '@dev/server/processes';

runScript(async () => {
  await startEmulators();
  console.log('The emulators are ready. Press Ctrl-C to stop them.');
  await once(process, 'SIGINT');
});
