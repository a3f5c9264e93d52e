import { category, CLUB, entry, person, WORK } from '../app';

const CONTACTS = [
  person('Ara Han (Work)', { phone: '+82 10-2345-6703' }),
  person('Chan Oh'),
  person('Club/Bomi Seok'),
  person('[동아리] 김민지'),
  person('#권오성'),
  person('김서연', { phone: '010-0000-1234' }),
  person('김서연', { id: 'namesake', phone: '010-0000-5678' }),
];
export const LONG = category(
  'The Friday evening band club',
  '금요일 저녁 밴드 동아리 2027 | {name}',
  9,
);
export const USUAL = {
  categories: [CLUB, WORK, LONG],
  contacts: CONTACTS,
  entries: [
    entry('Club/Ara Han'),
    { ...entry('밴드부/김하린'), action: 'save', categoryId: null },
  ],
};

/** Someone new, a name that needs a look, a stored number, a stored name and a stranger. */
export const SHEET = [
  '이름\t학번\t연락처',
  '이하린\t20231234\t+82 10-2345-6701',
  '경영22 박서준 선배\t20225678\t+82 10-2345-6702',
  'Ara Han\t20241357\t+82 10-2345-6703',
  '김민지\t20242468\t',
  '최하윤\t20243579\t',
].join('\n');
