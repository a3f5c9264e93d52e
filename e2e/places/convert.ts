import { press, tap } from '../app';
import { fillStorage } from '../mishaps';
import { pick, save, type } from './steps';
import { LONG, SHEET } from './usualData';

export const CONVERT_PLACES = {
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
    shows: (t) => t.convert.extractedFrom('Ara Han (Work)'),
  },
  'Convert with an offer': {
    reach: (page) => pick(page, '동아리'),
    shows: (t) => t.extraction.use('김민지'),
  },
  'Convert with a long result': {
    reach: (page) => type(page, `${'김민지'.repeat(10)} `.repeat(4)),
    shows: (t) => t.common.tooLong(100),
  },
  'Convert after a refused paste': {
    async reach(page) {
      await type(page, 'Ara Han 010-2345-6701');
      await page.evaluate(() => {
        navigator.clipboard.readText = async () => 'lol';
      });
      await tap(page, 'paste');
    },
    shows: (t) => t.clipboard.pasteAnyway,
  },
  'Convert with a typed name set aside': {
    async reach(page) {
      await type(page, 'Minji Lee');
      await pick(page);
    },
    shows: (t) => t.extraction.use('Minji Lee'),
  },
  'Convert with a list': {
    async reach(page) {
      await type(page, SHEET);
      await tap(page, 'list-row');
    },
    shows: (t) => t.clipboard.copied,
  },
  'Convert with nobody in the paste': {
    reach: (page) => type(page, '이름\t학번\n\t20231234\n\t20225678'),
    shows: (t) => t.convert.noNames,
  },
  'Convert with a guess and left-out lines': {
    async reach(page, t) {
      await type(
        page,
        `컴공 신입 연락망\n${SHEET}\n\n총무 오세린 010-9999-8888`,
      );
      await press(page, t.convert.collapse);
      await page.getByText(t.convert.show, { exact: true }).click();
    },
    shows: (t) => t.convert.guesses.below,
  },
  'the Columns sheet': {
    async reach(page) {
      await type(page, SHEET);
      await tap(page, 'columns', 'column-row');
    },
    shows: (t) => t.convert.roles.before,
  },
  'the rename dialog with two results': {
    async reach(page) {
      await pick(page, '동아리');
      await tap(page, 'save');
    },
    shows: (t) => t.extraction.use('Club/김민지'),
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
};
