const createdAt = '2027-01-05T09:00:00.000Z';

export const category = (name, template, colorIndex = 6) => ({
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
export const entry = (result) => ({
  id: result,
  inputName: result,
  result,
  categoryId: 'Club',
  categoryColorIndex: 6,
  contactId: null,
  action: 'copy',
  createdAt,
});
export const person = (givenName, parts) => ({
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
  page,
  {
    categories = [CLUB, WORK],
    entries = [],
    contacts,
    access = 'granted',
    aiMode = 'device',
  } = {},
) {
  const seed = {
    categories: { version: 1, categories, formerTemplates: [] },
    history: { version: 1, entries },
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

export const stored = (page, key) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
export const givenNames = async (page) =>
  (await stored(page, 'sampleContacts')).contacts.map(
    ({ givenName }) => givenName,
  );
export const clipboard = (page) =>
  page.evaluate(() => navigator.clipboard.readText());

export async function tap(page, ...testIds) {
  for (const testId of testIds) await page.getByTestId(testId).first().click();
}

/** Moves a finger from the middle of an element. */
export async function slide(page, locator, dx, dy) {
  const box = await locator.boundingBox();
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
