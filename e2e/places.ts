import { open, tap } from './app';
import { BATCH_PLACES } from './places/batch';
import { CATEGORIES_PLACES } from './places/categories';
import { CONVERT_PLACES } from './places/convert';
import { HISTORY_PLACES } from './places/history';
import { SETTINGS_PLACES } from './places/settings';
import { USUAL } from './places/usualData';

/** Every screen, state and dialog: its stored data, the way there, and words that show it was reached. */
export const PLACES = {
  ...CONVERT_PLACES,
  ...CATEGORIES_PLACES,
  ...BATCH_PLACES,
  ...HISTORY_PLACES,
  ...SETTINGS_PLACES,
};

export async function visit(page, t, { data, taps = [], reach, shows }) {
  await open(page, { ...USUAL, ...data });
  await tap(page, ...taps);
  await reach?.(page, t);
  await page.getByText(shows(t)).filter({ visible: true }).first().waitFor();
}
