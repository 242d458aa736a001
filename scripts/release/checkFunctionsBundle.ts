import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import type { Metafile } from 'esbuild';
import { runProcess } from '@dev/server/processes';
import { dependencies } from '../../functions/package.json';
import { findUnshippableSources } from './findUnshippableSources';

const METAFILE_PATH = 'build/functions-metafile.json';

function isDeclaredDependency(importPath: string): boolean {
  return Object.keys(dependencies).some((name) => `${importPath}/`.startsWith(`${name}/`));
}

export async function checkFunctionsBundle(): Promise<void> {
  await runProcess('npm', [
    'run',
    '--silent',
    'build:functions',
    '--',
    `--metafile=${METAFILE_PATH}`,
  ]);
  const { inputs, outputs }: Metafile = JSON.parse(readFileSync(METAFILE_PATH, 'utf8'));
  assert.deepEqual(findUnshippableSources(Object.keys(inputs)), []);

  // A deploy installs functions/package.json alone.
  const undeclaredImports = Object.values(outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((importPath) => !isBuiltin(importPath) && !isDeclaredDependency(importPath));
  assert.deepEqual(undeclaredImports, []);
  console.log('Functions bundle: no dev code, and every import is a declared dependency.');
}
