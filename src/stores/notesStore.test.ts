import { i18n } from '../i18n/i18n';
import { formatNoteText } from '../services/notes/noteText';
import { useConnectivityStore } from './connectivityStore';
import { saveConversation, type NewUtterance } from './notesStore';
import { loadRecords, useSyncStore } from './syncStore';
import { loadUserStores, resetUserStores } from './userStores';

const START_TIME = Date.parse('2027-01-11T09:00Z');

function saveLines(count: number, translation = 'Please check.'): Promise<string> {
  const utterances = Array.from({ length: count }, (_value, index): NewUtterance => ({
    sourceLang: 'ko',
    text: `${index}번 확인해 주세요.`,
    translations: { en: translation },
    startedAt: new Date(START_TIME + index * 5_000).toISOString(),
    durationMs: 4_000.4,
  }));
  return saveConversation({ mode: 'simultaneous', languages: ['en', 'ko'], utterances });
}

beforeEach(async () => {
  useConnectivityStore.setState({ isOnline: false });
  await loadUserStores('user');
});

afterEach(resetUserStores);

test('3,000 utterances saved offline are all there after a restart', async () => {
  const id = await saveLines(3_000);

  resetUserStores();
  await loadUserStores('user');

  expect(await loadRecords('utterances', id)).toHaveLength(3_000);
  expect(await loadRecords('conversations')).toMatchObject([
    { utteranceCount: 3_000, durationMs: 14_999_000 },
  ]);
});

test('the summary is requested after the last page of the transcript', async () => {
  await saveLines(3_000);

  const { batches } = useSyncStore.getState();

  expect(batches.filter(({ collection }) => collection === 'utterances').length).toBeGreaterThan(2);
  expect(batches.at(-1)?.records).toMatchObject([{ summaryState: 'pending', summaryLanguage: 'en' }]);
});

test('the title is the start of the first line in my language, cut between words', async () => {
  await saveLines(1, 'Please check the welding on block three before the inspector arrives.');

  const [{ title }] = await loadRecords('conversations');

  expect(title).toBe('Please check the welding on block three before…');
});

test('the shared text has the summary, the action items and each line with its original', async () => {
  const id = await saveLines(1);
  const [conversation] = await loadRecords('conversations');
  const summarized = { ...conversation, summary: 'Welds need rework.', actionItems: ['Redo the welds'] };

  const text = formatNoteText(summarized, await loadRecords('utterances', id), 'en', i18n.t);

  expect(text).toContain('Summary\nWelds need rework.\n\nAction items\n- Redo the welds\n\nTranscript\n');
  expect(text).toContain('Please check.\n  0번 확인해 주세요.');
});
