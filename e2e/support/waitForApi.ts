import { expect } from '@playwright/test';

import { API_URL } from './addresses';

export default async function waitForApi(): Promise<void> {
  await expect(async () => {
    expect((await fetch(`${API_URL}/health`)).ok).toBe(true);
  }).toPass({ timeout: 120_000 });
}
