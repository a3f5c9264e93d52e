import {
  bareForm,
  holdsGivenName,
  holdsKoreanFullName,
  isGivenName,
  isKnownNamePart,
  isKoreanGivenName,
  isSurname,
} from './alphabeticNames';
import {
  ALPHABETIC_VOCABULARY,
  OFTEN_NAMES,
  RARELY_NAMES,
} from './alphabeticWords';
import type { Token, WordKind } from './word';

/** A word with the rest of its stretch on either side. */
interface Place {
  word: string;
  bare: string;
  before: string;
  after: string;
}

// The possessive is a word of its own. Other apostrophes and an abbreviation's dot stay in theirs.
const WORD =
  /(['’]s(?![^ .])|(?:[^-\u2010\u2011'’. ]|['’](?!s(?![^ .])))+)(?:\.ª?)?/g;
const TWO_WORDS_IN_ONE =
  /^(?=.*[a-z])([A-Z][a-z]{2,}|[A-Z]{3,})([A-Z][a-z]{2,}|[A-Z]{3,})$/;
const PREPOSITION = /(?:^| )(?:[Ff]rom|at|of|for|with|via) /;
const POSSESSIVE = /^['’]s$/;
// Endings of English nouns that names do not have.
const JOB_ENDING = /..(?:olog|iatr|therap)ist$|[rst]ician$/;
const NOUN_ENDING =
  /..(?:ology|[nmt]ics|[acu]tions?|graphy|works|.soft|.tech|.corp)$/;
// Law School, Head of Sales.
const STARTS_A_TERM = /^ (?:of|club|class|school|team|group|study|lessons)\b/i;
const HONORIFIC = /(?:[ -](?:hyung|hyeong|nim|saem)|-(?:san|kun|chan|sama))$/i;
const VOWELLESS = /^[B-DF-HJ-NP-TV-XZ]{3,}$/;
const NOT_A_SYLLABLE = /^(?![^AEIOU][AEIOUY])[A-Z]{3}$/;
const ENDS_IN_SYLLABLE =
  /(?:^| )[^aeiou -]{0,3}[aeiouwy]+(?:ng|nh|c[hk]|[bchklmnpt])?[ -]$/;
const MAX_WORDS_IN_A_ROW = 12;
const LONGEST_ABBREVIATION = 4;
const LONGEST_ACRONYM = 5;

const hasLowerCase = (text: string) => text !== text.toUpperCase();
const hasUpperCase = (text: string) => text !== text.toLowerCase();

const otherWords = ({ before, after }: Place): string[] =>
  bareForm(before + after).match(/[^ -]\S*/g) ?? [];

const isHyphenated = ({ before, after }: Place) =>
  before.endsWith('-') || after.startsWith('-');

const holdsFullName = (words: readonly string[]) =>
  words.length > 1 && holdsGivenName(words) && words.some(isSurname);

/** Anna Sales, but not Anna Reed Sales or Global Sales. */
const standsAsSurname = (place: Place) =>
  place.before !== '' &&
  !place.after &&
  /^[A-Z][a-z]/.test(place.word) &&
  !otherWords(place).some(
    (bare) => isSurname(bare) || ALPHABETIC_VOCABULARY.has(bare),
  );

/** Minsu hyung and Tanaka-san, but not Kim Tae Hyung, Yu-chan or Jackie Chan. */
const isHonorific = (place: Place) =>
  !place.after &&
  HONORIFIC.test(place.before + place.word) &&
  (!ENDS_IN_SYLLABLE.test(bareForm(place.before)) ||
    holdsKoreanFullName(otherWords(place)));

/** Capitals mark an acronym, but also a surname or initials: SNU Jiho, WANG Xiao Ming, JJ Smith. */
function kindOfCapitals(place: Place): WordKind {
  const { word, bare, before, after } = place;
  if (isKnownNamePart(bare) && !isGivenName(bare)) return 'name';
  if (VOWELLESS.test(word)) return 'label';
  if (!hasLowerCase(before + after)) return 'name';
  if (NOT_A_SYLLABLE.test(word)) return 'label';
  if (isGivenName(bare)) return 'name';
  // Korean surnames are few and known, so this is not one.
  if (
    bare.length <= LONGEST_ACRONYM &&
    otherWords(place).some(isKoreanGivenName)
  )
    return 'label';
  return bare.length <= 2 ? 'name' : 'unlikely';
}

/** Whether Barber, Church or SK is a name here or has its listed kind. Its letter case and its place decide. */
function nameOrListedKind(listed: WordKind, place: Place): WordKind {
  const { word, bare, before, after } = place;
  const others = otherWords(place);
  const isLoneCapitals =
    !hasLowerCase(word) &&
    (hasLowerCase(before + after) || others.length === 0);
  // TA Minh Anh has no other surname, unlike TA Kevin Wu.
  if (isKnownNamePart(bare))
    return isLoneCapitals && holdsFullName(others) ? 'unlikely' : 'name';
  if (isLoneCapitals) {
    // SK Kim has initials.
    if (others.length > 0 && others.every(isSurname)) return 'name';
    return word.length <= 3 ? listed : 'unlikely';
  }
  if (isHyphenated(place)) return 'name';
  // A keyboard puts a capital on the first word only: Samantha barber.
  const isNote = !hasUpperCase(word) && hasUpperCase(before + after);
  const leadsAsTitle = listed !== 'label' && !before && after;
  if (isNote && listed === 'companion') return listed;
  if (STARTS_A_TERM.test(after)) return listed;
  if (isNote || leadsAsTitle || holdsKoreanFullName(others)) return 'unlikely';
  return holdsFullName(others) && !(before && after) ? 'unclear' : 'name';
}

function kindOfUnknown(place: Place): WordKind {
  const { word, bare, before, after } = place;
  // Alone or beside one other word, it is all or half of a name.
  if (!/ .* /.test(before + after) || isHyphenated(place)) return 'name';
  if (bare.length === 1 || isKnownNamePart(bare)) return 'name';
  // Notes after a name that has its capitals: Nora Pike allotment, Luis mows lawns.
  if (!hasUpperCase(word + after)) {
    if (/^[A-Z]\S* (?:\S+ )?[A-Z]\S\S+ $/.test(before)) return 'unlikely';
    if (
      /^[A-Z]\S+ $/.test(before) &&
      after &&
      !isSurname(bareForm(after.trim()))
    )
      return 'unclear';
  }
  // A Korean name has room for an English one, and for little else: Likelion Chaewon Lim.
  return holdsKoreanFullName(otherWords(place)) ? 'unclear' : 'name';
}

function kindOfWord(word: string, before = '', after = ''): WordKind {
  const bare = bareForm(word);
  const place = { word, bare, before, after };
  // An accent shows that Thế and İnç are not the English words.
  const lower = word.toLowerCase();
  const known = ALPHABETIC_VOCABULARY.get(lower);
  if (PREPOSITION.test(before)) return known ?? 'label';
  if (known)
    return RARELY_NAMES.has(lower) && standsAsSurname(place)
      ? 'unclear'
      : known;
  const listed = OFTEN_NAMES.get(lower);
  if (listed) return nameOrListedKind(listed, place);
  if (POSSESSIVE.test(word)) return 'relative';
  if (JOB_ENDING.test(lower) || isHonorific(place)) return 'title';
  if (NOUN_ENDING.test(lower) && !isGivenName(bare)) return 'label';
  return word.length > 1 && hasUpperCase(word) && !hasLowerCase(word)
    ? kindOfCapitals(place)
    : kindOfUnknown(place);
}

/** MinjiWork and GDSCMinji, but not McDonald or MinJi. */
function splitAtCapital(word: string): Token[] | null {
  const tokens = TWO_WORDS_IN_ONE.exec(word)
    ?.slice(1)
    .map((text) => ({ text, kind: kindOfWord(text) }));
  return tokens?.some(({ kind }) => kind !== 'name') ? tokens : null;
}

export function readAlphabetic(stretch: string): Token[] {
  // Each word is judged by all the others, and no name has so many.
  if (stretch.split(/[-. ]+/).length > MAX_WORDS_IN_A_ROW)
    return [{ text: stretch, kind: 'unclear' }];

  const tokens: Token[] = [];
  WORD.lastIndex = 0;
  for (let match; (match = WORD.exec(stretch));) {
    const word = match[1] ?? '';
    const after = stretch.slice(WORD.lastIndex);
    const kind = kindOfWord(word, stretch.slice(0, match.index), after);
    const keepsDot =
      word.length <= LONGEST_ABBREVIATION || after.startsWith(' ');
    const parts = kind === 'name' && splitAtCapital(word);
    if (parts) tokens.push(...parts);
    else tokens.push({ text: keepsDot ? match[0] : word, kind });
  }
  return tokens;
}
