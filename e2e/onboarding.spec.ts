import { finishOnboarding } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test(
  'picking Vietnamese opens Home in Vietnamese without sign-in',
  { tag: '@acceptance-01' },
  async ({ createDevice }) => {
    const { page } = await createDevice();

    await page.getByRole('radio', { name: /Tiếng Việt/ }).click();
    await page.getByRole('button', { name: 'Tiếp tục' }).click();
    await expect(page.getByText('Hãy nhờ phiên dịch viên chuyên nghiệp.')).toBeVisible();
    await page.getByRole('button', { name: 'Tôi đã hiểu' }).click();

    await expect(page.getByRole('tab', { name: 'Cài đặt' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Cài đặt' })).toBeVisible();
  },
);

test("the device's language is preselected", async ({ createDevice }) => {
  const { page } = await createDevice({ language: 'ko' });

  await expect(page.getByRole('radio', { name: /한국어/ })).toBeChecked();
  await expect(page.getByRole('heading', { name: '어떤 언어를 쓰시나요?' })).toBeVisible();
});

test('Arabic turns the layout right to left without a reload', async ({ createDevice }) => {
  const { page } = await createDevice();

  await page.getByRole('radio', { name: /العربية/ }).click();

  await expect(page.getByRole('button', { name: 'متابعة' })).toHaveCSS('direction', 'rtl');
});

test('a link opened before onboarding is followed after it', async ({ createDevice }) => {
  const { page } = await createDevice({ path: '/settings' });

  await finishOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('offline, onboarding waits for the connection', async ({ createDevice }) => {
  const { page } = await createDevice();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.context().setOffline(true);
  await expect(page.getByText('No connection. Connect to the internet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'I understand' })).toBeDisabled();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'I understand' }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a failed sign-up is shown and can be repeated', async ({ createDevice }) => {
  const { page } = await createDevice();
  await page.route(`${API_URL}/auth/guest`, (route) => route.abort(), { times: 1 });

  await finishOnboarding(page);
  await expect(page.getByText('Check your network and try again.')).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});
