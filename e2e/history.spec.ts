import { expect, test } from '@playwright/test';
import {
  clipboard,
  entry,
  open,
  person,
  press,
  slide,
  stored,
  tap,
} from './app';

const entries = [entry('Club/Ara'), entry('Club/Bomi')];

test('a tap copies again without a new entry, and a swipe deletes', async ({
  page,
}) => {
  await open(page, { entries });
  await tap(page, 'tab-history', 'history-row');
  await expect.poll(() => clipboard(page)).toBe('Club/Ara');
  await slide(page, page.getByTestId('history-row').first(), -130, 0);
  await press(page, 'Delete');
  await expect
    .poll(async () => (await stored(page, 'history')).entries)
    .toEqual([entries[1]]);
});

test('Clear all also forgets the old names', async ({ page }) => {
  await open(page, { entries, contacts: [person('Chan')] });
  await tap(page, 'pick-contact', 'contact-row', 'save', 'tab-history');
  await expect(page.getByTestId('undo-rename')).toBeVisible();
  await press(page, 'Clear all');
  await tap(page, 'confirm');
  await expect(page.getByText('No conversions yet')).toBeVisible();
  await expect
    .poll(async () => (await stored(page, 'renames')).renames)
    .toEqual([]);
});
