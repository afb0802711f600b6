/** Fails when src/api/generated differs from what server/openapi.json generates. pytest checks that file. */
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, ROOT_DIRECTORY } from './prerequisites';
import { runOrExit } from './processes';

// The generator reads the nearest tsconfig.json, so its output must be inside the project.
const cacheDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.cache');
mkdirSync(cacheDirectory, { recursive: true });
const outputDirectory = mkdtempSync(path.join(cacheDirectory, 'api-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

runOrExit('npx', ['openapi-ts', '--silent'], {
  env: { ...process.env, API_OUTPUT_DIRECTORY: outputDirectory },
});

const generatedDirectory = path.join(ROOT_DIRECTORY, 'src/api/generated');
if (spawnSync('diff', ['-rq', generatedDirectory, outputDirectory], { stdio: 'inherit' }).status !== 0) {
  exitWithMessage('src/api/generated is out of date: run npm run generate:api');
}
