import type { NamePart, NameParts } from '../domain/book/storedName';

export interface SampleContact extends Record<NamePart, string> {
  id: string;
  company?: string;
  phone?: string;
}

export const withEveryPart = ({
  prefix = '',
  givenName = '',
  middleName = '',
  familyName = '',
  suffix = '',
}: NameParts) => ({ prefix, givenName, middleName, familyName, suffix });

const KOREAN =
  '김 하린,김 서연,김 서연,박 도윤,이 준서,최 하윤,정 시우,강 예린,조 은별,윤 지호,장 수아,임 태민,한 도윤,오 세린,남궁 민수,김 태형';
const ENGLISH =
  'Jisoo Park,Eunwoo Han,Junho Kang,Min-ji Kim,Sofía García,Liam O’Connell,Priya Raman,Mary Ellis-Grant,Felix Ortega,Hana Seo';
const LABELLED = [
  'Club/Minji Kim',
  'Club/Dahye Lim',
  'Club/Kevin Lee',
  'Hana Choi (Work)',
  'Ben Okafor (Work)',
  'ADA#2 Minji',
  '[Lab] Eun-woo Shin',
  'Prof. Helen Marsh',
  'Dohyun Lim_HR',
  'Emma Walsh 💕',
  '컴공 23 김민지',
  '컴공 23 송채원',
  '컴공 23 류하은',
  '컴공 23 문지호',
  '컴공 23 배수현',
  '컴공 23 신유찬',
  '[동아리] 김민지',
  '[동아리] 박지수',
  '[동아리] 노은재',
  '밴드부/오하늘',
  '밴드부/홍서진',
  '밴드부/유가은',
  '27기-서유나',
  '15기 황지민',
  '양준오 대리',
  '한빛전자 백소연 책임',
  '나윤호선배',
  '우채린(경영)',
  '#권오성 집주인',
  '행복피자 신촌점',
];

/** Invented people. */
export function seedSampleContacts(): SampleContact[] {
  const split = (names: string) =>
    names.split(',').map((name) => name.split(' '));
  const people: Partial<SampleContact>[] = [
    ...split(KOREAN).map(([familyName, givenName]) => ({
      familyName,
      givenName,
    })),
    ...split(ENGLISH).map(([givenName, familyName]) => ({
      familyName,
      givenName,
    })),
    ...LABELLED.map((givenName) => ({ givenName })),
    {
      prefix: 'Dr.',
      givenName: 'Nora',
      middleName: 'Jane',
      familyName: 'Pike',
    },
    { givenName: 'John', familyName: 'Smith', suffix: 'III' },
    { familyName: '山田', givenName: '花音' },
    { company: '한빛치과' },
  ];
  return people.map((person, index) => ({
    ...person,
    ...withEveryPart(person),
    id: `sample-${index + 1}`,
    phone: `010-0000-${1000 + index * 137}`,
  }));
}
