import { press, tap } from '../app';

async function editTemplate(page, t) {
  await tap(page, 'tab-categories', 'category-row');
  await page.getByTestId('category-template').fill('Band/{name}');
  await tap(page, 'category-save');
  await press(page, t.settings.title);
}

async function enterKey(page, t, key) {
  await press(page, t.settings.title);
  await page.getByLabel(t.settings.key).fill(key);
  await page.keyboard.press('Enter');
}

export const SETTINGS_PLACES = {
  Settings: {
    reach: editTemplate,
    shows: (t) => t.settings.forget(1),
  },
  'Settings with a key': {
    data: { aiMode: 'cloud' },
    reach: (page, t) => enterKey(page, t, 'secret'),
    shows: (t) => t.settings.keyRemove,
  },
  'Settings with a key typed over the saved one': {
    data: { aiMode: 'cloud' },
    async reach(page, t) {
      await enterKey(page, t, 'secret');
      await page.getByText(t.settings.keySaved, { exact: true }).waitFor();
      await page.getByLabel(t.settings.key).fill('other');
    },
    shows: (t) => t.settings.keyReplace,
  },
  'Settings with a bad key': {
    data: { aiMode: 'cloud' },
    reach: (page, t) => enterKey(page, t, 'Bearer secret'),
    shows: (t) => t.settings.keyInvalid,
  },
  'the forget dialog': {
    async reach(page, t) {
      await editTemplate(page, t);
      await tap(page, 'forget-templates');
    },
    shows: (t) => t.settings.forgetTitle,
  },
};
