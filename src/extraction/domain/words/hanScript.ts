import { splitCompound, type CompoundRules } from './splitCompound';
import {
  SCORE,
  type Token,
  type Rating,
  type Script,
  type WordKind,
} from './word';
import {
  CHINESE_SURNAMES,
  GROUP_ENDINGS,
  HAN_VOCABULARY,
  LONG_SURNAMES,
  SURNAME_ENDINGS,
} from './hanWords';

const KANA = /[\u3041-\u30ff]/;
const GIVEN_NAME = /^(?:[^\u3041-\u30ff]{1,3}|.?[\u3041-\u30ff]{1,3}.?)$/u;
const LONGEST_USUAL_NAME = 4;
// Foreign names are written with a dot between their parts: ジョン・スミス.
const NAME_DOT = /^[・·･＝]$/;

const isKnownSurname = (word: string) =>
  word.length === 1 ? CHINESE_SURNAMES.includes(word) : LONG_SURNAMES.has(word);

const isSurname = (word: string) =>
  isKnownSurname(word) ||
  (word.length <= 3 && SURNAME_ENDINGS.includes(word.slice(-1)));

const isChineseName = (word: string) =>
  word.length <= 3 && isKnownSurname(word.charAt(0)) && !KANA.test(word);

function rate(name: string): Rating {
  const words = name.split(/[ ・·･＝]/);
  if (words.length > 1)
    return {
      score: words.some(isSurname) ? SCORE.certain : SCORE.givenName,
      isFull: true,
    };
  if (name.length === 1) return { score: 0, isFull: false };
  if (LONG_SURNAMES.has(name)) return { score: SCORE.givenName, isFull: false };
  if (isChineseName(name))
    return {
      score: name.length === 2 ? SCORE.givenName : SCORE.certain,
      isFull: true,
    };

  const surname = [name.slice(0, 3), name.slice(0, 2)].find(
    (start) => isSurname(start) && GIVEN_NAME.test(name.slice(start.length)),
  );
  if (!surname) return { score: SCORE.possible, isFull: false };
  return {
    score: isKnownSurname(surname) ? SCORE.certain : SCORE.wholeName,
    isFull: true,
  };
}

const isWholeName = (word: string) =>
  !isSurname(word) && rate(word).score >= SCORE.certain;

/** A department or a team is known by its first word: 行政部, 篮球队. */
const kindIfKnown = (word: string) =>
  HAN_VOCABULARY.get(word) ?? HAN_VOCABULARY.get(word.replace(/[部系队]$/, ''));

function kindIfWhole(word: string): WordKind | undefined {
  // A Chinese given name can be any word: 王清华.
  const hasWordAsGivenName =
    isChineseName(word) && HAN_VOCABULARY.get(word.slice(1)) === 'label';
  return hasWordAsGivenName || LONG_SURNAMES.has(word) ? 'name' : undefined;
}

function readUnknown(text: string): Token[] {
  if (text.length > 2 && GROUP_ENDINGS.includes(text.slice(-1)))
    return [{ text, kind: 'label' }];
  // An unknown label may be stuck to a name: 合唱团李志强.
  const holdsLabel =
    text.length > LONGEST_USUAL_NAME &&
    !KANA.test(text) &&
    !rate(text).isFull &&
    [-3, -4].some((at) => isWholeName(text.slice(at)));
  return [{ text, kind: holdsLabel ? 'unclear' : 'name' }];
}

const RULES: CompoundRules = { kindIfKnown, rate, kindIfWhole, readUnknown };

const read = (stretch: string) =>
  stretch
    .trim()
    .split(' ')
    .flatMap((word) => splitCompound(word, RULES));

function continues(name: string, gap: string, next: string): boolean {
  if (gap !== ' ' && !NAME_DOT.test(gap)) return false;
  // In 丸紅 森 彩乃, the given name must not be left behind.
  const last = name.split(' ').pop() ?? '';
  if (next.length === 1 || (isSurname(last) && GIVEN_NAME.test(next)))
    return true;
  return isSurname(next)
    ? GIVEN_NAME.test(name)
    : !isWholeName(name) && rate(next).score < SCORE.wholeName;
}

/** Chinese and Japanese. */
export const hanScript: Script = { read, continues, rate, isSurname };
