import { createSilence, createSpeech, splitIntoFrames } from '../../../../test/audio/signals';
import { createTurnLog } from '../../../../test/audio/turnLog';
import { concatenateSamples, toDurationMs } from '../pcm';
import { TurnDetector } from './TurnDetector';

const LEADING_SILENCE_MS = 2048;

function createDetector() {
  const log = createTurnLog();
  const detector = new TurnDetector(log.onEvent);
  const hear = (signal: Float32Array, probability: number) =>
    splitIntoFrames(signal).forEach((frame) => detector.pushFrame(frame, probability));
  const speak = (durationMs: number, levelDb?: number) => hear(createSpeech(durationMs, levelDb), 0.99);
  const wait = (durationMs: number) => hear(createSilence(durationMs), 0.01);
  return { log, detector, hear, speak, wait };
}

function createDetectorInQuietRoom() {
  const context = createDetector();
  context.wait(LEADING_SILENCE_MS);
  return context;
}

test('a turn ends after 1.2 s of silence', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(1000);
  wait(1190);
  expect(log.getCommits()).toHaveLength(0);

  wait(32);
  expect(log.getCommits()).toMatchObject([{ reason: 'silence' }]);
});

test('a pause is signalled 128 ms after the speech', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(1000);
  wait(128);
  expect(log.getTypes()).toEqual(['start', 'pause']);
});

test('a faded voice is a pause although the model still reports speech', () => {
  const { log, speak } = createDetectorInQuietRoom();
  speak(1024, -15);
  speak(160, -45);
  expect(log.getTypes()).toEqual(['start', 'pause']);
});

test('speech that continues softly resumes the turn and loses no audio', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(1024, -15);
  speak(1024, -45);
  wait(1300);

  const [{ startSample, samples }] = log.getCommits();
  expect(toDurationMs(startSample + samples.length)).toBeGreaterThan(LEADING_SILENCE_MS + 2048);
});

test('a turn includes the audio before its onset', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(1000);
  wait(1300);
  expect(toDurationMs(log.getCommits()[0].startSample)).toBeLessThanOrEqual(LEADING_SILENCE_MS - 300);
});

test('a turn includes an uncertain beginning that precedes its confirmed onset', () => {
  const { log, hear, speak, wait } = createDetectorInQuietRoom();
  hear(createSpeech(800), 0.6);
  speak(1000);
  wait(1300);
  expect(toDurationMs(log.getCommits()[0].startSample)).toBeLessThan(LEADING_SILENCE_MS);
});

test('the committed audio is exactly the streamed audio', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(500);
  wait(600);
  speak(500);
  wait(1300);

  const streamed = log.events.flatMap((event) => (event.type === 'audio' ? [event.samples] : []));
  expect(log.getTypes()).toEqual(['start', 'pause', 'resume', 'pause', 'commit']);
  expect(log.getCommits()[0].samples).toEqual(concatenateSamples(streamed));
});

test('a 250 ms answer is one turn', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(250);
  wait(1300);
  expect(log.getCommits()).toHaveLength(1);
});

test('ten digits with 700 ms gaps are one turn', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  for (let digit = 0; digit < 10; digit += 1) {
    speak(300);
    wait(700);
  }
  wait(600);
  expect(log.getCommits()).toHaveLength(1);
});

test('a 64 ms click starts no turn', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(64);
  wait(1300);
  expect(log.events).toEqual([]);
});

test('a quiet speaker is heard after a loud one', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(3000, -15);
  wait(1500);
  speak(3000, -45);
  wait(1500);
  expect(log.getCommits()).toHaveLength(2);
});

test('70 s without a pause are split at 60 s and lose no audio', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(70_016);
  wait(1300);

  const [first, second] = log.getCommits();
  expect(first.reason).toBe('limit');
  expect(toDurationMs(first.samples.length)).toBe(60_000);
  expect(second.startSample).toBe(first.startSample + first.samples.length);
  expect(toDurationMs(second.startSample + second.samples.length)).toBeGreaterThan(
    LEADING_SILENCE_MS + 70_016,
  );
});

test('a long turn is split at a pause before the limit', () => {
  const { log, speak, wait } = createDetectorInQuietRoom();
  speak(54_000);
  wait(400);
  speak(10_000);
  wait(1300);

  const [first, second] = log.getCommits();
  expect(toDurationMs(first.samples.length)).toBeLessThan(55_000);
  expect(second.startSample).toBe(first.startSample + first.samples.length);
});

test('a turn can be finished by hand', () => {
  const { log, detector, speak } = createDetectorInQuietRoom();
  speak(1000);
  detector.finishTurn();
  expect(log.getCommits()).toMatchObject([{ reason: 'manual' }]);
});

describe('among background talkers, which the model scores as speech', () => {
  const createBabble = (durationMs: number) =>
    createSilence(durationMs).map((_, index) => (index % 2 === 0 ? 0.01 : -0.01));

  test('the talkers alone start no turn', () => {
    const { log, hear } = createDetector();
    hear(createBabble(10_000), 0.95);
    expect(log.events).toEqual([]);
  });

  test("a louder person's turn ends although the talkers continue", () => {
    const { log, hear, speak } = createDetector();
    hear(createBabble(3000), 0.95);
    speak(2000);
    hear(createBabble(2000), 0.95);
    expect(log.getCommits()).toHaveLength(1);
  });
});
