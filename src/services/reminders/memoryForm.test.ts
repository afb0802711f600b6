import { buildDateMemory } from '../../../test/syncRecords';
import { createMemoryForm, parseDateFields, parseMemoryForm, type MemoryForm } from './memoryForm';

function buildForm(fields: Partial<MemoryForm>): MemoryForm {
  return { ...createMemoryForm(buildDateMemory()), ...fields };
}

test('an unchanged form gives the content of its memory', () => {
  const memory = buildDateMemory({ calendar: 'koreanLunar', year: 1961, isLeapMonth: true });

  expect(memory).toMatchObject({ ...parseMemoryForm(createMemoryForm(memory)), kind: 'date' });
  expect(parseMemoryForm(createMemoryForm(memory))?.date).toEqual(memory.date);
});

test.each(['15', '१५', '۱۵', '၁၅', '１５'])('the day %s is 15', (day) => {
  expect(parseDateFields(buildForm({ day })).date?.day).toBe(15);
});

test.each<[Partial<MemoryForm>, object]>([
  [{ month: '13' }, { month: { min: 1, max: 12 } }],
  [{ day: '' }, { day: { min: 1, max: 31 } }],
  [{ day: '1.' }, { day: { min: 1, max: 31 } }],
  [{ month: '2', day: '30' }, { day: { min: 1, max: 29 } }],
  [{ month: '2', day: '29', year: '2027' }, { day: { min: 1, max: 28 } }],
  [{ calendar: 'koreanLunar', day: '31' }, { day: { min: 1, max: 30 } }],
  [{ recurring: false }, { year: { min: 1900, max: 2100 } }],
])('%j is refused with %j', (fields, expectedErrors) => {
  expect(parseDateFields(buildForm(fields))).toEqual({ date: null, errors: expectedErrors });
});

test('a solar date drops the leap month of an earlier lunar choice', () => {
  expect(parseDateFields(buildForm({ isLeapMonth: true })).date?.isLeapMonth).toBe(false);
});

test('a fact ignores the date fields', () => {
  expect(parseMemoryForm(buildForm({ kind: 'fact', month: '99' }))).toMatchObject({
    kind: 'fact',
    date: null,
  });
});

test('blank text is refused', () => {
  expect(parseMemoryForm(buildForm({ text: ' ' }))).toBeNull();
});
