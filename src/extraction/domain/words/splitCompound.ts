import {
  isPersonWord,
  SCORE,
  type Token,
  type Rating,
  type WordKind,
} from './word';

/** What a script that is written without spaces has to say about its words. */
export interface CompoundRules {
  kindIfKnown(word: string): WordKind | undefined;
  rate(name: string): Rating;
  /** The kind of a word that must not be split, though it seems to hold a known one. */
  kindIfWhole(word: string): WordKind | undefined;
  /** Reads a word that neither starts nor ends with a known one. */
  readUnknown(word: string): Token[];
}

const LONGEST_COMPOUND = 24;
const LONGEST_KNOWN_WORD = 7;
const NAME_LENGTH = 3;

/** Splits 한빛전자김민지대리님 into its words, from the outside in. */
export function splitCompound(word: string, rules: CompoundRules): Token[] {
  if (word.length > LONGEST_COMPOUND) return [{ text: word, kind: 'unclear' }];
  const kind = rules.kindIfKnown(word) ?? rules.kindIfWhole(word);
  if (kind) return [{ text: word, kind }];
  return (
    splitKnownEnd(word, rules) ??
    splitKnownStart(word, rules) ??
    rules.readUnknown(word)
  );
}

/** Whether a name lies across `at`, as 김태형 does in 김태|형님 and 회사김태|형. */
function crossesName(word: string, at: number, rules: CompoundRules): boolean {
  return [at - 2, at - 1].some((start) => {
    // One syllable left over in front would be the real surname.
    if (start < 0 || start === 1) return false;
    const name = word.slice(start, start + NAME_LENGTH);
    const rest = word.slice(start + NAME_LENGTH);
    return (
      (rest === '' || rules.kindIfKnown(rest)) &&
      rules.rate(name).score >= SCORE.certain &&
      rules.kindIfWhole(name) === 'name'
    );
  });
}

function splitKnownEnd(word: string, rules: CompoundRules): Token[] | null {
  for (
    let at = Math.max(1, word.length - LONGEST_KNOWN_WORD);
    at < word.length;
    at += 1
  ) {
    const text = word.slice(at);
    const kind = rules.kindIfKnown(text);
    if (!kind || crossesName(word, at, rules)) continue;
    const tokens = [...splitCompound(word.slice(0, at), rules), { text, kind }];
    const holdsPerson = tokens.some(
      (token) =>
        isPersonWord(token) ||
        (token.kind === 'name' &&
          token.text.length >= NAME_LENGTH &&
          rules.rate(token.text).score >= SCORE.wholeName),
    );
    // 한빛 is a given name, but in 한빛전자 it names the firm.
    return holdsPerson ? tokens : [{ text: word, kind: 'label' }];
  }
  return null;
}

function splitKnownStart(word: string, rules: CompoundRules): Token[] | null {
  for (
    let at = Math.min(LONGEST_KNOWN_WORD, word.length - 2);
    at >= 2;
    at -= 1
  ) {
    const text = word.slice(0, at);
    const rest = word.slice(at);
    // A label built on a known word, as 홍보부 is, may seem to take the surname after it.
    const isBuiltLabel =
      rules.kindIfWhole(text) === 'label' &&
      rules.rate(rest).isFull &&
      rest.length >= NAME_LENGTH;
    const kind =
      rules.kindIfKnown(text) ?? (isBuiltLabel ? 'label' : undefined);
    // The 장 of 사진부장한나 may be her surname.
    if (kind === 'title' && crossesName(word, at, rules)) continue;
    if (kind) return [{ text, kind }, ...splitCompound(rest, rules)];
  }
  return null;
}
