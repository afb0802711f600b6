import { setAudioModeAsync } from 'expo-audio';

import type { ConfigureAudioMode } from './types';

let configuration: Promise<void> | undefined;

/** Runs once, at startup: a later `setAudioModeAsync` would reset the session of a capture or a call. */
export const configureAudioMode: ConfigureAudioMode = () => {
  configuration ??= setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // In any other mode, playback on Android takes the audio focus and interrupts our own capture.
    interruptionMode: 'mixWithOthers',
  });
  return configuration;
};
