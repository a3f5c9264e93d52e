import { alphabeticScript } from './words/alphabeticScript';
import { CLOSING, findNames, OPENING, type NameRun } from './words/readWords';
import { isPersonWord, isTitle, SCORE, type Word } from './words/word';

export interface Candidate extends NameRun {
  isFull: boolean;
  /** How much it reads like a name by itself. */
  alone: number;
  /** How much it reads like the contact's name, given the words around it. */
  score: number;
  /** It seems to form one term with the word beside it: West Campus. */
  isInTerm: boolean;
  /** The last of the words that make the contact someone else, as 엄마 does after 박지수. */
  relation?: Word;
}

export const ENDS_INSIDE_BRACKETS = new RegExp(
  `[${OPENING}][^${CLOSING}]*$`,
  'u',
);
// Each name is weighed against the others, and no contact's name has more words.
const MAX_WORDS = 24;
const BRACKET_PENALTY = 1.5;
const CLOSE_BY = /^,? ?$/;
const LONG_RUN = /,| .* .* /;
const TEACHER = /^(?:선생|쌤|관장|사범|teacher|coach|tutor)$/i;
const CHILD_CARE =
  /(?:어린이집|유치원|daycare|preschool|kindergarten|pa?ediatrician)$/i;
const ENDS_IN_LONE_SYLLABLE = /[가-힣]{2} [가-힣]$/;

/** `following` holds the words between this name and the next. */
function findRelation(text: string, run: NameRun, following: readonly Word[]) {
  const [first, second] = following;
  // "Emma Walsh (mom of Liam)" is Emma Walsh herself.
  if (second?.text === 'of') return undefined;
  const isGivenName = () => !run.script.rate(run.text).isFull;
  // "Liam Daycare" is where Liam goes.
  if (following.some((word) => CHILD_CARE.test(word.text)) && isGivenName())
    return following.at(-1);
  const isRelated =
    following.some(({ kind }) => kind === 'relative') ||
    // 민지 친구 is her friend, while 민지 대학 친구 and 민지(친구) are the user's.
    (following.find(({ kind }) => kind !== 'title')?.kind === 'companion' &&
      CLOSE_BY.test(text.slice(run.end, first?.start))) ||
    // 민지 피아노 선생님 is most likely her teacher.
    (first?.kind === 'label' &&
      TEACHER.test(second?.text ?? '') &&
      isGivenName());
  return isRelated ? following.filter(isPersonWord).pop() : undefined;
}

function scoreInPlace(
  text: string,
  words: readonly Word[],
  run: NameRun,
  alone: number,
): number {
  const previous = words.findLast(({ end }) => end <= run.start);
  const next = words.find(({ start }) => start >= run.end);
  const before = CLOSE_BY.test(text.slice(previous?.end, run.start))
    ? previous
    : undefined;
  const after = CLOSE_BY.test(text.slice(run.end, next?.start))
    ? next
    : undefined;
  const isNoun = (word?: Word) =>
    word?.script === run.script &&
    (word.kind === 'label' || word.kind === 'business') &&
    !/\d|^[A-Z]+$|^from$/.test(word.text);

  if (after?.kind === 'business' && text[run.end] !== ',') return 0;
  // Nothing shows where the name ends in "Tom Reed Oak Hill School".
  if (isNoun(after) && LONG_RUN.test(run.text)) return 0;
  // In 한빛 김부장, the surname goes with the title.
  if (isTitle(after) && ENDS_IN_LONE_SYLLABLE.test(run.text)) return 0;
  // The 정 of 정 과장 would tell nobody who it is.
  if (alone >= SCORE.wholeName || run.text.length === 1) return alone;
  if (isTitle(before) || isTitle(after)) return alone + 1;
  // Blue Moon Club is one group, and Yoga Saputra one person.
  const formsOneTerm =
    isNoun(after) || (run.script === alphabeticScript && isNoun(before));
  return formsOneTerm ? alone - 1 : alone;
}

const isNickname = ({ script, text }: NameRun) =>
  script === alphabeticScript && !text.includes(' ');

/** Every stretch of the text that could be a name, the likeliest first. */
export function weighNames(text: string, words: readonly Word[]): Candidate[] {
  if (words.length > MAX_WORDS) return [];
  const runs = findNames(text, words);
  const rated = runs.map((run) => ({ run, rating: run.script.rate(run.text) }));

  const candidates = rated.map(({ run, rating }): Candidate => {
    const { start, end, script } = run;
    const alone = Math.min(rating.score, SCORE.certain);
    const nextName = rated.find(
      (other) =>
        other.run.start > start && other.rating.score >= SCORE.givenName,
    );
    const until = nextName?.run.start ?? text.length;
    const following = words.filter(
      (word) => end <= word.start && word.start < until,
    );
    const relation = findRelation(text, run, following);
    const score = relation
      ? Math.min(alone, SCORE.possible)
      : scoreInPlace(text, words, run, alone);

    // Brackets hold a note, unless they give the full name behind an English one: Sean (한소율).
    const isRealName = script !== alphabeticScript && alone >= SCORE.wholeName;
    const isAside =
      runs.some(
        (other) => other !== run && !(isRealName && isNickname(other)),
      ) && ENDS_INSIDE_BRACKETS.test(text.slice(0, start));
    return {
      ...run,
      isFull: rating.isFull,
      alone,
      relation,
      isInTerm: !relation && score < alone,
      score: isAside ? score - BRACKET_PENALTY : score,
    };
  });
  return candidates.sort((a, b) => b.score - a.score);
}
