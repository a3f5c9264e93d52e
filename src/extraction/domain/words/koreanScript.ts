import { splitCompound, type CompoundRules } from './splitCompound';
import {
  isPersonWord,
  SCORE,
  type Token,
  type Script,
  type WordKind,
} from './word';
import { FOREIGN_NAMES, TOP_SURNAMES, WHOLE_GIVEN_NAMES } from './koreanNames';
import { GROUP_ENDINGS, KOREAN_VOCABULARY, PLACE_ENDINGS } from './koreanWords';
import {
  isFamiliarForm,
  isKoreanSurname,
  isUsualGivenName,
  rateKoreanName,
} from './rateKoreanName';

const USUAL_NAME_LENGTH = 3;
const scoreOf = (name: string) => rateKoreanName(name).score;

const isListedLabel = (word: string) => KOREAN_VOCABULARY.get(word) === 'label';

/** A title is known by its ending too: 영업팀장, 병원장, 부소장. */
function kindIfKnown(word: string): WordKind | undefined {
  const listed = KOREAN_VOCABULARY.get(word);
  if (!word.endsWith('장') || KOREAN_VOCABULARY.get(word.slice(-2)) !== 'title')
    return listed;
  const start = word.slice(0, -2);
  return start === '부' ||
    isListedLabel(start) ||
    isListedLabel(word.slice(0, -1))
    ? 'title'
    : listed;
}

/** 김태형 and 김한샘 are names, while 민수형 and 하은샘 are given names with an honorific. */
function kindWithHonorificEnd(word: string): WordKind | undefined {
  const surname = word.slice(0, -2);
  const isGivenName = WHOLE_GIVEN_NAMES.has(word.slice(-2));
  if (!surname) return isGivenName || !word.endsWith('님') ? 'name' : undefined;
  if (!isKoreanSurname(surname)) return undefined;

  const readsBothWays = isUsualGivenName(word.slice(0, -1));
  if (!word.endsWith('형'))
    return isGivenName && !readsBothWays ? 'name' : undefined;
  const isTopSurname = TOP_SURNAMES.includes(surname);
  if (!readsBothWays || (isGivenName && isTopSurname)) return 'name';
  return isGivenName || isTopSurname ? 'unclear' : undefined;
}

/** 홍보부 and 신림동, but not 남성원. */
function isKnownWordWithEnding(word: string): boolean {
  const last = word.slice(-1);
  if (word.length <= 2 || !KOREAN_VOCABULARY.has(word.slice(0, -1)))
    return false;
  return (
    (GROUP_ENDINGS + PLACE_ENDINGS).includes(last) &&
    scoreOf(word) < SCORE.certain
  );
}

function kindIfWhole(word: string): WordKind | undefined {
  if (isKnownWordWithEnding(word)) return 'label';
  if ('형님샘'.includes(word.slice(-1))) return kindWithHonorificEnd(word);

  // 김대리 and 경영하늘 have the syllables of names.
  const end = word.slice(-2);
  const endKind = WHOLE_GIVEN_NAMES.has(end)
    ? undefined
    : KOREAN_VOCABULARY.get(end);
  const holdsKnownWord =
    (endKind && endKind !== 'label') ||
    (word.length > USUAL_NAME_LENGTH &&
      KOREAN_VOCABULARY.has(word.slice(0, 2)) &&
      isUsualGivenName(word.slice(2)));
  return !holdsKnownWord && scoreOf(word) >= SCORE.givenName
    ? 'name'
    : undefined;
}

function readUnknown(word: string): Token[] {
  // An unknown label may be stuck to a name that is beyond doubt: 블루문김하린, 블루문남궁민수.
  const name = [
    word.slice(-USUAL_NAME_LENGTH - 1),
    word.slice(-USUAL_NAME_LENGTH),
  ].find(
    (end) => word.length - end.length > 1 && scoreOf(end) >= SCORE.certain,
  );
  if (name)
    return [word.slice(0, -name.length), name].flatMap((part) =>
      splitCompound(part, RULES),
    );

  const endsLikeGroup =
    word.length > 1 && GROUP_ENDINGS.includes(word.slice(-1));
  const isLabel =
    scoreOf(word) < SCORE.possible
      ? endsLikeGroup || word.length > USUAL_NAME_LENGTH
      : endsLikeGroup && word.length > 2;
  return [{ text: word, kind: isLabel ? 'label' : 'name' }];
}

const RULES: CompoundRules = {
  kindIfKnown,
  rate: rateKoreanName,
  kindIfWhole,
  readUnknown,
};

const isComplete = (word: string) =>
  word.length >= USUAL_NAME_LENGTH &&
  !FOREIGN_NAMES.has(word) &&
  rateKoreanName(word).isFull;

/** The syllables whose kind only their place tells. */
function kindByPlace(words: readonly string[], index: number) {
  const [before = '', word, after] = [-1, 0, 1].map((by) => words[index + by]);
  // 정예린(모) is her mother, though 모 and 부 are surnames too.
  if (word === '모' || word === '부')
    return words.length === 1 || isComplete(before) ? 'relative' : null;
  // An honorific follows a name, so the 형 of 형 예지 and of 김 태 형 is none.
  const isInName =
    index === 0 ? after?.length === 2 : index > 1 && before.length === 1;
  return word === '형' && isInName ? 'name' : null;
}

function read(stretch: string): Token[] {
  const words = stretch.trim().split(' ');
  const tokens = words.flatMap((text, index): Token[] => {
    const kind = text.length === 1 && kindByPlace(words, index);
    return kind ? [{ text, kind }] : splitCompound(text, RULES);
  });
  return tokens.flatMap((token, index): Token[] =>
    isPersonWord(tokens[index + 1]) && isFamiliarForm(token.text)
      ? [
          { text: token.text.slice(0, -1), kind: 'name' },
          { text: '이', kind: 'title' },
        ]
      : [token],
  );
}

function continues(name: string, gap: string, next: string): boolean {
  if (gap !== ' ' || isComplete(next)) return false;
  const words = name.split(' ');
  // 김 하린, 김 하 린, 제임스 쿡.
  if (isKoreanSurname(name)) return true;
  if (next.length === 1 && words.at(-1)?.length === 1) return true;
  if (words.some((word) => FOREIGN_NAMES.has(word))) return true;
  // 하린 김, 안나 스미스.
  return (
    !isComplete(name) &&
    scoreOf(name) > 0 &&
    (isKoreanSurname(next) || FOREIGN_NAMES.has(next))
  );
}

export const koreanScript: Script = {
  read,
  continues,
  rate: rateKoreanName,
  isSurname: isKoreanSurname,
};
