import type { Span } from './findLabels';
import { isPlainName } from './isPlainName';
import { alphabeticScript } from './words/alphabetic/alphabeticScript';
import { bareForm, isKnownNamePart } from './words/alphabetic/nameParts';
import { readWords } from './words/readWords';
import { isPersonWord, SCORE, type Word } from './words/word';

/** The two words that a cut parts. */
interface Seam {
  label: Word;
  name: Word;
  /** Both as they are written, with what stands between them. */
  joined: string;
  /** All that the cut leaves. */
  rest: string;
}

// 김 태 형
const SPELT_APART = /^[가-힣] [가-힣] [가-힣]$/;

const isWholeName = ({ name, rest }: Seam) =>
  name.script.rate(rest).score >= SCORE.wholeName;

/** In scripts without spaces between words: 김태|형, 남|궁민수, 田中|さん. */
function splitsUnspacedName({ label, name, joined }: Seam): boolean {
  const { rate } = name.script;
  const readsAsTwo = readWords(joined).length > 1;
  // 형 is the one honorific that many names end in.
  if (readsAsTwo && isPersonWord(label) && label.text !== '형') return false;
  if (label.kind !== 'name' && label.text.length > 1 && name.text.length > 1)
    return false;
  const leavesName =
    name.kind !== 'label' && rate(name.text).score >= SCORE.possible;
  const { score, isFull } = rate(joined);
  return !leavesName || isFull || score >= rate(name.text).score;
}

/** Jack|son and Mc|Donald, but not Club|Minji. */
function splitsWord({ label, name }: Seam, side: 'prefix' | 'suffix'): boolean {
  const [left, right] = side === 'prefix' ? [label, name] : [name, label];
  const startsNewWord = /^(?:[a-z][A-Z]|.[A-Z][a-z])/.test(
    left.text.slice(-1) + right.text,
  );
  return !startsNewWord || isKnownNamePart(bareForm(label.text));
}

/** Yu-|Jin Kim and Kim Min|-A, but not Choir-|Minji. */
const splitsDoubleName = (seam: Seam) =>
  isPlainName(seam.joined) &&
  (isKnownNamePart(bareForm(seam.label.text)) || !isWholeName(seam));

/** Eunwoo| Han and Grace |Kim: a surname is all that goes, or all that stays. */
function splitsAtSurname(seam: Seam): boolean {
  const { label, name, joined, rest } = seam;
  const { isSurname, rate } = name.script;
  return (
    (isSurname(rest) || (isSurname(label.text) && !isWholeName(seam))) &&
    isPlainName(joined) &&
    rate(joined).isFull
  );
}

/** Whether taking `label` off one side of `rest` may take a part of the name with it. */
function cutsIntoName(
  label: string,
  rest: string,
  side: 'prefix' | 'suffix',
): boolean {
  const [leftText, rightText] =
    side === 'prefix' ? [label, rest] : [rest, label];
  const left = readWords(leftText).pop();
  const [right] = readWords(rightText);
  if (
    !left ||
    !right ||
    left.script !== right.script ||
    /\d/.test(left.text + right.text)
  )
    return false;

  const gap = leftText.slice(left.end) + rightText.slice(0, right.start);
  const seam: Seam = {
    label: side === 'prefix' ? left : right,
    name: side === 'prefix' ? right : left,
    joined: left.text + gap + right.text,
    rest,
  };
  if (gap.includes(' '))
    return SPELT_APART.test(leftText + rightText) || splitsAtSurname(seam);
  if (gap) return splitsDoubleName(seam);
  return left.script === alphabeticScript
    ? splitsWord(seam, side)
    : splitsUnspacedName(seam);
}

// Only what is near a cut is read, so a long text costs no more for each cut than a short one.
const REACH = 30;

/** Whether narrowing the text from one span to the other may take a part of the name with it. */
export function isDoubtfulCut(text: string, from: Span, to: Span): boolean {
  const after = (at: number, end: number) =>
    text.slice(at, Math.min(end, at + REACH));
  const before = (at: number, start: number) =>
    text.slice(Math.max(start, at - REACH), at);
  return (
    (to.start > from.start &&
      cutsIntoName(
        before(to.start, from.start),
        after(to.start, to.end),
        'prefix',
      )) ||
    (to.end < from.end &&
      cutsIntoName(after(to.end, from.end), before(to.end, to.start), 'suffix'))
  );
}
