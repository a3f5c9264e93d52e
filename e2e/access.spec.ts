import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { LANGUAGES } from './languages';
import { findLayoutFaults } from './layoutFaults';
import { PLACES, visit } from './places';

const SIZES = [
  { width: 390, height: 844, textSize: '100%' },
  { width: 320, height: 568, textSize: '100%' },
  { width: 390, height: 844, textSize: '200%' },
  { width: 320, height: 568, textSize: '200%' },
];

for (const [locale, t] of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const [name, place] of Object.entries(PLACES)) {
      test(`${name} fits, and passes axe`, async ({ page }) => {
        await visit(page, t, place);

        const { violations } = await new AxeBuilder({ page }).analyze();
        expect
          .soft(
            violations.map(
              ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`,
            ),
          )
          .toEqual([]);

        for (const { textSize, ...viewport } of SIZES) {
          await page.setViewportSize(viewport);
          await page.addStyleTag({
            content: `html { font-size: ${textSize} }`,
          });
          await expect
            .configure({ soft: true, timeout: 3000 })
            .poll(
              () => page.evaluate(findLayoutFaults),
              `${viewport.width} px, ${textSize} text`,
            )
            .toEqual([]);
        }
      });
    }
  });
}
