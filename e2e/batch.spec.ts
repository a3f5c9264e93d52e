import { expect, test } from '@playwright/test';
import { givenNames, open, person, press, stored, tap } from './app';
import { changeBook, holdWrite } from './mishaps';

const NAMES = ['Ara', 'Bomi', 'Chan', 'Dain'];
const RENAMED = NAMES.map((name) => `Club/${name}`);

async function applyUntilSecondWrite(page) {
  await open(page, { contacts: NAMES.map((name) => person(name)) });
  await tap(page, 'batch-convert', 'select-all', 'preview');
  const write = await holdWrite(page, 2);
  await tap(page, 'apply');
  await write.reached();
  return write;
}

async function undoAfterRestart(page) {
  await page.reload();
  await tap(page, 'tab-history', 'undo-rename', 'confirm');
  await expect(page.getByTestId('undo-rename')).toBeHidden({ timeout: 20_000 });
}

test('access withdrawn in mid-batch fails the rest with the reason, and Retry finishes', async ({
  page,
}) => {
  const write = await applyUntilSecondWrite(page);
  await changeBook(page, { access: 'denied' });
  await write.letGo();
  await expect(page.getByText('1 saved, 3 failed')).toBeVisible();
  await expect(page.getByText('Could not confirm the new name')).toHaveCount(1);
  await expect(page.getByText('Contacts access is off')).toHaveCount(2);

  await changeBook(page, { access: 'granted' });
  await press(page, 'Retry failed');
  await expect(page.getByText('4 saved, 0 failed')).toBeVisible();
  expect(await givenNames(page)).toEqual(RENAMED);
  await undoAfterRestart(page);
  expect(await givenNames(page)).toEqual(NAMES);
});

test('Undo without access explains itself and keeps its record', async ({
  page,
}) => {
  const write = await applyUntilSecondWrite(page);
  await changeBook(page, { access: 'denied' });
  await write.letGo();
  await press(page, 'Undo');
  await tap(page, 'confirm');
  await press(page, 'Not now');

  await changeBook(page, { access: 'granted' });
  await undoAfterRestart(page);
  expect(await givenNames(page)).toEqual(NAMES);
});

test('a batch that was killed half way is undone after a restart', async ({
  page,
}) => {
  await applyUntilSecondWrite(page);
  expect(await givenNames(page)).toEqual([
    'Club/Ara',
    'Club/Bomi',
    'Chan',
    'Dain',
  ]);
  await undoAfterRestart(page);
  expect(await givenNames(page)).toEqual(NAMES);
});

test('Stop leaves the rest alone until it is asked for', async ({ page }) => {
  const write = await applyUntilSecondWrite(page);
  await press(page, 'Stop');
  await write.letGo();
  await expect(page.getByText('2 saved, 0 failed')).toBeVisible();
  expect(await givenNames(page)).toEqual([
    'Club/Ara',
    'Club/Bomi',
    'Chan',
    'Dain',
  ]);
  await press(page, 'Save the rest (2)');
  await expect.poll(() => givenNames(page)).toEqual(RENAMED);
});

test('leaving in mid-batch stops it, and History has what was saved', async ({
  page,
}) => {
  const write = await applyUntilSecondWrite(page);
  await press(page, 'Back');
  await tap(page, 'confirm', 'tab-history');
  await write.letGo();
  await expect(page.getByTestId('history-row')).toHaveCount(2);
  await expect(page.getByTestId('history-batch')).toContainText('2 renamed');
});

test('contacts edited or deleted in mid-batch fail alone', async ({ page }) => {
  const write = await applyUntilSecondWrite(page);
  const [ara, bomi, chan] = (await stored(page, 'sampleContacts')).contacts;
  await changeBook(page, {
    contacts: [ara, bomi, { ...chan, givenName: 'Chanmi' }],
  });
  await write.letGo();
  await expect(page.getByText('Changed since the preview')).toBeVisible();
  await expect(page.getByText('Contact no longer exists')).toBeVisible();
  expect(await givenNames(page)).toEqual(['Club/Ara', 'Club/Bomi', 'Chanmi']);
});

test('a full batch in a large address book is stored whole, and undone whole', async ({
  page,
}) => {
  const syllables = [...'민서아예우윤은지하현'];
  const names = [
    ...'강고곽구권김나남노류문민박배백서성손송신심안양오유윤이임장전정조주최한',
  ].flatMap((family) =>
    syllables.flatMap((first) =>
      syllables.map((second) => family + first + second),
    ),
  );
  await open(page, { contacts: names.map((name) => person(name)) });
  await tap(page, 'batch-convert', 'select-all', 'preview', 'apply');
  await expect(page.getByText('200 saved, 0 failed')).toBeVisible({
    timeout: 20_000,
  });
  expect(await givenNames(page)).toEqual(
    names.map((name, index) => (index < 200 ? `Club/${name}` : name)),
  );
  await undoAfterRestart(page);
  expect(await givenNames(page)).toEqual(names);
});

test('Select all shown takes the matches of the very last key', async ({
  page,
}) => {
  await open(page, { contacts: NAMES.map((name) => person(name)) });
  await tap(page, 'batch-convert', 'contact-search');
  await page.getByTestId('select-all').evaluate((button) => {
    document.execCommand('insertText', false, 'Bomi');
    button.click();
  });
  await expect(page.getByText('1 selected')).toBeVisible();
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
  await tap(page, 'use-suggestions');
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
