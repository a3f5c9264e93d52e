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
// The end of a long Japanese name can read as a Chinese one: 東海林太一, 鳥海金太郎.
const JAPANESE_END = /^[田林石江]|[郎子助介美]$/;
const LONGEST_IN_IDEOGRAPHS = 6;
// Foreign names are written with a dot between their parts: ジョン・スミス.
const NAME_DOT = /^[・·･＝]$/;

const isKnownSurname = (word: string) =>
  word.length === 1 ? CHINESE_SURNAMES.includes(word) : LONG_SURNAMES.has(word);

const isSurname = (word: string) =>
  isKnownSurname(word) ||
  (word.length <= 3 && SURNAME_ENDINGS.includes(word.slice(-1)));

const isGroupEnding = (character: string) => GROUP_ENDINGS.includes(character);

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

/** How much of the word would be a label if it ended in a Chinese name. */
function lengthBeforeName(word: string): number {
  // All that 行政 leaves of its department in 行政部陈航.
  if (word.length > 2 && /^[部系]/.test(word)) return 1;
  return word.length > 4 ? word.length - 3 : 0;
}

function readUnknown(text: string): Piece[] {
  if (text.length > 2 && isGroupEnding(text.slice(-1)))
    return [{ text, kind: 'label' }];
  const labelLength = lengthBeforeName(text);
  if (!labelLength || KANA.test(text) || rate(text).isFull)
    return [{ text, kind: 'name' }];

  const name = text.slice(labelLength);
  if (isChineseName(name) && !JAPANESE_END.test(name))
    return [
      { text: text.slice(0, labelLength), kind: 'label' },
      { text: name, kind: 'name' },
    ];
  const holdsLabel =
    text.length > LONGEST_IN_IDEOGRAPHS || isWholeName(text.slice(-4));
  return [{ text, kind: holdsLabel ? 'unclear' : 'name' }];
}

const RULES: CompoundRules = {
  vocabulary: HAN_VOCABULARY,
  rate,
  kindIfWhole,
  readUnknown,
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
      surname &&
      given?.kind === 'name' &&
      surname.text.length > 1 &&
      isSurname(surname.text);
    return precedesName && piece.kind === 'name' && !isKnownSurname(piece.text)
      ? { ...piece, kind: 'label' }
      : piece;
  });
}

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
