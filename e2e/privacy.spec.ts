import { expect, test } from '@playwright/test';
import { open, person, tap } from './app';

// The test build has a cloud endpoint, and the key is set, so only the mode holds a request back.
for (const [mode, expected] of [
  ['Off', 0],
  ['On-device only', 0],
  ['Allow cloud', 1],
]) {
  test(`${mode} sends ${expected} requests`, async ({ page, baseURL }) => {
    const sent = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        sent.push(route.request().url());
        return route.abort();
      },
    );
    await open(page, { contacts: [person('ADA#2 Minji')], aiMode: 'cloud' });
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByLabel('Cloud API key').fill('secret');
    await page.getByRole('radio', { name: mode }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await tap(
      page,
      'batch-convert',
      'select-all',
      'preview',
      'use-suggestions',
      'apply',
    );
    await expect(page.getByText('1 saved, 0 failed')).toBeVisible();
    expect(sent).toHaveLength(expected);
    expect(
      await page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain('secret');
  });
}
