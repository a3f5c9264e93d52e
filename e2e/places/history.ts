import { press, tap } from '../app';
import { changeBook } from '../mishaps';
import { applyAndHold, pick, save, swipe, TO_PREVIEW, type } from './steps';

/** Undo records from version 1, whose entries have dropped out. */
const OLD_RENAMES = ['Owen Hart', '정예린', '한소희'].map((name, index) => ({
  groupId: index > 0 ? 'batch' : 'save',
  contactId: name,
  before: { fullName: name, parts: { givenName: name }, firstRow: null },
  newName: `Club/${name}`,
}));

async function addList(page, t) {
  await type(page, 'Harin Lee +82 10-2345-6701\nNora Pike +1 202 555 0141');
  await tap(page, 'add-to-contacts', 'apply');
  await press(page, t.common.done);
}

export const HISTORY_PLACES = {
  History: {
    async reach(page, t) {
      await save(page);
      await tap(page, ...TO_PREVIEW, 'apply');
      await press(page, t.common.done);
      await tap(page, 'tab-history');
    },
    shows: (t) => t.history.was('Ara Han (Work)'),
  },
  'History after one person was undone': {
    async reach(page, t) {
      await addList(page, t);
      await tap(page, 'tab-history', 'undo-person', 'confirm');
    },
    shows: (t) => t.undo.removed(1),
  },
  'History after a kill, with contacts access off': {
    async reach(page) {
      await applyAndHold(page);
      await changeBook(page, { access: 'denied' });
      await page.reload();
      await tap(page, 'tab-history');
    },
    shows: (t) => t.history.unknown,
  },
  'History with earlier changes': {
    data: { renames: OLD_RENAMES },
    taps: ['tab-history'],
    reach: (page, t) => press(page, t.history.earlier),
    shows: (t) => t.history.renamedCount(2),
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
  'the dialog for a swiped change': {
    data: { entries: [], renames: OLD_RENAMES },
    taps: ['tab-history'],
    async reach(page, t) {
      await swipe(page, 'history-batch');
      await press(page, t.common.delete);
    },
    shows: (t) => t.history.deleteTitle,
  },
  'the undo dialog': {
    taps: [...TO_PREVIEW, 'apply'],
    reach: (page, t) => press(page, t.common.undo),
    shows: (t) => t.undo.confirmManyTitle,
  },
  'the undo report': {
    taps: [...TO_PREVIEW, 'apply'],
    async reach(page, t) {
      await press(page, t.common.done);
      await page.getByRole('radio', { name: 'Work' }).click();
      await pick(page, 'Chan Oh');
      await tap(page, 'save', 'tab-history');
      await press(page, t.undo.all);
      await tap(page, 'confirm');
    },
    shows: (t) => t.undo.reasons.later,
  },
};
