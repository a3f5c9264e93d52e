import { splitCompound, type CompoundRules } from '../splitCompound';
import {
  SCORE,
  type Piece,
  type Rating,
  type Script,
  type WordKind,
} from '../word';
import {
  CHINESE_SURNAMES,
  GROUP_ENDINGS,
  HAN_VOCABULARY,
  LONG_SURNAMES,
  SURNAME_ENDINGS,
} from './hanWords';

const KANA = /[\u3041-\u30ff]/;
const GIVEN_NAME = /^(?:[^\u3041-\u30ff]{1,3}|.?[\u3041-\u30ff]{1,3}.?)$/u;
// みさき, 小张.
const FAMILIAR_NAME = /^(?:[\u3041-\u3096]{2,4}|[小老阿].)$/;
const LONGEST_IN_IDEOGRAPHS = 7;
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
  if (LONG_SURNAMES.has(name) || FAMILIAR_NAME.test(name))
    return { score: SCORE.givenName, isFull: false };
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

function kindIfWhole(word: string): WordKind | undefined {
  // A Chinese given name can be any word: 王清华.
  const hasWordAsGivenName =
    isChineseName(word) && HAN_VOCABULARY.get(word.slice(1)) === 'label';
  return hasWordAsGivenName || LONG_SURNAMES.has(word) ? 'name' : undefined;
}

function kindOfUnknown(word: string): WordKind {
  if (word.length > 2 && GROUP_ENDINGS.includes(word.slice(-1))) return 'label';
  if (word.length < 5 || KANA.test(word) || rate(word).isFull) return 'name';
  return word.length > LONGEST_IN_IDEOGRAPHS ||
    isChineseName(word.slice(-3)) ||
    isWholeName(word.slice(-4))
    ? 'unclear'
    : 'name';
}

const RULES: CompoundRules = {
  vocabulary: HAN_VOCABULARY,
  rate,
  kindIfWhole,
  readUnknown: (text) => [{ text, kind: kindOfUnknown(text) }],
};

function read(stretch: string): Piece[] {
  const pieces = stretch
    .trim()
    .split(' ')
    .flatMap((word) => splitCompound(word, RULES));
  return pieces.map((piece, index) => {
    // Nothing of a name stands before its surname and given name: トヨタ 山本 大輔.
    const [surname, given] = pieces.slice(index + 1, index + 3);
    const precedesName =
      surname && given?.kind === 'name' && LONG_SURNAMES.has(surname.text);
    return precedesName && piece.kind === 'name' && !isSurname(piece.text)
      ? { ...piece, kind: 'label' }
      : piece;
  });
}

function continues(name: string, gap: string, next: string): boolean {
  if (gap !== ' ' && !NAME_DOT.test(gap)) return false;
  if (next.length === 1 || (isSurname(name) && GIVEN_NAME.test(next)))
    return true;
  return isSurname(next)
    ? GIVEN_NAME.test(name)
    : !isWholeName(name) && !isWholeName(next);
}

/** Chinese and Japanese. */
export const hanScript: Script = { read, continues, rate, isSurname };
