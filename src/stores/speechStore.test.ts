import { fakeDevice, flushPromises } from '../../test/audio/fakeDevice';
import { createErrorReply, installFakeHttp, type Reply } from '../../test/fakeHttp';
import { useCapabilitiesStore } from './capabilitiesStore';
import { getPreferredVoice, setSpeed, setVoice, speakText } from './speechStore';

const CAPABILITIES = {
  languages: {
    en: { voices: ['female', 'male'], isRecognitionWeak: false },
    mn: { voices: [], isRecognitionWeak: true },
  },
  features: { songs: false, calls: false, email: false, billing: false },
};
const SPEECH_REPLY = { status: 200, body: Buffer.from('server voice') };

async function connectServer(speechReply: Reply = SPEECH_REPLY) {
  installFakeHttp(({ route }) => (route === 'POST /tts' ? speechReply : { status: 200, body: CAPABILITIES }));
  await useCapabilitiesStore.getState().loadCapabilities();
  await flushPromises();
}

beforeEach(() => {
  fakeDevice.reset();
  setSpeed(1);
});

test("text is spoken with the server's voice at the user's speed", async () => {
  await connectServer();
  setSpeed(1.25);
  void speakText({ text: 'Hello', language: 'en' });
  await fakeDevice.finishSound();
  expect(fakeDevice.playedSounds).toMatchObject([{ content: 'server voice', speed: 1.25 }]);
});

test("a language without a server voice uses the phone's", async () => {
  fakeDevice.phoneVoiceLocales = ['mn-MN'];
  await connectServer();
  void speakText({ text: 'Сайн уу', language: 'mn' });
  await fakeDevice.finishSound();
  expect(fakeDevice.playedSounds).toMatchObject([{ content: 'Сайн уу' }]);
});

test('a language without any voice is text only', async () => {
  await connectServer();
  expect(await speakText({ text: 'Сайн уу', language: 'mn' })).toBe('unavailable');
});

test('a failed synthesis is reported', async () => {
  await connectServer(createErrorReply(503, 'engine_unavailable'));
  expect(await speakText({ text: 'Hello', language: 'en' })).toBe('failed');
});

test('the preferred voice applies only to languages that have it', async () => {
  await connectServer();
  setVoice('male');
  expect([getPreferredVoice('en'), getPreferredVoice('mn')]).toEqual(['male', undefined]);
});
