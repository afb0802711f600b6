import { fakeDevice } from '../../test/audio/fakeDevice';
import { createSilence, createSpeech } from '../../test/audio/signals';
import {
  ENGLISH_ANSWER,
  fakeServer,
  getSpokenTexts,
  getTurns,
  KOREAN_ANSWER,
  settle,
  setUpUser,
  speakHandsFree,
  tearDownUser,
} from '../../test/interpreter/session';
import {
  finishTurn,
  getInterpreter,
  openSession,
  resumeListening,
  toggleEarphoneMode,
  toggleHandsFree,
  useInterpreterStore,
} from './interpreterStore';

jest.mock('../api/openSocket');

beforeEach(async () => {
  await setUpUser();
  openSession();
  toggleHandsFree();
  await settle();
  await fakeDevice.hear(createSilence(500));
});
afterEach(tearDownUser);

function getCaptureState() {
  return useInterpreterStore.getState().capture;
}

describe('turns', () => {
  it('lets the server choose between the two selected languages only', async () => {
    await speakHandsFree();

    expect(fakeServer.socket.getMessages('start')).toMatchObject([{ languages: ['ko', 'en'], source: null }]);
  });

  it('sends Korean to English twice in a row', async () => {
    await speakHandsFree();
    await fakeServer.socket.answer(KOREAN_ANSWER);
    await fakeDevice.finishSound();
    await speakHandsFree();
    await fakeServer.socket.answer(KOREAN_ANSWER);

    expect(getTurns().map((turn) => turn.direction?.target)).toEqual(['en', 'en']);
  });

  it('makes a turn of a 250 ms answer', async () => {
    await speakHandsFree(250);

    expect(getTurns()).toHaveLength(1);
  });

  it('makes one turn of ten digits with 700 ms gaps', async () => {
    for (let digitIndex = 0; digitIndex < 9; digitIndex += 1) {
      await fakeDevice.hear(createSpeech(300));
      await fakeDevice.hear(createSilence(700));
    }
    await fakeDevice.hear(createSpeech(300));
    await fakeDevice.hear(createSilence(1_400));

    expect(getTurns()).toHaveLength(1);
  });

  it('leaves no bubble for noise', async () => {
    await speakHandsFree();
    await fakeServer.socket.receive({ ...fakeServer.socket.getLastCommittedRun(), type: 'noSpeech' });

    expect(getTurns()).toEqual([]);
  });

  it('finishes a turn by hand and keeps listening', async () => {
    await fakeDevice.hear(createSpeech(800));
    expect(getCaptureState()).toEqual({ status: 'hearing' });

    finishTurn();

    expect(getTurns()).toHaveLength(1);
    expect(getCaptureState()).toEqual({ status: 'listening' });
  });

  it('reverses a wrong guess with the kept audio', async () => {
    await speakHandsFree();
    await fakeServer.socket.answer(KOREAN_ANSWER);
    getInterpreter()?.reverseTurn(getTurns()[0].id);
    await fakeServer.socket.answer(ENGLISH_ANSWER);

    const [guess, reversal] = fakeServer.socket.getMessages('start');
    expect(reversal.source).toBe('en');
    expect(fakeServer.socket.getAudioSampleCount(reversal.turnId)).toBe(
      fakeServer.socket.getAudioSampleCount(guess.turnId),
    );
    expect(getTurns()).toMatchObject([{ direction: { speaker: 'facing' }, text: 'Thank you.' }]);
  });
});

describe('playback', () => {
  it('makes no turn of its own loudspeaker', async () => {
    await speakHandsFree();
    await fakeServer.socket.answer(KOREAN_ANSWER);
    await fakeDevice.hear(createSpeech(1_500));
    await fakeDevice.finishSound();
    await fakeDevice.hear(createSilence(2_000));

    expect(getTurns()).toHaveLength(1);
  });

  it('waits for a person to finish before it speaks', async () => {
    await speakHandsFree();
    await fakeDevice.hear(createSpeech(800));
    await fakeServer.socket.answer(KOREAN_ANSWER);
    expect(getSpokenTexts()).toEqual([]);

    await fakeDevice.hear(createSilence(1_400));

    expect(getSpokenTexts()).toEqual(['Hello.']);
  });

  it('keeps speech that arrives while an earlier turn is translated', async () => {
    await speakHandsFree();
    await speakHandsFree();

    expect(getTurns().map((turn) => turn.status)).toEqual(['pending', 'pending']);
  });
});

describe('pausing', () => {
  it('pauses on an incoming call and keeps the open turn', async () => {
    await fakeDevice.hear(createSpeech(800));
    await fakeDevice.receivePhoneCall();

    expect(getCaptureState()).toEqual({ status: 'paused', reason: 'interruption' });
    expect(getTurns()).toHaveLength(1);
  });

  it('pauses after five idle minutes', async () => {
    await fakeDevice.hear(createSilence(5 * 60_000));

    expect(getCaptureState()).toEqual({ status: 'paused', reason: 'idle' });
    expect(fakeDevice.isRecording).toBe(false);
  });

  it('listens again after resuming', async () => {
    await fakeDevice.receivePhoneCall();
    resumeListening();
    await settle();
    await speakHandsFree();

    expect(getTurns()).toHaveLength(1);
  });
});

describe('earphones', () => {
  beforeEach(() => {
    fakeDevice.setEarphones(true);
    toggleEarphoneMode();
  });

  it.each([
    ['the other person', 'earphones', ENGLISH_ANSWER],
    ['the wearer', 'loudspeaker', KOREAN_ANSWER],
  ])('plays the translation of %s on the %s', async (_, device, answer) => {
    await speakHandsFree();
    await fakeServer.socket.answer(answer);

    expect(fakeDevice.playedSounds).toMatchObject([{ device }]);
  });

  it('keeps listening during earphone playback', async () => {
    await speakHandsFree();
    await fakeServer.socket.answer(ENGLISH_ANSWER);
    await speakHandsFree();

    expect(getTurns()).toHaveLength(2);
  });

  it('does not move the rest of a turn to the loudspeaker after unplugging', async () => {
    const answer = { ...ENGLISH_ANSWER, sentences: ['감사합니다.', '또 오세요.'] };
    await speakHandsFree();
    const run = fakeServer.socket.getLastCommittedRun();
    await fakeServer.socket.receiveTranscript(run, answer);
    await fakeServer.socket.receiveSentence(run, answer, 0);
    fakeDevice.setEarphones(false);
    await fakeServer.socket.receiveSentence(run, answer, 1);

    expect(fakeDevice.playedSounds).toMatchObject([{ device: 'earphones', isStopped: true }]);
  });

  it('speaks the next turn after unplugging', async () => {
    await speakHandsFree();
    await fakeServer.socket.answer(ENGLISH_ANSWER);
    fakeDevice.setEarphones(false);
    await speakHandsFree();
    await fakeServer.socket.answer(KOREAN_ANSWER);

    expect(getSpokenTexts().at(-1)).toBe('Hello.');
  });
});
