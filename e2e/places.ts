import {
  category,
  CLUB,
  entry,
  open,
  person,
  press,
  slide,
  tap,
  WORK,
} from './app';
import { changeBook, fillStorage, holdWrite, restartWith } from './mishaps';

const CONTACTS = [
  person('Ara Han (Work)'),
  person('Club/Bomi Seok'),
  person('[동아리] 김민지'),
  person('#권오성'),
  person('김서연', { phone: '010-0000-1234' }),
  person('김서연', { id: 'namesake', phone: '010-0000-5678' }),
];
const LONG = category(
  'The Friday evening band club',
  '금요일 저녁 밴드 동아리 2027 | {name}',
  9,
);
const USUAL = {
  categories: [CLUB, WORK, LONG],
  contacts: CONTACTS,
  entries: [
    entry('Club/Ara Han'),
    { ...entry('밴드부/김하린'), action: 'save', categoryId: null },
  ],
};

const TO_PREVIEW = ['batch-convert', 'select-all', 'preview'];
const pick = async (page, name = 'Ara Han') => {
  await tap(page, 'pick-contact');
  await page.getByTestId('contact-row').filter({ hasText: name }).click();
};
const save = async (page) => {
  await pick(page);
  await tap(page, 'save');
};
const type = (page, text) => page.getByTestId('name-field').fill(text);
const swipe = (page, testId) =>
  slide(page, page.getByTestId(testId).first(), -150, 0);
const applyAndHold = async (page) => {
  await tap(page, ...TO_PREVIEW);
  const write = await holdWrite(page, 2);
  await tap(page, 'apply');
  await write.reached();
  return write;
};

/** Every screen, state and dialog: its stored data, the way there, and words that show it was reached. */
export const PLACES = {
  'first run': { data: { categories: [] }, shows: (t) => t.convert.emptyTitle },
  Convert: { shows: (t) => t.convert.resultHint },
  'Convert after a copy': {
    async reach(page) {
      await type(page, 'Jisoo Park');
      await tap(page, 'copy');
    },
    shows: (t) => t.clipboard.copied,
  },
  'Convert with a long label': {
    async reach(page) {
      await page.getByRole('radio', { name: LONG.name }).click();
      await type(page, '남궁민수');
    },
    shows: () => '| 남궁민수',
  },
  'Convert with a pick': {
    reach: (page) => pick(page),
    shows: (t) => t.convert.useOriginal,
  },
  'Convert with an offer': {
    reach: (page) => pick(page, '동아리'),
    shows: (t) => t.extraction.use('김민지'),
  },
  'Convert with a long result': {
    reach: (page) => type(page, '김민지 '.repeat(30)),
    shows: (t) => t.common.tooLong(100),
  },
  'Convert with too much text': {
    reach: (page) => type(page, '김'.repeat(1001)),
    shows: (t) => t.convert.inputTooLong(1000),
  },
  'Convert after a save': { reach: save, shows: (t) => t.convert.saved },
  'the storage warning': {
    async reach(page) {
      await type(page, 'Ara');
      await fillStorage(page);
      await tap(page, 'copy');
    },
    shows: (t) => t.storage.unwritable,
  },
  'the picker': {
    taps: ['pick-contact'],
    shows: (t) => t.contacts.sampleTitle,
  },
  'the access dialog': {
    data: { access: 'denied' },
    taps: ['pick-contact'],
    shows: (t) => t.contacts.deniedTitle,
  },
  'the rename dialog': {
    async reach(page) {
      await pick(page);
      await type(page, 'Chan');
      await tap(page, 'save');
    },
    shows: (t) => t.convert.confirmTitle,
  },
  Categories: {
    taps: ['tab-categories'],
    shows: (t) => t.categories.subtitle(3),
  },
  'no categories': {
    data: { categories: [] },
    taps: ['tab-categories'],
    shows: (t) => t.categories.empty,
  },
  'the delete dialog': {
    taps: ['tab-categories'],
    async reach(page, t) {
      await swipe(page, 'category-row');
      await press(page, t.common.delete);
    },
    shows: (t) => t.categories.deleteBody,
  },
  Editor: {
    taps: ['tab-categories', 'category-row'],
    shows: (t) => t.editor.editTitle,
  },
  'Editor with errors': {
    taps: ['tab-categories', 'new-category', 'category-save'],
    shows: (t) => t.editor.problems.placeholderCount,
  },
  'the discard dialog': {
    taps: ['tab-categories', 'new-category'],
    async reach(page, t) {
      await page.getByTestId('category-name').fill('Band');
      await press(page, t.common.back);
    },
    shows: (t) => t.common.discardTitle,
  },
  Select: {
    taps: ['batch-convert', 'contact-row'],
    shows: (t) => t.batch.selected(1),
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

export async function visit(page, t, { data, taps = [], reach, shows }) {
  await open(page, { ...USUAL, ...data });
  await tap(page, ...taps);
  await reach?.(page, t);
  await page.getByText(shows(t)).filter({ visible: true }).first().waitFor();
}
