import { fakeDevice, flushPromises } from '../../../test/audio/fakeDevice';
import { createSilence, createSpeech } from '../../../test/audio/signals';
import { buildParticipant, buildRoom, buildUtterance } from '../../../test/rooms/builders';
import { FakeRoomSocket } from '../../../test/rooms/FakeRoomSocket';
import { synthesizeSpeech, transcribeAudio, translateText, type RoomResponse } from '../../api/generated';
import { openSocket } from '../../api/openSocket';
import { loadUserStores, resetUserStores } from '../userStores';
import { startMicrophone, stopMicrophone, useRoomMicrophoneStore } from './roomMicrophoneStore';
import { openRoom, sendText } from './roomSession';
import { setSpeechEnabled } from './roomSpeechStore';
import { useRoomStore } from './roomStore';

jest.mock('../../api/generated');
jest.mock('../../api/openSocket');

const TRANSLATION = 'The crane starts moving at ten.';

let roomCount = 0;

/** Connects as "member". Each call uses a new room unless `fields` names one, since the outbox is saved. */
async function connectToRoom(fields: Partial<RoomResponse> = {}): Promise<FakeRoomSocket> {
  const socket = new FakeRoomSocket();
  const room = buildRoom({ id: `room${++roomCount}`, ...fields });
  jest.mocked(openSocket).mockResolvedValue(socket as unknown as WebSocket);
  openRoom(room.id);
  await flushPromises();
  socket.receive({ type: 'participants', room }, { type: 'ready' });
  await flushPromises();
  return socket;
}

async function relayUtterance(socket: FakeRoomSocket, fields = {}): Promise<void> {
  socket.receive({ type: 'utterance', utterance: buildUtterance(fields) });
  await flushPromises();
}

function scriptTranscript(text: string): void {
  (transcribeAudio as jest.Mock).mockResolvedValueOnce({ data: { text } });
}

async function speakTurn(transcript: string, durationMs = 800): Promise<void> {
  scriptTranscript(transcript);
  await fakeDevice.hear(createSpeech(durationMs));
  await fakeDevice.hear(createSilence(1_500));
  await flushPromises();
}

const listSentTexts = (socket: FakeRoomSocket) => socket.listSentUtterances().map(({ text }) => text);

beforeEach(async () => {
  jest.clearAllMocks();
  await fakeDevice.reset();
  (translateText as jest.Mock).mockResolvedValue({ data: { translations: { ko: '번역' } } });
  (synthesizeSpeech as jest.Mock).mockImplementation(async ({ body }) => ({
    data: new TextEncoder().encode(body.text).buffer,
    headers: { 'content-type': 'audio/wav' },
  }));
  await loadUserStores('member');
  setSpeechEnabled(true);
});

afterEach(async () => {
  resetUserStores();
  await flushPromises();
});

describe('sending', () => {
  it('translates once for each distinct listener language, the absent host included', async () => {
    const absentHost = { ...buildParticipant('host', 'ko'), isPresent: false };
    const others = [buildParticipant('a', 'th'), buildParticipant('b', 'th'), buildParticipant('c', 'en')];
    await connectToRoom({
      id: 'meeting',
      participants: [absentHost, buildParticipant('member', 'en'), ...others],
    });
    sendText('Hello');
    await flushPromises();
    expect(jest.mocked(translateText).mock.calls).toMatchObject([
      [{ body: { source: 'en', targets: ['ko', 'th'], roomId: 'meeting' } }],
    ]);
  });

  it('skips translation when everyone shares the language', async () => {
    const participants = [buildParticipant('host', 'en'), buildParticipant('member', 'en')];
    const socket = await connectToRoom({ participants });
    sendText('Hello');
    await flushPromises();
    expect(translateText).not.toHaveBeenCalled();
    expect(listSentTexts(socket)).toEqual(['Hello']);
  });

  it('sends a saved line when the room is opened again', async () => {
    const firstSocket = await connectToRoom({ id: 'reopened' });
    firstSocket.closeFromServer();
    sendText('Hello');
    expect(listSentTexts(await connectToRoom({ id: 'reopened' }))).toEqual(['Hello']);
  });
});

describe('speech output', () => {
  it('speaks a live line in the language of the user', async () => {
    await relayUtterance(await connectToRoom());
    expect(fakeDevice.playedSounds).toMatchObject([{ content: TRANSLATION }]);
  });

  it('shows the backlog without speaking it', async () => {
    (await connectToRoom()).receive({ type: 'backlog', utterances: [buildUtterance()] });
    await flushPromises();
    expect(useRoomStore.getState().utterances).toHaveLength(1);
    expect(synthesizeSpeech).not.toHaveBeenCalled();
  });

  it.each([
    ['an own line', { speakerId: 'member' }],
    ['a line without a translation', { translations: {} }],
  ])('does not speak %s', async (_description, fields) => {
    await relayUtterance(await connectToRoom(), fields);
    expect(synthesizeSpeech).not.toHaveBeenCalled();
  });

  it('stops speaking when muted', async () => {
    await relayUtterance(await connectToRoom());
    setSpeechEnabled(false);
    await flushPromises();
    expect(fakeDevice.playedSounds).toMatchObject([{ isStopped: true }]);
  });

  it('skips the oldest waiting line when playback falls behind', async () => {
    const socket = await connectToRoom();
    for (const text of ['1', '2', '3', '4', '5']) {
      await relayUtterance(socket, { id: text, translations: { en: text } });
    }
    await fakeDevice.finishSound();
    expect(fakeDevice.playedSounds.map(({ content }) => content)).toEqual(['1', '3']);
  });
});

describe('open mic', () => {
  it('plays nothing on the loudspeaker', async () => {
    const socket = await connectToRoom();
    await startMicrophone('openMic');
    await relayUtterance(socket);
    expect(fakeDevice.playedSounds).toEqual([]);
  });

  it('plays into earphones', async () => {
    const socket = await connectToRoom();
    fakeDevice.setEarphones(true);
    await startMicrophone('openMic');
    await relayUtterance(socket);
    expect(fakeDevice.playedSounds).toMatchObject([{ content: TRANSLATION, device: 'earphones' }]);
  });

  it('drops a transcript that repeats a relayed translation', async () => {
    const socket = await connectToRoom();
    await startMicrophone('openMic');
    await relayUtterance(socket);
    await speakTurn('the crane starts moving at ten');
    await speakTurn('Which gate should we use?');
    expect(listSentTexts(socket)).toEqual(['Which gate should we use?']);
  });

  it('releases the microphone on a kick', async () => {
    const socket = await connectToRoom();
    await startMicrophone('openMic');
    socket.closeFromServer(4403, 'room_kicked');
    await flushPromises();
    expect(fakeDevice.isRecording).toBe(false);
  });
});

describe('push-to-talk', () => {
  it('sends a deliberate read-back', async () => {
    const socket = await connectToRoom();
    await relayUtterance(socket);
    await startMicrophone('pushToTalk');
    await speakTurn(TRANSLATION);
    await stopMicrophone();
    await flushPromises();
    expect(listSentTexts(socket)).toEqual([TRANSLATION]);
  });

  it('releases a microphone that was still starting', async () => {
    await connectToRoom();
    await Promise.all([startMicrophone('pushToTalk'), stopMicrophone()]);
    expect(fakeDevice.isRecording).toBe(false);
  });

  it('reports a denied permission', async () => {
    await connectToRoom();
    fakeDevice.isPermissionGranted = false;
    await startMicrophone('pushToTalk');
    expect(useRoomMicrophoneStore.getState()).toMatchObject({ mode: null, errorCode: 'permission_denied' });
  });
});

describe('lecture', () => {
  it('translates a sentence that spans two segments once', async () => {
    const socket = await connectToRoom({ type: 'lecture' });
    await startMicrophone('lecture');
    scriptTranscript('When the price rises,');
    await speakTurn('demand falls.', 9_000);
    await stopMicrophone();
    await flushPromises();
    expect(listSentTexts(socket)).toEqual(['When the price rises, demand falls.']);
    expect(translateText).toHaveBeenCalledTimes(1);
  });
});
