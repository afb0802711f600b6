import { SAMPLE_RATE, toSampleCount } from '../../src/services/audio/pcm';
import type { Clip } from '../../src/services/audio/types';

const TONE_FREQUENCY_HZ = 500;
const SYLLABLE_RATE_HZ = 3;

/** Returns a tone whose level rises and falls like syllables. The fake detector scores it as speech. */
export function createSpeech(durationMs: number, peakLevelDb = -22): Float32Array {
  const amplitude = Math.SQRT2 * 10 ** (peakLevelDb / 20);
  return new Float32Array(toSampleCount(durationMs)).map((_, index) => {
    const phase = (2 * Math.PI * index) / SAMPLE_RATE;
    const envelope = 0.55 - 0.45 * Math.cos(phase * SYLLABLE_RATE_HZ);
    return amplitude * envelope * Math.sin(phase * TONE_FREQUENCY_HZ);
  });
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(toSampleCount(durationMs));
}

/** Returns a clip that `fakeDevice.playedSounds` lists with `content`. */
export function createClip(content: string): Clip {
  return { kind: 'audio', bytes: new Uint8Array(Buffer.from(content)), mimeType: 'audio/wav' };
}
