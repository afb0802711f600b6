import {
  fakeServer,
  getTurns,
  KOREAN_ANSWER,
  recordSpeech,
  restartApp,
  settle,
  setUpUser,
  tearDownUser,
} from '../../test/interpreter/session';
import { discardDraft, saveDraft } from './interpreterDraftStore';
import { getInterpreter, openSession, submitText } from './interpreterStore';
import { saveConversation } from './notesStore';

jest.mock('../api/openSocket');
jest.mock('./notesStore');

beforeEach(async () => {
  await setUpUser();
  openSession();
  await settle();
});
afterEach(tearDownUser);

async function addFinishedTurn(text = KOREAN_ANSWER.text): Promise<void> {
  await recordSpeech('own');
  await fakeServer.socket.answer({ ...KOREAN_ANSWER, text });
}

it('restores eight turns in order after the app is killed', async () => {
  const texts = ['하나', '둘', '셋', '넷', '다섯', '여섯', '일곱', '여덟'];
  for (const text of texts) await addFinishedTurn(text);

  await restartApp();

  expect(getTurns().map((turn) => turn.text)).toEqual(texts);
});

it('restores a pending turn as retryable from its text', async () => {
  submitText('own', '안녕하세요.');

  await restartApp();

  expect(getTurns()).toMatchObject([{ status: 'stopped', text: '안녕하세요.', hasAudio: false }]);
});

it('does not restore a removed turn', async () => {
  await addFinishedTurn();
  getInterpreter()?.removeTurn(getTurns()[0].id);

  await restartApp();

  expect(getTurns()).toEqual([]);
});

it('does not restore a discarded draft', async () => {
  await addFinishedTurn();
  discardDraft();

  await restartApp();

  expect(getTurns()).toEqual([]);
});

it('saves the draft as a one-phone conversation and clears it', async () => {
  await addFinishedTurn();

  await saveDraft();

  expect(saveConversation).toHaveBeenCalledWith({
    mode: 'onePhone',
    languages: ['ko', 'en'],
    utterances: [
      expect.objectContaining({ sourceLang: 'ko', text: '안녕하세요.', translations: { en: 'Hello.' } }),
    ],
  });
  expect(getTurns()).toEqual([]);
});

it('keeps the draft when the note cannot be written', async () => {
  jest.mocked(saveConversation).mockRejectedValueOnce(new Error('Storage is full.'));
  await addFinishedTurn();

  await expect(saveDraft()).rejects.toThrow();

  expect(getTurns()).toHaveLength(1);
});
