import { expect, test } from '@playwright/test';
import {
  clipboard,
  CLUB,
  createCategory,
  entry,
  givenNames,
  open,
  person,
  press,
  stored,
  tap,
} from './app';
import { fillStorage, freeStorage, restartWith } from './mishaps';

const KEYS = ['categories', 'history', 'settings', 'renames'];
const rawTexts = (page) => page.evaluate(() => ({ ...localStorage }));
const setAside = async (page, key) =>
  Object.entries(await rawTexts(page)).flatMap(([name, text]) =>
    name.startsWith(`${key}.damaged`) ? [text] : [],
  );

test('with storage full, a copy succeeds, nothing is renamed, and both catch up later', async ({
  page,
}) => {
  await open(page, { contacts: [person('Ara')] });
  await tap(page, 'pick-contact', 'contact-row');
  await fillStorage(page);
  await tap(page, 'copy');
  await expect(page.getByText('Could not store this change')).toBeVisible();
  expect(await clipboard(page)).toBe('Club/Ara');
  await tap(page, 'save');
  await expect(page.getByText('Could not store the undo record')).toBeVisible();
  expect(await givenNames(page)).toEqual(['Ara']);

  await freeStorage(page);
  await tap(page, 'save');
  await expect
    .poll(async () => (await stored(page, 'history')).entries)
    .toMatchObject([{ action: 'save' }, { action: 'copy' }]);
  expect((await stored(page, 'renames')).renames).toHaveLength(1);
});

test('with storage full, a batch renames nobody and can be retried', async ({
  page,
}) => {
  await open(page, { contacts: [person('Ara'), person('Bomi')] });
  await tap(page, 'batch-convert', 'select-all', 'preview');
  await fillStorage(page);
  await tap(page, 'apply');
  await expect(page.getByText('Could not store the undo record')).toHaveCount(
    2,
  );
  expect(await givenNames(page)).toEqual(['Ara', 'Bomi']);

  await freeStorage(page);
  await press(page, 'Retry failed');
  await expect(page.getByText('2 saved, 0 failed')).toBeVisible();
});

for (const damage of ['{broken', 'null', '[1]']) {
  test(`with ${damage} under every key, the app says so, works, and keeps that text`, async ({
    page,
  }) => {
    await open(page, { contacts: [person('Ara')] });
    await restartWith(
      page,
      Object.fromEntries(KEYS.map((key) => [key, damage])),
    );
    await expect(
      page.getByText('Some stored data could not be read'),
    ).toBeVisible();

    await createCategory(page, 'Band', 'Band/{name}');
    await tap(
      page,
      'tab-convert',
      'category-chip',
      'pick-contact',
      'contact-row',
      'save',
    );
    await expect.poll(() => givenNames(page)).toEqual(['Band/Ara']);
    for (const key of KEYS)
      await expect.poll(() => setAside(page, key)).toEqual([damage]);
  });
}

test('one bad entry does not cost its neighbours', async ({ page }) => {
  await open(page, {
    categories: [{ ...CLUB, id: 'bad', colorIndex: 99 }, CLUB],
    entries: [entry('Club/Ara'), null, entry('Club/Bomi')],
  });
  await expect(page.getByTestId('category-chip')).toHaveCount(1);
  await tap(page, 'tab-history');
  await expect(page.getByTestId('history-row')).toHaveCount(2);
});

test('data from a newer version is explained, used and never overwritten', async ({
  page,
}) => {
  await open(page, { contacts: [person('Ara')] });
  const newer = {};
  for (const key of KEYS)
    newer[key] = JSON.stringify({
      ...(await stored(page, key)),
      version: 99,
      added: true,
    });
  await restartWith(page, newer);
  await expect(
    page.getByText('Your data is from a newer version'),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Work' }).click();
  await tap(page, 'pick-contact', 'contact-row', 'copy', 'save');
  await expect(page.getByText('Could not store the undo record')).toBeVisible();
  await tap(page, 'tab-categories');
  await createCategory(page, 'Band', 'Band/{name}');
  await expect(page.getByTestId('category-row')).toHaveCount(3);

  expect(await clipboard(page)).toBe('Ara (Work)');
  expect(await givenNames(page)).toEqual(['Ara']);
  expect(await rawTexts(page)).toMatchObject(newer);
});
