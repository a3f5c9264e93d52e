import { cleanText } from '@/lib/domain/cleanText';
import { isPlainName } from './isPlainName';
import { ENDS_INSIDE_BRACKETS, weighNames, type Candidate } from './weighNames';
import { alphabeticScript } from './words/alphabetic/alphabeticScript';
import { readWords } from './words/readWords';
import { SCORE } from './words/word';

const MIN_LEAD = 1;
// These part a name from a label. Others may stand inside one: Nora_Pike, Robert "Bob" Pike.
const SEPARATOR = /[-/|:;@#~·•–—／｜：]/;
// These surnames also mean former, old, present, Inc., male and female.
const KOREAN_NOTE = /^[전구현주남여]$/;
const AND = /^ ?(?:[&+]|and) ?$/;

const gapBetween = (
  text: string,
  { run: a }: Candidate,
  { run: b }: Candidate,
) => text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));

/** Whether `other` could be the rest of the name that `best` is a part of. */
function mayBelongTo(text: string, best: Candidate, other: Candidate): boolean {
  const { script } = best.run;
  if (other.run.script !== script || KOREAN_NOTE.test(other.run.text))
    return false;
  if (script.rate(best.run.text).isFull) {
    // Only an alphabetic name goes on after a family and a given name.
    if (script !== alphabeticScript || other.isInTerm) return false;
  } else if (script.isSurname(other.run.text)) return true;

  const follows = other.run.start > best.run.start;
  if (other.alone === 0 || (!follows && !script.isSurname(best.run.text)))
    return false;
  const gap = gapBetween(text, best, other);
  return !(
    SEPARATOR.test(gap) ||
    ENDS_INSIDE_BRACKETS.test(gap) ||
    (gap.includes(',') &&
      (best.alone >= SCORE.wholeName || other.alone < SCORE.possible))
  );
}

function isRival(text: string, best: Candidate, other: Candidate): boolean {
  if (other.run.text === best.run.text) return false;
  if (best.score - other.score < MIN_LEAD) return true;
  if (other.alone < SCORE.givenName) return false;
  const gap = gapBetween(text, best, other);
  // In "Ali Sandberg, Gustav", all before the comma may be his surname.
  const mayBeGivenName =
    gap === ', ' &&
    other.run.script === best.run.script &&
    /^[A-Z]\S+$/.test(other.run.text);
  return mayBeGivenName || AND.test(gap);
}

function findOffer(text: string): string | null {
  const words = readWords(text);
  const [best, ...others] = weighNames(text, words);
  const opener = words.find(
    ({ kind }) => kind === 'name' || kind === 'relative',
  );
  // In "Mom Minji" and "Mẹ Minh", the name may be the child's.
  if (opener?.kind === 'relative')
    return words.length === 1 ? opener.text : null;
  if (!best || best.score < SCORE.possible) return null;
  if (words.some(({ kind }) => kind === 'unclear')) return null;

  const { run, relation } = best;
  const hasRival = others.some((other) => isRival(text, best, other));
  const mayLackAPart =
    best.alone < SCORE.certain &&
    (words.some(({ kind }) => kind === 'unlikely') ||
      others.some((other) => mayBelongTo(text, best, other)));
  if (hasRival || mayLackAPart) return null;
  if (!relation) return isPlainName(run.text) ? run.text : null;

  // 박지수 엄마 is offered whole, if only spaces stand between its words.
  const kept = words.slice(run.lastWord, words.indexOf(relation) + 1);
  const isUnbroken = kept.every(
    (word, index) =>
      text.slice(kept[index - 1]?.end ?? word.start, word.start).trim() === '',
  );
  return isUnbroken && !/^['’]s$/.test(relation.text)
    ? text.slice(run.start, relation.end)
    : null;
}

/** The person's name inside a labelled name. Null for a plain name, and whenever unsure. */
export function suggestName(stored: string): string | null {
  const text = cleanText(stored);
  const offer = findOffer(text);
  return offer === text ? null : offer;
}
