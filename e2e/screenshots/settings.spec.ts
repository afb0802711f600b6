import { createEmailAddress, enterMailedCode, linkEmail, requestCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScene } from '../support/scenes';

test('settings and its sheets', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/settings' });
  await expect(page.getByRole('button', { name: t('account.link') })).toBeVisible();
  await captureScene(page, 'settings');

  const sheetTitles = {
    voice: t('settings.voiceAndSpeed'),
    permissions: t('settings.permissions.title'),
    accuracy: t('accuracy.title'),
    'stored-data': t('settings.storedData.title'),
  };
  for (const [name, title] of Object.entries(sheetTitles)) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeInViewport();
    await captureScene(page, `settings-${name}`);
    await page
      .getByRole('button', { name: t('common.close') })
      .last()
      .click();
    await expect(page.getByRole('heading', { name: title })).toBeHidden();
  }

  await page.getByRole('button', { name: t('account.delete') }).click();
  await expect(page.getByRole('heading', { name: t('account.deleteTitle') })).toBeVisible();
  await captureScene(page, 'settings-delete');
});

test('settings of a linked account, right to left', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ar', path: null });
  const { page, t } = person;
  await linkEmail(person, `a.very.long.address.of.${createEmailAddress()}`);
  await page.goto('/settings');
  await expect(page.getByText(t('account.linkedMessage'))).toBeVisible();
  await captureScene(page, 'settings-linked-arabic');
});

test('licenses', async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/settings/licenses' });
  const row = page.getByRole('button', { name: /@babel\/runtime/ });
  await expect(row).toBeVisible();
  await captureScene(page, 'settings-licenses');

  await row.click();
  await expect(page.getByText(/Permission is hereby granted/)).toBeInViewport();
  await captureScene(page, 'settings-license');
});

test('email linking', async ({ createAccount, createPerson }) => {
  const email = createEmailAddress();
  await linkEmail(await createAccount(), email);
  const person = await createPerson({ path: '/settings/email' });
  const { page, t } = person;
  await page.getByRole('textbox', { name: t('account.emailLabel') }).fill('minsu@');
  await page.getByRole('button', { name: t('account.sendCode') }).click();
  await expect(page.getByText(t('account.invalidEmail')).first()).toBeVisible();
  await captureScene(page, 'account-email');

  await page.goto('/settings');
  await requestCode(person, email);
  await page.getByRole('textbox', { name: t('account.codeLabel') }).fill('482');
  await captureScene(page, 'account-code');

  await enterMailedCode(person, email);
  await expect(page.getByRole('heading', { name: t('account.mergeTitle') })).toBeVisible();
  await captureScene(page, 'account-merge');
});
