import { category, CLUB, entry, person, WORK } from '../app';

const CONTACTS = [
  person('Ara Han (Work)'),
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
