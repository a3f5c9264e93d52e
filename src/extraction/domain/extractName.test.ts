import * as fc from 'fast-check';
import { formatName } from '@/categories/domain/formatName';
import extractCases from '../../../test/cases/extract.json';
import { extractName } from './extractName';
import { isPlainName } from './isPlainName';
import { suggestName } from './suggestName';

test.each(extractCases)(
  '$why',
  ({ text, templates, source, name, doubtful }) => {
    expect(extractName(text, templates, source)).toMatchObject({
      name,
      doubtful,
    });
  },
);

test('extraction gives back a formatted name, so converting twice equals converting once', () => {
  const templates = [
    'Club/{name}',
    '{name} (Work)',
    '[동아리] {name}',
    '컴공 23 {name}',
    '*{name}*',
  ];
  const names = fc.stringMatching(/^[A-Za-z가-힣]{1,8}( [A-Za-z가-힣]{1,8})?$/);
  fc.assert(
    fc.property(fc.constantFrom(...templates), names, (template, name) => {
      const once = formatName(template, name);
      const extracted = extractName(once, templates, 'typed').name;
      expect(extracted).toBe(name);
      expect(formatName(template, extracted)).toBe(once);
    }),
    { seed: 1 },
  );
});

test.each([
  ['❤️{name}', '❤️Mom', 'Mom'],
  ['{name}❤️', '민지❤', '민지'],
  ['1️⃣{name}', '1️⃣Nora', 'Nora'],
  ['{name}님', 'Kevin님', 'Kevin'],
  ['{name}님', '민지님', '민지'],
  ['{name}님', '김태형님', '김태형'],
  ['{name}님', '허준님', '허준'],
  ['{name}님', '사쿠라님', '사쿠라'],
  ['{name}선배', '허준선배', '허준'],
  ['{name}언니', '하은언니', '하은'],
  ['{name}쌤', '채은쌤', '채은'],
  ['{name}샘', '서연샘', '서연'],
  ['{name}형', '박재형형', '박재형'],
  ['{name}형', '김민수형', '김민수'],
  ['{name}형', '남궁민수형', '남궁민수'],
  ['{name}형', '준호형', '준호'],
  ['{name} 형', '민수 형', '민수'],
  ['{name}さん', '田中さん', '田中'],
  ['{name}ちゃん', 'さくらちゃん', 'さくら'],
  ['{name}老师', '王老师', '王'],
  ['회사{name}', '회사민지', '민지'],
  ['블루문{name}', '블루문김하린', '김하린'],
  ['블루문{name}', '블루문민지', '민지'],
  ['남{name}', '남김민지', '김민지'],
  ['GDSC{name}', 'GDSC김도하', '김도하'],
  ['Acme{name}', 'AcmeMinji', 'Minji'],
  ['ADA-{name}', 'ADA-Minji', 'Minji'],
  ['Choir-{name}', 'Choir-Anne-Marie Dubois', 'Anne-Marie Dubois'],
  ['Acme-{name}', 'Acme-Minji Kim', 'Minji Kim'],
  ['Acme {name}', 'Acme Minji', 'Minji'],
  ['YU - {name}', 'YU - Jin Kim', 'Jin Kim'],
  ['{name}-A', '김민지-A', '김민지'],
  ['Dr. {name}', 'Dr. Stone', 'Stone'],
  ['{name} Church', 'Odette Marlowe Church', 'Odette Marlowe'],
  ['Hikers {name}', 'Hikers Tom Thomas', 'Tom Thomas'],
  ['{name} Gym', 'Dave Gym', 'Dave'],
  ['{name} Church', 'Jiho Kang Church', 'Jiho Kang'],
  ['Red Cross {name}', 'Red Cross Dave', 'Dave'],
  ['{name}, Hikers', 'Dave, Hikers', 'Dave'],
])('%s comes off %s safely', (template, text, name) => {
  expect(extractName(text, [template], 'typed')).toEqual({
    name,
    method: 'pattern',
    doubtful: false,
    doubt: null,
  });
});

test.each([
  ['{name}형', '김태형', '김태'],
  ['{name}형', '태형', '태'],
  ['{name}형', '정우형', '정우'],
  ['{name}형', '회사김태형', '회사김태'],
  ['{name}형', '블루문김태형', '블루문김태'],
  ['{name} 형', '김 태 형', '김 태'],
  ['{name}샘', '김한샘', '김한'],
  ['{name}님', '김꽃님', '김꽃'],
  ['{name}님', '어머님', '어머'],
  ['{name}동기', '김동기', '김'],
  ['{name}수영', '박수영', '박'],
  ['남{name}', '남궁민수', '궁민수'],
  ['전{name}', '전지현', '지현'],
  ['경영{name}', '경영수', '수'],
  ['{name}子', '山田花子', '山田花'],
  ['{name}部', '阿部', '阿'],
  ['{name}son', 'Ann Jackson', 'Ann Jack'],
  ['Mc{name}', 'McDonald', 'Donald'],
  ['{name}A', 'Kim MinA', 'Kim Min'],
  ['YU - {name}', 'Yu-Jin Kim', 'Jin Kim'],
  ['{name}-A', 'Kim Min-A', 'Kim Min'],
  ['{name}-A', '[Lab] Kim Min-A', '[Lab] Kim Min'],
  ['{name} - Grant', 'Mary Ellis-Grant', 'Mary Ellis'],
  ['{name} Han', 'Eunwoo Han', 'Eunwoo'],
  ['{name} Han', 'Eun Woo Han', 'Eun Woo'],
  ['{name} Han', 'Park Soo Han', 'Park Soo'],
  ['{name} Park', 'Dan Bi Park', 'Dan Bi'],
  ['Han {name}', 'Han Ji Min', 'Ji Min'],
  ['새봄 {name}', '새봄 김', '김'],
  ['Grace {name}', 'Grace Kim', 'Kim'],
  ['Grace {name}', 'Grace Tully', 'Tully'],
  ['{name} Church', 'Colin Church', 'Colin'],
  ['{name} Church', 'Dr. Colin J. Church', 'Dr. Colin J.'],
  ['{name} Church', '[Lab] Colin Church', '[Lab] Colin'],
  ['{name} Law', 'Mary Jane Law', 'Mary Jane'],
  ['{name} Sales', 'Inês Sales', 'Inês'],
  ['{name}-Church', 'Anna Price-Church', 'Anna Price'],
  ['Church, {name}', 'Church, Colin', 'Colin'],
  ['ADA {name}', 'ADA LOVELACE', 'LOVELACE'],
  ['{name}님', '장모님', '장모'],
  ['{name}님', '도운스님', '도운스'],
  ['{name}님', '도련님', '도련'],
  ['{name}언니', '사촌언니', '사촌'],
  ['{name}오빠', '작은오빠', '작은'],
  ['{name}님', '김민지 선생님', '김민지 선생'],
  ['{name}팀장', '강민호 영업팀장', '강민호 영업'],
  ['{name}경영', '남궁경영', '남궁'],
])('%s may cut into %s', (template, whole, cut) => {
  const doubt = { cut, whole };
  expect(extractName(whole, [template], 'contact')).toEqual({
    name: cut,
    method: 'pattern',
    doubtful: true,
    doubt,
  });
  expect(extractName(whole, [template], 'typed')).toEqual({
    name: whole,
    method: 'none',
    doubtful: false,
    doubt,
  });
});

test.each([
  ['{name}23', '김민지 2023'],
  ['👩{name}', '👩‍🚀 Nora'],
])('%s cuts no number or emoji of %s in two', (template, text) => {
  expect(extractName(text, [template], 'contact').name).toBe(text);
});

test('both sides of a doubtful cut lose their safe labels', () => {
  const templates = ['[A] {name}형', '[A] {name}', 'B/{name}'];
  expect(extractName('[A] B/김태형', templates, 'contact').doubt).toEqual({
    cut: '김태',
    whole: '김태형',
  });
});

test('former templates count for contacts only, and are doubted on a plain name', () => {
  const former = ['컴공 23 {name}', '{name} Voss'];
  const extract = (text, source) => extractName(text, [], source, former);
  expect(extract('컴공 23 문지호', 'contact')).toMatchObject({
    name: '문지호',
    doubtful: false,
  });
  expect(extract('컴공 23 문지호', 'typed').name).toBe('컴공 23 문지호');
  expect(extract('Lena Voss', 'contact').doubtful).toBe(true);
});

test.each([
  '님',
  '씨',
  '형',
  '언니',
  '오빠',
  '누나',
  '쌤',
  '샘',
  '선배',
  ' 선배',
  'さん',
  '❤️',
])('a contact never gets %s twice', (label) => {
  const templates = [`{name}${label}`, 'Club/{name}'];
  for (const given of [
    '지수',
    '민수',
    '정우',
    '하은',
    '철수',
    '김민지',
    'Kevin',
    '田中',
  ]) {
    const { name, doubtful } = extractName(
      `Club/${given}${label.trim()}`,
      templates,
      'contact',
    );
    const isSure = !doubtful && isPlainName(name);
    expect([given, null]).toContain(isSure ? name : suggestName(name));
  }
});

test('thousands of stacked labels all come off', () => {
  const text = `${'Club/'.repeat(2000)}민지${' (Work)'.repeat(2000)}`;
  expect(
    extractName(text, ['Club/{name}', '{name} (Work)'], 'typed').name,
  ).toBe('민지');
});
