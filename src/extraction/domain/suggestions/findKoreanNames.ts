import { hasBatchim } from 'es-hangul';
import {
  COMMON_SURNAMES,
  RARE_SURNAMES,
  TWO_SYLLABLE_SURNAMES,
} from '../koreanSurnames';
import {
  anyOf,
  collectCandidates,
  TITLE_MARK,
  type Candidate,
} from './candidate';
import {
  GIVEN_SYLLABLES,
  LABEL_ENDINGS,
  LABEL_WORDS,
  SHOP_WORDS,
  TITLES,
} from './koreanWords';

const LONG_SURNAME = anyOf(TWO_SYLLABLE_SURNAMES);
const SURNAME = `(?:${LONG_SURNAME}|[${COMMON_SURNAMES}])`;
const TOP_SURNAMES = COMMON_SURNAMES.slice(0, 10);
const TITLE = `${anyOf(TITLES)}+님?`;

// 15기, 20학번. A lone syllable counts only at the end of a word or before a whole name.
const COUNTED =
  /(?:제)?\d+(?:학번|학년|호점|년생|[기대반조팀회차](?=[가-힣]{3}|(?![가-힣])))/g;
const TITLE_WORD = new RegExp(
  `(^|[^가-힣])(?:${TITLE}|[님형씨])(?![가-힣])`,
  'g',
);
const ATTACHED_TITLE = new RegExp(`([가-힣]{2,}?)${TITLE}(?![가-힣])`, 'g');
// 형 and 님 also end names (김태형), so a whole name has to stay.
const ATTACHED_SYLLABLE = new RegExp(
  `(^|[^가-힣])(${LONG_SURNAME}[가-힣]{2}|(?!${LONG_SURNAME})[가-힣]{3})[님형씨](?![가-힣])`,
  'g',
);
const WORD = new RegExp(`${SURNAME} [가-힣]{1,2}(?![가-힣])|[가-힣]+`, 'g');
const SPACED_NAME = new RegExp(
  `^(?:${SURNAME} \\p{L}+|\\p{L}+ ${SURNAME}|[가-힣](?: [가-힣])+)$`,
  'u',
);
const SHOP = new RegExp(`^[가-힣]+ [가-힣 ]*${anyOf(SHOP_WORDS)}$`);
const LABEL = new RegExp(`^${anyOf(LABEL_WORDS)}$|${anyOf(SHOP_WORDS)}$`);

export function isShopOrSpacedName(text: string): boolean {
  return SPACED_NAME.test(text) || SHOP.test(text);
}

const scoreGiven = (given: string) =>
  [...given].reduce(
    (sum, syllable) => sum + (GIVEN_SYLLABLES.includes(syllable) ? 1 : -1),
    0,
  );

function scoreWord(word: string): number {
  if (word.length < 2 || LABEL.test(word)) return 0;
  const surname =
    word.length > 2 && TWO_SYLLABLE_SURNAMES.includes(word.slice(0, 2))
      ? word.slice(0, 2)
      : word.charAt(0);
  const given = word.slice(surname.length);
  const ending = LABEL_ENDINGS.includes(word.slice(-1)) ? 2 : 0;
  const asGivenName = word.length === 2 ? scoreGiven(word) : 0;

  const isTop = surname.length === 2 || TOP_SURNAMES.includes(surname);
  const rarity = isTop
    ? 2.5
    : COMMON_SURNAMES.includes(surname)
      ? 2
      : RARE_SURNAMES.includes(surname)
        ? 1.5
        : -2;
  // Longer given names exist, but most longer words are not names.
  const asFullName =
    rarity + scoreGiven(given) - Math.max(0, given.length - 2) * 2.5;
  return Math.max(asFullName, asGivenName) - ending;
}

function judge(word: string, isTitled: boolean): Candidate {
  // In 태형이 형, the 이 after a final consonant is not part of the name.
  const isFamiliar =
    isTitled &&
    /^..이$/.test(word) &&
    hasBatchim(word.slice(0, 2)) &&
    !TOP_SURNAMES.includes(word.charAt(0));
  const name = isFamiliar ? word.slice(0, 2) : word;
  return { name, score: scoreWord(name.replace(' ', '')) };
}

export function findKoreanNames(text: string): Candidate[] {
  const masked = text
    .replace(COUNTED, '|')
    .replace(TITLE_WORD, `$1${TITLE_MARK}`)
    .replace(ATTACHED_TITLE, `$1${TITLE_MARK}`)
    .replace(ATTACHED_SYLLABLE, `$1$2${TITLE_MARK}`);
  return collectCandidates(masked, WORD, judge);
}
