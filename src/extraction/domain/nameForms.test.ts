import { koreanGivenName, withoutCourtesyTitle } from './nameForms';

test('a courtesy title comes off a full name only', () => {
  expect(
    ['Dr. Hana Seo', 'ms Hana Seo', 'Mrs. Seo', 'Drew Hana Seo'].map(
      withoutCourtesyTitle,
    ),
  ).toEqual(['Hana Seo', 'Hana Seo', 'Mrs. Seo', 'Drew Hana Seo']);
});

test('a Korean given name follows a surname of one or two syllables', () => {
  expect(['김민지', '남궁민수'].map(koreanGivenName)).toEqual(['민지', '민수']);
});
