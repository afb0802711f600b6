import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the Python interpreter of the server's virtual environment, or exits saying how to create it. */
export function findPython(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    exitWithMessage(
      "Install the server's packages: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock",
    );
  }
  return pythonPath;
}

/** Returns CHROMIUM_PATH or the Chromium on PATH, or exits saying how to provide one. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap((command) => directories.map((directory) => path.join(directory, command)));
  return (
    candidates.find((candidate) => existsSync(candidate)) ??
    exitWithMessage('Install Chromium, or set CHROMIUM_PATH to its executable.')
  );
}
