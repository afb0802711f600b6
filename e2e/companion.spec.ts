import type { CompanionMessagePage } from '../src/api/generated';
import { attachGalleryPhoto, getButton, sendChatMessage, submitText } from './support/companion';
import { expect, test, type Person } from './support/fixtures';

const CHAT = { language: 'en', path: '/companion' } as const;
const DEFAULT_REPLY = 'I’m listening. Tell me more!';

async function listMessages({ api }: Person) {
  const page: CompanionMessagePage = await (await api.get('/companion/messages')).json();
  return page.messages;
}

test('a message and its reply survive a reload', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  await sendChatMessage(person, 'Good morning');

  await person.page.reload();

  await expect(person.page.getByText('Good morning')).toBeVisible();
  await expect(person.page.getByText(DEFAULT_REPLY)).toBeVisible();
});

test('retrying a failed message creates no duplicate', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  await person.setFake('companion', { outcome: 'refuse' });
  await sendChatMessage(person, 'Good morning');
  await person.setFake('companion', { outcome: 'succeed' });

  await getButton(person.page, 'No reply – retry').click();

  await expect(getButton(person.page, 'Read aloud')).toBeVisible();
  await expect(person.page.getByText('Good morning')).toHaveCount(1);
  expect((await listMessages(person)).map(({ text }) => text)).toEqual(['Good morning', DEFAULT_REPLY]);
});

test('a message written offline can be retried after a reload', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  const { page } = person;
  await expect(page.getByText('Hi, I’m your companion')).toBeVisible();
  await page.context().setOffline(true);
  await submitText(person, 'Message', 'Written in a tunnel');
  await expect(getButton(page, 'No reply – retry')).toBeVisible();
  await page.context().setOffline(false);

  await page.reload();
  await getButton(page, 'No reply – retry').click();

  await expect(getButton(page, 'Read aloud')).toBeVisible();
  await expect(page.getByText('Written in a tunnel')).toHaveCount(1);
});

test('a long history opens at its end and loads older pages on scrolling up', async ({ createPerson }) => {
  const { page, api } = await createPerson({ ...CHAT, path: null });
  for (let number = 1; number <= 25; number += 1) {
    await api.post('/companion/messages', { data: { text: `Message ${number}.` } });
  }
  await page.goto('/companion');
  await expect(page.getByText('Message 25.')).toBeInViewport();

  await page.getByText('Message 25.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Message 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the newest reply stays in view as the chat grows', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  for (let number = 1; number <= 7; number += 1) await sendChatMessage(person, `Message ${number}.`);

  await sendChatMessage(person, 'My sister’s birthday is May 3');

  await expect(getButton(person.page, 'Undo')).toBeInViewport({ ratio: 0.9 });
});

test('a gallery photo is resized, sent and answered', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  await attachGalleryPhoto(person);

  await sendChatMessage(person, 'Look at this');

  await expect(person.page.getByText('What a nice photo!')).toBeVisible();
  const photo = getButton(person.page, 'Photo').locator('img[src*="/files/content"]');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});

test('a camera photo is sent without text', async ({ createPerson }) => {
  const { page } = await createPerson(CHAT);
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();

  await getButton(page.getByRole('dialog', { name: 'Take a photo' }), 'Take a photo').click();
  await getButton(page, 'Send').click();

  await expect(page.getByText('What a nice photo!')).toBeVisible();
});

test('a denied camera is explained', async ({ createPerson }) => {
  const { page } = await createPerson({ ...CHAT, microphone: 'denied' });
  await getButton(page, 'Add a photo').click();

  await getButton(page, 'Take a photo').click();

  await expect(page.getByRole('heading', { name: 'Camera is off' })).toBeVisible();
});

test('a reply is read aloud', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  await sendChatMessage(person, 'Good morning');
  const speechRequest = person.page.waitForRequest(
    (request) => request.url().endsWith('/tts') && request.method() === 'POST',
  );

  await getButton(person.page, 'Read aloud').click();

  expect((await speechRequest).postDataJSON()).toMatchObject({ text: DEFAULT_REPLY, language: 'en' });
});

test('a correction replaces the remembered date', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  await sendChatMessage(person, 'My sister’s birthday is May 3');
  await expect(person.page.getByText('Remembered: Sister’s birthday, May 3')).toBeVisible();

  await sendChatMessage(person, 'Sorry, May 4');

  await expect(person.page.getByText(/^Remembered/)).toHaveText(['Remembered: Sister’s birthday, May 4']);
  await expect(person.page.getByText('Remembers 1 thing')).toBeVisible();
});

test('Undo makes the companion forget', async ({ createPerson }) => {
  const person = await createPerson(CHAT);
  const { page } = person;
  await sendChatMessage(person, 'My sister’s birthday is May 3');

  await getButton(page, 'Undo').click();
  await expect(page.getByText(/^Remembered/)).toBeHidden();
  await sendChatMessage(person, 'What do you remember?');

  await expect(page.getByText('Nothing yet. Tell me about yourself!')).toBeVisible();
});

test('a link prefills the composer', async ({ createPerson }) => {
  const { page } = await createPerson({ ...CHAT, path: '/companion?draft=Write%20a%20greeting' });

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Write a greeting');
});

test('instructions are saved', async ({ createPerson }) => {
  const { page } = await createPerson(CHAT);
  await getButton(page, 'My AI instructions').click();
  await page.getByRole('button', { name: 'Coach' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'How should' })).toHaveValue(/^Be brief and direct/);
});

test('leaving unsaved instructions asks first', async ({ createPerson }) => {
  const { page } = await createPerson({ ...CHAT, path: '/companion/instructions' });
  await page.getByRole('textbox', { name: 'How should' }).fill('Call me Min');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('tablist')).toBeVisible();
});
