import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './prerequisites';
import { runOrExit } from './processes';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export const expoEnvironment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

/** Exports the production entry for both phones, with source maps. */
export function exportNativeBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const outputArguments = ['--source-maps', '--output-dir', outputDirectory];
  runOrExit('npx', ['expo', 'export', ...platformArguments, ...bytecodeArguments, ...outputArguments], {
    env: expoEnvironment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the path of each module in an exported bundle, such as "/App.tsx". */
export function listBundleSources(outputDirectory: string, platform: Platform): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}
