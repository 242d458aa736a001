import path from 'node:path';
import express from 'express';
import { getEmulatorAddress } from '../server/address';
import { runProcess } from '../server/processes';

const OUTPUT_DIRECTORY = path.resolve('build/preview');

/** Exports the preview, serves it, and returns its URL. */
export async function startPreviewServer(): Promise<string> {
  await runProcess(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: 'dev/preview', stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { host, ports } = getEmulatorAddress();
  express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(ports.preview, host);
  return `http://${host}:${ports.preview}`;
}
