/** Checks what can be checked without a phone SDK: production bundles, prebuild and autolinking. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { hasFirebaseFiles } from './firebaseFiles';
import {
  expoEnvironment,
  exportNativeBundles,
  listBundleSources,
  PLATFORMS,
  type Platform,
} from './nativeBundles';
import { ROOT_DIRECTORY } from './prerequisites';
import { runOrExit } from './processes';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$/;
const UNCOPIED_ENTRIES = ['.git', 'android', 'dev', 'dist', 'ios', 'node_modules', 'screenshots', 'server'];
const REACT_NATIVE_MODULES = [
  '@notifee/react-native',
  'onnxruntime-react-native',
  'react-native-audio-api',
  'react-native-callkeep',
  'react-native-incall-manager',
  'react-native-webrtc',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'maju-native-'));
const exportDirectory = path.join(temporaryDirectory, 'export');
const projectCopy = path.join(temporaryDirectory, 'project');

function checkBundleSources(platform: Platform): void {
  const sources = listBundleSources(exportDirectory, platform);
  assert(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code.`);
  console.log(`${platform}: bundled ${sources.length} modules, none from dev/ or the tests`);
}

/** Prebuild writes into the project, so it runs on a copy, which also proves that it needs no dev/. */
function prebuildProjectCopy(): void {
  for (const entry of readdirSync(ROOT_DIRECTORY).filter((name) => !UNCOPIED_ENTRIES.includes(name))) {
    cpSync(path.join(ROOT_DIRECTORY, entry), path.join(projectCopy, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectCopy, 'node_modules'));
  runOrExit('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectCopy, env: expoEnvironment });
}

function runAutolinking(command: string, platform: string) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(
    execFileSync('npx', commandArguments, { cwd: projectCopy, env: expoEnvironment, encoding: 'utf8' }),
  );
}

function checkAutolinking(platform: Platform): void {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const isLinked = (name: string) => Boolean(dependencies[name]?.platforms[platform]);
  for (const name of REACT_NATIVE_MODULES) {
    assert(isLinked(name), `${name} is not linked on ${platform}.`);
  }
  assert.equal(isLinked('@react-native-firebase/crashlytics'), hasFirebaseFiles);

  const { modules }: { modules: { packageName: string }[] } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const localModules = readdirSync(path.join(ROOT_DIRECTORY, 'modules'));
  for (const name of localModules) {
    assert(
      modules.some(({ packageName }) => packageName === name),
      `modules/${name} is not linked on ${platform}.`,
    );
  }
  console.log(`${platform}: linked ${[...REACT_NATIVE_MODULES, ...localModules].join(', ')}`);
}

process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
exportNativeBundles(exportDirectory);
PLATFORMS.forEach(checkBundleSources);
prebuildProjectCopy();
PLATFORMS.forEach(checkAutolinking);
