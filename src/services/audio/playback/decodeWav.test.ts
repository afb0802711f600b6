import { decodeWav } from './decodeWav';

function createWav(samples: number[], { channelCount = 1, dataSize = samples.length * 2 } = {}): Uint8Array {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.write('WAVEfmt ', 8);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(22_050, 24);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return Buffer.concat([header, Buffer.from(Int16Array.from(samples).buffer)]);
}

test('mono 16-bit PCM gives its samples and sample rate', () => {
  expect(decodeWav(createWav([0, 16_384, -32_768]))).toEqual({
    samples: Float32Array.of(0, 0.5, -1),
    sampleRate: 22_050,
  });
});

test('a data size that exceeds the file is limited to the file', () => {
  expect(decodeWav(createWav([0, 0], { dataSize: 0xffff_ffff }))?.samples).toHaveLength(2);
});

test.each([
  ['stereo audio', createWav([0, 0], { channelCount: 2 })],
  ['a file without samples', createWav([])],
  ['a truncated header', createWav([]).subarray(0, 20)],
  ['MP3', new Uint8Array(100).fill(0xff)],
])('%s gives null', (_name, bytes) => {
  expect(decodeWav(bytes)).toBeNull();
});
