import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/prerequisites';

export interface MicrophoneInput {
  /** The name of a clip in e2e/audio, or the path of a WAV file. */
  clip: string;
  isLooped: boolean;
}

const DISABLED_FEATURES = [
  // Each of these starts a renderer for every browser context, costing about a second of CPU.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The argument replaces Playwright's own list, from which these are needed.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

function getAudioCaptureArgument({ clip, isLooped }: MicrophoneInput): string {
  const wavPath = clip.endsWith('.wav') ? path.resolve(clip) : path.join(__dirname, `../audio/${clip}.wav`);
  return `--use-file-for-fake-audio-capture=${wavPath}${isLooped ? '' : '%noloop'}`;
}

/** Chromium plays `microphoneInput` from its start each time the page opens the microphone. */
export function getLaunchOptions(microphoneInput?: MicrophoneInput): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // The call tests' Janus has a loopback address.
      '--allow-loopback-in-peer-connection',
      ...(microphoneInput ? [getAudioCaptureArgument(microphoneInput)] : []),
    ],
  };
}
