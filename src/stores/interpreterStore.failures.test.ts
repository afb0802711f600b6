import { fakeDevice } from '../../test/audio/fakeDevice';
import { createSpeech } from '../../test/audio/signals';
import {
  ENGLISH_ANSWER,
  fakeServer,
  getSpokenTexts,
  getTurns,
  KOREAN_ANSWER,
  recordSpeech,
  settle,
  setUpUser,
  tearDownUser,
} from '../../test/interpreter/session';
import { toSampleCount } from '../services/audio';
import { HEARTBEAT_INTERVAL_MS } from '../services/interpreter/InterpreterConnection';
import { RESULT_TIMEOUT_MS } from '../services/interpreter/TurnRequest';
import { useCapabilitiesStore } from './capabilitiesStore';
import { useConnectivityStore } from './connectivityStore';
import { getInterpreter, openSession, startRecording, stopRecording } from './interpreterStore';

jest.mock('../api/openSocket');

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpUser();
  openSession();
  await settle();
});

afterEach(async () => {
  await tearDownUser();
  jest.useRealTimers();
});

/** Records 1,600 ms of speech and drops the connection halfway. */
async function recordThroughDisconnection(): Promise<void> {
  startRecording('own');
  await settle();
  await fakeDevice.hear(createSpeech(800));
  await fakeServer.socket.drop();
  await fakeDevice.hear(createSpeech(800));
  stopRecording('own');
  await settle();
}

async function retryFirstTurn(): Promise<void> {
  getInterpreter()?.retryTurn(getTurns()[0].id);
  await settle();
}

function getCommittedSampleCount(): number {
  return fakeServer.socket.getAudioSampleCount(fakeServer.socket.getLastCommittedRun().turnId);
}

describe('connection', () => {
  it('resends the whole turn when the connection dropped during it', async () => {
    await recordThroughDisconnection();

    expect(getCommittedSampleCount()).toBe(toSampleCount(1_600));
  });

  it('keeps the audio for a retry while the server is unreachable', async () => {
    fakeServer.isReachable = false;
    await recordThroughDisconnection();
    expect(getTurns()).toMatchObject([{ status: 'failed', errorCode: 'network' }]);

    fakeServer.isReachable = true;
    await retryFirstTurn();
    await fakeServer.socket.answer(KOREAN_ANSWER);

    expect(getCommittedSampleCount()).toBe(toSampleCount(1_600));
    expect(getTurns()).toMatchObject([{ status: 'done', translation: 'Hello.' }]);
  });

  it('fails a pending turn as soon as the device goes offline', async () => {
    await recordSpeech('own');
    useConnectivityStore.setState({ isOnline: false });

    expect(getTurns()).toMatchObject([{ status: 'failed', hasAudio: true }]);
  });

  it('replaces an idle socket that does not answer a ping', async () => {
    const stalledSocket = fakeServer.socket;
    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

    expect(stalledSocket.isClosed).toBe(true);
    expect(fakeServer.socket).not.toBe(stalledSocket);
  });
});

describe('timeout', () => {
  it('fails a turn after 15 s without a result', async () => {
    await recordSpeech('own');
    jest.advanceTimersByTime(RESULT_TIMEOUT_MS - 1);
    expect(getTurns()[0].status).toBe('pending');

    jest.advanceTimersByTime(1);

    expect(getTurns()).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  });

  it('speaks the next turn once an earlier one has timed out', async () => {
    await recordSpeech('own');
    await recordSpeech('facing');
    await fakeServer.socket.answer(ENGLISH_ANSWER);
    jest.advanceTimersByTime(RESULT_TIMEOUT_MS);
    await settle();

    expect(getSpokenTexts()).toEqual(['감사합니다.']);
  });
});

describe('engine failures', () => {
  it('retries a failed translation from its transcript', async () => {
    await recordSpeech('own');
    const run = fakeServer.socket.getLastCommittedRun();
    await fakeServer.socket.receiveTranscript(run, KOREAN_ANSWER);
    await fakeServer.socket.receive({
      ...run,
      type: 'failed',
      stage: 'translation',
      code: 'engine_unavailable',
    });
    expect(getTurns()).toMatchObject([{ status: 'failed', text: '안녕하세요.' }]);

    await retryFirstTurn();

    expect(fakeServer.socket.getMessages('text')).toMatchObject([{ text: '안녕하세요.' }]);
  });

  it('shows text only when synthesis fails', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer({ ...KOREAN_ANSWER, speechStatus: 'failed' });

    expect(getTurns()).toMatchObject([{ status: 'done', isTextOnly: true }]);
    expect(getSpokenTexts()).toEqual([]);
  });

  it("uses the phone's voice when the server has none", async () => {
    useCapabilitiesStore.setState({ phoneVoiceLanguages: ['en'] });
    await recordSpeech('own');
    await fakeServer.socket.answer({ ...KOREAN_ANSWER, speechStatus: 'noVoice' });

    expect(getSpokenTexts()).toEqual(['Hello.']);
  });

  it('shows text only when the phone has no voice either', async () => {
    useCapabilitiesStore.setState({ phoneVoiceLanguages: [] });
    await recordSpeech('own');
    await fakeServer.socket.answer({ ...KOREAN_ANSWER, speechStatus: 'noVoice' });

    expect(getTurns()).toMatchObject([{ status: 'done', isTextOnly: true }]);
  });
});
