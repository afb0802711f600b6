import { buildTerm } from '../../../test/syncRecords';
import { formatTermsCsv } from './termsCsv';

describe('formatTermsCsv', () => {
  it('writes a byte order mark, a header and CRLF line endings', async () => {
    expect(await formatTermsCsv([buildTerm('glossary')])).toBe(
      '\ufeff"Source term","Target term","Note","Source language","Target language"\r\n"용접","welding","","ko","en"',
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('makes %s a text cell', async (targetText) => {
    expect(await formatTermsCsv([buildTerm('glossary', { targetText })])).toContain(`"'${targetText}"`);
  });
});
