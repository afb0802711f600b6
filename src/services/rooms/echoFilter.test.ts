import { EchoFilter } from './echoFilter';

function createFilter(...translations: string[]): EchoFilter {
  const filter = new EchoFilter();
  filter.recordTranslations(translations);
  return filter;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('EchoFilter', () => {
  it.each([
    ['other case and punctuation', 'The crane starts moving at ten.', 'the crane starts moving at ten'],
    ['a transcription error', 'The crane starts moving at ten.', 'The train starts moving at ten.'],
    ['a clipped start', 'The crane starts moving at ten.', 'crane starts moving at ten'],
    ['other spacing in Thai', 'เราควรใช้ประตูไหน', 'เรา ควรใช้ ประตูไหน'],
    ['a short text', '네.', '네'],
  ])('recognizes an echo with %s', (_description, translation, transcript) => {
    expect(createFilter(translation).isEcho(transcript)).toBe(true);
  });

  it.each([
    ['an answer', 'Which gate should we use?', 'Use the east gate.'],
    ['an answer that quotes the question', 'Should we use the east gate or the west gate?', 'The east gate.'],
    ['a corrected number', 'The meeting is at gate number 3.', 'The meeting is at gate number 4.'],
  ])('passes %s', (_description, translation, transcript) => {
    expect(createFilter(translation).isEcho(transcript)).toBe(false);
  });

  it('passes a repetition after the echo window', () => {
    const filter = createFilter('The crane starts moving at ten.');
    jest.advanceTimersByTime(30_000);
    expect(filter.isEcho('The crane starts moving at ten.')).toBe(false);
  });

  it('passes a short reply sooner than a sentence', () => {
    const filter = createFilter('OK');
    jest.advanceTimersByTime(6_000);
    expect(filter.isEcho('OK')).toBe(false);
  });
});
