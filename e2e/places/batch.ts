import { press, tap } from '../app';
import { changeBook, restartWith } from '../mishaps';
import { applyAndHold, TO_PREVIEW, type } from './steps';
import { SHEET } from './usualData';

async function previewSheet(page, ...taps) {
  await type(page, SHEET);
  await tap(page, 'add-to-contacts', ...taps);
}

export const BATCH_PLACES = {
  Select: {
    taps: ['batch-convert', 'contact-row'],
    shows: (t) => t.batch.selected(1),
  },
  'Select with only the selected': {
    taps: ['batch-convert', 'contact-row'],
    reach: (page, t) => page.getByText(t.batch.showSelected).click(),
    shows: (t) => t.batch.showEveryone,
  },
  'Select after clearing': {
    taps: ['batch-convert', 'contact-row'],
    reach: (page, t) => press(page, t.batch.clear),
    shows: (t) => t.batch.cleared(1),
  },
  'the dialog on dropping a selection': {
    taps: ['batch-convert', 'contact-row'],
    reach: (page, t) => press(page, t.common.back),
    shows: (t) => t.batch.dropSelectionBody,
  },
  'the target sheet': {
    taps: ['batch-convert', 'category-strip'],
    shows: (t) => t.batch.noLabel,
  },
  'Select with no match': {
    taps: ['batch-convert'],
    reach: (page) => page.getByTestId('contact-search').fill('zz'),
    shows: (t) => t.contacts.noMatch,
  },
  'Select with no contacts': {
    data: { contacts: [] },
    taps: ['batch-convert'],
    shows: (t) => t.batch.empty,
  },
  'Select with access off': {
    data: { access: 'denied' },
    taps: ['batch-convert'],
    shows: (t) => t.contacts.deniedTitle,
  },
  'Select with limited access': {
    data: { access: 'limited' },
    taps: ['batch-convert'],
    shows: (t) => t.contacts.limitedTitle,
  },
  'Select after a failed read': {
    async reach(page) {
      await restartWith(page, { sampleContacts: '{' });
      await tap(page, 'batch-convert');
    },
    shows: (t) => t.batch.loadFailed,
  },
  Preview: {
    data: { aiMode: 'cloud' },
    taps: TO_PREVIEW,
    shows: (t) => t.batch.previewStep,
  },
  'Preview with suggestions taken': {
    taps: [...TO_PREVIEW, 'use-suggestions'],
    shows: (t) => t.batch.decided,
  },
  'Preview of a list': {
    reach: (page) => previewSheet(page),
    shows: (t) => t.batch.keepTitles,
  },
  'Preview of a list with limited access': {
    data: { access: 'limited' },
    reach: (page) => previewSheet(page),
    shows: (t) => t.batch.limitedAdding,
  },
  'Summary of a list': {
    reach: (page) => previewSheet(page, 'apply'),
    shows: (t) => t.batch.addedAndRenamed(1, 1),
  },
  progress: { reach: applyAndHold, shows: (t) => t.batch.applyingStep },
  'the leave dialog': {
    async reach(page, t) {
      await applyAndHold(page);
      await press(page, t.common.back);
    },
    shows: (t) => t.batch.leaveTitle,
  },
  'Summary after Stop': {
    async reach(page, t) {
      const write = await applyAndHold(page);
      await press(page, t.batch.stop);
      await write.letGo();
    },
    shows: (t) => t.batch.stopped,
  },
  'Summary with failures': {
    async reach(page) {
      const write = await applyAndHold(page);
      await changeBook(page, { access: 'denied' });
      await write.letGo();
    },
    shows: (t) => t.batch.retry,
  },
};
