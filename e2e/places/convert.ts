import { tap } from '../app';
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
    shows: (t) => t.convert.keepLabel,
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
    shows: (t) => t.convert.nameTooLong(1000),
  },
  'Convert with clutter left out': {
    reach: (page) => type(page, '1. 경영22 박서준 선배 +82 10-2345-6701'),
    shows: (t) => t.convert.keepClutter,
  },
  'Convert with a typed name set aside': {
    async reach(page) {
      await type(page, 'Minji Lee');
      await pick(page);
    },
    shows: (t) => t.convert.youTyped('Minji Lee'),
  },
  'Convert with a list': {
    async reach(page) {
      await type(page, SHEET);
      await tap(page, 'list-row');
    },
    shows: (t) => t.clipboard.copied,
  },
  'Convert with too many people': {
    reach: (page) => type(page, '김민지\n'.repeat(201)),
    shows: (t) => t.convert.tooManyPeople(200),
  },
  'Convert with nobody in the paste': {
    reach: (page) => type(page, '이름\t학번\n\t20231234\n\t20225678'),
    shows: (t) => t.convert.noNames,
  },
  'the left-out dialog': {
    async reach(page, t) {
      await type(page, SHEET);
      await page.getByText(t.convert.show, { exact: true }).click();
    },
    shows: (t) => t.convert.leftOutTitle,
  },
  'the rename dialog with a reason': {
    async reach(page) {
      await pick(page, '권오성');
      await tap(page, 'save');
    },
    shows: (t) => t.extraction.risks.hidden,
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
