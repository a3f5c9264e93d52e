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

/** Runs in the page. `onLayout` answers a frame after a resize, and what it renders can resize again. */
async function layoutSettles() {
  for (let frame = 0; frame < 4; frame += 1)
    await new Promise((next) => requestAnimationFrame(() => setTimeout(next)));
}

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
          await page.evaluate(layoutSettles);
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
