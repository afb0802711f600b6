/** The main screens, for review in any SCREENSHOT_LANGUAGE and SCREENSHOT_VIEWPORT. */
import { buildDateMemory, buildMemory } from '../../test/syncRecords';
import { sendChatMessage } from '../support/companion';
import { expect, test, type Account, type Person } from '../support/fixtures';
import { seedGlossary, WELDING } from '../support/glossaries';
import { openConversation } from '../support/interpreter';
import { createRoom, getFeed, joinRoom, openRoom, sendUtterance } from '../support/rooms';
import { captureScene } from '../support/scenes';
import { LISTEN_PATH, restoreDraft } from '../support/simultaneous';
import { pushBatch, seedNote } from '../support/syncRecords';
import { DEFAULT_LANGUAGE, getTranslator } from '../support/translations';

const OWN = DEFAULT_LANGUAGE;
const FACING = OWN === 'ko' ? 'en' : 'ko';

// Interface strings serve as sample speech, because they exist in every language.
const [SHORT_LINE, LONG_LINE] = (['onboarding.languageTitle', 'accuracy.message'] as const).map((key) => ({
  own: getTranslator(OWN)(key),
  facing: getTranslator(FACING)(key),
}));

async function capturePath({ page }: Person, path: string, expectedText: string, name: string) {
  await page.goto(path);
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScene(page, `tour-${name}`);
}

async function captureInterpreter(person: Person): Promise<void> {
  await capturePath(person, '/', person.t('interpreter.home.start'), 'interpret');
  const { own, facing } = await openConversation(person, OWN, FACING);
  await facing.typeTurn(SHORT_LINE.facing);
  await own.typeTurn(SHORT_LINE.own);
  await expect(facing.root.getByText(`[${FACING}]`)).toBeVisible();
  await captureScene(person.page, 'tour-face-to-face');
}

async function captureCaptions(person: Person): Promise<void> {
  await person.page.goto(LISTEN_PATH);
  await restoreDraft(
    person,
    [LONG_LINE, SHORT_LINE].map(({ own, facing }) => ({
      sourceLang: FACING,
      text: facing,
      translations: { [OWN]: own },
    })),
  );
  await captureScene(person.page, 'tour-listen-live');
}

async function captureRooms(host: Person, guest: Account): Promise<void> {
  const room = await createRoom(host, { displayName: 'Sam', language: OWN });
  await joinRoom(guest, room, '민수', FACING);
  await sendUtterance(guest, room, FACING, LONG_LINE.facing, { [OWN]: LONG_LINE.own });
  await sendUtterance(host, room, OWN, SHORT_LINE.own, { [FACING]: SHORT_LINE.facing });
  await capturePath(host, '/rooms', room.title, 'rooms');
  await openRoom(host, room);
  await expect(getFeed(host).getByText(SHORT_LINE.own)).toBeVisible();
  await captureScene(host.page, 'tour-room');
}

async function captureCompanion(person: Person): Promise<void> {
  const today = new Date();
  const records = [
    buildDateMemory({ month: today.getMonth() + 1, day: today.getDate() }, { text: 'Mom’s birthday' }),
    buildDateMemory({ calendar: 'koreanLunar', month: 3, day: 27 }, { text: 'Grandmother’s birthday' }),
    buildMemory({ text: 'Works at a shipyard in Geoje', source: 'auto' }),
  ];
  await pushBatch(person, { collection: 'memories', operation: 'create', records });
  await person.page.goto('/companion');
  await sendChatMessage(person, SHORT_LINE.own);
  await captureScene(person.page, 'tour-companion');
  await capturePath(person, '/memories', 'Grandmother’s birthday', 'memories');
}

test('tour of the main screens', async ({ createPerson, createAccount }) => {
  test.slow();
  const person = await createPerson({ path: null });
  const { t } = person;
  const note = await seedNote(person);
  const glossaryId = await seedGlossary(person.api, 'Dock 3', [
    WELDING,
    { sourceLang: FACING, sourceText: LONG_LINE.facing, targetLang: OWN, targetText: LONG_LINE.own },
  ]);

  await captureInterpreter(person);
  await captureCaptions(person);
  await captureRooms(person, await createAccount());
  await captureCompanion(person);
  await capturePath(person, '/notes', 'Two welds', 'notes');
  await capturePath(person, `/notes/${note.id}`, 'Two welds', 'note');
  await capturePath(person, `/glossaries/${glossaryId}`, WELDING.targetText, 'glossary');
  await capturePath(person, '/dialects/gyeongsang', t('dialects.syntheticVoice'), 'dialect');
  await capturePath(person, '/settings', t('account.link'), 'settings');
  await capturePath(person, '/plus', t('plus.headline'), 'plus');
});
