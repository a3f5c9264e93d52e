import { press } from '../app';

export const SETTINGS_PLACES = {
  Settings: {
    reach: (page, t) => press(page, t.settings.title),
    shows: (t) => t.settings.noModel,
  },
  'Settings with a key': {
    data: { aiMode: 'cloud' },
    async reach(page, t) {
      await press(page, t.settings.title);
      await page.getByLabel(t.settings.key).fill('secret');
    },
    shows: (t) => t.settings.keyRemove,
  },
};
