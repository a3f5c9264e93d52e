import { press, tap } from '../app';
import { changeBook } from '../mishaps';
import { save, TO_PREVIEW } from './steps';

export const HISTORY_PLACES = {
  History: {
    taps: [...TO_PREVIEW, 'apply'],
    async reach(page, t) {
      await press(page, t.batch.done);
      await tap(page, 'tab-history');
    },
    shows: (t) => t.history.today,
  },
  'no history': {
    data: { entries: [] },
    taps: ['tab-history'],
    shows: (t) => t.history.empty,
  },
  'the clear dialog': {
    taps: ['tab-history'],
    reach: (page, t) => press(page, t.history.clearAll),
    shows: (t) => t.history.clearTitle,
  },
  'the undo dialog': {
    async reach(page) {
      await save(page);
      await tap(page, 'tab-history', 'undo-rename');
    },
    shows: (t) => t.undo.confirmTitle,
  },
  'the undo report': {
    async reach(page) {
      await save(page);
      await tap(page, 'tab-history', 'undo-rename');
      await changeBook(page, { contacts: [] });
      await tap(page, 'confirm');
    },
    shows: (t) => t.undo.leftAlone(1),
  },
};
