import { buildDateMemory, buildMemory } from '../../../test/syncRecords';
import { getLunarOccurrences } from './lunarOccurrences';

test('gives the next solar date of lunar memories only', async () => {
  const lunarMemory = buildDateMemory({ calendar: 'koreanLunar', month: 1, day: 15 });

  const occurrences = await getLunarOccurrences(
    [buildMemory(), buildDateMemory(), lunarMemory],
    new Date(2027, 0, 11),
  );

  expect(occurrences).toEqual({ [lunarMemory.id]: '2027-02-21' });
});
