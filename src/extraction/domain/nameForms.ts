import { bareForm, COURTESY_TITLES, isSurname } from './words/alphabeticNames';
import { TWO_SYLLABLE_SURNAMES } from './words/koreanNames';

/** Hana Seo for Dr. Hana Seo. Mr. Kim and Mrs. Kim keep theirs, as nothing else tells them apart. */
export function withoutCourtesyTitle(name: string): string {
  const [, first = '', rest = ''] =
    /^(\p{L}+)(?:\. ?| )(.+ .+)$/u.exec(name) ?? [];
  return COURTESY_TITLES.has(bareForm(first)) ? rest : name;
}

/** 민수 for 남궁민수. */
export const koreanGivenName = (fullName: string) =>
  fullName.slice(TWO_SYLLABLE_SURNAMES.has(fullName.slice(0, 2)) ? 2 : 1);

/** The first of these words that is no known surname, if any. */
export const givenNamesIn = (words: readonly string[]) =>
  words.filter((bare) => !isSurname(bare)).slice(0, 1);
