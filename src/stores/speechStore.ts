import { z } from 'zod';

import { getErrorCode } from '../api/ApiError';
import { synthesizeSpeech } from '../api/generated';
import { type LanguageCode, LANGUAGES } from '../constants/languages';
import { type Clip, playbackQueue, type PlaybackRequest, type PlaybackResult } from '../services/audio';
import { getSpeechOutput, useCapabilitiesStore } from './capabilitiesStore';
import { createPersistedStore } from './createPersistedStore';

const MIN_SPEECH_SPEED = 0.5;
const MAX_SPEECH_SPEED = 2;

const speechPreferencesSchema = z.object({
  /** A voice id from the capabilities; null selects each language's default. */
  voice: z.string().nullable(),
  speed: z.number().min(MIN_SPEECH_SPEED).max(MAX_SPEECH_SPEED),
});

export const useSpeechStore = createPersistedStore<z.infer<typeof speechPreferencesSchema>>({
  name: 'speech',
  version: 1,
  schema: speechPreferencesSchema,
  initialState: { voice: null, speed: 1 },
});

// The speed is applied at playback, so it also affects the phone's voice and replayed clips.
useSpeechStore.subscribe(({ speed }) => playbackQueue.setDefaultSpeed(speed));

export function setVoice(voice: string | null): void {
  useSpeechStore.setState({ voice });
}

export function setSpeed(speed: number): void {
  useSpeechStore.setState({ speed });
}

/** Returns the user's voice if `language` has it; undefined selects the language's default. */
export function getPreferredVoice(language: LanguageCode): string | undefined {
  const voices = useCapabilitiesStore.getState().capabilities?.languages[language]?.voices;
  return voices?.find((voice) => voice === useSpeechStore.getState().voice);
}

/** Returns null when the device has no voice for `language`. */
export function createPhoneVoiceClip(text: string, language: LanguageCode): Clip | null {
  const hasVoice = useCapabilitiesStore.getState().phoneVoiceLanguages.includes(language);
  return hasVoice ? { kind: 'phoneVoice', text, locale: LANGUAGES[language].locale } : null;
}

/** Uses the server's voice, else the phone's. Returns null when the language is text only. */
export async function loadSpeechClip(text: string, language: LanguageCode): Promise<Clip | null> {
  if (getSpeechOutput(useCapabilitiesStore.getState(), language) !== 'server') {
    return createPhoneVoiceClip(text, language);
  }
  try {
    const { data, headers } = await synthesizeSpeech({
      body: { text, language, voice: getPreferredVoice(language) },
      responseType: 'arraybuffer',
    });
    // The generated type is Blob, which `responseType` overrides.
    const bytes = new Uint8Array(data as unknown as ArrayBuffer);
    return { kind: 'audio', bytes, mimeType: String(headers['content-type']) };
  } catch (error) {
    if (getErrorCode(error) === 'no_voice') return createPhoneVoiceClip(text, language);
    throw error;
  }
}

export interface SpeechRequest extends Omit<PlaybackRequest, 'clip'> {
  text: string;
  language: LanguageCode;
}

/** Speaks `text` after the clips that are already queued. Never rejects. */
export function speakText({ text, language, ...request }: SpeechRequest): Promise<PlaybackResult> {
  return playbackQueue.enqueue({ ...request, clip: loadSpeechClip(text, language) });
}
