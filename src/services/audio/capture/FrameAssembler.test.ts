import { FrameAssembler } from './FrameAssembler';

function assembleFrames(blocks: Float32Array[], sampleRate: number): Int16Array[] {
  const frames: Int16Array[] = [];
  const assembler = new FrameAssembler((frame) => frames.push(frame));
  blocks.forEach((block) => assembler.pushSamples(block, sampleRate));
  return frames;
}

test.each([8000, 16_000, 44_100, 48_000])('4 s at %i Hz give 125 frames at the same level', (sampleRate) => {
  const blocks = Array.from({ length: 40 }, () => new Float32Array(sampleRate / 10).fill(0.5));
  const frames = assembleFrames(blocks, sampleRate);
  expect(frames).toHaveLength(125);
  expect(new Set(frames[124])).toEqual(new Set([16_384]));
});

test('samples beyond full scale are clamped', () => {
  const block = new Float32Array(512);
  block.set([1.5, 1, -1.5]);
  expect([...assembleFrames([block], 16_000)[0].subarray(0, 3)]).toEqual([32_767, 32_767, -32_768]);
});
