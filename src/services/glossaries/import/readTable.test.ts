import { decodeFile, readTable } from './readTable';

describe('decodeFile', () => {
  it.each([
    ['CP949, the default of Korean Excel', [0xbf, 0xeb, 0xc1, 0xa2, 0x2c, 0x61]],
    ['UTF-16, which Excel calls Unicode Text', [0xff, 0xfe, 0xa9, 0xc6, 0x09, 0x00]],
  ])('refuses %s', (_name, bytes) => {
    expect(() => decodeFile(new Uint8Array(bytes))).toThrow(expect.objectContaining({ code: 'notUtf8' }));
  });
});

describe('readTable', () => {
  it('refuses empty input', async () => {
    await expect(readTable(' \r\n')).rejects.toMatchObject({ code: 'empty' });
  });

  it('refuses a single column', async () => {
    await expect(readTable('용접 welding\n갑판 deck')).rejects.toMatchObject({ code: 'oneColumn' });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(readTable('용접,welding\n갑판,"deck\n선체,hull')).rejects.toMatchObject({
      code: 'brokenQuote',
      rowNumber: 2,
    });
  });

  it('keeps an inch mark inside a cell', async () => {
    expect(await readTable('배관\t2" pipe')).toEqual([{ rowNumber: 1, cells: ['배관', '2" pipe'] }]);
  });
});
