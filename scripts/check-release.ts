// Builds everything that ships, with placeholder settings, and checks the results.
import { runScript } from '@dev/server/processes';
import { checkAppBundles } from './release/checkAppBundles';
import { checkFunctionsBundle } from './release/checkFunctionsBundle';
import { checkNativeProjects } from './release/checkNativeProjects';

runScript(async () => {
  await checkFunctionsBundle();
  await checkNativeProjects();
  await checkAppBundles();
});
