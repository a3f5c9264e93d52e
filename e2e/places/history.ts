import { press, stored, tap } from '../app';
import { changeBook } from '../mishaps';
import { applyAndHold, save, TO_PREVIEW, type } from './steps';

async function askToUndoAdding(page, t) {
  await type(page, 'Harin Lee +82 10-2345-6701');
  await tap(page, 'add-to-contacts', 'apply');
  await press(page, t.common.undo);
}

export const HISTORY_PLACES = {
  History: {
    taps: [...TO_PREVIEW, 'apply'],
    async reach(page, t) {
      await press(page, t.batch.done);
      await tap(page, 'tab-history');
    },
    shows: (t) => t.history.today,
  },
  'History after a batch was cut off': {
    async reach(page) {
      await applyAndHold(page);
      await page.reload();
      await tap(page, 'tab-history');
    },
    shows: (t) => new RegExp(t.undo.cutOff(2, '\\d+')),
  },
  'History after an Undo': {
    async reach(page) {
      await save(page);
      await tap(page, 'tab-history', 'undo-rename', 'confirm');
    },
    shows: (t) => t.history.undone,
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
  'the undo dialog after adding': {
    reach: askToUndoAdding,
    shows: (t) => t.undo.confirmRemoval(1),
  },
  'the undo report after adding': {
    async reach(page, t) {
      await askToUndoAdding(page, t);
      const { contacts } = await stored(page, 'sampleContacts');
      await changeBook(page, {
        contacts: contacts.map((contact) => ({ ...contact, company: 'Daon' })),
      });
      await tap(page, 'confirm');
    },
    shows: (t) => t.undo.reasons.gained,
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
