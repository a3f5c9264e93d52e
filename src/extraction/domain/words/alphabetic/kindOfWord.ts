import { wordSet, type WordKind } from '../word';
import { KOREAN_SURNAMES, KOREAN_SYLLABLES } from './alphabeticNames';
import {
  ALPHABETIC_VOCABULARY,
  LABELS_OR_NAMES,
  RARELY_NAMES,
  TITLES_OR_NAMES,
} from './alphabeticWords';
import { isEverydayWord } from './everydayWords';
import {
  bareForm,
  holdsKoreanFullName,
  holdsKoreanGivenName,
  isGivenName,
  isKnownNamePart,
  isNameAffix,
  isSurname,
} from './nameParts';

/** A word with the rest of its stretch on either side. */
interface Place {
  word: string;
  before: string;
  after: string;
}

const PREPOSITION = /(?:^| )(?:[Ff]rom|at|of|for|with|via) /;
const POSSESSIVE = /^['’]s$/;
// Endings of English nouns that names do not have.
const NOUN =
  /(?:olog(?:y|ist)|[nmt]ics|[acu]tions?|graphy|works|soft|tech|corp)$/;
const VOWELLESS = /^[B-DF-HJ-NP-TV-XZ]{3,}$/;
const NOT_A_SYLLABLE = /^(?![^AEIOU][AEIOUY])[A-Z]{3}$/;
const LONGEST_ACRONYM = 5;
const KOREAN_HONORIFICS = wordSet('hyung hyeong nim saem');
const JAPANESE_HONORIFICS = wordSet('san kun chan sama');
const ONE_SYLLABLE = /^[^aeiou-]{0,3}[aeiouwy]+(?:ng|nh|c[hk]|[bchklmnpt])?-?$/;

const hasLowerCase = (text: string) => text !== text.toUpperCase();
const hasUpperCase = (text: string) => text !== text.toLowerCase();

const isHyphenated = ({ before, after }: Place) =>
  before.endsWith('-') || after.startsWith('-');

/** As half of a given name that is spelt in two words does: Kim Tae. */
const endsInSyllable = (text: string) =>
  ONE_SYLLABLE.test(bareForm(text).trim().split(' ').pop() ?? '');

/** Minsu hyung and Tanaka-san, but not Kim Tae Hyung, Yu-chan or Jackie Chan. */
function isHonorific(lower: string, { before, after }: Place): boolean {
  const mayBeOne =
    KOREAN_HONORIFICS.has(lower) ||
    (JAPANESE_HONORIFICS.has(lower) && before.endsWith('-'));
  if (!mayBeOne || !before || after) return false;
  const words = before.trim().split(' ');
  return (
    !endsInSyllable(before) ||
    (words.length === 3 &&
      words.every(
        (word) =>
          KOREAN_SURNAMES.has(word.toLowerCase()) ||
          KOREAN_SYLLABLES.has(word.toLowerCase()),
      ))
  );
}

function kindOfCapitals({ word, before, after }: Place): WordKind {
  const bare = bareForm(word);
  const rest = before + after;
  if (
    bare.length === 1 ||
    isSurname(bare) ||
    KOREAN_SYLLABLES.has(bare) ||
    isNameAffix(bare)
  )
    return 'name';
  if (VOWELLESS.test(word)) return 'label';
  if (!hasLowerCase(rest)) return 'name';
  if (NOT_A_SYLLABLE.test(word)) return 'label';
  if (isGivenName(bare)) return 'name';
  // Korean surnames are few and known, so this is not one.
  if (bare.length <= LONGEST_ACRONYM && holdsKoreanGivenName(rest))
    return 'label';
  const isInitials = bare.length === 2;
  return isInitials ? 'name' : 'unlikely';
}

/** The kind of a word such as Barber or Church, which its letter case and its place decide. */
function kindOfTwoFaced(
  kind: WordKind,
  { word, before, after }: Place,
): WordKind {
  const rest = (before + after).trim();
  const bare = bareForm(word);
  if (isHyphenated({ word, before, after })) return 'name';
  if (!hasLowerCase(word) && hasLowerCase(rest)) {
    const others = bareForm(rest).split(' ');
    // TA Minh Anh has no other surname, unlike TA Kevin Wu. SK Kim has initials.
    if (isKnownNamePart(bare))
      return others.some(isSurname) && others.some(isGivenName)
        ? 'unlikely'
        : 'name';
    if (others.every(isSurname)) return 'name';
    return word.length <= 3 ? kind : 'unlikely';
  }
  if (isKnownNamePart(bare)) return 'name';
  if (rest.includes(' ') && (!before || !after) && holdsKoreanGivenName(rest))
    return 'unlikely';
  // A keyboard puts a capital on the first word only: Samantha barber.
  if (!hasUpperCase(word) && hasUpperCase(rest))
    return ALPHABETIC_VOCABULARY.get(bare) ?? 'unlikely';
  return kind === 'title' && !before && after ? 'unlikely' : 'name';
}

/** One everyday word beside a name holds it back, and two in a row are a group: Hugo Jackson Red Cross. */
function kindOfEveryday(place: Place): WordKind | undefined {
  const lower = place.word.toLowerCase();
  if (!isEverydayWord(lower) || isHyphenated(place)) return undefined;
  const [left = [], right = []] = [place.before, place.after].map((side) =>
    bareForm(side)
      .split(' ')
      .filter(
        (bare) =>
          bare.length > 1 &&
          !isNameAffix(bare) &&
          !ALPHABETIC_VOCABULARY.has(bare),
      ),
  );
  const others = left.length + right.length;
  const pairsWith = (other = '') =>
    isEverydayWord(other) && ![lower, other].every(isKnownNamePart);
  if (others >= 3 && (pairsWith(left.at(-1)) || pairsWith(right[0])))
    return 'unlikely';
  // Mary Jane Pine has no other surname.
  return others >= 2 &&
    !isKnownNamePart(lower) &&
    !(left.length === others && left.every(isGivenName))
    ? 'unclear'
    : undefined;
}

function kindOfUnknown({ word, before, after }: Place): WordKind {
  if (!before && !after) return 'name';
  if (!after && endsInSyllable(before) && endsInSyllable(word)) return 'name';
  const isLowerCase = !hasUpperCase(word + after);
  // Notes after a name that has its capitals: Nora Pike allotment, Luis mows lawns.
  const followsFullName =
    isLowerCase && /^[A-Z]\S* (?:\S+ )?[A-Z]\S\S+ $/.test(before);
  const startsPhrase =
    isLowerCase &&
    /^[A-Z]\S+ $/.test(before) &&
    after !== '' &&
    !isKnownNamePart(bareForm(after.trim()));
  // A Korean name has room for an English one, and for little else: Likelion Chaewon Lim.
  const isExtra =
    !isHyphenated({ word, before, after }) &&
    holdsKoreanFullName(before + after);
  if (
    !(followsFullName || startsPhrase || isExtra) ||
    isKnownNamePart(bareForm(word))
  )
    return 'name';
  return followsFullName ? 'unlikely' : 'unclear';
}

export function kindOfWord(place: Place): WordKind {
  const { word, before, after } = place;
  const lower = word.toLowerCase();
  if (PREPOSITION.test(before))
    return ALPHABETIC_VOCABULARY.get(lower) ?? 'label';
  if (TITLES_OR_NAMES.has(lower)) return kindOfTwoFaced('title', place);
  if (LABELS_OR_NAMES.has(lower)) return kindOfTwoFaced('label', place);
  if (
    RARELY_NAMES.has(lower) &&
    word !== lower &&
    !after &&
    isGivenName(bareForm(before.trim()))
  )
    return 'unclear';
  const known = ALPHABETIC_VOCABULARY.get(lower);
  if (known) return known;
  if (POSSESSIVE.test(word)) return 'relative';
  if (isHonorific(lower, place)) return 'title';
  if (lower.length > 6 && NOUN.test(lower) && !isGivenName(lower))
    return 'label';
  return word !== lower && !hasLowerCase(word)
    ? kindOfCapitals(place)
    : (kindOfEveryday(place) ?? kindOfUnknown(place));
}
