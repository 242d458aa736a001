import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const runningProcesses = new Set<ChildProcess>();

/** Starts a child process that runScript stops on exit. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

/** Runs a command with this process's output, and rejects unless it exits with 0. */
export async function runProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = startProcess(command, args, { stdio: 'inherit', ...options });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}.`);
}

async function stopProcessesAndExit(exitCode: number): Promise<never> {
  await Promise.all(
    [...runningProcesses].map((child) => {
      if (!child.killed) child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Runs a script's main function. Its end, a failure or Ctrl-C stops every process it started. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopProcessesAndExit(130));
  }
  main().then(
    () => stopProcessesAndExit(0),
    (error: Error) => {
      console.error(error.message);
      return stopProcessesAndExit(1);
    },
  );
}
