/** Checks what can be checked without a phone SDK: production bundles, prebuild and autolinking. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { hasFirebaseFiles } from './firebaseFiles';
import { ROOT_DIRECTORY } from './prerequisites';
import { runOrExit } from './processes';

const PLATFORMS = ['ios', 'android'] as const;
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

type Platform = (typeof PLATFORMS)[number];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'maju-native-'));
const exportDirectory = path.join(temporaryDirectory, 'export');
const projectCopy = path.join(temporaryDirectory, 'project');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const outputArguments = ['--source-maps', '--output-dir', exportDirectory];
  runOrExit('npx', ['expo', 'export', ...platformArguments, ...bytecodeArguments, ...outputArguments], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundleSources(platform: Platform): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(ROOT_DIRECTORY, ''));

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
  runOrExit('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectCopy, env });
}

function runAutolinking(command: string, platform: string) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { cwd: projectCopy, env, encoding: 'utf8' }));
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
exportBundles();
PLATFORMS.forEach(checkBundleSources);
prebuildProjectCopy();
PLATFORMS.forEach(checkAutolinking);
