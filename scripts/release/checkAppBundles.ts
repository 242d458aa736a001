import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runProcess } from '@dev/server/processes';
import { findUnshippableSources } from './findUnshippableSources';

type PlatformExport = { bundle: string; assets: { path: string; ext: string }[] };

const OUTPUT_DIRECTORY = 'build/export';
const MAX_BUNDLE_MB = 10;

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(
    sources.includes('/src/App.tsx'),
    'Source map paths are not relative to the repository',
  );
  assert.deepEqual(findUnshippableSources(sources), []);

  // With two copies, Auth registers itself in one and the app looks in the other.
  const firebaseAppCopies = sources.filter((source) => source.includes('/@firebase/app/'));
  assert.equal(firebaseAppCopies.length, 1, `@firebase/app copies: ${firebaseAppCopies}`);

  const sizeMb = statSync(bundlePath).size / 1e6;
  assert.ok(sizeMb <= MAX_BUNDLE_MB, `The ${platform} bundle has ${sizeMb} MB`);
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform} bundle: ${sizeMb.toFixed(1)} MB, ${fontCount} fonts, no dev code.`);
}

export async function checkAppBundles(): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runProcess(
    'expo',
    [
      ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { fileMetadata }: { fileMetadata: Record<string, PlatformExport> } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
  for (const [platform, platformExport] of Object.entries(fileMetadata)) {
    checkPlatformExport(platform, platformExport);
  }
}
