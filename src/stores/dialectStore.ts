import { z } from 'zod';

import { type Clip, playbackQueue, type PlaybackResult, transcribeSamples } from '../services/audio';
import { compareSpeech, type SpeechComparison } from '../services/dialects/compareSpeech';
import { DIALECT_LANGUAGES, type DialectPhrase } from '../services/dialects/dialects';
import { createPersistedStore } from './createPersistedStore';
import { speakText } from './speechStore';

const progressSchema = z.object({ practicedPhraseIds: z.array(z.string()) });

export const useDialectStore = createPersistedStore<z.infer<typeof progressSchema>>({
  name: 'dialectProgress',
  version: 1,
  schema: progressSchema,
  initialState: { practicedPhraseIds: [] },
});

async function downloadRecording(audioUrl: string): Promise<Clip> {
  const response = await fetch(audioUrl);
  if (!response.ok) throw new Error(`GET ${audioUrl} returned status ${response.status}.`);
  const mimeType = response.headers.get('Content-Type') ?? 'audio/mpeg';
  return { kind: 'audio', bytes: new Uint8Array(await response.arrayBuffer()), mimeType };
}

/** Plays the phrase's recording, or else synthesized speech. The playback's `groupId` is `phrase.id`. */
export function playPhrase(phrase: DialectPhrase, speed: number): Promise<PlaybackResult> {
  playbackQueue.stop(phrase.id);
  const playback = { groupId: phrase.id, speed };
  return phrase.audioUrl
    ? playbackQueue.enqueue({ ...playback, clip: downloadRecording(phrase.audioUrl) })
    : speakText({ ...playback, text: phrase.dialectText, language: DIALECT_LANGUAGES[phrase.dialect] });
}

/** Transcribes an attempt and records the progress. Resolves to null when there was no speech. */
export async function checkAttempt(
  phrase: DialectPhrase,
  samples: Int16Array,
): Promise<SpeechComparison | null> {
  if (samples.length === 0) return null;
  const { text } = await transcribeSamples(samples, { languages: [DIALECT_LANGUAGES[phrase.dialect]] });
  if (text === '') return null;

  const comparison = compareSpeech(phrase, text);
  if (comparison.closeness !== 'different') {
    useDialectStore.setState((state) => ({
      practicedPhraseIds: [...new Set([...state.practicedPhraseIds, phrase.id])],
    }));
  }
  return comparison;
}
