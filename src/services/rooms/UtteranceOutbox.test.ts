import { flushPromises } from '../../../test/audio/fakeDevice';
import { buildUtterance } from '../../../test/rooms/builders';
import { ApiError } from '../../api/ApiError';
import type { SendUtteranceMessage } from '../../api/generated';
import { UtteranceOutbox, type PendingUtterance, type Translations } from './UtteranceOutbox';

const RECORDING = { samples: new Int16Array(16_000), isAccepted: () => true };

function createOutbox({ isConnected = true } = {}) {
  let idCount = 0;
  const state = { pending: [] as PendingUtterance[], sent: [] as SendUtteranceMessage[] };
  const transcribe = jest.fn(async () => 'transcript');
  const translate = jest.fn(async (text: string): Promise<Translations> => ({ th: `[th] ${text}` }));
  const outbox = new UtteranceOutbox({
    createId: () => `id${++idCount}`,
    transcribe,
    translate,
    send: (message) => state.sent.push(message),
    onChange: (utterances) => (state.pending = utterances),
  });
  outbox.setConnected(isConnected);

  async function listSentTexts() {
    await flushPromises();
    return state.sent.map(({ text }) => text);
  }

  function reconnect() {
    outbox.setConnected(false);
    outbox.setConnected(true);
  }

  return { outbox, state, transcribe, translate, listSentTexts, reconnect };
}

describe('UtteranceOutbox', () => {
  it('transcribes, translates and sends a recording', async () => {
    const { outbox, state } = createOutbox();
    outbox.addRecording(RECORDING, 'ko');
    await flushPromises();
    expect(state.sent).toMatchObject([
      { text: 'transcript', translations: { th: '[th] transcript' }, durationMs: 1_000 },
    ]);
  });

  it('keeps the order when the first translation is slower', async () => {
    const { outbox, translate, listSentTexts } = createOutbox();
    let finishFirst = (_translations: Translations) => {};
    translate.mockReturnValueOnce(new Promise((resolve) => (finishFirst = resolve)));
    outbox.addText('first', 'ko');
    outbox.addText('second', 'ko');
    await flushPromises();
    finishFirst({});
    expect(await listSentTexts()).toEqual(['first', 'second']);
  });

  it('waits for a connection', async () => {
    const { outbox, listSentTexts } = createOutbox({ isConnected: false });
    outbox.addText('offline', 'ko');
    expect(await listSentTexts()).toEqual([]);
    outbox.setConnected(true);
    expect(await listSentTexts()).toEqual(['offline']);
  });

  it('repeats an unacknowledged send under the same id, without translating again', async () => {
    const { outbox, state, translate, reconnect } = createOutbox();
    outbox.addText('text', 'ko');
    await flushPromises();
    reconnect();
    expect(state.sent.map(({ id }) => id)).toEqual(['id1', 'id1']);
    expect(translate).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a send that the backlog acknowledges', async () => {
    const { outbox, listSentTexts, reconnect } = createOutbox();
    outbox.addText('text', 'ko');
    await flushPromises();
    outbox.handleMessage({ type: 'backlog', utterances: [buildUtterance({ id: 'id1' })] });
    reconnect();
    expect(await listSentTexts()).toEqual(['text']);
  });

  it('lets later lines pass a failed one, which can be retried', async () => {
    const { outbox, translate, listSentTexts } = createOutbox();
    translate.mockRejectedValueOnce(new ApiError('engine_failed', 502));
    outbox.addText('failed', 'ko');
    outbox.addText('later', 'ko');
    await flushPromises();
    outbox.retry('id1');
    expect(await listSentTexts()).toEqual(['later', 'failed']);
  });

  it('sends a failed line untranslated on request', async () => {
    const { outbox, state, translate } = createOutbox();
    translate.mockRejectedValue(new ApiError('engine_failed', 502));
    outbox.addText('text', 'ko');
    await flushPromises();
    outbox.sendUntranslated('id1');
    expect(state.sent.map(({ translations }) => translations)).toEqual([{}]);
  });

  it('keeps the audio through a network failure and retries on reconnection', async () => {
    const { outbox, transcribe, listSentTexts, reconnect } = createOutbox();
    transcribe.mockRejectedValueOnce(new ApiError('network'));
    outbox.addRecording(RECORDING, 'ko');
    await flushPromises();
    reconnect();
    expect(await listSentTexts()).toEqual(['transcript']);
  });

  it('drops a recording without speech', async () => {
    const { outbox, state, transcribe } = createOutbox();
    transcribe.mockResolvedValue('');
    outbox.addRecording(RECORDING, 'ko');
    await flushPromises();
    expect(state).toEqual({ pending: [], sent: [] });
  });

  it('does not send a line that was discarded during translation', async () => {
    const { outbox, listSentTexts } = createOutbox();
    outbox.addText('text', 'ko');
    outbox.remove(['id1']);
    expect(await listSentTexts()).toEqual([]);
  });

  it('marks a rejected line as failed', async () => {
    const { outbox, state } = createOutbox();
    outbox.addText('text', 'ko');
    await flushPromises();
    outbox.handleMessage({ type: 'rejected', utteranceId: 'id1', code: 'rate_limited' });
    expect(state.pending).toMatchObject([{ errorCode: 'rate_limited' }]);
  });
});
