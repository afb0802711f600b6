import fc from 'fast-check';

import { cleanTermDraft, getTermKey, type TermDraft } from '../termDraft';
import { formatTermsCsv } from '../termsCsv';
import { loadLanguageNames } from './languageNames';
import { previewImport, type ImportOptions } from './previewImport';
import { decodeFile, readTable } from './readTable';

function buildDraft(sourceText: string, targetText: string, note: string | null = null): TermDraft {
  return { sourceLang: 'ko', sourceText, targetLang: 'en', targetText, note };
}

async function previewFile(text: string, options: Partial<ImportOptions> = {}) {
  const rows = await readTable(decodeFile(new TextEncoder().encode(text)));
  return previewImport(rows, {
    languages: { sourceLang: 'ko', targetLang: 'en' },
    languageNames: await loadLanguageNames(),
    existingTerms: [],
    ...options,
  });
}

describe('previewImport', () => {
  const expectedTerms = [buildDraft('용접', 'welding', 'arc, not gas'), buildDraft('용접봉', 'welding rod')];

  it.each([
    ['no header', '용접,welding,"arc, not gas"\n용접봉,welding rod\n'],
    [
      'Excel CSV UTF-8',
      '\ufeffKorean,English,Note\r\n용접,welding,"arc, not gas"\r\n용접봉,welding rod,\r\n',
    ],
    [
      'Excel with semicolons',
      '\ufeffsep=;\r\nTerm;Translation;Note\r\n용접;welding;arc, not gas\r\n용접봉;welding rod;\r\n',
    ],
    [
      'Korean Excel with a title, numbering and empty rows',
      '\ufeff조선 용어집,,,\r\n,,,\r\n번호,한국어,영어,비고\r\n1,용접,welding,"arc, not gas"\r\n,,,\r\n2,용접봉,welding rod,\r\n',
    ],
    [
      'Numbers with a table name',
      'Table 1\nTerm,Translation,Note,,\n용접,welding,"arc, not gas",,\n용접봉,welding rod,,,\n,,,,\n',
    ],
    [
      'Google Sheets with a line break in a cell',
      'ko,en,note\r\n용접,welding,"arc,\nnot gas"\r\n용접봉,welding rod,',
    ],
    ['pasted cells', '용접\twelding\tarc, not gas\n용접봉\twelding rod\t\n'],
    ['an empty first column and row numbers', ',1,용접,welding,"arc, not gas"\r,2,용접봉,welding rod,\r'],
    [
      'decomposed Hangul and padded cells',
      ' 용접 ,welding\u00a0,"arc, not gas"\n용접봉,welding  rod'.normalize('NFD'),
    ],
    [
      'a repeated header',
      'Term,Translation,Note\n용접,welding,"arc, not gas"\nTerm,Translation,Note\n용접봉,welding rod,',
    ],
    ['an ID column', 'ID,Korean,English,Note\n1,용접,welding,"arc, not gas"\n2,용접봉,welding rod,'],
    [
      'a third language',
      'Thai,Korean,English,Note\nเชื่อม,용접,welding,"arc, not gas"\nลวดเชื่อม,용접봉,welding rod,',
    ],
  ])('reads the same terms from %s', async (_name, text) => {
    expect((await previewFile(text)).terms).toEqual(expectedTerms);
  });

  it('takes the languages from the header', async () => {
    const { terms } = await previewFile('Tiếng Việt,Thai\nhàn,เชื่อม');

    expect(terms).toMatchObject([{ sourceLang: 'vi', targetLang: 'th' }]);
  });

  it.each([
    ['missingSource', ',deck'],
    ['missingTarget', '갑판,'],
    ['termTooLong', `갑판,${'a'.repeat(201)}`],
    ['noteTooLong', `갑판,deck,${'a'.repeat(501)}`],
    ['duplicate', '용접,weld'],
    ['wrongLanguage', 'deck,갑판'],
    ['lostCharacters', '??,deck'],
    ['spreadsheetError', '갑판,#N/A'],
  ])('rejects a row as %s under its spreadsheet row number', async (reason, row) => {
    const { terms, rejectedRows } = await previewFile(`용접,welding\n\n${row}\n`);

    expect(terms).toHaveLength(1);
    expect(rejectedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  it.each([
    ['unknownLanguage', 'Klingon'],
    ['sameLanguage', 'ko'],
  ])('rejects a row as %s by its language cells', async (reason, targetLanguage) => {
    const { rejectedRows } = await previewFile(
      `Source,Target,Source language,Target language\n용접,welding,ko,${targetLanguage}`,
    );

    expect(rejectedRows).toMatchObject([{ reason }]);
  });

  it('lists the rows above the header', async () => {
    const { rejectedRows } = await previewFile('Exported,2027-01-04\nTerm,Translation\n용접,welding');

    expect(rejectedRows).toMatchObject([{ rowNumber: 1, reason: 'aboveHeader' }]);
  });

  it('rejects a term that the glossary has in another case', async () => {
    const { rejectedRows } = await previewFile('tig,TIG welding', {
      existingTerms: [buildDraft('TIG', 'TIG')],
    });

    expect(rejectedRows).toMatchObject([{ reason: 'duplicate' }]);
  });

  it('rejects the rows past 20,000 terms', async () => {
    const existingTerms = Array.from({ length: 19_999 }, (_, index) => buildDraft(`용어 ${index}`, 'term'));

    const { rejectedRows } = await previewFile('용접,welding\n갑판,deck', { existingTerms });

    expect(rejectedRows).toMatchObject([{ rowNumber: 2, reason: 'glossaryFull' }]);
  });

  it('restores any exported terms', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab ,;"\'=+-@\n1'), maxLength: 8 });
    const draft = fc
      .tuple(text, text, text)
      .map((texts) => cleanTermDraft(buildDraft(...texts)))
      .filter(({ sourceText, targetText }) => sourceText !== '' && targetText !== '');

    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(draft, { selector: getTermKey }), async (drafts) => {
        const { terms } = await previewFile(await formatTermsCsv(drafts), {
          languages: { sourceLang: 'th', targetLang: 'vi' },
        });
        expect(terms).toEqual(drafts);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
