import { person, press, tap } from '../app';
import { changeBook, restartWith } from '../mishaps';
import { applyAndHold, TO_PREVIEW, type } from './steps';
import { SHEET, USUAL } from './usualData';

const withContacts = (...more) => ({ contacts: [...USUAL.contacts, ...more] });
const WITH_PIECES = withContacts(
  ...[
    'Dave - Morgan Stanley',
    '(전)한빛전자 한소희 인사팀 대리',
    '컴공 23 송채원',
    'Club/곽은서 대리',
  ].map((name) => person(name)),
);
const WITH_PARENT = withContacts(
  person('이하린(모)', { phone: '010-2345-6701' }),
  person('Club/박서준', { phone: '010-9876-5432' }),
);

async function previewSheet(page, ...taps) {
  await type(page, SHEET);
  await tap(page, 'add-to-contacts', ...taps);
}

export const BATCH_PLACES = {
  Select: {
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
    data: { ...WITH_PIECES, aiMode: 'cloud' },
    taps: TO_PREVIEW,
    shows: (t) => t.batch.staying,
  },
  'Preview with suggestions taken and pieces kept': {
    data: WITH_PIECES,
    taps: [...TO_PREVIEW, 'use-suggestions', 'piece', 'old-name'],
    shows: (t) => t.batch.shortcuts.suggestions.takeBack,
  },
  'Preview of a list with limited access': {
    data: { ...WITH_PARENT, access: 'limited' },
    reach: (page) => previewSheet(page),
    shows: (t) => t.batch.limitedAdding,
  },
  'Preview of a list with a number being typed': {
    data: WITH_PARENT,
    async reach(page, t) {
      await previewSheet(page);
      await press(page, t.batch.rename('이하린(모)'));
      await press(page, t.batch.enterNumber);
    },
    shows: (t) => t.batch.numberHint,
  },
  'Summary of a list': {
    reach: (page) => previewSheet(page, 'apply'),
    shows: (t) => t.batch.addedCount(1),
  },
  progress: {
    reach: applyAndHold,
    shows: (t) => t.batch.headings.applying.subtitle,
  },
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
    shows: (t) => t.batch.headings.stopped.subtitle,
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
