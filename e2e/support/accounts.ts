import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { expect, type Account, type Device } from './fixtures';

export async function finishOnboarding(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
}

/** Each test needs its own address, because mails per address are rate limited. */
export function createEmailAddress(): string {
  return `minsu.${randomUUID().slice(0, 8)}@example.com`;
}

export async function readMailedCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/mail/${email}`);
  const { subject }: { subject: string } = await response.json();
  return subject.replace(/\D/g, '');
}

/** Links `email` through the API. */
export async function linkEmail({ api }: Account, email: string): Promise<void> {
  await expect(await api.post('/auth/email/start', { data: { email } })).toBeOK();
  const code = await readMailedCode(email);
  await expect(await api.post('/auth/email/verify', { data: { email, code } })).toBeOK();
}

/** Goes from the Settings tab to the field for the code. */
export async function requestCode({ page, t }: Device, email: string): Promise<void> {
  await page.getByRole('button', { name: t('account.link') }).click();
  await page.getByRole('textbox', { name: t('account.emailLabel') }).fill(email);
  await page.getByRole('button', { name: t('account.sendCode') }).click();
  await expect(page.getByRole('textbox', { name: t('account.codeLabel') })).toBeVisible();
}

export async function enterMailedCode({ page, t }: Device, email: string): Promise<void> {
  await page.getByRole('textbox', { name: t('account.codeLabel') }).fill(await readMailedCode(email));
}
