import { expect, test } from '../support/fixtures';
import { captureScene } from '../support/scenes';

test('onboarding', async ({ createDevice }) => {
  const { page, t } = await createDevice();
  await expect(page.getByRole('heading', { name: t('onboarding.languageTitle') })).toBeVisible();
  await captureScene(page, 'onboarding-language');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByRole('heading', { name: t('accuracy.title') })).toBeVisible();
  await captureScene(page, 'onboarding-accuracy');

  await page.context().setOffline(true);
  await expect(page.getByText(t('onboarding.offline'))).toBeVisible();
  await captureScene(page, 'onboarding-offline');
});

test('onboarding right to left', async ({ createDevice }) => {
  const { page, t } = await createDevice({ language: 'ar' });
  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByRole('heading', { name: t('accuracy.title') })).toBeVisible();
  await captureScene(page, 'onboarding-accuracy-arabic');
});
