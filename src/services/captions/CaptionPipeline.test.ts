import { flushPromises } from '../../../test/audio/fakeDevice';
import { toSampleCount } from '../audio/pcm';
import type { Caption } from './caption';
import { CaptionPipeline, type CaptionPipelineOptions } from './CaptionPipeline';

const SEGMENT = new Int16Array(toSampleCount(5000));

function createPipeline() {
  const captions: Caption[] = [];
  const transcribe = jest.fn<Promise<string>, []>();
  const translate = jest.fn<
    Promise<Caption['translations']>,
    Parameters<CaptionPipelineOptions['translate']>
  >(async ({ text }) => ({ en: `[en] ${text}` }));
  const pipeline = new CaptionPipeline({
    transcribe,
    translate,
    onCaption: (caption) => (captions[caption.index] = caption),
  });

  async function pushTranscript(transcript: string | Promise<string>) {
    transcribe.mockImplementationOnce(async () => transcript);
    pipeline.pushSegment(SEGMENT, { sourceLang: 'ko', startedAt: 0, offsetMs: 0 });
    await flushPromises();
  }
  const pushFailure = () => pushTranscript(Promise.reject(new Error('network')));
  const getTexts = () => captions.map(({ text }) => text);
  return { captions, pipeline, transcribe, translate, pushTranscript, pushFailure, getTexts };
}

function createDeferred<Value>() {
  let resolve = (_value: Value) => {};
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

test('captions stay in order when an earlier segment returns later', async () => {
  const { pushTranscript, getTexts } = createPipeline();
  const third = createDeferred<string>();
  await pushTranscript(third.promise);
  await pushTranscript('넷.');
  third.resolve('셋.');
  await flushPromises();
  expect(getTexts()).toEqual(['셋.', '넷.']);
});

test('a sentence that spans segments is translated again when it completes', async () => {
  const { captions, pushTranscript } = createPipeline();
  await pushTranscript('가격은 오르지');
  expect(captions).toMatchObject([{ isComplete: false, translations: { en: '[en] 가격은 오르지' } }]);

  await pushTranscript('않습니다.');
  expect(captions).toMatchObject([
    { isComplete: true, translations: { en: '[en] 가격은 오르지 않습니다.' } },
  ]);
});

test("a late translation of a sentence's beginning does not replace that of the whole", async () => {
  const { captions, translate, pushTranscript } = createPipeline();
  const partial = createDeferred<Caption['translations']>();
  translate.mockReturnValueOnce(partial.promise);
  await pushTranscript('가격은 오르지');
  await pushTranscript('않습니다.');
  partial.resolve({ en: 'Prices rise' });
  await flushPromises();
  expect(captions[0].translations).toEqual({ en: '[en] 가격은 오르지 않습니다.' });
});

test('the text after a finished sentence starts a new caption', async () => {
  const { pushTranscript, getTexts } = createPipeline();
  await pushTranscript('시작합니다. 오늘은');
  await pushTranscript('공급을 봅니다.');
  expect(getTexts()).toEqual(['시작합니다.', '오늘은 공급을 봅니다.']);
});

test('a silence ends a sentence that has no terminator', async () => {
  const { pipeline, pushTranscript, getTexts } = createPipeline();
  await pushTranscript('하나');
  pipeline.endSentence();
  await pushTranscript('둘');
  expect(getTexts()).toEqual(['하나', '둘']);
});

test('text without punctuation is divided by duration', async () => {
  const { pushTranscript, getTexts } = createPipeline();
  for (const word of ['하나', '둘', '셋', '넷']) await pushTranscript(word);
  expect(getTexts()).toEqual(['하나 둘 셋', '넷']);
});

test('translation sees the preceding captions', async () => {
  const { translate, pushTranscript } = createPipeline();
  await pushTranscript('하나.');
  await pushTranscript('둘.');
  expect(translate.mock.lastCall?.[1]).toMatchObject([{ text: '하나.' }]);
});

test('a segment without speech gives no caption', async () => {
  const { captions, pushTranscript } = createPipeline();
  await pushTranscript('');
  expect(captions).toEqual([]);
});

test('a failed segment is captioned at its own index on retry', async () => {
  const { captions, pipeline, transcribe, pushTranscript, pushFailure } = createPipeline();
  await pushFailure();
  await pushTranscript('둘.');
  expect(captions[0].state).toBe('transcriptionFailed');

  transcribe.mockResolvedValueOnce('하나.');
  await pipeline.retryFailed();
  expect(captions.map(({ translations }) => translations.en)).toEqual(['[en] 하나.', '[en] 둘.']);
});

test('a failed translation keeps the original text and can be retried', async () => {
  const { captions, pipeline, translate, pushTranscript } = createPipeline();
  translate.mockRejectedValueOnce(new Error('timeout'));
  await pushTranscript('하나.');
  expect(captions).toMatchObject([{ state: 'translationFailed', text: '하나.' }]);

  await pipeline.retryFailed();
  expect(captions).toMatchObject([{ state: 'translated' }]);
});

test('failed audio beyond ten minutes becomes a gap', async () => {
  const { captions, pushFailure } = createPipeline();
  for (let count = 0; count < 121; count += 1) await pushFailure();
  expect(captions.slice(0, 2)).toMatchObject([{ state: 'gap' }, { state: 'transcriptionFailed' }]);
});
