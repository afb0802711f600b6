import { fakeDevice } from '../../../../test/audio/fakeDevice';
import { createSilence, createSpeech } from '../../../../test/audio/signals';
import { createTurnLog } from '../../../../test/audio/turnLog';
import { recordTurn } from '..';
import * as voiceDetector from '../detector/voiceDetector';

async function startTurn() {
  const log = createTurnLog();
  return { log, recording: await recordTurn({ onEvent: log.onEvent }) };
}

beforeEach(() => fakeDevice.reset());
afterEach(() => jest.restoreAllMocks());

test('a 3 s pause in mid-sentence leaves one complete utterance', async () => {
  const { log, recording } = await startTurn();
  await fakeDevice.hear(createSpeech(1024));
  await fakeDevice.hear(createSilence(3072));
  await fakeDevice.hear(createSpeech(1024));
  await recording.finish();

  expect(log.getTypes()).toEqual(['start', 'pause', 'resume', 'commit']);
  expect(log.getCommitDurationsMs()).toEqual([5120]);
});

test('a stop during a pause commits the audio of that pause', async () => {
  const { log, recording } = await startTurn();
  await fakeDevice.hear(createSpeech(1024));
  await fakeDevice.hear(createSilence(400));
  await recording.finish();
  expect(log.events.slice(-2)).toMatchObject([{ type: 'pause' }, { type: 'commit' }]);
});

test('all audio is sent while the detector is still loading', async () => {
  jest.spyOn(voiceDetector, 'loadVoiceDetector').mockReturnValue(new Promise(() => {}));
  const { log, recording } = await startTurn();
  await fakeDevice.hear(createSpeech(1024));
  await fakeDevice.hear(createSilence(1024));
  await recording.finish();

  expect(log.getTypes()).toEqual(['start', 'commit']);
  expect(log.getCommitDurationsMs()).toEqual([2048]);
});

test('speech past 60 s continues in a second turn', async () => {
  const { log, recording } = await startTurn();
  await fakeDevice.hear(createSpeech(70_016));
  await recording.finish();
  expect(log.getCommitDurationsMs()).toEqual([60_000, 10_016]);
});

test('cancelling commits nothing and releases the microphone', async () => {
  const { log, recording } = await startTurn();
  await fakeDevice.hear(createSpeech(500));
  await recording.cancel();

  expect(log.getTypes()).toEqual(['start', 'cancel']);
  expect(fakeDevice.isRecording).toBe(false);
});

test('a turn that another capture interrupts at its start is not left open', async () => {
  const [first, second] = await Promise.all([startTurn(), startTurn()]);
  await second.recording.finish();
  expect(first.log.getTypes().at(-1)).not.toBe('start');
});
