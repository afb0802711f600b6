import { FRAME_SAMPLE_COUNT, SAMPLE_RATE, toInt16Samples, toSampleCount } from '../../src/services/audio/pcm';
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

export function splitIntoFrames(signal: Float32Array): Int16Array[] {
  const samples = toInt16Samples(signal);
  return Array.from({ length: Math.floor(samples.length / FRAME_SAMPLE_COUNT) }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT),
  );
}
