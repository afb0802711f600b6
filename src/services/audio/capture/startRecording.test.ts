import { fakeDevice } from '../../../../test/audio/fakeDevice';
import { createSpeech } from '../../../../test/audio/signals';
import { startRecording, toDurationMs } from '..';

beforeEach(() => fakeDevice.reset());

test('a recording returns the audio until its stop', async () => {
  const recording = await startRecording();
  await fakeDevice.hear(createSpeech(1024));
  recording.stop();
  expect(toDurationMs((await recording.samples).length)).toBe(1024);
});

test('a recording ends by itself at 60 s and keeps its audio', async () => {
  const recording = await startRecording();
  await fakeDevice.hear(createSpeech(61_000));
  expect(toDurationMs((await recording.samples).length)).toBe(60_000);
  expect(fakeDevice.isRecording).toBe(false);
});

test('a phone call ends a recording and keeps its audio', async () => {
  const recording = await startRecording();
  await fakeDevice.hear(createSpeech(512));
  await fakeDevice.receivePhoneCall();
  expect(toDurationMs((await recording.samples).length)).toBe(512);
});

test('a denied permission rejects and records nothing', async () => {
  fakeDevice.isPermissionGranted = false;
  await expect(startRecording()).rejects.toMatchObject({ code: 'permission_denied' });
  expect(fakeDevice.isRecording).toBe(false);
});
