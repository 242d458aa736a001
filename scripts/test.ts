// Runs Jest against fresh emulators. Arguments are passed to Jest.
import { startEmulators } from '@dev/server/emulators';
import { runProcess, runScript } from '@dev/server/processes';
import { requireDeclaredIndexes } from './indexes/requireDeclaredIndexes';

// Ports of its own let the tests run beside `npm run dev`.
process.env.EARSHOT_PORT_OFFSET ??= '20';

runScript(async () => {
  const jestArguments = process.argv.slice(2);
  await startEmulators();
  await runProcess('jest', jestArguments);
  await requireDeclaredIndexes({ isFullRun: jestArguments.length === 0 });
});
