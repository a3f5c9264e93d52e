import type { Span } from './findLabels';
import {
  bareForm,
  COURTESY_TITLES,
  holdsGivenName,
  holdsKoreanFullName,
  isGivenName,
  isKnownNamePart,
  isKoreanSyllable,
  isSurname,
} from './words/alphabeticNames';
import { alphabeticScript, mainWords } from './words/alphabeticScript';
import { OFTEN_NAMES } from './words/alphabeticWords';
import { findNames, readWords } from './words/readWords';
import { isPersonWord, SCORE, type Word } from './words/word';

// Only what is near a cut is read, so a long text costs no more for each cut than a short one.
const REACH = 30;
const MAY_BE_INSIDE_A_NAME = /^(?:,? |[-\u2010\u2011'’])$/;
// Club|Minji, but not Jack|son.
const CAPITAL_STARTS_WORD = /^(?:[a-z][A-Z]|.[A-Z][a-z])/;

/** In scripts without spaces between words: 김태|형 and 남|궁민수, but not 田中|さん. */
function splitsUnspacedName(label: Word, name: Word, joined: string): boolean {
  const { rate } = name.script;
  const words = readWords(joined);
  const standsApart = words.some(({ text }) => text === label.text);
  // 도운스|님, 장모|님 and 사촌|언니 are cuts inside a title.
  if (!standsApart && words.some(isPersonWord)) return true;
  if (isPersonWord(name) && isPersonWord(label)) return true;
  // 형 is the one honorific that many names end in.
  if (standsApart && isPersonWord(label) && label.text !== '형') return false;

  const { score, isFull } = rate(joined);
  if (isFull && words.length === 1) return true;
  if (label.kind !== 'name' && label.text.length > 1 && name.text.length > 1)
    return false;
  const left = name.kind === 'label' ? 0 : rate(name.text).score;
  return isFull || left < SCORE.possible || left <= score;
}

/** Whether `rest` may need a word that runs on with it: Colin| Church, Mary Jane| Law, Yu-|Jin Kim, 김 태| 형. */
function mayLack(
  label: Word,
  rest: string,
  gap: string,
  isPrefix: boolean,
): boolean {
  if (label.script !== alphabeticScript)
    return label.script.rate(rest).score < SCORE.wholeName;
  const bare = bareForm(label.text);
  const isListed = isKnownNamePart(bare) || OFTEN_NAMES.has(bare);
  if (COURTESY_TITLES.has(bare) || (gap === ', ' && !isListed)) return false;

  const left = mainWords(rest).filter((word) => word.length > 1);
  const isWhole =
    holdsKoreanFullName(left) ||
    (holdsGivenName(left) && !left.every(isKoreanSyllable));
  if (left.length < 2 || (isSurname(bare) && !isWhole)) return true;
  const isHyphenated = !gap.includes(' ');
  return isPrefix
    ? isHyphenated && isKnownNamePart(bare)
    : isListed && (isHyphenated || left.every(isGivenName));
}

/** Whether a label may be part of the name that it meets, where `before` meets `after`. */
export function cutsIntoName(
  before: string,
  after: string,
  isPrefix: boolean,
): boolean {
  const left = readWords(before).pop();
  const [right] = readWords(after);
  if (
    !left ||
    left.script !== right?.script ||
    /\d/.test(left.text + right.text)
  )
    return false;

  const [label, name] = isPrefix ? [left, right] : [right, left];
  const gap = before.slice(left.end) + after.slice(0, right.start);
  if (!gap && label.script !== alphabeticScript)
    return splitsUnspacedName(label, name, left.text + right.text);
  if (!gap)
    return (
      !CAPITAL_STARTS_WORD.test(left.text.slice(-1) + right.text) ||
      isKnownNamePart(bareForm(label.text))
    );
  if (!MAY_BE_INSIDE_A_NAME.test(gap)) return false;

  const text = before + after;
  const words = readWords(text).map((word): Word =>
    word.kind === 'unclear' ? { ...word, kind: 'name' } : word,
  );
  const run = findNames(text, words).find(
    ({ start, end }) => start < before.length && before.length < end,
  );
  if (!run) return false;
  const [head, tail] = [
    before.slice(run.start, left.end),
    text.slice(left.end + gap.length, run.end),
  ];
  const [dropped, rest] = isPrefix ? [head, tail] : [tail, head];
  // Few people are called after both words of "Red Cross".
  return !dropped.includes(' ') && mayLack(label, rest, gap, isPrefix);
}

/** Whether narrowing the text from one span to the other may take a part of the name with it. */
export function isDoubtfulCut(text: string, from: Span, to: Span): boolean {
  const cutsAt = (start: number, at: number, end: number, isPrefix: boolean) =>
    start < at &&
    at < end &&
    cutsIntoName(
      text.slice(Math.max(start, at - REACH), at),
      text.slice(at, Math.min(end, at + REACH)),
      isPrefix,
    );
  return (
    cutsAt(from.start, to.start, to.end, true) ||
    cutsAt(to.start, to.end, from.end, false)
  );
}
