import { cleanText } from '@/lib/domain/cleanText';
import { isPlainName } from './isPlainName';
import { ENDS_INSIDE_BRACKETS, weighNames, type Candidate } from './weighNames';
import { holdsKoreanFullName, isGivenName } from './words/alphabeticNames';
import { alphabeticScript, mainWords } from './words/alphabeticScript';
import { readWords } from './words/readWords';
import { SCORE } from './words/word';

// By how much the likeliest name must beat another, and one that stands before it.
const MIN_LEAD = 1;
const MIN_LEAD_OVER_FIRST = 2.5;
const AFTER_A_LABEL = /^ ?[-–—/:] ?$/;
const BEFORE_A_FIRM = /^(?: [-–—|] | ?[@(,] ?)$/;
// These part a name from a label. Others may stand inside one: Nora_Pike, Robert "Bob" Pike.
const SEPARATOR = /[-/|:;@#~·•–—／｜：]/;
// These surnames also mean former, old, present, Inc., male and female.
const KOREAN_NOTE = /^[전구현주남여]$/;
const AND = /^ ?(?:[&+]|and) ?$/;

/** Whether `other` could be the rest of the name that `best` is a part of. */
function mayBelongTo(best: Candidate, gap: string, other: Candidate): boolean {
  const { script } = best;
  if (
    best.alone >= SCORE.certain ||
    other.script !== script ||
    KOREAN_NOTE.test(other.text)
  )
    return false;
  if (best.isFull) {
    // Only an alphabetic name goes on after a family and a given name.
    if (script !== alphabeticScript || other.isInTerm) return false;
  } else if (script.isSurname(other.text)) return true;

  const follows = other.start > best.start;
  if (other.alone === 0 || (!follows && !script.isSurname(best.text)))
    return false;
  return !(
    SEPARATOR.test(gap) ||
    ENDS_INSIDE_BRACKETS.test(gap) ||
    (gap.includes(',') &&
      (best.alone >= SCORE.wholeName || other.alone < SCORE.possible))
  );
}

/** Whether `other` could be the person as well as `best`. */
function isRival(best: Candidate, gap: string, other: Candidate): boolean {
  if (other.text === best.text) return false;
  const lead = best.score - other.score;
  if (lead < MIN_LEAD) return true;
  if (other.alone >= SCORE.givenName && AND.test(gap)) return true;

  if (other.relation || other.isInTerm) return false;
  const isKnownName =
    other.alone >= SCORE.givenName &&
    (other.script !== alphabeticScript ||
      mainWords(other.text).some(isGivenName));
  // Many firms have a person's whole name, as John Lewis has, but few a Korean one.
  const mayBeFirm =
    best.script === alphabeticScript &&
    best.isFull &&
    !holdsKoreanFullName(mainWords(best.text));
  if (!mayBeFirm) return isKnownName && gap === ' - ';

  // An unknown word may be the person where people put one: "Siobhan - John Lewis", "Wells Fargo/Siobhan".
  const isInPlace =
    other.start < best.start
      ? BEFORE_A_FIRM.test(gap) && lead < MIN_LEAD_OVER_FIRST
      : AFTER_A_LABEL.test(gap) && best.alone < SCORE.wholeName;
  return isKnownName || (isInPlace && other.alone >= SCORE.possible);
}

/** 박지수 엄마 and 정예린(모) are offered whole, if nothing else stands between their words. */
function offerOf({ text: name, end, relation }: Candidate, text: string) {
  if (!relation) return isPlainName(name) ? name : null;
  const between = text.slice(end, relation.end);
  if (/^(?:['’]s )?[\p{L}\d ]+$/u.test(between)) return name + between;
  const isNote = /^ ?\(\p{L}+$/u.test(between) && text[relation.end] === ')';
  return isNote ? `${name}${between})` : null;
}

/** Each part of cleaned text that could be the person's whole name, in order. None if any may lack a word. */
export function findPeople(text: string, words = readWords(text)): string[] {
  const [best, ...others] = weighNames(text, words);
  const opener = words.find(
    ({ kind }) => kind === 'name' || kind === 'relative',
  );
  // In "Mom Minji", the name may be the child's.
  if (opener?.kind === 'relative')
    return words.length === 1 ? [opener.text] : [];
  if (!best || best.score < SCORE.possible) return [];

  const gapTo = ({ start, end }: Candidate) =>
    text.slice(Math.min(best.end, end), Math.max(best.start, start));
  const mayLackAWord =
    words.some(
      ({ kind }) =>
        kind === 'unclear' ||
        (kind === 'unlikely' && best.alone < SCORE.certain),
    ) || others.some((other) => mayBelongTo(best, gapTo(other), other));
  if (mayLackAWord) return [];

  const people = [
    best,
    ...others.filter((other) => isRival(best, gapTo(other), other)),
  ]
    .sort((a, b) => a.start - b.start)
    .map((person) => offerOf(person, text));
  return people.every((offer) => offer !== null) ? people : [];
}

/** The person's name inside a labelled name. Null for a plain name, and whenever unsure. */
export function suggestName(stored: string): string | null {
  const text = cleanText(stored);
  const [person, rival] = findPeople(text);
  return person && !rival && person !== text ? person : null;
}
