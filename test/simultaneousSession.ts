/** Drives simultaneous mode on the fake device, against a server that numbers the sentences. */
import type { Caption } from '../src/services/captions/caption';
import { loadUserStores, resetUserStores } from '../src/stores/userStores';
import { fakeDevice, flushPromises } from './audio/fakeDevice';
import { createSilence, createSpeech } from './audio/signals';
import { installFakeHttp, type Reply } from './fakeHttp';

export const USER_ID = 'user-1';

export const fakeServer = { isReachable: true, transcriptCount: 0 };

function createReply(route: string): Reply {
  if (!fakeServer.isReachable) return 'network';
  const { transcriptCount } = fakeServer;
  if (route.startsWith('POST /stt')) {
    fakeServer.transcriptCount += 1;
    return { status: 200, body: { text: `문장 ${transcriptCount + 1}.` } };
  }
  if (route === 'POST /translate')
    return { status: 200, body: { translations: { en: `Sentence ${transcriptCount}.` } } };
  if (route === 'POST /tts') return { status: 200, body: Buffer.from(`Sentence ${transcriptCount}.`) };
  return 'network';
}

/** Loses everything in memory, as a crash does. */
export async function restartApp(): Promise<void> {
  resetUserStores();
  await flushPromises();
  await loadUserStores(USER_ID);
}

export async function setUpSession(): Promise<void> {
  fakeDevice.reset();
  Object.assign(fakeServer, { isReachable: true, transcriptCount: 0 });
  installFakeHttp(({ route }) => createReply(route));
  await restartApp();
}

export async function speakSentence(): Promise<void> {
  await fakeDevice.hear(createSpeech(2000));
  await fakeDevice.hear(createSilence(700));
}

/** Returns one translated caption for each 5 s of `durationMs`. */
export function createCaptions(durationMs: number): Caption[] {
  return Array.from({ length: durationMs / 5000 }, (_, index) => ({
    index,
    state: 'translated',
    isComplete: true,
    sourceLang: 'ko',
    text: `문장 ${index + 1}.`,
    translations: { en: `Sentence ${index + 1}.` },
    startedAt: Date.UTC(2027, 0, 11) + index * 5000,
    offsetMs: index * 5000,
    durationMs: 5000,
  }));
}
