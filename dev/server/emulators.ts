import type { ChildProcess } from 'node:child_process';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSync } from 'esbuild';
import firebaseConfig from '../../firebase.json';
import { DEV_PROJECT_ID, type EmulatorAddress } from '../emulatorConfig';
import { getBindHost, getEmulatorAddress, getPortOffset } from './address';
import { startDevServer } from './devServer';
import type { CaughtMail } from './mailCatcher';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { startProcess } from './processes';

type EmulatorOptions = {
  onMail?: (mail: CaughtMail) => void;
  functionsEntryPath?: string;
  portOffset?: number;
};

function buildDevFunctions(entryPath: string): void {
  buildSync({
    entryPoints: [entryPath],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    // The emulator's discovery process does not inherit this variable, and without it
    // firebase-admin probes a cloud metadata address.
    banner: { js: "process.env.METADATA_SERVER_DETECTION = 'none';" },
  });
}

/** A Firebase config cannot name files above its own directory, so it is written to the root. */
function writeEmulatorConfig(address: EmulatorAddress): string {
  const { ports } = address;
  const host = getBindHost(address);
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: 'dev/functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use a project of their own.
      singleProjectMode: false,
    },
  };
  const configPath = `firebase.dev-${ports.hub}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  process.on('exit', () => rmSync(configPath, { force: true }));
  return configPath;
}

function waitUntilReady(emulators: ChildProcess, logPath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error(`The emulators did not start. See ${logPath}.`));
    emulators.on('exit', fail);
    emulators.stdout?.on('data', (output: Buffer) => {
      if (output.includes('Failed to load function definition')) fail();
      if (output.includes('All emulators ready')) resolve();
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators and the dev server, with no data. */
export async function startEmulators({
  onMail,
  functionsEntryPath = 'dev/functions/index.ts',
  portOffset = getPortOffset(),
}: EmulatorOptions): Promise<void> {
  const address = getEmulatorAddress(portOffset);
  const { metro, preview, ...backendPorts } = address.ports;
  requireEmulatorTools();
  await requireFreePorts(getBindHost(address), Object.values(backendPorts));
  buildDevFunctions(functionsEntryPath);
  startDevServer(address, onMail);

  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${writeEmulatorConfig(address)}`,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second SIGINT makes the CLI exit without stopping Java, so Ctrl-C must not reach it.
      detached: true,
      env: {
        ...process.env,
        EARSHOT_PORT_OFFSET: String(portOffset),
        METADATA_SERVER_DETECTION: 'none',
        // In a run of minutes, the optimising compiler costs more CPU time than it saves.
        JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        // The CLI locates its hub through a file in TMPDIR, which two suites must not share.
        TMPDIR: mkdtempSync(path.join(tmpdir(), 'earshot-')),
      },
    },
  );
  mkdirSync('build', { recursive: true });
  const logPath = `build/emulators-${address.ports.hub}.log`;
  const log = createWriteStream(logPath);
  emulators.stdout?.pipe(log, { end: false });
  emulators.stderr?.pipe(log, { end: false });
  await waitUntilReady(emulators, logPath);
}
