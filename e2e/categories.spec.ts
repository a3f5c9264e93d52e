import { expect, test } from '@playwright/test';
import { category, open, person, press, slide, stored, tap } from './app';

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

test('the insert button puts {name} at the cursor', async ({ page }) => {
  await open(page);
  await tap(page, 'tab-categories', 'new-category', 'category-template');
  await page.keyboard.type('[]');
  await page.keyboard.press('ArrowLeft');
  await press(page, 'Insert {name}');
  await page.keyboard.type('!');
  await expect(page.getByTestId('category-template')).toHaveValue('[{name}!]');
});

test("last term's label still comes off after its template was edited", async ({
  page,
}) => {
  await open(page, {
    categories: [category('CS', '컴공 23 {name}')],
    contacts: [person('컴공 23 김민지')],
  });
  await tap(page, 'tab-categories', 'category-row');
  await page.getByTestId('category-template').fill('컴공 24 {이름}');
  await tap(
    page,
    'category-save',
    'tab-convert',
    'pick-contact',
    'contact-row',
  );
  await expect(page.getByTestId('result')).toHaveText('컴공 24 김민지');
});
