import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function findCommand(command: string): string | null {
  const { status, stdout } = spawnSync('which', [command], { encoding: 'utf8' });
  return status === 0 ? stdout.trim() : null;
}

export function requireEmulatorTools(): void {
  // macOS has a `java` stub on PATH even without a runtime, so the command has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found. The Firestore emulator needs Java 17 or later.');
  }
  if (!findCommand('firebase')) {
    throw new Error('The Firebase CLI was not found. Run: npm install -g firebase-tools@14');
  }
}

export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} is in use. Free it, or set EARSHOT_PORT_OFFSET=100.`);
    }
    await once(server.close(), 'close');
  }
}
