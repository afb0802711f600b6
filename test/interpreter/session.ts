/** Drives an interpreter session on the fake device. The test file must mock `src/api/openSocket`. */
import { ApiError } from '../../src/api/ApiError';
import { openSocket } from '../../src/api/openSocket';
import type { Side, Turn } from '../../src/services/interpreter/turn';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { useInterpreterDraftStore } from '../../src/stores/interpreterDraftStore';
import { selectLanguagePair } from '../../src/stores/interpreterPreferencesStore';
import { startRecording, stopRecording } from '../../src/stores/interpreterStore';
import { loadUserStores, resetUserStores } from '../../src/stores/userStores';
import { fakeDevice, flushPromises } from '../audio/fakeDevice';
import { createSilence, createSpeech } from '../audio/signals';
import { FakeSocket, type ScriptedAnswer } from './FakeSocket';

const USER_ID = 'user-1';
const TURN_ENDING_SILENCE_MS = 1_400;

export const KOREAN_ANSWER: ScriptedAnswer = {
  text: '안녕하세요.',
  source: 'ko',
  target: 'en',
  sentences: ['Hello.'],
};
export const ENGLISH_ANSWER: ScriptedAnswer = {
  text: 'Thank you.',
  source: 'en',
  target: 'ko',
  sentences: ['감사합니다.'],
};

/** `socket` is the most recently opened one. */
export const fakeServer = { socket: new FakeSocket(), isReachable: true };

async function openFakeSocket(): Promise<WebSocket> {
  if (!fakeServer.isReachable) throw new ApiError('network');
  const socket = new FakeSocket();
  fakeServer.socket = socket;
  void flushPromises().then(() => socket.onopen?.());
  return socket as unknown as WebSocket;
}

/** Waits for pending work, including the opening of a socket. */
export async function settle(): Promise<void> {
  await flushPromises();
  await flushPromises();
}

/** Loads a user whose own language is Korean, facing an English speaker. */
export async function setUpUser(): Promise<void> {
  fakeDevice.reset();
  fakeServer.isReachable = true;
  useConnectivityStore.setState({ isOnline: true });
  jest.mocked(openSocket).mockImplementation(openFakeSocket);
  await loadUserStores(USER_ID);
  selectLanguagePair({ own: 'ko', facing: 'en' });
}

export async function tearDownUser(): Promise<void> {
  resetUserStores();
  await settle();
}

/** Drops everything in memory and loads the user from device storage. */
export async function restartApp(): Promise<void> {
  await settle();
  await tearDownUser();
  await loadUserStores(USER_ID);
}

export function getTurns(): Turn[] {
  return useInterpreterDraftStore.getState().turns;
}

export function getSpokenTexts(): string[] {
  return fakeDevice.playedSounds.map((sound) => sound.content);
}

export async function recordSpeech(speaker: Side, durationMs = 800): Promise<void> {
  startRecording(speaker);
  await settle();
  await fakeDevice.hear(createSpeech(durationMs));
  stopRecording(speaker);
  await settle();
}

export async function speakHandsFree(durationMs = 800): Promise<void> {
  await fakeDevice.hear(createSilence(500));
  await fakeDevice.hear(createSpeech(durationMs));
  await fakeDevice.hear(createSilence(TURN_ENDING_SILENCE_MS));
}
