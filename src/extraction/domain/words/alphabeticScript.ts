import {
  bareForm,
  COURTESY_TITLES,
  holdsGivenName,
  isGivenName,
  isKoreanSyllable,
  isNameAffix,
  isSurname,
  isTrailingSurname,
  NAME_SUFFIXES,
} from './alphabeticNames';
import { OFTEN_NAMES } from './alphabeticWords';
import { readAlphabetic } from './readAlphabetic';
import { SCORE, type Rating, type Script } from './word';

// The hyphens include Hebrew's, and the dot between Tibetan syllables. Persian keyboards leave stray joiners.
const INSIDE_A_NAME = /^(?:[-\u2010\u2011\u05be\u0f0b]?|['’]? ['’]?| \u200c )$/;
// Ravi s/o Kumar
const CHILD_OF = / (?:[sd]\/o|a\/[lp])$/i;
const PARTLY_KNOWN = 3.5;
const LIKELY_LABEL = 1;

/** The family and given names, without particles and the like. */
export const mainWords = (name: string) =>
  bareForm(name)
    .split(/[ ,]+/)
    .filter(
      (bare) => !isNameAffix(bare) || isSurname(bare) || isGivenName(bare),
    );

function scoreLoneWord(bare: string, name: string): number {
  if (bare.length < 2) return 0;
  if (/^[A-Z]{2,3}$/.test(name)) return LIKELY_LABEL;
  const [first = ''] = bareForm(name).split(' ');
  if (isGivenName(bare) || COURTESY_TITLES.has(first)) return SCORE.givenName;
  return /^[A-Z]+$/.test(name) || OFTEN_NAMES.has(bare)
    ? LIKELY_LABEL
    : SCORE.possible;
}

function scoreWords(words: readonly string[]): number {
  const surname = words.find((bare) => isSurname(bare) && !isGivenName(bare));
  const hasGivenName =
    holdsGivenName(words) ||
    words.every((bare) => bare === surname || isKoreanSyllable(bare));
  if (!hasGivenName) return surname ? PARTLY_KNOWN : SCORE.givenName;
  if (surname && !(surname === words[0] && isTrailingSurname(surname)))
    return SCORE.certain;
  // Mary Ann may still lack its surname.
  return isGivenName(words.at(-1) ?? '') ? PARTLY_KNOWN : SCORE.wholeName;
}

function rate(name: string): Rating {
  const words = mainWords(name);
  if (words.length < 2)
    return { score: scoreLoneWord(words[0] ?? '', name), isFull: false };
  // García López is half a name, though Li Wei is a whole one.
  const isTwoSpanishSurnames =
    words.every(isSurname) && words.some((bare) => bare.endsWith('ez'));
  return { score: scoreWords(words), isFull: !isTwoSpanishSurnames };
}

/** "Pike, Nora" and "Owen Marsh, Jr.", but not "Lena Voss, Acme" or "Dave, Morgan Stanley". */
function continuesAfterComma(name: string, next: string): boolean {
  if (NAME_SUFFIXES.has(bareForm(next))) return true;
  if (name.includes(',') || (/^[A-Z]{3,}$/.test(next) && /[a-z]/.test(name)))
    return false;
  const words = mainWords(name);
  const [first = ''] = words;
  if (words.length < 2)
    return (
      isSurname(first) ||
      !isGivenName(first) ||
      !isTrailingSurname(bareForm(next))
    );
  if (holdsGivenName(words) || words.filter(isKoreanSyllable).length > 1)
    return false;
  return isSurname(first) || isGivenName(bareForm(next));
}

function continues(name: string, gap: string, next: string): boolean {
  if (gap.trimEnd() === ',') return continuesAfterComma(name, next);
  return gap === '/'
    ? CHILD_OF.test(name + gap + next)
    : INSIDE_A_NAME.test(gap);
}

/** Latin, and every other script that puts spaces between its words. */
export const alphabeticScript: Script = {
  read: readAlphabetic,
  continues,
  rate,
  isSurname: (word) => isSurname(bareForm(word)),
};
