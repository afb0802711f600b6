import { toLocalFileName } from './localFileName';

test('characters that are illegal in a URI path are replaced', () => {
  expect(toLocalFileName('[공지] a^b|c.pdf')).toBe('_공지_ a_b_c.pdf');
});

test('a name over the byte limit keeps its extension', () => {
  expect(toLocalFileName(`${'가'.repeat(100)}.csv`)).toBe(`${'가'.repeat(59)}.csv`);
});
