import { joinSentenceParts, splitFinishedSentences } from './sentences';

test.each([
  ['Prices rise. Producers then', 'Prices rise.', 'Producers then'],
  ['가격이 오릅니다. 그런데', '가격이 오릅니다.', '그런데'],
  ['価格が上がる。しかし', '価格が上がる。', 'しかし'],
  ['कीमत बढ़ती है। लेकिन', 'कीमत बढ़ती है।', 'लेकिन'],
  ['Is it "fair?" Perhaps', 'Is it "fair?"', 'Perhaps'],
  ['It costs 3.5 million', '', 'It costs 3.5 million'],
  ['As Dr. Kim and J. Smith', '', 'As Dr. Kim and J. Smith'],
  ['And then we...', '', 'And then we...'],
])('splits %s', (text, finished, unfinished) => {
  expect(splitFinishedSentences(text)).toEqual({ finished, unfinished });
});

test('joining drops the ellipsis of a cut-off part', () => {
  expect(joinSentenceParts('And then we...', 'left.', 'en')).toBe('And then we left.');
});

test('Japanese parts are joined without a space', () => {
  expect(joinSentenceParts('価格が', '上がる。', 'ja')).toBe('価格が上がる。');
});
