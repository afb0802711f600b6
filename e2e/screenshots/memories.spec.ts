import { buildDateMemory, buildMemory } from '../../test/syncRecords';
import { expect, test, type Person } from '../support/fixtures';
import { captureScene } from '../support/scenes';
import { pushBatch } from '../support/syncRecords';

const NOW = '2027-01-11T10:00+09:00';

async function openWithMemories(person: Person, path: string): Promise<void> {
  const records = [
    buildDateMemory({ month: 1, day: 12 }, { text: 'Mom’s birthday' }),
    buildDateMemory({ month: 3, day: 22 }, { text: 'Wedding anniversary', occasion: 'anniversary' }),
    buildDateMemory({ calendar: 'koreanLunar', month: 3, day: 27 }, { text: 'Grandmother’s birthday' }),
    buildMemory({ text: 'Works at a shipyard in Geoje', source: 'auto' }),
    buildMemory({ text: 'Passed the welding test', source: 'auto', createdAt: new Date(NOW).toISOString() }),
    buildMemory({ createdAt: '2027-01-02T00:00:00Z' }),
  ];
  await pushBatch(person, { collection: 'memories', operation: 'create', records });
  await person.page.clock.setSystemTime(NOW);
  await person.page.goto(path);
  await expect(person.page.getByText(/Mom’s birthday/)).toBeVisible();
}

test('memories and their editor', async ({ createPerson }) => {
  const person = await createPerson({ path: null, timezoneId: 'Asia/Seoul' });
  const { page, t } = person;
  await openWithMemories(person, '/memories');
  await expect(page.getByRole('button', { name: 'Grandmother’s birthday' })).toBeVisible();
  await captureScene(page, 'memories');

  await page.getByRole('button', { name: 'Grandmother’s birthday' }).click();
  await expect(page.getByText(t('memories.editor.leapMonth'))).toBeVisible();
  await captureScene(page, 'memory-editor-lunar');

  await page.getByRole('radio', { name: t('memories.editor.fact') }).click();
  await captureScene(page, 'memory-editor-fact');
});

test('no memories, and an incomplete form', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/memories' });
  await expect(page.getByText(t('memories.emptyTitle'))).toBeVisible();
  await captureScene(page, 'memories-empty');

  await page.getByRole('button', { name: t('memories.add') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('memories.errors.text')).first()).toBeVisible();
  await captureScene(page, 'memory-editor-errors');
});

test('the date banner', async ({ createPerson }) => {
  const person = await createPerson({ path: null, timezoneId: 'Asia/Seoul' });
  await openWithMemories(person, '/companion');
  await captureScene(person.page, 'companion-date-banner');
});

test('memories right to left', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ar', path: null, timezoneId: 'Asia/Seoul' });
  await openWithMemories(person, '/memories');
  await captureScene(person.page, 'memories-arabic');
});
