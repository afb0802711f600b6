import { buildGlossary, buildTerm } from '../../test/syncRecords';
import { useConnectivityStore } from './connectivityStore';
import { createRecords, getUnsyncedTerms, loadRecords } from './syncStore';
import { loadUserStores, resetUserStores } from './userStores';

const TERM_PAIR = { sourceLang: 'ko', sourceText: '용접', targetLang: 'en', targetText: 'welding' } as const;

async function addTermsOffline(termCount: number, { active }: { active: boolean }): Promise<void> {
  const [glossary] = await createRecords('glossaries', [buildGlossary({ active })]);
  const term = buildTerm(glossary.id, { ...TERM_PAIR, note: 'Arc, not gas' });
  await createRecords('terms', Array(termCount).fill(term));
}

beforeEach(async () => {
  useConnectivityStore.setState({ isOnline: false });
  await loadUserStores('user');
  await loadRecords('glossaries');
});

afterEach(resetUserStores);

test('an unsynced term accompanies a request without its id or note', async () => {
  await addTermsOffline(1, { active: true });

  expect(getUnsyncedTerms()).toEqual([TERM_PAIR]);
});

test('an inactive glossary contributes no unsynced term', async () => {
  await addTermsOffline(1, { active: false });

  expect(getUnsyncedTerms()).toEqual([]);
});

test("unsynced terms stay within the server's limit of 500", async () => {
  await addTermsOffline(501, { active: true });

  expect(getUnsyncedTerms()).toHaveLength(500);
});
