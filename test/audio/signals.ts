import { SAMPLE_RATE, toSampleCount } from '../../src/services/audio/pcm';
import type { Clip } from '../../src/services/audio/types';

const TONE_FREQUENCY_HZ = 500;

/** Returns a tone, which the fake detector scores as speech. */
export function createSpeech(durationMs: number, levelDb = -26): Float32Array {
  const amplitude = Math.SQRT2 * 10 ** (levelDb / 20);
  return new Float32Array(toSampleCount(durationMs)).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(toSampleCount(durationMs));
}

/** Returns a clip that `fakeDevice.playedSounds` lists with `content`. */
export function createClip(content: string): Clip {
  return { kind: 'audio', bytes: new Uint8Array(Buffer.from(content)), mimeType: 'audio/wav' };
}
