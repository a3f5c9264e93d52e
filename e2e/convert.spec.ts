import { expect, test } from '@playwright/test';
import { clipboard, open, person, tap } from './app';
import { LANGUAGES } from './languages';
import { fillStorage } from './mishaps';
import { pick, save, type } from './places/steps';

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

test('one tap on Paste replaces the last name and copies, with no keyboard', async ({
  page,
}) => {
  await open(page);
  await type(page, 'Ara');
  await page.evaluate(() => navigator.clipboard.writeText('Jisoo Park'));
  await tap(page, 'paste');
  await expect.poll(() => clipboard(page)).toBe('Club/Jisoo Park');
  await expect(page.getByTestId('name-field')).toHaveValue('Jisoo Park');
  await expect(page.getByTestId('name-field')).not.toBeFocused();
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

for (const [locale, t] of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('on a small phone nothing moves Copy, and toasts cover no main button', async ({
      page,
    }) => {
      const cluttered = `${'김'.repeat(100)} 23 (Work)`;
      await open(page, { contacts: [person('Ara Han'), person(cluttered)] });
      const boxOf = (testId) => page.getByTestId(testId).boundingBox();
      const copy = await boxOf('copy');
      async function expectCalm(words, bar = 'tab-convert') {
        await page.getByText(words).first().waitFor();
        const toasts = await page.getByRole('status').boundingBox();
        expect(toasts.y).toBeGreaterThanOrEqual(copy.y + copy.height);
        expect(toasts.y + toasts.height).toBeLessThanOrEqual(
          (await boxOf(bar)).y + 1,
        );
        if (bar === 'tab-convert') expect((await boxOf('copy')).y).toBe(copy.y);
      }

      await page.evaluate(() => navigator.clipboard.writeText(' '));
      await tap(page, 'paste');
      await expectCalm(t.clipboard.nobody.empty);
      await type(page, '1. 경영22 박서준 선배 +82 10-2345-6701');
      await expectCalm(t.extraction.use('박서준'));
      await expect(
        page.getByRole('button', { name: '+82 10-2345-6701' }),
      ).toBeInViewport({ ratio: 1 });
      await pick(page, cluttered);
      await expectCalm(t.common.tooLong(100));
      await save(page);
      await expectCalm(t.convert.saved);
      await fillStorage(page);
      await tap(page, 'copy');
      await expectCalm(t.storage.unwritable);
      await tap(page, 'batch-convert');
      await expect(() => expectCalm(t.storage.unwritable, 'preview')).toPass();
    });
  });
}
