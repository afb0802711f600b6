import { attachGalleryPhoto, getButton, sendChatMessage, submitText } from '../support/companion';
import { expect, test } from '../support/fixtures';
import { captureScene } from '../support/scenes';

test('companion chat', async ({ createPerson }) => {
  const person = await createPerson({ path: '/companion' });
  const { page, t } = person;
  await expect(page.getByText(t('companion.welcome.title'))).toBeVisible();
  await captureScene(page, 'companion-welcome');

  await sendChatMessage(person, 'Guess what happened on Friday');
  await sendChatMessage(person, 'Good news! And my sister’s birthday is May 3, so I want to go home then.');
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await captureScene(page, 'companion-chat');

  await person.setFake('companion', { outcome: 'refuse', delayMs: 8_000 });
  await submitText(person, t('companion.placeholder'), 'What should I bring her?');
  await captureScene(page, 'companion-typing');
  await expect(getButton(page, t('companion.notAnswered'))).toBeVisible();
  await captureScene(page, 'companion-failed');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.noConnection'), { exact: true })).toBeVisible();
  await captureScene(page, 'companion-offline');
});

test('companion loading and error', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: null });
  const heldRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/companion/messages', (route) =>
      resolve(() => route.fulfill({ status: 500, json: {} })),
    );
  });
  await page.goto('/companion');
  const failRequest = await heldRoute;
  await captureScene(page, 'companion-loading');

  await failRequest();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScene(page, 'companion-error');
});

test('companion photos', async ({ createPerson }) => {
  const person = await createPerson({ path: '/companion' });
  const { page, t } = person;
  await attachGalleryPhoto(person);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScene(page, 'companion-photo-attached');

  await sendChatMessage(person, 'The view after work today');
  await captureScene(page, 'companion-photo');

  await getButton(page, t('companion.photo.label')).click();
  await captureScene(page, 'companion-photo-viewer');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('companion.photo.add')).click();
  await captureScene(page, 'companion-photo-sources');
  await getButton(page, t('companion.photo.take')).click();
  await expect(getButton(page, t('companion.photo.switchCamera'))).toBeVisible();
  await captureScene(page, 'companion-camera');
});

test('companion camera denied', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/companion', microphone: 'denied' });
  await getButton(page, t('companion.photo.add')).click();
  await getButton(page, t('companion.photo.take')).click();
  await expect(page.getByText(t('components.permission.camera.title'))).toBeVisible();
  await captureScene(page, 'companion-camera-denied');
});

test('companion in Korean with long text', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: '/companion' });
  await sendChatMessage(
    person,
    '조선소에서 새 용접 기술을 배우는데 생각보다 어려워서 걱정이에요. '.repeat(5),
  );
  await sendChatMessage(person, '시어머니 생신은 음력 1월 15일이에요');
  await expect(getButton(person.page, person.t('common.undo'))).toBeVisible();
  await captureScene(person.page, 'companion-korean');
});

test('companion right to left', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ar', path: '/companion' });
  await sendChatMessage(person, 'مرحبا! نجحت اليوم في اختبار اللحام.');
  await sendChatMessage(person, 'I work at a shipyard in Geoje, on the night shift of block three');
  await expect(getButton(person.page, person.t('common.undo'))).toBeVisible();
  await captureScene(person.page, 'companion-arabic');
});

test('companion instructions', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/companion/instructions' });
  await page.getByRole('button', { name: t('companion.instructions.teacherTitle') }).click();
  await captureScene(page, 'companion-instructions');
});
