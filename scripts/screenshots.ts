// Runs the scenarios in dev/screenshots/scenarios. An argument selects them by a name pattern.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '@dev/screenshots/launchChromium';
import { startPreviewServer } from '@dev/screenshots/previewServer';
import { runScenario } from '@dev/screenshots/runScenario';
import type { Scenario } from '@dev/screenshots/scenario';
import { startEmulatorsWithDemoData } from '@dev/server/demoEmulators';
import { runScript } from '@dev/server/processes';

const { values, positionals } = parseArgs({
  options: { 'reuse-emulators': { type: 'boolean' } },
  allowPositionals: true,
});
const needsEmulators = !values['reuse-emulators'];

// Ports of its own let it run beside `npm run dev` and `npm test`.
if (needsEmulators) process.env.EARSHOT_PORT_OFFSET ??= '40';

const SCENARIO_DIRECTORY = path.resolve('dev/screenshots/scenarios');

async function loadScenarios(namePattern: RegExp): Promise<Scenario[]> {
  const modules: { default: Scenario[] }[] = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map((file) => import(path.join(SCENARIO_DIRECTORY, file))),
  );
  return modules.flatMap((module) => module.default).filter(({ name }) => namePattern.test(name));
}

runScript(async () => {
  const namePattern = new RegExp(positionals[0] ?? '');
  const scenarios = await loadScenarios(namePattern);
  if (scenarios.length === 0) throw new Error(`No scenario name matches ${namePattern}.`);

  const browser = await launchChromium();
  const [previewUrl] = await Promise.all([
    startPreviewServer(),
    needsEmulators && startEmulatorsWithDemoData(),
  ]);
  let failureCount = 0;
  for (const scenario of scenarios) {
    try {
      await runScenario(browser, previewUrl, scenario);
      console.log(`✓ ${scenario.name}`);
    } catch (error) {
      failureCount++;
      console.error(`✗ ${scenario.name}\n${error}`);
    }
  }
  await browser.close();
  if (failureCount > 0) throw new Error(`${failureCount} of ${scenarios.length} scenarios failed.`);
  console.log('The screenshots are in build/screenshots.');
});
