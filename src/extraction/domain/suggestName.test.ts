import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { cleanText } from '@/lib/domain/cleanText';
import { isPlainName } from './isPlainName';
import { findPeople, suggestName } from './suggestName';

const NOBODY = '-';
const readCases = (file) =>
  readFileSync(`test/cases/${file}`, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t').slice(0, 2));
const cases = readCases('labelled-names.tsv');

test.each(cases)('%s holds %s', (stored, name) => {
  const getsNoOffer = name === stored || name === NOBODY;
  expect(suggestName(stored)).toBe(getsNoOffer ? null : name);
});

test.each([
  ['회사김태형', '김태형'],
  ['김태형님', '김태형'],
  ['行政部陈航', '陈航'],
  ['営業部 菅野 彩乃', '菅野 彩乃'],
  ['블루문남궁민수', '남궁민수'],
  ['Sean (한소율), 카카오', '한소율'],
  ['Acme 김 하린', '김 하린'],
  ['Kim Min Su hyung', 'Kim Min Su'],
  ['MIT-Owen Lane', 'Owen Lane'],
  ['Quilters - Emma Stone', 'Emma Stone'],
  ['사진부장한나', '장한나'],
  ['Kevin Law School', 'Kevin'],
  ['Jake High School', 'Jake'],
  ['Emma Walsh (mom of Liam)', 'Emma Walsh'],
  ['Minji Kim (Jenny)', 'Minji Kim'],
  ['篮球队李志强', '李志强'],
  ['이성원병원장', '이성원'],
  ['윤하 부소장', '윤하'],
  ['김지수간호사', '김지수'],
  ['컴공 김한샘', '김한샘'],
  ['[Lab] Tae-hyung Kim', 'Tae-hyung Kim'],
  ['Samantha Barber (Work)', 'Samantha Barber'],
  ['햇살반 박지수 엄마', '박지수 엄마'],
  ['햇살반 김도윤(부)', '김도윤(부)'],
  ['3-2 서준이 엄마', '서준이 엄마'],
  ["Soccer - Minji's mom", "Minji's mom"],
  ['김영희(서준 엄마)', '김영희'],
  ['김나현 대학 친구', '김나현'],
  ['Rosa Diaz (nanny)', 'Rosa Diaz'],
  ['엄마❤️', '엄마'],
])('%s offers %s', (stored, name) => {
  expect(suggestName(stored)).toBe(name);
});

test.each([
  '박지수 엄마',
  '박지수(엄마)',
  '정예린(모)',
  '이서아 모',
  '한지우_모',
  '박지수 대리 남편',
  '지우맘',
  '민지 친구',
  '민지 피아노 선생님',
  'Minji Mom',
  'Mom Minji',
  "Minji's teacher",
  'friend of Minji',
  '小明妈妈',
  'Minji sister',
  'Max babysitter',
  'Liam Daycare',
  'Noah Pediatrician',
  '지우 유치원',
  '정우 태권도 관장님',
])('%s is not turned into someone else', (stored) => {
  expect(suggestName(stored)).toBeNull();
});

test.each([
  'Jean LACROIX',
  'Anna Sales',
  'Maria Clara Sales',
  'سارا \u200c مهراندخت فولادوند',
  'Yoga Saputra',
  'Nora_Pike',
  'Kim/Minji',
  'Mary Ann (Molly) Quill',
  'Munguía Álvarez, Caridad',
  'Xiomara Minji Kim',
  '정우형',
  '정 과장',
  '이사무엘',
  'Kim 민지',
  'Ravi s/o Kumar',
  'Nora and Owen Pike',
  'Ali Sandberg, Simon',
  '김민지/박서준',
  'Tom Reed Oak Hill School',
  'Mary Lee Church',
])('%s loses no word that could belong to the name', (stored) => {
  expect(suggestName(stored)).toBeNull();
});

test.each(['한빛 김부장', '태영 최과장', '한솔 이 대리'])(
  'the firm and the surname of %s make no name',
  (stored) => {
    expect(suggestName(stored)).toBeNull();
  },
);

test.each([
  ['Dave - Morgan Stanley', 'Dave', 'Morgan Stanley'],
  ['Dave, Morgan Stanley', 'Dave', 'Morgan Stanley'],
  ['수진 - 박승철', '수진', '박승철'],
  ['John Lewis (Sue)', 'John Lewis', 'Sue'],
  ['민지 @ Charles Schwab', '민지', 'Charles Schwab'],
  ['Siobhan - Charles Schwab', 'Siobhan', 'Charles Schwab'],
  ['Odette Marlowe | John Lewis', 'Odette Marlowe', 'John Lewis'],
  ['Wells Fargo/Siobhan', 'Wells Fargo', 'Siobhan'],
])('in %s, either side could be the person', (stored, ...people) => {
  expect(findPeople(stored)).toEqual(people);
  expect(suggestName(stored)).toBeNull();
});

test('a name is suggested only with a clear lead over the next', () => {
  // Brackets leave 김민수 half a point ahead of 지훈, and a rare syllable leaves 지훈 a whole one ahead of 탁영.
  expect(suggestName('지훈(김민수)')).toBeNull();
  expect(suggestName('지훈/탁영')).toBe('지훈');
});

test('with the suggestions taken, at least 93% of further names are right and at most 1.5% wrong', () => {
  const outcomes = readCases('labelled-names-held-out.tsv').map(
    ([stored, name]) => {
      const written = isPlainName(stored) ? stored : suggestName(stored);
      if (name === NOBODY)
        return (written ?? stored) === stored ? 'right' : 'wrong';
      if (written === null) return 'held back';
      return written === name ? 'right' : 'wrong';
    },
  );
  const share = (outcome) =>
    outcomes.filter((other) => other === outcome).length / outcomes.length;
  expect(share('right')).toBeGreaterThanOrEqual(0.93);
  expect(share('wrong')).toBeLessThanOrEqual(0.015);
});

test('a text far longer than any name is not read', () => {
  expect(suggestName(`김민지 ${'쌤'.repeat(30)}`)).toBeNull();
  expect(suggestName(`김민지 ${'a '.repeat(13)}`)).toBeNull();
  expect(suggestName(`김민지 ${'1 '.repeat(25)}`)).toBeNull();
  expect(suggestName(`김민지 ${'1'.repeat(200)}`)).toBeNull();
});

test('an offer is a plain part of a name that is not plain', () => {
  const words = cases.flatMap(([stored]) => stored.split(' '));
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 4 }),
      (picked) => {
        const stored = cleanText(picked.join(' '));
        const offer = suggestName(stored);
        expect(stored).toContain(offer ?? '');
        if (offer === null) return;
        expect(isPlainName(stored)).toBe(false);
        expect(isPlainName(offer) || offer.includes("'s ")).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
