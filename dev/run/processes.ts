import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

/** A failure that the developer can resolve. Only its message is printed. */
export class SetupError extends Error {}

export interface Command {
  file: string;
  args: string[];
  /** Added to the environment of this process. */
  env?: Record<string, string>;
}

export function createTsxCommand(scriptPath: string, args: string[]): Command {
  return {
    file: process.execPath,
    args: ['--import=tsx', scriptPath, ...args],
  };
}

export function getSpawnOptions(command: Command) {
  return { cwd: ROOT_DIRECTORY, env: { ...process.env, ...command.env } };
}

/** Resolves with stdout. Rejects, with `code` and `stderr`, on a non-zero exit code. */
export async function runCommand(command: Command): Promise<string> {
  const { stdout } = await promisify(execFile)(
    command.file,
    command.args,
    getSpawnOptions(command),
  );
  return stdout;
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts a server process, and passes everything that it prints to `onOutput`. */
export function startProcess(
  command: Command,
  onOutput: (text: string) => void,
): ChildProcess {
  const child = spawn(command.file, command.args, {
    ...getSpawnOptions(command),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.setEncoding('utf8').on('data', onOutput);
  child.stderr.setEncoding('utf8').on('data', onOutput);
  return child;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

export async function waitUntilResponding(
  url: string,
  child: ChildProcess,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadline) {
    const isResponding = await fetch(url).then(
      response => response.ok,
      () => false,
    );
    if (isResponding) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new SetupError(`The server of ${url} failed to start.`);
}

export async function assertPortFree(
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new SetupError(
      `Port ${port} is unavailable. Stop the program that uses it, or set ${variableName}.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}
