import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { fakeDevice, flushPromises } from '../../test/audio/fakeDevice';
import { createSilence, createSpeech } from '../../test/audio/signals';
import {
  createCaptions,
  fakeServer,
  restartApp,
  setUpSession,
  speakSentence,
  USER_ID,
} from '../../test/simultaneousSession';
import { writeDraft } from '../services/captions/captionDraft';
import { useConnectivityStore } from './connectivityStore';
import {
  discardSession,
  MAX_SESSION_MS,
  pauseListening,
  saveAsNote,
  setVoiceOn,
  startListening,
  useSimultaneousStore,
} from './simultaneousStore';
import { loadRecords } from './syncStore';
import { resetUserStores } from './userStores';

const NINETY_MINUTES_MS = 90 * 60_000;

const getState = useSimultaneousStore.getState;
const getTexts = () => getState().captions.map(({ text }) => text);

async function restoreDraft(durationMs: number) {
  await writeDraft(USER_ID, createCaptions(durationMs));
  await restartApp();
}

beforeEach(setUpSession);

afterEach(async () => {
  resetUserStores();
  await flushPromises();
});

test('seven minutes of silence send nothing, and the next sentence is captioned at its end', async () => {
  await startListening();
  await fakeDevice.hear(createSilence(7 * 60_000));
  expect(fakeServer.transcriptCount).toBe(0);

  await speakSentence();
  expect(getState().captions).toMatchObject([{ text: '문장 1.', translations: { en: 'Sentence 1.' } }]);
});

test('pausing captions the speech heard so far', async () => {
  await startListening();
  await fakeDevice.hear(createSpeech(1000));
  await pauseListening();
  await flushPromises();
  expect(getTexts()).toEqual(['문장 1.']);
});

test('pausing during the start leaves the microphone closed', async () => {
  await Promise.all([startListening(), pauseListening()]);
  expect(getState().status).toBe('stopped');
  expect(fakeDevice.isRecording).toBe(false);
});

test('Android runs a foreground service while listening', async () => {
  await startListening();
  expect(fakeDevice.hasForegroundService).toBe(Platform.OS === 'android');

  await pauseListening();
  expect(fakeDevice.hasForegroundService).toBe(false);
});

test('a phone call leaves a gap between the captions', async () => {
  await startListening();
  await speakSentence();
  await fakeDevice.receivePhoneCall();
  expect(getState().status).toBe('interrupted');

  await startListening();
  await speakSentence();
  expect(getState().captions.map(({ state }) => state)).toEqual(['translated', 'gap', 'translated']);
});

test('speech during a lost connection is captioned when it returns', async () => {
  await startListening();
  fakeServer.isReachable = false;
  useConnectivityStore.setState({ isOnline: false });
  await speakSentence();
  fakeServer.isReachable = true;
  useConnectivityStore.setState({ isOnline: true });
  await flushPromises();
  expect(getTexts()).toEqual(['문장 1.']);
});

test('the captions survive a crash, and listening continues after them', async () => {
  await startListening();
  await speakSentence();
  await restartApp();
  await startListening();
  await speakSentence();

  expect(getTexts()).toEqual(['문장 1.', '문장 2.']);
  expect(getState().captions[1].offsetMs).toBeGreaterThanOrEqual(2000);
});

test('discarded captions do not return after a restart', async () => {
  await restoreDraft(10_000);
  await discardSession();
  await restartApp();
  expect(getState().captions).toEqual([]);
});

test('a new caption in the 90th minute writes no more than one page of the draft', async () => {
  await restoreDraft(NINETY_MINUTES_MS);
  jest.mocked(AsyncStorage.multiSet).mockClear();
  await startListening();
  await speakSentence();

  const writtenKeys = jest
    .mocked(AsyncStorage.multiSet)
    .mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(new Set(writtenKeys).size).toBe(1);
});

test('the note of a 90-minute session holds every line, from the first', async () => {
  await restoreDraft(NINETY_MINUTES_MS);
  const noteId = await saveAsNote();

  const lines = await loadRecords('utterances', noteId ?? '');
  expect(lines).toHaveLength(1080);
  expect(lines).toContainEqual(expect.objectContaining({ text: '문장 1.' }));
  expect(getState().captions).toEqual([]);
});

test('at four hours listening stops and a note is saved', async () => {
  await restoreDraft(MAX_SESSION_MS - 5000);
  await startListening();
  await speakSentence();
  await speakSentence();

  expect(fakeDevice.isRecording).toBe(false);
  expect(await loadRecords('conversations')).toMatchObject([
    { id: getState().limitNoteId, mode: 'simultaneous' },
  ]);
});

test('the voice skips ahead so that it is at most one caption behind', async () => {
  fakeDevice.setEarphones(true);
  setVoiceOn(true);
  await startListening();
  for (let count = 0; count < 3; count += 1) await speakSentence();

  expect(fakeDevice.playedSounds).toMatchObject([
    { content: 'Sentence 1.', device: 'earphones', isStopped: true },
    { content: 'Sentence 2.', device: 'earphones', isStopped: false },
  ]);
});

test('the voice is silent without earphones', async () => {
  setVoiceOn(true);
  await startListening();
  await speakSentence();
  expect(fakeDevice.playedSounds).toEqual([]);
});
