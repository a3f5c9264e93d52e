import { expect, test } from '@playwright/test';
import {
  clipboard,
  CLUB,
  entry,
  givenNames,
  open,
  person,
  slide,
  stored,
  tap,
} from './app';

async function saveCategory(page, template) {
  await open(page, { categories: [] });
  await tap(page, 'new-category');
  await page.getByTestId('category-name').fill('Club');
  await page.getByTestId('category-template').fill(template);
  await page.getByRole('radio', { name: 'Olive' }).click();
  await tap(page, 'category-save');
}

test('acceptance 1: creating a category', async ({ page }) => {
  await saveCategory(page, 'Club/{name}');
  await expect(page.getByTestId('category-row')).toContainText(
    'Club/Minji Kim',
  );
  expect((await stored(page, 'categories')).categories).toMatchObject([
    { colorIndex: 3 },
  ]);
});

test('acceptance 2: template validation', async ({ page }) => {
  await saveCategory(page, 'Club/');
  await expect(page.getByText('Template needs one {name}')).toBeVisible();
  expect((await stored(page, 'categories')).categories).toEqual([]);
});

test('acceptance 3: live conversion and copy', async ({ page }) => {
  await open(page);
  await page.getByTestId('name-field').fill('Jisoo Park');
  await page.getByTestId('copy').dblclick();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await clipboard(page)).toBe('Club/Jisoo Park');
  await tap(page, 'tab-history');
  await expect(page.getByTestId('history-row')).toHaveCount(1);
});

test('acceptance 4: Save is disabled without a contact', async ({ page }) => {
  await open(page);
  await page.getByTestId('name-field').fill('Jisoo Park');
  await expect(page.getByTestId('save')).toBeDisabled();
});

test('acceptance 5: pick and save, then restart and undo', async ({ page }) => {
  const contacts = [person('Jisoo', { familyName: 'Park' })];
  await open(page, { contacts });
  await tap(page, 'pick-contact', 'contact-row', 'save');
  await expect(page.getByText('Saved to contact')).toBeVisible();
  expect((await stored(page, 'sampleContacts')).contacts).toMatchObject([
    { givenName: 'Club/Jisoo Park', familyName: '' },
  ]);
  await page.reload();
  await tap(page, 'tab-history', 'undo-rename', 'confirm');
  await expect(page.getByText('1 name restored')).toBeVisible();
  expect((await stored(page, 'sampleContacts')).contacts).toEqual(contacts);
});

test('acceptance 6: pattern extraction', async ({ page }) => {
  await open(page, { contacts: [person('Club/Jisoo Park')] });
  await page.getByRole('radio', { name: 'Work' }).click();
  await tap(page, 'pick-contact', 'contact-row');
  await expect(page.getByTestId('result')).toHaveText('Jisoo Park (Work)');
  await expect(page.getByText('pattern', { exact: true })).toBeVisible();
});

test('acceptance 7: batch preview and edit', async ({ page }) => {
  await open(page, {
    contacts: [person('Ara'), person('Bomi'), person('Chan')],
  });
  await tap(page, 'batch-convert', 'select-all', 'preview');
  await page.getByTestId('new-name').nth(1).fill(' Club/Bomi  Seok ');
  await page.getByTestId('apply').dblclick();
  await expect(page.getByText('3 saved, 0 failed')).toBeVisible();
  expect(await givenNames(page)).toEqual([
    'Club/Ara',
    'Club/Bomi Seok',
    'Club/Chan',
  ]);
});

test('acceptance 8: permission denied', async ({ page }) => {
  await open(page, { contacts: [], access: 'denied' });
  await tap(page, 'pick-contact');
  await expect(page.getByText('Contacts access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByTestId('name-field')).toBeVisible();
});

test('acceptance 9: offline cloud fallback', async ({ page, context }) => {
  await open(page, { contacts: [person('ADA#2 Minji')], aiMode: 'cloud' });
  await tap(page, 'batch-convert');
  await context.setOffline(true);
  await tap(page, 'select-all', 'preview');
  await expect(page.getByText('cloud unavailable')).toBeVisible();
  await expect(page.getByText('none', { exact: true })).toBeVisible();
});

test('acceptance 10: history cap', async ({ page }) => {
  await open(page, {
    entries: Array.from({ length: 100 }, (_, age) => entry(`Club/${age}`)),
  });
  await page.getByTestId('name-field').fill('Ara');
  await tap(page, 'copy');
  await expect
    .poll(async () => (await stored(page, 'history')).entries[0].result)
    .toBe('Club/Ara');
  const { entries } = await stored(page, 'history');
  expect([entries.length, entries.at(-1).result]).toEqual([100, 'Club/98']);
});

test('acceptance 11: deleting a category', async ({ page }) => {
  await open(page, { categories: [CLUB], entries: [entry('Club/Ara')] });
  await tap(page, 'tab-categories');
  await slide(page, page.getByTestId('category-row'), -130, 0);
  await page.getByRole('button', { name: 'Delete' }).click();
  await tap(page, 'confirm', 'tab-history');
  await expect(page.getByText('Deleted category')).toHaveCSS(
    'color',
    'rgb(31, 116, 139)',
  );
  expect((await stored(page, 'history')).entries).toMatchObject([
    { result: 'Club/Ara', categoryId: null },
  ]);
});
