import { alphabeticScript } from './words/alphabetic/alphabeticScript';
import { findNames, type NameRun } from './words/findNames';
import { isPersonWord, isTitle, SCORE, type Word } from './words/word';

export interface Candidate {
  run: NameRun;
  /** How much it reads like a name by itself. */
  alone: number;
  /** How much it reads like the contact's name, given the words around it. */
  score: number;
  /** It seems to form one term with the word beside it: West Campus. */
  isInTerm?: boolean;
  /** The last of the words that make the contact someone else, as 엄마 does after 박지수. */
  relation?: Word;
}

export const ENDS_INSIDE_BRACKETS =
  /[([{<（［【「『〈《][^)\]}>）］】」』〉》]*$/;
// Each name is weighed against the others, and no contact's name has more words.
const MAX_WORDS = 24;
const BRACKET_PENALTY = 1.5;
const CLOSE_BY = /^,? ?$/;
const TEACHER = /^(?:선생|쌤|teacher|coach|tutor)$/i;

/** `following` holds the words between this name and the next. */
function findRelation(text: string, run: NameRun, following: readonly Word[]) {
  const [first, second] = following;
  const isRelated =
    following.some(({ kind }) => kind === 'relative') ||
    // 민지 친구 is her friend, while 민지 대학 친구 and 민지(친구) are the user's.
    (following.find(({ kind }) => kind !== 'title')?.kind === 'companion' &&
      CLOSE_BY.test(text.slice(run.end, first?.start))) ||
    // 민지 피아노 선생님 is most likely her teacher.
    (first?.kind === 'label' &&
      TEACHER.test(second?.text ?? '') &&
      !run.script.rate(run.text).isFull);
  return isRelated ? following.filter(isPersonWord).pop() : undefined;
}

/** Blue Moon Club is one group, and Yoga Saputra one person. */
function mayFormOneTerm({ script }: NameRun, before?: Word, after?: Word) {
  const isNoun = (word?: Word) =>
    word?.script === script &&
    (word.kind === 'label' || word.kind === 'business') &&
    !/\d|^[A-Z]+$|^from$/.test(word.text);
  return isNoun(after) || (script === alphabeticScript && isNoun(before));
}

function scoreInPlace(
  text: string,
  words: readonly Word[],
  { run, alone }: Candidate,
): number {
  const previous = words[run.firstWord - 1];
  const next = words[run.lastWord + 1];
  const before =
    previous && CLOSE_BY.test(text.slice(previous.end, run.start))
      ? previous
      : undefined;
  const after =
    next && CLOSE_BY.test(text.slice(run.end, next.start)) ? next : undefined;

  if (after?.kind === 'business' && text[run.end] !== ',') return 0;
  // The 정 of 정 과장 would tell nobody who it is.
  if (alone >= SCORE.wholeName || run.text.length === 1) return alone;
  if (isTitle(before) || isTitle(after)) return alone + 1;
  return mayFormOneTerm(run, before, after) ? alone - 1 : alone;
}

/** Brackets hold a note, unless they give the full name behind an English one: Sean (한소율). */
function isAside(
  text: string,
  candidate: Candidate,
  all: readonly Candidate[],
): boolean {
  const { run, alone } = candidate;
  if (all.length === 1 || !ENDS_INSIDE_BRACKETS.test(text.slice(0, run.start)))
    return false;
  const isNickname = (other: Candidate) =>
    other.run.script === alphabeticScript && !other.run.text.includes(' ');
  return (
    run.script === alphabeticScript ||
    alone < SCORE.wholeName ||
    !all.every((other) => other === candidate || isNickname(other))
  );
}

/** Every stretch of the text that could be a name, the likeliest first. */
export function weighNames(text: string, words: readonly Word[]): Candidate[] {
  if (words.length > MAX_WORDS) return [];
  const candidates = findNames(text, words).map((run): Candidate => {
    const alone = Math.min(run.script.rate(run.text).score, SCORE.certain);
    return { run, alone, score: alone };
  });

  return candidates
    .map((candidate, index) => {
      const { run, alone } = candidate;
      const nextName = candidates.find(
        (other, at) => at > index && other.alone >= SCORE.givenName,
      );
      const relation = findRelation(
        text,
        run,
        words.slice(run.lastWord + 1, nextName?.run.firstWord),
      );
      const score = relation
        ? Math.min(alone, SCORE.possible)
        : scoreInPlace(text, words, candidate);
      const penalty = isAside(text, candidate, candidates)
        ? BRACKET_PENALTY
        : 0;
      return {
        run,
        alone,
        relation,
        isInTerm: !relation && score < alone,
        score: score - penalty,
      };
    })
    .sort((a, b) => b.score - a.score);
}
