import { createSilence, createSpeech, splitIntoFrames } from '../../../../test/audio/signals';
import { toDurationMs } from '../pcm';
import { Segmenter } from './Segmenter';

function createSegmenter() {
  const spans: { startMs: number; endMs: number }[] = [];
  const onSilence = jest.fn();
  const segmenter = new Segmenter({
    onSilence,
    onSegment: ({ startSample, samples }) =>
      spans.push({ startMs: toDurationMs(startSample), endMs: toDurationMs(startSample + samples.length) }),
  });
  const hear = (signal: Float32Array, probability: number | null) =>
    splitIntoFrames(signal).forEach((frame) => segmenter.pushFrame(frame, probability));
  const speak = (durationMs: number, levelDb?: number) => hear(createSpeech(durationMs, levelDb), 0.99);
  const wait = (durationMs: number) => hear(createSilence(durationMs), 0.01);
  return { spans, onSilence, segmenter, hear, speak, wait };
}

test('a segment ends in a short pause past its minimum length', () => {
  const { spans, speak, wait } = createSegmenter();
  speak(2048);
  wait(256);
  speak(2496);
  wait(256);
  speak(3000);
  expect(spans).toEqual([{ startMs: 0, endMs: 4896 }]);
});

test('speech without a pause is cut at its quietest point', () => {
  const { spans, speak } = createSegmenter();
  speak(5120);
  speak(160, -50);
  speak(3000);
  expect(spans).toEqual([{ startMs: 0, endMs: 5216 }]);
});

test('the segments of continuous speech leave no gap', () => {
  const { spans, segmenter, speak } = createSegmenter();
  speak(32_000);
  segmenter.flush();
  expect([...spans.map(({ startMs }) => startMs), 32_000]).toEqual([0, ...spans.map(({ endMs }) => endMs)]);
});

test('a short remark is emitted 640 ms after it ends', () => {
  const { spans, speak, wait } = createSegmenter();
  speak(1000);
  wait(640);
  expect(spans).toHaveLength(1);
});

test('loud noise without speech yields no segment', () => {
  const { spans, segmenter, hear } = createSegmenter();
  hear(createSpeech(20_000), 0.05);
  segmenter.flush();
  expect(spans).toEqual([]);
});

test('the level decides while the detector is loading', () => {
  const { spans, hear } = createSegmenter();
  hear(createSilence(10_000), null);
  hear(createSpeech(1000), null);
  hear(createSilence(1000), null);
  expect(spans).toHaveLength(1);
});

test('a long silence ends the sentence once', () => {
  const { onSilence, speak, wait } = createSegmenter();
  speak(1000);
  wait(10_000);
  expect(onSilence).toHaveBeenCalledTimes(1);
});
