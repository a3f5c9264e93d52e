import type { Locator, Page } from '@playwright/test';
import type { Category } from '@/categories/domain/category';
import type { ContactsAccess } from '@/contacts/domain/book/addressBook';
import type { SampleContact } from '@/contacts/sample/sampleContacts';
import type { HistoryEntry } from '@/history/domain/historyLog';
import type { AiMode } from '@/settings/domain/settings';

export interface StoredData {
  categories?: Category[];
  entries?: HistoryEntry[];
  /** Undo records as version 1 stored them. */
  renames?: object[];
  contacts?: SampleContact[];
  access?: ContactsAccess;
  aiMode?: AiMode;
}

const createdAt = '2027-01-05T09:00:00.000Z';

export const category = (
  name: string,
  template: string,
  colorIndex = 6,
): Category => ({
  id: name,
  name,
  template,
  colorIndex,
  sortOrder: 0,
  createdAt,
  updatedAt: createdAt,
});
export const CLUB = category('Club', 'Club/{name}');
export const WORK = category('Work', '{name} (Work)', 1);
export const entry = (result: string): HistoryEntry => ({
  id: result,
  inputName: result,
  result,
  categoryId: 'Club',
  categoryColorIndex: 6,
  contactId: null,
  action: 'copy',
  createdAt,
});
export const person = (
  givenName: string,
  parts?: Partial<SampleContact>,
): SampleContact => ({
  id: givenName,
  prefix: '',
  givenName,
  middleName: '',
  familyName: '',
  suffix: '',
  ...parts,
});

/** Opens the app on this stored data. A reload keeps what the app has written since. */
export async function open(
  page: Page,
  {
    categories = [CLUB, WORK],
    entries = [],
    renames = [],
    contacts,
    access = 'granted',
    aiMode = 'device',
  }: StoredData = {},
) {
  const seed = {
    categories: { version: 1, categories, formerTemplates: [] },
    history: { version: 1, entries },
    renames: { version: 1, renames },
    settings: {
      version: 1,
      aiMode,
      lastCategoryId: null,
      cloudKeyPresent: false,
    },
    ...(contacts && { sampleContacts: { access, contacts } }),
  };
  await page.addInitScript((values) => {
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(values))
      localStorage.setItem(key, JSON.stringify(value));
  }, seed);
  await page.goto('/');
}

export const stored = (page: Page, key: string) =>
  page.evaluate(
    (name) => JSON.parse(localStorage.getItem(name) ?? 'null'),
    key,
  );
export const givenNames = async (page: Page): Promise<string[]> =>
  (await stored(page, 'sampleContacts')).contacts.map(
    ({ givenName }: SampleContact) => givenName,
  );
export const clipboard = (page: Page) =>
  page.evaluate(() => navigator.clipboard.readText());

export async function tap(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).first().click();
}

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).first().click();

/** From any screen that has the New category button. Ends on Categories. */
export async function createCategory(
  page: Page,
  name: string,
  template: string,
) {
  await page.getByTestId('new-category').filter({ visible: true }).click();
  await page.getByTestId('category-name').fill(name);
  await page.getByTestId('category-template').fill(template);
  await tap(page, 'category-save');
}

/** Moves a finger from the middle of an element. */
export async function slide(
  page: Page,
  locator: Locator,
  dx: number,
  dy: number,
) {
  const box = await locator.evaluate((element): DOMRect =>
    element.getBoundingClientRect().toJSON(),
  );
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step += 1) {
    const point = {
      x: box.x + box.width / 2 + (dx * step) / 12,
      y: box.y + box.height / 2 + (dy * step) / 12,
    };
    await session.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
    await page.waitForTimeout(step ? 30 : 300);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
