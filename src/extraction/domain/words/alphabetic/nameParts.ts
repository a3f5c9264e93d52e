import {
  COURTESY_TITLES,
  GIVEN_NAMES,
  KOREAN_SURNAMES,
  KOREAN_SYLLABLES,
  NAME_SUFFIXES,
  OTHER_SURNAMES,
  PARTICLES,
} from './alphabeticNames';

const LONGEST_SYLLABLE = 6;
// Spanish, Slavic and Japanese surnames that their endings give away.
const SURNAME_ENDING =
  /^[a-z]{3,}(?:ez|[cs]ki|[eo]va?|enko|mura|moto|yama|[gksz]awa|(?:sh|j)ima|[sz]aki|guchi)$/;
// Two Korean syllables also spell Nami and Sana, but other languages' names lack these.
const KOREAN_SPELLING = /eo|eu|oo|ae|hee|hy|ye|y[ou]+ng|^ji|^min[hjks]|nho$|-/;

/** Text as the name lists hold it: in lower case, without accents or dots. */
export function bareForm(word: string): string {
  const lower = word.toLowerCase();
  if (/^[a-z ,-]*$/.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .replace(/đ/g, 'd');
}

export const isSurname = (bare: string) =>
  KOREAN_SURNAMES.has(bare) ||
  OTHER_SURNAMES.has(bare) ||
  SURNAME_ENDING.test(bare);

function isKoreanGivenName(bare: string): boolean {
  if (KOREAN_SYLLABLES.has(bare) || isSurname(bare)) return false;
  for (let at = Math.min(LONGEST_SYLLABLE, bare.length - 1); at > 0; at -= 1) {
    if (
      KOREAN_SYLLABLES.has(bare.slice(0, at)) &&
      KOREAN_SYLLABLES.has(bare.slice(bare[at] === '-' ? at + 1 : at))
    )
      return true;
  }
  return false;
}

export const isGivenName = (bare: string) =>
  GIVEN_NAMES.has(bare) || isKoreanGivenName(bare);

export const holdsKoreanGivenName = (text: string) =>
  bareForm(text)
    .split(' ')
    .some((bare) => KOREAN_SPELLING.test(bare) && isKoreanGivenName(bare));

/** Two Korean syllables count only beside a Korean surname, as they also spell Rojo and Durán. */
export const includesGivenName = (words: readonly string[]) =>
  words.some((bare) => GIVEN_NAMES.has(bare)) ||
  (words.some((bare) => KOREAN_SURNAMES.has(bare)) &&
    words.some(isKoreanGivenName));

export function holdsKoreanFullName(text: string): boolean {
  const words = text.trim().toLowerCase().split(/ +/);
  if (words.length < 2 || !words.some((bare) => KOREAN_SURNAMES.has(bare)))
    return false;
  const syllables = words.filter(
    (bare) => KOREAN_SYLLABLES.has(bare) || KOREAN_SURNAMES.has(bare),
  );
  return syllables.length >= 3 || holdsKoreanGivenName(text);
}

/** It belongs to a name, but is neither its family nor its given name: van, Dr, Jr. */
export const isNameAffix = (bare: string) =>
  PARTICLES.has(bare) || COURTESY_TITLES.has(bare) || NAME_SUFFIXES.has(bare);

export const isKnownNamePart = (bare: string) =>
  isSurname(bare) ||
  KOREAN_SYLLABLES.has(bare) ||
  isNameAffix(bare) ||
  isGivenName(bare);
