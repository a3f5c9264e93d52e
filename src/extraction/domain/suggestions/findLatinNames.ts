import {
  anyOf,
  collectCandidates,
  TITLE_MARK,
  type Candidate,
} from './candidate';
import {
  AMBIGUOUS_WORDS,
  KOREAN_SURNAMES,
  LABEL_WORDS,
  SHOP_WORDS,
  TITLES,
} from './latinWords';

const LETTERS =
  'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u1e00-\\u1eff';
const wholeWord = (list: readonly string[], flags: string) =>
  new RegExp(`(^|[^${LETTERS}'’])${anyOf(list)}(?![${LETTERS}'’])\\.?`, flags);

const ORDINAL = /\d+(?:st|nd|rd|th|h)\b/gi;
const TITLE = wholeWord(TITLES, 'gi');
const LABEL = wholeWord(LABEL_WORDS, 'gi');
const LOWER_CASE_LABEL = wholeWord(AMBIGUOUS_WORDS, 'g');
const SHOP = new RegExp(`${wholeWord(SHOP_WORDS, '').source}|&|['’]s\\b`, 'i');
// GDSC before a full name. Two capitals may be initials, and KIM is a surname.
const LEADING_ACRONYM = /^[A-Z]{3,5}(?= [A-Z][a-z]\S* [A-Z][a-z])/;
const WORD = `[${LETTERS}]+(?:[-'’.][${LETTERS}]+)*`;
// A dot stays after an initial or Jr, and a comma before Jr.
const STRETCH = new RegExp(
  `${WORD}(?:(?:\\.? (?:& )?|, (?=[JS]r\\b))${WORD})*(?:\\.(?![^ )]))?`,
  'g',
);
const SURNAME_FIRST = new RegExp(`^${WORD}, ${WORD}(?: ${WORD})?\\.?$`);

const isKoreanSurname = (word: string) =>
  KOREAN_SURNAMES.includes(word.toLowerCase());

function judge(name: string): Candidate {
  const parts = name.split(' ');
  const looksKorean = parts.some(
    (part) => isKoreanSurname(part) || /-[a-z]/.test(part),
  );
  const isAcronym =
    name === name.toUpperCase() && !(looksKorean && parts.length > 1);
  if (
    isAcronym ||
    SHOP.test(name) ||
    AMBIGUOUS_WORDS.includes(name.toLowerCase())
  )
    return { name, score: 0 };
  return { name, score: (parts.length > 1 ? 4 : 3) + (looksKorean ? 1 : 0) };
}

export function findLatinNames(text: string): Candidate[] {
  const masked = text
    .replace(ORDINAL, '|')
    .replace(TITLE, `$1${TITLE_MARK}`)
    .replace(LABEL, '$1|')
    .replace(LOWER_CASE_LABEL, '$1|')
    .replace(LEADING_ACRONYM, (acronym) =>
      isKoreanSurname(acronym) ? acronym : '|',
    );
  return SURNAME_FIRST.test(masked)
    ? []
    : collectCandidates(masked, STRETCH, judge);
}
