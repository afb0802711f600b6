import { readFile } from 'node:fs/promises';

import { buildDateMemory } from '../test/syncRecords';
import { sendChatMessage } from './support/companion';
import { expect, test, type Person } from './support/fixtures';
import { pullFirstPage, pushBatch } from './support/syncRecords';

const SISTER_BIRTHDAY = /Sister.s birthday/;

async function rememberBirthday(person: Person): Promise<void> {
  await sendChatMessage(person, "My sister's birthday is May 3");
  await expect(person.page.getByText(/^Remembered/)).toBeVisible();
  await person.page.getByRole('button', { name: 'Memories' }).click();
}

// A browser's reminders are its calendar file. remindersStore.test.ts asserts the phones' notifications.
test(
  'a birthday from the chat is a yearly date with alarms on May 2 and 3',
  { tag: '@acceptance-09' },
  async ({ createPerson }) => {
    const person = await createPerson({ path: '/companion' });
    const { page } = person;

    await rememberBirthday(person);

    await expect(page.getByRole('button', { name: SISTER_BIRTHDAY })).toContainText(/May3.*Every year/);
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Add to my calendar' }).click();
    const calendarFile = await readFile(await (await download).path(), 'utf8');
    expect(calendarFile).toMatch(
      /DTSTART;VALUE=DATE:\d{4}0503.*RRULE:FREQ=YEARLY.*TRIGGER:-PT15H.*TRIGGER:PT9H/s,
    );
  },
);

test(
  'a deleted memory is not restored by later chat',
  { tag: '@acceptance-10' },
  async ({ createPerson }) => {
    const person = await createPerson({ path: '/companion' });
    const { page } = person;
    await rememberBirthday(person);

    await page.getByRole('button', { name: SISTER_BIRTHDAY }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('Nothing remembered yet').last()).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await sendChatMessage(person, 'I work at a shipyard');
    await expect(page.getByText(/^Remembered.*shipyard/)).toBeVisible();

    await page.getByRole('button', { name: 'Memories' }).click();
    await expect(page.getByRole('button', { name: /shipyard.*From your chat/ })).toBeVisible();
    await expect(page.getByRole('button', { name: SISTER_BIRTHDAY })).toBeHidden();
    expect((await pullFirstPage(person)).memories).toMatchObject([{ kind: 'fact' }]);
  },
);

test('a lunar date from the editor falls on its solar day', async ({ createPerson }) => {
  const { page } = await createPerson({ path: null, timezoneId: 'Asia/Seoul' });
  await page.clock.setSystemTime('2027-01-11T12:00+09:00');
  await page.goto('/memories');

  await page.getByRole('button', { name: 'Add a memory' }).click();
  await page.getByRole('textbox', { name: 'What is the occasion?' }).fill('시어머니 생신');
  await page.getByRole('button', { name: 'Korean lunar' }).click();
  await page.getByRole('textbox', { name: 'Month' }).fill('1');
  await page.getByRole('textbox', { name: 'Day' }).fill('15');
  await expect(page.getByText('Next: Sun, February 21, 2027')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: '시어머니 생신' })).toContainText(
    /Feb21.*In 41 days.*Lunar 1\/15/s,
  );
});

test('a memory edited offline syncs on reconnection', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page } = person;
  await pushBatch(person, { collection: 'memories', operation: 'create', records: [buildDateMemory()] });
  await page.goto('/memories');
  await page.getByRole('button', { name: SISTER_BIRTHDAY }).click();

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Day' }).fill('4');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: SISTER_BIRTHDAY })).toContainText('May4');
  await page.context().setOffline(false);

  await expect
    .poll(() => pullFirstPage(person))
    .toMatchObject({ memories: [{ date: { month: 5, day: 4 } }] });
});

test('undo brings a deleted memory back', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page } = person;
  await pushBatch(person, { collection: 'memories', operation: 'create', records: [buildDateMemory()] });
  await page.goto('/memories');
  await page.getByRole('button', { name: SISTER_BIRTHDAY }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: SISTER_BIRTHDAY })).toBeVisible();
});

test('the banner for tomorrow prepares a greeting', async ({ createPerson }) => {
  const person = await createPerson({ path: null, timezoneId: 'Asia/Seoul' });
  const { page } = person;
  await pushBatch(person, { collection: 'memories', operation: 'create', records: [buildDateMemory()] });
  await page.clock.setSystemTime('2026-05-02T00:30+09:00');
  await page.goto('/companion');
  await expect(page.getByText('Sister’s birthday is tomorrow')).toBeVisible();

  await page.getByRole('button', { name: 'Write', exact: true }).click();

  await expect(page.getByRole('textbox')).toHaveValue(
    'Help me write a message for this day: Sister’s birthday',
  );
});
