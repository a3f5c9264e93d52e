import { hasBatchim } from 'es-hangul';
import { SCORE, type Rating } from './word';
import {
  COMMON_SURNAMES,
  FOREIGN_NAMES,
  OTHER_SYLLABLES,
  RARE_SURNAMES,
  TOP_SURNAMES,
  TWO_SYLLABLE_SURNAMES,
  USUAL_FIRSTS,
  USUAL_LASTS,
  WHOLE_GIVEN_NAMES,
} from './koreanNames';

// A top surname scores 3 and each usual syllable 1.5, so 김민지 has 6 and 민지 has 3.
const IMPOSSIBLE = -9;
const HONORIFIC_SYLLABLE = /[형님샘]/;
const NATIVE_SOUNDS =
  /^[가나다라보새세소아여예초하해][나라로리미하누][나내라로리미온이]$/;
const ANY_SYLLABLE = USUAL_FIRSTS + USUAL_LASTS + OTHER_SYLLABLES;
// Most words of two syllables, or of four and more, are no names.
const ODD_LENGTH_PENALTY = 1.5;

function scoreSurname(surname: string): number {
  if (surname.length !== 1)
    return TWO_SYLLABLE_SURNAMES.has(surname) ? 3 : IMPOSSIBLE;
  if (TOP_SURNAMES.includes(surname)) return 3;
  if (COMMON_SURNAMES.includes(surname)) return 2;
  return RARE_SURNAMES.includes(surname) ? 1 : IMPOSSIBLE;
}

function scoreSyllable(syllable: string, usual: string): number {
  if (usual.includes(syllable)) return 1.5;
  return ANY_SYLLABLE.includes(syllable) ? 0.5 : -2;
}

// 김대중 is a person, but 서현고 and 정자동 are the commoner kind of word.
const scoreLastSyllable = (syllable: string) =>
  '고중초동대회'.includes(syllable)
    ? -0.5
    : scoreSyllable(syllable, USUAL_LASTS);

/** Given names of three syllables and more are built from native words: 가을하늘, 빛나리, 새로이. */
function isLongGivenName(given: string): boolean {
  const isBuiltOn = (word: string, rest: string) =>
    WHOLE_GIVEN_NAMES.has(word) &&
    (rest.length === 1
      ? ANY_SYLLABLE.includes(rest)
      : WHOLE_GIVEN_NAMES.has(rest));
  return (
    !HONORIFIC_SYLLABLE.test(given) &&
    (NATIVE_SOUNDS.test(given) ||
      isBuiltOn(given.slice(0, 2), given.slice(2)) ||
      isBuiltOn(given.slice(-2), given.slice(0, -2)))
  );
}

function scoreGivenName(given: string): number {
  if (given.length === 1) return scoreLastSyllable(given);
  if (WHOLE_GIVEN_NAMES.has(given) || FOREIGN_NAMES.has(given))
    return SCORE.givenName;
  if (given.length === 2)
    return (
      scoreSyllable(given.charAt(0), USUAL_FIRSTS) +
      scoreLastSyllable(given.charAt(1))
    );
  return isLongGivenName(given) ? SCORE.possible : IMPOSSIBLE;
}

function scoreFullName(name: string, surnameLength: number): number {
  const given = name.slice(surnameLength);
  const surname = scoreSurname(name.slice(0, surnameLength));
  if (!given || surname < 0) return IMPOSSIBLE;
  const isUsualLength = given.length === 2 || name.length === 3;
  return (
    surname + scoreGivenName(given) - (isUsualLength ? 0 : ODD_LENGTH_PENALTY)
  );
}

export const isKoreanSurname = (word: string) => scoreSurname(word) > 0;

export const isUsualGivenName = (word: string) =>
  scoreGivenName(word) >= SCORE.givenName;

/** Friends add 이 to a given name that ends in a consonant: 태형이. */
export const isFamiliarForm = (word: string) =>
  word.length === 3 &&
  word.endsWith('이') &&
  hasBatchim(word.slice(0, 2)) &&
  scoreGivenName(word.slice(0, 2)) >=
    (TOP_SURNAMES.includes(word.charAt(0)) ? SCORE.givenName : SCORE.possible);

/** Both parents' surnames: 김박서연. */
const hasTwoSurnames = (name: string) =>
  name.length === 4 &&
  TOP_SURNAMES.includes(name.charAt(0)) &&
  TOP_SURNAMES.includes(name.charAt(1)) &&
  !HONORIFIC_SYLLABLE.test(name) &&
  isUsualGivenName(name.slice(2));

function rateWord(word: string): Rating {
  if (hasTwoSurnames(word)) return { score: SCORE.wholeName, isFull: true };
  const asFull = Math.max(scoreFullName(word, 1), scoreFullName(word, 2));
  const asGiven = scoreGivenName(
    isFamiliarForm(word) ? word.slice(0, 2) : word,
  );
  return {
    score: Math.max(0, asFull, asGiven),
    isFull: asFull > asGiven && asFull >= SCORE.possible,
  };
}

export function rateKoreanName(name: string): Rating {
  if (!name.includes(' ')) return rateWord(name);
  const words = name.split(' ');
  if (words.some((word) => FOREIGN_NAMES.has(word)))
    return { score: SCORE.wholeName, isFull: true };
  const asWritten = rateWord(words.join(''));
  const reversed = rateWord(words.reverse().join(''));
  return reversed.score > asWritten.score ? reversed : asWritten;
}
