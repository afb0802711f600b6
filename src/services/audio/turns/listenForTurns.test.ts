import { fakeDevice, flushPromises } from '../../../../test/audio/fakeDevice';
import { createClip, createSilence, createSpeech } from '../../../../test/audio/signals';
import { createTurnLog } from '../../../../test/audio/turnLog';
import { listenForTurns, playbackQueue, preloadVoiceDetector, type TurnListener } from '..';

let listener: TurnListener | undefined;

async function startListening() {
  const log = createTurnLog();
  const onInterruption = jest.fn();
  const onIdle = jest.fn();
  listener = await listenForTurns({ onEvent: log.onEvent, onInterruption, onIdle });
  await fakeDevice.hear(createSilence(1000));
  return { log, onInterruption, onIdle };
}

async function speakTurn() {
  await fakeDevice.hear(createSpeech(1000));
  await fakeDevice.hear(createSilence(1400));
}

beforeEach(() => fakeDevice.reset());

afterEach(async () => {
  await listener?.stop();
  playbackQueue.stop();
  await flushPromises();
});

test('loading the detector captures nothing', async () => {
  preloadVoiceDetector();
  await flushPromises();
  expect(fakeDevice.isRecording).toBe(false);
});

test('the sound of the loudspeaker starts no turn', async () => {
  const { log } = await startListening();
  void playbackQueue.enqueue({ clip: createClip('Hello') });
  await flushPromises();
  await speakTurn();
  expect(log.events).toEqual([]);
});

test('a Bluetooth speaker, which the phone reports as earphones, starts no turn', async () => {
  fakeDevice.setEarphones(true);
  const { log } = await startListening();
  void playbackQueue.enqueue({ clip: createClip('Hello'), output: 'system' });
  await flushPromises();
  await speakTurn();
  expect(log.events).toEqual([]);
});

test('the echo after a clip starts no turn', async () => {
  const { log } = await startListening();
  void playbackQueue.enqueue({ clip: createClip('Hello') });
  await flushPromises();
  await fakeDevice.hear(createSpeech(500));
  await fakeDevice.finishSound();
  await fakeDevice.hear(createSpeech(300));
  await fakeDevice.hear(createSilence(1400));
  expect(log.events).toEqual([]);
});

test('a person is heard during playback in the earphones', async () => {
  fakeDevice.setEarphones(true);
  const { log } = await startListening();
  void playbackQueue.enqueue({ clip: createClip('Hello'), output: 'earphones' });
  await flushPromises();
  await speakTurn();
  expect(log.getCommits()).toHaveLength(1);
});

test('a clip waits until the speaking person has finished', async () => {
  await startListening();
  await fakeDevice.hear(createSpeech(500));
  void playbackQueue.enqueue({ clip: createClip('Hello') });
  await flushPromises();
  expect(fakeDevice.playedSounds).toEqual([]);

  await fakeDevice.hear(createSilence(1400));
  expect(fakeDevice.playedSounds).toHaveLength(1);
});

test('a phone call commits the open turn and ends the capture', async () => {
  const { log, onInterruption } = await startListening();
  await fakeDevice.hear(createSpeech(500));
  await fakeDevice.receivePhoneCall();

  expect(log.getCommits()).toHaveLength(1);
  expect(onInterruption).toHaveBeenCalledTimes(1);
  expect(fakeDevice.isRecording).toBe(false);
});

test('listening stops after five idle minutes', async () => {
  const { onIdle } = await startListening();
  await fakeDevice.hear(createSilence(298_000));
  expect(onIdle).not.toHaveBeenCalled();

  await fakeDevice.hear(createSilence(2000));
  expect(onIdle).toHaveBeenCalledTimes(1);
  expect(fakeDevice.isRecording).toBe(false);
});

test('a second capture interrupts the first and keeps the microphone', async () => {
  const first = await startListening();
  const second = await startListening();
  await speakTurn();

  expect(first.onInterruption).toHaveBeenCalledTimes(1);
  expect(first.log.events).toEqual([]);
  expect(second.log.getCommits()).toHaveLength(1);
});
