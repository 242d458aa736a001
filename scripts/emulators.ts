// Keeps the emulators running with the demo data, for repeated runs of `npx jest <path>` and of
// `npm run screenshots -- --reuse-emulators`.
import { once } from 'node:events';
import { startEmulatorsWithDemoData } from '@dev/server/demoEmulators';
import { runScript } from '@dev/server/processes';

runScript(async () => {
  await startEmulatorsWithDemoData();
  console.log('The emulators are ready. Press Ctrl-C to stop them.');
  await once(process, 'SIGINT');
});
