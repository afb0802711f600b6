const HEADER_BYTE_COUNT = 44;
const SAMPLE_BYTE_COUNT = 2;
const FULL_SCALE = 32_768;
const PCM_FORMAT = 1;

/** Byte offsets in a WAV header that has only the `fmt ` and `data` chunks. */
const OFFSETS = {
  riffId: 0,
  format: 20,
  channelCount: 22,
  sampleRate: 24,
  bitDepth: 34,
  dataId: 36,
  dataSize: 40,
};

export interface DecodedAudio {
  samples: Float32Array<ArrayBuffer>;
  sampleRate: number;
}

function hasChunkId(bytes: Uint8Array, offset: number, chunkId: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + chunkId.length)) === chunkId;
}

/** Returns null unless `bytes` is a mono 16-bit PCM WAV file with a 44-byte header and some samples. */
export function decodeWav(bytes: Uint8Array): DecodedAudio | null {
  if (bytes.length < HEADER_BYTE_COUNT) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isSupported =
    hasChunkId(bytes, OFFSETS.riffId, 'RIFF') &&
    hasChunkId(bytes, OFFSETS.dataId, 'data') &&
    view.getUint16(OFFSETS.format, true) === PCM_FORMAT &&
    view.getUint16(OFFSETS.channelCount, true) === 1 &&
    view.getUint16(OFFSETS.bitDepth, true) === SAMPLE_BYTE_COUNT * 8;
  // A streaming encoder writes a `dataSize` that exceeds the file.
  const dataSize = Math.min(view.getUint32(OFFSETS.dataSize, true), bytes.length - HEADER_BYTE_COUNT);
  if (!isSupported || dataSize < SAMPLE_BYTE_COUNT) return null;

  const samples = new Float32Array(Math.floor(dataSize / SAMPLE_BYTE_COUNT));
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = view.getInt16(HEADER_BYTE_COUNT + index * SAMPLE_BYTE_COUNT, true) / FULL_SCALE;
  }
  return { samples, sampleRate: view.getUint32(OFFSETS.sampleRate, true) };
}
