import { expect, test } from '@playwright/test';
import { en } from '../src/strings/en';
import { PLACES, visit } from './places';

const BUTTONS = [
  ['first run', 'New category'],
  ['Convert', 'Batch convert'],
  ['Convert', 'Pick from contacts'],
  ['Convert with a pick', 'Copy'],
  ['Convert with a pick', 'Save'],
  ['Convert with a pick', 'Extracted from'],
  ['Convert with a list', 'Add to contacts'],
  ['Preview of a list with a number being typed', 'Apply'],
  ['the picker', '권오성'],
  ['the rename dialog', 'Rename'],
  ['the delete dialog', 'Delete'],
  ['the discard dialog', 'Discard'],
  ['Editor', 'Save'],
  ['Select', 'Preview'],
  ['Preview', 'Apply'],
  ['Preview', 'Use suggested names'],
  ['Summary after Stop', 'Save the rest'],
  ['Summary with failures', 'Retry failed'],
  ['Summary with failures', 'Done'],
  ['History', 'Undo all'],
  ['the undo dialog', 'Undo'],
  ['the clear dialog', 'Clear all'],
];
const IDS_TIMES_AND_TOASTS =
  /[0-9a-f-]{36}|\d{13}|\d{4}-\S+?Z|\d+:\d\d|\n\s*- status.*(\n {2,}.*)*/g;

async function stateOf(page) {
  const screen = await page.locator('body').ariaSnapshot();
  const storage = await page.evaluate(() =>
    Object.entries(localStorage).sort().join('\n'),
  );
  return `${screen}\n${storage}`.replace(IDS_TIMES_AND_TOASTS, '');
}

for (const [place, name] of BUTTONS) {
  test(`two taps on ${name} in ${place} do what one does`, async ({
    context,
    browser,
  }) => {
    const pages = [await context.newPage(), await browser.newPage()];
    for (const [index, page] of pages.entries()) {
      await visit(page, en, PLACES[place]);
      const isDialog = (await page.getByRole('dialog').count()) > 0;
      await (isDialog ? page.getByRole('dialog') : page)
        .getByRole('button', { name })
        .first()
        .click({ clickCount: index + 1, delay: 30 });
    }
    await expect(async () =>
      expect(await stateOf(pages[1])).toBe(await stateOf(pages[0])),
    ).toPass({ timeout: 5000 });
    await pages[1].close();
  });
}
