/** Exports the development entry for the web, and serves it with the API and worker on a new database. */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findPython, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/prerequisites';
import { exitOnSignals, runOrExit, startLinkedProcess } from '../../scripts/processes';
import { API_PORT, API_URL, DATABASE_URL, WEB_PORT } from './addresses';
import { serveWebBuild } from './serveWebBuild';

/** A finished web export to serve instead of the development entry. */
const buildDirectory = process.env.E2E_BUILD_DIRECTORY;

const python = findPython();
// Another working directory and a short environment keep a developer's engine settings out of the tests.
const workingDirectory = mkdtempSync(path.join(tmpdir(), 'maju-e2e-'));
const inheritedVariables = Object.entries(process.env).filter(([name]) =>
  /^(PATH|HOME|LANG|PG\w+)$/.test(name),
);
const serverOptions = {
  cwd: workingDirectory,
  env: {
    ...Object.fromEntries(inheritedVariables),
    NODE_ENV: process.env.NODE_ENV,
    // Celery warns at length when CI runs it as root.
    PYTHONWARNINGS: "ignore:You're running the worker",
    API_PORT: String(API_PORT),
    DATABASE_URL,
    JANUS_URL: process.env.E2E_JANUS_URL,
    JANUS_API_SECRET: process.env.E2E_JANUS_API_SECRET,
    LOG_LEVEL: 'ERROR',
    PYTHONPATH: SERVER_DIRECTORY,
  },
};

exitOnSignals();
runOrExit(python, ['-m', 'dev.main', 'drop'], serverOptions);
runOrExit(python, ['-m', 'dev.main', 'migrate'], serverOptions);
startLinkedProcess(python, ['-m', 'dev.main', 'api'], serverOptions);
startLinkedProcess(python, ['-m', 'dev.main', 'worker'], serverOptions);
process.on('exit', () => {
  spawnSync(python, ['-m', 'dev.main', 'drop'], serverOptions);
  rmSync(workingDirectory, { recursive: true, force: true });
});

if (!buildDirectory && !process.env.E2E_SKIP_EXPORT) {
  runOrExit('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}
serveWebBuild(path.resolve(ROOT_DIRECTORY, buildDirectory ?? 'dev/dist'), WEB_PORT, API_URL);
