import { expect, test } from '@playwright/test';
import {
  clipboard,
  createCategory,
  givenNames,
  open,
  person,
  press,
  tap,
} from './app';
import { LANGUAGES } from './languages';

const MEMBERS = [...'김이박최정'].flatMap((family) =>
  ['민지', '서연', '도윤', '하준', '예린', '시우'].map(
    (given) => family + given,
  ),
);

// The three typical jobs, each from a first run.
for (const [locale, t] of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale });

    test('one formatted name is copied for a chat', async ({ page }) => {
      await page.goto('/');
      await createCategory(page, '밴드부', '밴드부/{이름}');
      await tap(page, 'tab-convert', 'name-field');
      await page.keyboard.type(' 김하린 ');
      await tap(page, 'copy');
      await expect(page.getByText(t.clipboard.copied)).toBeVisible();
      expect(await clipboard(page)).toBe('밴드부/김하린');
    });

    test("a person moves from one group's format to another's", async ({
      page,
    }) => {
      await page.goto('/');
      await createCategory(page, 'Club', 'Club/{name}');
      await createCategory(page, 'Work', '{name} (Work)');
      await tap(page, 'tab-convert');
      await page.getByRole('radio', { name: 'Work' }).click();
      await tap(page, 'pick-contact');
      await page.getByText('Club/Dahye Lim').click();
      await tap(page, 'save');
      await expect(page.getByText(t.convert.saved)).toBeVisible();
      expect(await givenNames(page)).toContain('Dahye Lim (Work)');
    });

    test('30 new members are found among 600 and renamed in seven taps', async ({
      page,
    }) => {
      const others = Array.from(
        { length: 570 },
        (_, index) => `Person ${index}`,
      );
      const names = [...MEMBERS.map((name) => `[신입] ${name}`), ...others];
      await open(page, {
        categories: [],
        contacts: names.map((name) => person(name)),
      });
      await createCategory(page, '밴드부', '밴드부/{name}');
      await tap(page, 'tab-convert');

      await tap(page, 'batch-convert', 'contact-search');
      await page.keyboard.type('신입');
      await tap(page, 'select-all', 'preview', 'use-suggestions', 'apply');
      await press(page, t.common.done);
      expect(await givenNames(page)).toEqual([
        ...MEMBERS.map((name) => `밴드부/${name}`),
        ...others,
      ]);
    });
  });
}
