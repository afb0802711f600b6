/** All captured audio is mono, signed 16-bit PCM at this rate. */
export const SAMPLE_RATE = 16_000;

/** Audio moves through the pipeline in 32 ms frames, the length that Silero scores. */
export const FRAME_SAMPLE_COUNT = 512;

/** An utterance lasts at most 60 s. */
export const MAX_UTTERANCE_FRAME_COUNT = toFrameCount(60_000);

const FULL_SCALE = 32_768;
const SILENCE_DB = -100;
const METER_MIN_DB = -60;
const METER_MAX_DB = -15;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function toFrameCount(durationMs: number): number {
  return Math.round(toSampleCount(durationMs) / FRAME_SAMPLE_COUNT);
}

export function toDurationMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE);
}

export function concatenateSamples(chunks: readonly Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Returns a copy, because axios sends the entire backing buffer of a typed array. */
export function toPcmBytes(samples: Int16Array): ArrayBuffer {
  return samples.slice().buffer;
}

// These three functions run for every sample, and indexed loops are the fastest form under Hermes.
export function toInt16Samples(samples: Float32Array): Int16Array {
  const converted = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    const scaled = samples[index] * FULL_SCALE;
    converted[index] = scaled >= FULL_SCALE ? FULL_SCALE - 1 : scaled < -FULL_SCALE ? -FULL_SCALE : scaled;
  }
  return converted;
}

export function toFloatSamples(samples: Int16Array): Float32Array {
  const converted = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) converted[index] = samples[index] / FULL_SCALE;
  return converted;
}

/** Returns the RMS level in dBFS. */
export function measureLevelDb(samples: Int16Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index += 1) energy += samples[index] * samples[index];
  if (energy === 0) return SILENCE_DB;
  return 10 * Math.log10(energy / samples.length / FULL_SCALE ** 2);
}

/** Returns the level for a meter, from 0 (silence) to 1 (loud speech). */
export function measureMeterLevel(samples: Int16Array): number {
  const ratio = (measureLevelDb(samples) - METER_MIN_DB) / (METER_MAX_DB - METER_MIN_DB);
  return Math.max(0, Math.min(1, ratio));
}
