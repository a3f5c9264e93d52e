import { expect, test } from '@playwright/test';
import { clipboard, givenNames, open, person, slide, stored, tap } from './app';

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

test('risky rows start off, also when taking the offers makes two names the same', async ({
  page,
}) => {
  const contacts = [
    person('컴공 23 김민지'),
    person('[동아리] 김민지'),
    person('#권오성'),
    person('', { id: 'shop', company: 'Daon' }),
    person('Ara'),
  ];
  await open(page, { contacts });
  await tap(page, 'batch-convert', 'select-all', 'preview');
  await page.getByRole('button', { name: 'Use all suggested names' }).click();
  await expect(
    page.getByText('Another contact would have the same name.'),
  ).toHaveCount(2);
  await tap(page, 'apply');
  await expect(page.getByText('1 saved, 0 failed')).toBeVisible();
  expect(await givenNames(page)).toEqual([
    '컴공 23 김민지',
    '[동아리] 김민지',
    '#권오성',
    '',
    'Club/Ara',
  ]);
});

test('a name edited after picking is saved only once confirmed', async ({
  page,
}) => {
  await open(page, { contacts: [person('Ara')] });
  await tap(page, 'pick-contact', 'contact-row');
  await page.getByTestId('name-field').fill('Bomi');
  await tap(page, 'save');
  await expect(page.getByText("'Ara' will become 'Club/Bomi'.")).toBeVisible();
  expect(await givenNames(page)).toEqual(['Ara']);
  await tap(page, 'confirm');
  await expect.poll(() => givenNames(page)).toEqual(['Club/Bomi']);
});

test('with storage full, a copy still succeeds and nothing is renamed', async ({
  page,
}) => {
  await open(page, { contacts: [person('Ara')] });
  await tap(page, 'pick-contact', 'contact-row');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
  });
  await tap(page, 'copy');
  await expect(page.getByText('Could not store this change')).toBeVisible();
  await expect(page.getByText('Copied')).toBeVisible();
  await tap(page, 'save');
  await expect(page.getByText('Could not store the undo record')).toBeVisible();
  expect(await givenNames(page)).toEqual(['Ara']);
});

test('a long result is flagged and leaves Copy above the keyboard of a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await open(page);
  await page.getByTestId('name-field').fill('김'.repeat(900));
  await expect(page.getByText('Over 100 characters')).toBeVisible();
  const { y, height } = await page.getByTestId('copy').boundingBox();
  const [statusBar, keyboard] = [20, 260];
  expect(y + height).toBeLessThan(667 - statusBar - keyboard);
});
