import { expect, test } from '@playwright/test';
import {
  clipboard,
  givenNames,
  open,
  person,
  slide,
  stored,
  tap,
} from './app.mjs';

test('Return copies and selects, and a pasted result is not wrapped twice', async ({
  page,
}) => {
  await open(page);
  await page.getByTestId('name-field').fill('Club/Ara');
  await page.keyboard.press('Enter');
  await expect.poll(() => clipboard(page)).toBe('Club/Ara');
  await page.keyboard.type('Bomi');
  await expect(page.getByTestId('result')).toHaveText('Club/Bomi');
});

test('damaged history is kept aside before it is overwritten', async ({
  page,
}) => {
  await open(page);
  await page.evaluate(() => localStorage.setItem('history', '{broken'));
  await page.reload();
  await page.getByTestId('name-field').fill('Ara');
  await tap(page, 'copy');
  await expect
    .poll(() =>
      page.evaluate(() =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith('history.damaged'))
          .map((key) => localStorage[key]),
      ),
    )
    .toEqual(['{broken']);
});

test('30 members are found among 600 and renamed in seven taps', async ({
  page,
}) => {
  const name = (index) => `김민${String.fromCharCode(0xac00 + index * 28)}`;
  const contacts = Array.from({ length: 600 }, (_, index) =>
    person(index < 30 ? `${name(index)} (Work)` : `Person ${index}`),
  );
  await open(page, { contacts });
  await tap(page, 'batch-convert', 'contact-search');
  await page.keyboard.type('work');
  await tap(page, 'select-all', 'preview', 'apply');
  await expect(page.getByText('30 saved, 0 failed')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  expect(
    (await givenNames(page)).filter((given) => given.startsWith('Club/김민')),
  ).toHaveLength(30);
});

test('a touch drag reorders the categories', async ({ page }) => {
  await open(page);
  await tap(page, 'tab-categories');
  await slide(
    page,
    page.getByRole('button', { name: 'Drag to reorder Club' }),
    0,
    130,
  );
  await expect
    .poll(async () =>
      (await stored(page, 'categories')).categories.map(({ name }) => name),
    )
    .toEqual(['Work', 'Club']);
});
