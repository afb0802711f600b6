import { spawn, spawnSync, type SpawnOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './prerequisites';

/** Runs a command with its output shown, and exits with its status if it fails. */
export function runOrExit(command: string, args: string[], options: SpawnOptions = {}): void {
  const { status } = spawnSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Starts a command with its output shown. The command ends when this process does, and the reverse. */
export function startLinkedProcess(command: string, args: string[], options: SpawnOptions = {}): void {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  child.on('exit', (status) => process.exit(status ?? 1));
  process.on('exit', () => child.kill());
}

/** Makes Ctrl+C and SIGTERM run the `exit` listeners, which Node otherwise skips. */
export function exitOnSignals(): void {
  process.on('SIGINT', () => process.exit(0));
  process.on('SIGTERM', () => process.exit(0));
}
