import { expect, test } from '@playwright/test';
import { clipboard, givenNames, open, person, tap } from './app';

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

test('the last chip is selected after a restart', async ({ page }) => {
  await open(page);
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Work' })).toBeChecked();
});

test('Hangul is composed undisturbed, with a result at each step', async ({
  page,
}) => {
  await open(page);
  await tap(page, 'name-field');
  const keyboard = await page.context().newCDPSession(page);
  let done = '';
  for (const steps of ['ㄱ기김', 'ㅁ미민', 'ㅈ지']) {
    for (const text of steps) {
      await keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
      await expect(page.getByTestId('result')).toHaveText(
        `Club/${done}${text}`,
      );
    }
    await keyboard.send('Input.insertText', { text: steps.at(-1) });
    done += steps.at(-1);
  }
  await expect(page.getByTestId('name-field')).toHaveValue('김민지');
});

test('on a small phone, Undo stays clear of Copy and Save', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, { contacts: [person('Ara')] });
  await page.addStyleTag({ content: 'html { font-size: 130% }' });
  await tap(page, 'pick-contact', 'contact-row', 'save');
  const undo = await page.getByRole('button', { name: 'Undo' }).boundingBox();
  const save = await page.getByTestId('save').boundingBox();
  expect(Math.abs(undo.y - save.y)).toBeGreaterThan(save.height);
});
