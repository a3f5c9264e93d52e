import { isFullName, nameLikeness } from './nameLikeness';

const FULL_NAMES = [
  '김민지',
  '이준',
  '남궁민수',
  '김 하린',
  'Nora Pike',
  'Quinlan Voss',
  'Li Wei',
  '山田 花音',
  '王小雨',
  'Иван Петров',
];
const PARTS_OF_NAMES = [
  'Nora',
  '민지',
  'Min-ji',
  'van der Berg',
  'García López',
  'Marsh Jr.',
  '山田',
];
const OTHER_CELLS = [
  '경영학과',
  '사학과',
  '컴공',
  '동아리',
  '대리',
  '남',
  'Computer Science',
  'Sales',
  '営業部',
  '20231234',
  'nora@example.com',
  '',
];

test('a full name has a family and a given name, and nothing else', () => {
  const texts = [
    ...FULL_NAMES,
    ...PARTS_OF_NAMES,
    ...OTHER_CELLS,
    '김민지 대리',
  ];
  expect(texts.filter(isFullName)).toEqual(FULL_NAMES);
});

test('every name reads more like one than any other cell does', () => {
  const names = [...FULL_NAMES, ...PARTS_OF_NAMES, 'Club/Bomi Seo'].map(
    nameLikeness,
  );
  const others = OTHER_CELLS.map(nameLikeness);
  expect(Math.min(...names)).toBeGreaterThan(Math.max(...others));
  expect([Math.min(...others), Math.max(...names)]).toEqual([0, 1]);
});
