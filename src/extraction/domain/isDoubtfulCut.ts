import type { Span } from './findLabels';
import { isPlainName } from './isPlainName';
import {
  bareForm,
  COURTESY_TITLES,
  isGivenName,
  isKnownNamePart,
} from './words/alphabeticNames';
import { alphabeticScript, mainWords } from './words/alphabeticScript';
import { OFTEN_NAMES } from './words/alphabeticWords';
import { findNames } from './words/findNames';
import { readWords } from './words/readWords';
import { isPersonWord, SCORE, type Word } from './words/word';

/** The two words that a cut parts. */
interface Seam {
  label: Word;
  name: Word;
  isPrefix: boolean;
  /** Both as they are written, with what stands between them. */
  joined: string;
  /** The word of the name with those that run on from it. */
  rest: string;
}

// Only what is near a cut is read, so a long text costs no more for each cut than a short one.
const REACH = 30;
// 김 태 형
const SPELT_APART = /^[가-힣] [가-힣] [가-힣]$/;

const leavesWholeName = ({ name, rest }: Seam) =>
  name.script.rate(rest).score >= SCORE.wholeName;

const isListedName = ({ text }: Word) =>
  isKnownNamePart(bareForm(text)) || OFTEN_NAMES.has(bareForm(text));

/** In scripts without spaces between words: 김태|형 and 남|궁민수, but not 田中|さん. */
function splitsUnspacedName({ label, name, joined }: Seam): boolean {
  const { rate } = name.script;
  const words = readWords(joined);
  const standsApart = words.some(({ text }) => text === label.text);
  // 도운스|님 and 장모|님 are cuts inside a title.
  if (!standsApart && words.some(isPersonWord)) return true;
  if (isPersonWord(name) && label.text === '님') return true;
  // 형 is the one honorific that many names end in.
  if (standsApart && isPersonWord(label) && label.text !== '형') return false;

  const { score, isFull } = rate(joined);
  if (isFull && words.length === 1) return true;
  if (label.kind !== 'name' && label.text.length > 1 && name.text.length > 1)
    return false;
  const left = name.kind === 'label' ? 0 : rate(name.text).score;
  return isFull || left < SCORE.possible || left <= score;
}

/** Jack|son and Mc|Donald, but not Club|Minji. */
function splitsWord({ label, name, isPrefix }: Seam): boolean {
  const [left, right] = isPrefix ? [label, name] : [name, label];
  const startsNewWord = /^(?:[a-z][A-Z]|.[A-Z][a-z])/.test(
    left.text.slice(-1) + right.text,
  );
  return !startsNewWord || isKnownNamePart(bareForm(label.text));
}

/** Yu-|Jin Kim and Anna Price|-Church, but not Choir-|Minji or Church-|Anna Price. */
function splitsDoubleName(seam: Seam): boolean {
  const { label, isPrefix, joined } = seam;
  const mayBeItsHalf = isPrefix
    ? isKnownNamePart(bareForm(label.text))
    : isListedName(label);
  return isPlainName(joined) && (mayBeItsHalf || !leavesWholeName(seam));
}

/** Eun Woo| Han and 새봄 |김: a surname is all that goes, or all that stays. */
function splitsAtSurname(seam: Seam): boolean {
  const { label, name, joined, rest } = seam;
  const { isSurname, rate } = name.script;
  return (
    (isSurname(rest) || (isSurname(label.text) && !leavesWholeName(seam))) &&
    isPlainName(joined) &&
    rate(joined).isFull
  );
}

/** Colin| Church, Grace |Tully and Mary Jane| Law: any word may be the missing half of a name. */
function leavesHalfAName({ label, isPrefix, joined, rest }: Seam): boolean {
  if (
    label.script !== alphabeticScript ||
    COURTESY_TITLES.has(bareForm(label.text))
  )
    return false;
  const left = mainWords(rest).filter((word) => word.length > 1);
  return (
    (left.length < 2 ||
      (!isPrefix && isListedName(label) && left.every(isGivenName))) &&
    readWords(joined).every(({ kind }) => kind === 'name' || kind === 'unclear')
  );
}

function cutsIntoName(
  before: string,
  after: string,
  isPrefix: boolean,
): boolean {
  const [leftWords, rightWords] = [readWords(before), readWords(after)];
  const [left, right] = [leftWords.at(-1), rightWords[0]];
  if (
    !left ||
    left.script !== right?.script ||
    /\d/.test(left.text + right.text)
  )
    return false;

  const gap = before.slice(left.end) + after.slice(0, right.start);
  const [label, name] = isPrefix ? [left, right] : [right, left];
  const rest = (
    isPrefix ? findNames(after, rightWords) : findNames(before, leftWords)
  ).find(({ start, end }) => start <= name.start && name.end <= end);
  const joined = left.text + gap + right.text;
  const seam = { label, name, isPrefix, joined, rest: (rest ?? name).text };
  if (!gap)
    return label.script === alphabeticScript
      ? splitsWord(seam)
      : splitsUnspacedName(seam);
  if (!gap.includes(' ')) return splitsDoubleName(seam);

  const isOneWord = (isPrefix ? leftWords : rightWords).length === 1;
  const mayJoinAName = gap === ' ' || (gap === ', ' && isListedName(label));
  return (
    SPELT_APART.test(before + after) ||
    splitsAtSurname(seam) ||
    (isOneWord && mayJoinAName && leavesHalfAName(seam))
  );
}

/** Whether narrowing the text from one span to the other may take a part of the name with it. */
export function isDoubtfulCut(text: string, from: Span, to: Span): boolean {
  const cutsAt = (at: number, { start, end }: Span, isPrefix: boolean) =>
    start < at &&
    at < end &&
    cutsIntoName(
      text.slice(Math.max(start, at - REACH), at),
      text.slice(at, Math.min(end, at + REACH)),
      isPrefix,
    );
  return (
    cutsAt(to.start, { start: from.start, end: to.end }, true) ||
    cutsAt(to.end, { start: to.start, end: from.end }, false)
  );
}
