import { fakeDevice } from '../../test/audio/fakeDevice';
import { createSilence, createSpeech } from '../../test/audio/signals';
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
import { RETAINED_AUDIO_TURN_COUNT } from '../services/interpreter/TurnList';
import {
  closeSession,
  getInterpreter,
  openSession,
  startRecording,
  stopRecording,
  submitText,
  useInterpreterStore,
} from './interpreterStore';

jest.mock('../api/openSocket');

beforeEach(async () => {
  await setUpUser();
  openSession();
  await settle();
});
afterEach(tearDownUser);

async function speakUntilPause(): Promise<void> {
  startRecording('own');
  await settle();
  await fakeDevice.hear(createSpeech(800));
  await fakeDevice.hear(createSilence(400));
}

async function releaseButton(): Promise<void> {
  stopRecording('own');
  await settle();
}

describe('recording', () => {
  it('captures nothing until someone starts it', async () => {
    await fakeDevice.hear(createSpeech(2_000));

    expect(fakeDevice.isRecording).toBe(false);
    expect(fakeServer.socket.getMessages('start')).toEqual([]);
  });

  it('shows and speaks the translation', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer(KOREAN_ANSWER);

    expect(getTurns()).toMatchObject([{ text: '안녕하세요.', translation: 'Hello.', status: 'done' }]);
    expect(getSpokenTexts()).toEqual(['Hello.']);
  });

  it("fixes the source to the language of the button's side", async () => {
    await recordSpeech('facing');

    expect(fakeServer.socket.getMessages('start')).toMatchObject([{ source: 'en' }]);
  });

  it('keeps a 3 s pause inside one turn', async () => {
    await speakUntilPause();
    await fakeDevice.hear(createSilence(3_000));
    await fakeDevice.hear(createSpeech(800));
    await releaseButton();

    expect(getTurns()).toHaveLength(1);
  });

  it('splits 70 s of speech into two turns without losing audio', async () => {
    await recordSpeech('own', 70_016);

    const sampleCounts = fakeServer.socket
      .getMessages('commit')
      .map(({ turnId }) => fakeServer.socket.getAudioSampleCount(turnId));
    expect(sampleCounts).toHaveLength(2);
    expect(sampleCounts[0] + sampleCounts[1]).toBe(toSampleCount(70_016));
  });

  it('commits the open turn when the other side starts recording', async () => {
    await speakUntilPause();
    startRecording('facing');
    await releaseButton();

    expect(getTurns()).toMatchObject([{ direction: { speaker: 'own' } }]);
    expect(useInterpreterStore.getState().capture).toEqual({ status: 'recording', speaker: 'facing' });
  });

  it('releases the microphone when the button is released before it has opened', async () => {
    startRecording('own');
    await releaseButton();

    expect(fakeDevice.isRecording).toBe(false);
  });

  it('releases the microphone when the session closes', async () => {
    await speakUntilPause();
    closeSession();
    await settle();

    expect(fakeDevice.isRecording).toBe(false);
  });

  it('leaves no bubble for a recording without speech', async () => {
    await recordSpeech('own');
    await fakeServer.socket.receive({ ...fakeServer.socket.getLastCommittedRun(), type: 'noSpeech' });

    expect(getTurns()).toEqual([]);
    expect(useInterpreterStore.getState().noSpeechSide).toBe('own');
  });

  it('records after a denied permission is granted, without a restart', async () => {
    fakeDevice.isPermissionGranted = false;
    await recordSpeech('own');
    expect(useInterpreterStore.getState().capture).toEqual({
      status: 'failed',
      errorCode: 'permission_denied',
    });

    fakeDevice.isPermissionGranted = true;
    await recordSpeech('own');

    expect(getTurns()).toHaveLength(1);
  });
});

describe('speculation', () => {
  it('shows and speaks nothing before the commit', async () => {
    await speakUntilPause();
    await fakeServer.socket.answer(KOREAN_ANSWER, fakeServer.socket.getMessages('pause')[0]);

    expect(getTurns()).toEqual([]);
    expect(getSpokenTexts()).toEqual([]);
  });

  it('speaks buffered results at the commit, without a round trip', async () => {
    await speakUntilPause();
    await fakeServer.socket.answer(KOREAN_ANSWER, fakeServer.socket.getMessages('pause')[0]);
    await releaseButton();

    expect(getSpokenTexts()).toEqual(['Hello.']);
  });

  it('drops the results of a run after speech resumes', async () => {
    await speakUntilPause();
    const [canceledRun] = fakeServer.socket.getMessages('pause');
    await fakeServer.socket.receiveTranscript(canceledRun, KOREAN_ANSWER);
    await fakeDevice.hear(createSpeech(800));
    await releaseButton();
    await fakeServer.socket.receiveSentence(canceledRun, KOREAN_ANSWER, 0);

    expect(getTurns()).toMatchObject([{ text: '', translation: '', status: 'pending' }]);
  });

  it('speaks the first sentence before the second is translated', async () => {
    const answer = { ...KOREAN_ANSWER, sentences: ['Hello.', 'Come in.'] };
    await recordSpeech('own');
    const run = fakeServer.socket.getLastCommittedRun();
    await fakeServer.socket.receiveTranscript(run, answer);
    await fakeServer.socket.receiveSentence(run, answer, 0);

    expect(getSpokenTexts()).toEqual(['Hello.']);
  });
});

describe('order', () => {
  it('speaks two turns in order when the second is translated first', async () => {
    await recordSpeech('own');
    const firstRun = fakeServer.socket.getLastCommittedRun();
    await recordSpeech('facing');
    await fakeServer.socket.answer(ENGLISH_ANSWER);
    await fakeServer.socket.answer(KOREAN_ANSWER, firstRun);
    await fakeDevice.finishSound();

    expect(getTurns().map((turn) => turn.translation)).toEqual(['Hello.', '감사합니다.']);
    expect(getSpokenTexts()).toEqual(['Hello.', '감사합니다.']);
  });

  it('stops the loudspeaker when someone starts recording', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer(KOREAN_ANSWER);
    startRecording('facing');
    await settle();

    expect(fakeDevice.playedSounds[0].isStopped).toBe(true);
  });

  it('sends earlier turns as context', async () => {
    submitText('own', '안녕하세요.');
    await recordSpeech('facing');

    expect(fakeServer.socket.getMessages('start')[0].context).toEqual([
      { language: 'ko', text: '안녕하세요.' },
    ]);
  });
});

describe('actions on a turn', () => {
  it('stops the playing sentence and the later ones', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer({ ...KOREAN_ANSWER, sentences: ['Hello.', 'Come in.'] });
    getInterpreter()?.stopTurn(getTurns()[0].id);
    await settle();

    expect(fakeDevice.playedSounds).toMatchObject([{ content: 'Hello.', isStopped: true }]);
  });

  it('cancels a pending turn on the server when it is stopped', async () => {
    await recordSpeech('own');
    getInterpreter()?.stopTurn(getTurns()[0].id);

    expect(fakeServer.socket.getMessages('cancel')).toHaveLength(1);
    expect(getTurns()).toMatchObject([{ status: 'stopped', hasAudio: true }]);
  });

  it('replays the kept clips', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer(KOREAN_ANSWER);
    await fakeDevice.finishSound();
    getInterpreter()?.replayTurn(getTurns()[0].id);
    await settle();

    expect(getSpokenTexts()).toEqual(['Hello.', 'Hello.']);
  });

  it("corrects a turn in its speaker's direction, from either side", async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer(KOREAN_ANSWER);
    submitText('facing', '안녕히 가세요.', getTurns()[0].id);

    expect(fakeServer.socket.getMessages('text')).toMatchObject([
      { text: '안녕히 가세요.', source: 'ko', target: 'en' },
    ]);
    expect(getTurns()).toMatchObject([{ text: '안녕히 가세요.', translation: '', status: 'pending' }]);
  });

  it('offsets term ranges to the joined translation', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer({
      ...KOREAN_ANSWER,
      sentences: ['Hello.', { text: 'Start welding.', termRanges: [{ start: 6, end: 13 }] }],
    });

    const [{ translation, translationTermRanges }] = getTurns();
    expect(translationTermRanges.map(({ start, end }) => translation.slice(start, end))).toEqual(['welding']);
  });

  it('releases the audio of old finished turns', async () => {
    await recordSpeech('own');
    await fakeServer.socket.answer(KOREAN_ANSWER);
    for (let index = 0; index < RETAINED_AUDIO_TURN_COUNT; index += 1) submitText('own', '네');

    expect(getTurns()[0].hasAudio).toBe(false);
  });
});
