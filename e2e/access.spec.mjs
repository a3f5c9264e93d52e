import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { entry, open, person, tap } from './app.mjs';

const PLACES = {
  Convert: ['pick-contact', 'contact-row'],
  Categories: ['tab-categories'],
  Editor: ['tab-categories', 'new-category', 'category-save'],
  Select: ['batch-convert', 'select-all'],
  Preview: ['batch-convert', 'select-all', 'preview'],
  Summary: ['batch-convert', 'select-all', 'preview', 'apply'],
  History: ['tab-history'],
  'a dialog': [
    'pick-contact',
    'contact-row',
    'save',
    'tab-history',
    'undo-rename',
  ],
};

for (const [place, taps] of Object.entries(PLACES)) {
  test(`axe finds nothing in ${place}`, async ({ page }) => {
    await open(page, {
      contacts: [person('Ara (Work)')],
      entries: [entry('Club/Ara')],
    });
    await tap(page, ...taps);
    await page.waitForTimeout(600);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`,
      ),
    ).toEqual([]);
  });
}
