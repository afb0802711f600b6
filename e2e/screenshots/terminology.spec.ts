import { expect, test } from '../support/fixtures';
import { chooseImportFile, getButton, seedGlossary, WELDING } from '../support/glossaries';
import { captureScene } from '../support/scenes';

const LONG_NAME = 'Second dry dock, block assembly and outfitting night shift';
const MIXED_TERMS = [
  { ...WELDING, note: 'Arc welding unless the drawing says otherwise' },
  { sourceText: '3.5 mm 용접봉', targetLang: 'ur', targetText: 'B-12 کے لیے 3.5 mm ویلڈنگ راڈ' },
  { sourceText: '안전모', targetLang: 'my', targetText: 'လုံခြုံရေးဦးထုပ်' },
  {
    sourceText: '비파괴 검사 성적서',
    targetLang: 'de',
    targetText: 'Prüfbericht der zerstörungsfreien Schweißnahtprüfung',
  },
] as const;

test('glossaries', async ({ createPerson }) => {
  const { page } = await createPerson({ language: 'en', path: '/glossaries' });
  await expect(getButton(page, 'Add Shipyard')).toBeVisible();
  await captureScene(page, 'terminology-empty');

  await getButton(page, 'Add Shipyard').click();
  await getButton(page, 'Add Factory').click();
  await page.getByRole('switch', { name: 'Use Factory' }).click();
  await captureScene(page, 'terminology');

  await page.getByRole('button', { name: /^Shipyard 42 terms$/ }).click();
  await expect(page.getByTestId('term').first()).toBeVisible();
  await captureScene(page, 'glossary');

  await page.getByLabel('Search terms').fill('wleding');
  await expect(page.getByText('No exact match')).toBeVisible();
  await captureScene(page, 'glossary-search');

  await page.getByTestId('term').first().click();
  await page.getByLabel('Translation', { exact: true }).clear();
  await getButton(page, 'Save').click();
  await captureScene(page, 'glossary-term-error');
});

test('import', async ({ createPerson }) => {
  const { page, api } = await createPerson({ language: 'en', path: null });
  await page.goto(`/glossaries/${await seedGlossary(api, 'Dock 3', [])}`);
  await expect(page.getByText('No terms yet')).toBeVisible();
  await captureScene(page, 'glossary-empty');

  await getButton(page, 'Import terms').click();
  await chooseImportFile(page, Buffer.from([0xbf, 0xeb]));
  await expect(page.getByText('not UTF-8')).toBeVisible();
  await captureScene(page, 'glossary-import-error');

  await chooseImportFile(
    page,
    Buffer.from('용접,welding\n갑판,deck\n격벽,\n선체,hull\n용골,keel\n용접,weld'),
  );
  await expect(page.getByTestId('rejected-row')).toHaveCount(2);
  await captureScene(page, 'glossary-import-preview');
});

test('long text on a small phone, right to left', async ({ createPerson }) => {
  const { page, api } = await createPerson({ language: 'ar', path: null });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/glossaries/${await seedGlossary(api, LONG_NAME, [...MIXED_TERMS])}`);
  await expect(page.getByTestId('term')).toHaveCount(MIXED_TERMS.length);
  await captureScene(page, 'glossary-arabic');
});

test('in a session', async ({ createPerson }) => {
  const { page, api } = await createPerson({ language: 'en', path: null });
  await seedGlossary(api, LONG_NAME, [...MIXED_TERMS]);
  await page.goto('/face-to-face');
  await getButton(page, 'Terminology').click();
  await expect(page.getByText('4 terms', { exact: true })).toBeVisible();
  await captureScene(page, 'terminology-session-sheet');
});
