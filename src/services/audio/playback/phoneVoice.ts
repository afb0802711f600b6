import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { PlaybackResult } from '../types';
import type { PhoneVoiceClip, PlayOptions } from './types';

/** Android reports Filipino and Indonesian under their former ISO 639 codes. */
const CURRENT_LANGUAGE_CODES: Record<string, string> = { tl: 'fil', in: 'id' };

/** Returns the language codes that the device has a voice for. */
export async function listPhoneVoiceLanguages(): Promise<string[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  const codes = voices.map((voice) => voice.language.toLowerCase().replace(/[-_].*/, ''));
  return [...new Set(codes.map((code) => CURRENT_LANGUAGE_CODES[code] ?? code))];
}

export function playPhoneVoice(clip: PhoneVoiceClip, options: PlayOptions): Promise<PlaybackResult> {
  return new Promise((resolve) => {
    options.signal.addEventListener('abort', () => {
      void Speech.stop();
      resolve('stopped');
    });
    Speech.speak(clip.text, {
      // On Android expo-speech reads the whole string as a language code, and ignores an unknown one.
      language: Platform.OS === 'android' ? clip.locale.split('-')[0] : clip.locale,
      rate: options.speed,
      onStart: options.onStart,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}
