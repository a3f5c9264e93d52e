import { SCORE, type Rating, type Script } from '../word';
import {
  COURTESY_TITLES,
  KOREAN_SYLLABLES,
  NAME_SUFFIXES,
} from './alphabeticNames';
import { LABELS_OR_NAMES, TITLES_OR_NAMES } from './alphabeticWords';
import { isEverydayWord } from './everydayWords';
import {
  bareForm,
  includesGivenName,
  isGivenName,
  isNameAffix,
  isSurname,
} from './nameParts';
import { readAlphabetic } from './readAlphabetic';

// The hyphens include Hebrew's, and the dot between Tibetan syllables.
const INSIDE_A_NAME = /^(?:[-\u2010\u2011\u05be\u0f0b]?|['’]? ['’]?)$/;
// Ravi s/o Kumar
const CHILD_OF = / (?:[sd]\/o|a\/[lp])$/i;
const PINYIN = /^(?:(?:[csz]h|[b-df-hj-np-tw-z])[aeiou]{1,3}(?:ng?)?-?){1,2}$/;
const PARTLY_KNOWN = 3.5;
const LIKELY_LABEL = 1;

/** The family and given names, without particles and the like. */
const mainWords = (name: string) =>
  bareForm(name)
    .split(/[ ,]+/)
    .filter(
      (bare) => !isNameAffix(bare) || isSurname(bare) || isGivenName(bare),
    );

const isSyllable = (bare: string) => KOREAN_SYLLABLES.has(bare);

function scoreLoneWord(bare: string, name: string): number {
  if (bare.length < 2) return 0;
  if (/^[A-Z]{2,3}$/.test(name)) return LIKELY_LABEL;
  if (
    isGivenName(bare) ||
    COURTESY_TITLES.has(bareForm(name).split(' ')[0] ?? '')
  )
    return SCORE.givenName;
  return /^[A-Z]+$/.test(name) ||
    LABELS_OR_NAMES.has(bare) ||
    TITLES_OR_NAMES.has(bare)
    ? LIKELY_LABEL
    : SCORE.possible;
}

function scoreWords(words: readonly string[]): number {
  const isEveryday = (bare = '') => isEverydayWord(bare) && !isSyllable(bare);
  // Blue Moon, Penn State.
  if (
    !includesGivenName(words) &&
    (isEveryday(words[0]) ||
      words.some((bare) => isEveryday(bare) && !isSurname(bare)))
  )
    return SCORE.possible;

  const surname = words.findIndex(
    (bare) => isSurname(bare) && !isGivenName(bare),
  );
  const others = words.filter((_, index) => index !== surname);
  const hasGivenName = includesGivenName(words) || others.every(isSyllable);
  if (surname >= 0 && hasGivenName) return SCORE.certain;
  if (surname >= 0)
    return words.every((bare) => PINYIN.test(bare))
      ? SCORE.wholeName
      : PARTLY_KNOWN;
  if (!hasGivenName) return SCORE.givenName;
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

/** "Pike, Nora" and "Owen Marsh, Jr.", but not "Lena Voss, Acme". */
function continuesAfterComma(name: string, next: string): boolean {
  if (NAME_SUFFIXES.has(bareForm(next))) return true;
  if (name.includes(',') || (/^[A-Z]{3,}$/.test(next) && /[a-z]/.test(name)))
    return false;
  const [first = '', ...more] = mainWords(name);
  if (more.length === 0) return true;
  const hasGivenName =
    includesGivenName([first, ...more]) ||
    [first, ...more].filter(isSyllable).length > 1;
  return !hasGivenName && (isSurname(first) || isGivenName(bareForm(next)));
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
