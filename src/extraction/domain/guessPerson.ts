import {
  cleanTemplate,
  PLACEHOLDER,
  type KnownTemplates,
} from '@/categories/domain/template';
import { oncePerObject } from '@/lib/domain/oncePerObject';
import type { Span } from './findLabels';
import { cutsIntoName, isDoubtfulCut } from './isDoubtfulCut';
import { arePlainName, isPlainName } from './isPlainName';
import { nameLikeness } from './nameLikeness';
import { findPeople } from './suggestName';
import {
  bareForm,
  isKnownNamePart,
  isNameAffix,
} from './words/alphabeticNames';
import { ALPHABETIC_VOCABULARY } from './words/alphabeticWords';
import { MAX_READ_LENGTH, readWords } from './words/readWords';
import { isPersonWord } from './words/word';

const WORD = /(?:\p{L}\p{M}*){2,}/gu;
const POSSESSIVE = "(?:['’]s)?";
const BETWEEN_WORDS = `${POSSESSIVE}[- .,&/_]{0,3}`;

/** The patterns that give a label away: all its words in a row, and each one that is no common name. */
function patternsOf(label: string): string[] {
  // Blotting out 엄마 would turn a mother into her child.
  const words = (label.match(WORD) ?? []).filter(
    (word) => !readWords(word).some(isPersonWord),
  );
  const isTelling = (word: string) => {
    const bare = bareForm(word);
    if (ALPHABETIC_VOCABULARY.has(bare) || isNameAffix(bare)) return false;
    // "Kim Lab" must not hold back every Kim, nor "ADA" Ada Lovelace.
    return (
      !isKnownNamePart(bare) ||
      (words.length === 1 && word !== word.toUpperCase())
    );
  };
  const phrase = words.length > 1 ? [words.join(BETWEEN_WORDS)] : [];
  return [...phrase, ...words.filter(isTelling)];
}

const ownWordsOf = oncePerObject((templates: readonly string[]) => {
  const patterns = templates
    .flatMap((template) => cleanTemplate(template).split(PLACEHOLDER))
    .flatMap(patternsOf)
    .sort((a, b) => b.length - a.length);
  return (
    patterns.length > 0 &&
    new RegExp(`(?:${patterns.join('|')})${POSSESSIVE}`, 'gi')
  );
});

/** Where words of these templates stand in cleaned text, however they are joined on. */
function findOwnWords(text: string, templates: readonly string[]): Span[] {
  const spans: Span[] = [];
  const pattern = text.length <= MAX_READ_LENGTH && ownWordsOf(templates);
  for (let match; pattern && (match = pattern.exec(text));) {
    const [word] = match;
    const before = text.slice(0, match.index);
    const after = text.slice(pattern.lastIndex);
    // The 새봄 of 김새봄 and the Church of Churchill are no words.
    const isInsideName =
      (/\p{L}$/u.test(before) && cutsIntoName(before, word, false)) ||
      (/^\p{L}/u.test(after) && cutsIntoName(word, after, true));
    if (!isInsideName && word !== text)
      spans.push({ start: match.index, end: pattern.lastIndex });
  }
  return spans;
}

/** Who may be meant by a text that is no plain name, and whether the app is sure of it. */
interface Guess {
  people: string[];
  isSure: boolean;
}

/** Reads the text with the words of the user's own templates blotted out. */
function guessAround(text: string, ownWords: readonly Span[]): Guess {
  const blotted = ownWords.reduce(
    (rest, { start, end }) =>
      rest.slice(0, start).padEnd(end, '/') + rest.slice(end),
    text,
  );
  // "새봄 엄마" is not the user's own 엄마.
  const people = findPeople(blotted).filter((name) => nameLikeness(name) > 0);
  const [person = '', rival] = people;
  const start = text.indexOf(person);
  const end = start + person.length;
  // With Grace/{name} saved, "Grace Ann Tully" may still be all her name.
  const dropsKnownName = ownWords.some(
    (word) =>
      isKnownNamePart(bareForm(text.slice(word.start, word.end))) &&
      isPlainName(
        text.slice(Math.min(start, word.start), Math.max(end, word.end)),
      ),
  );
  const isDoubtful =
    dropsKnownName ||
    isDoubtfulCut(text, { start: 0, end: text.length }, { start, end });
  return { people, isSure: !rival && !isDoubtful };
}

/** Null for a plain name. The user's own templates are better evidence than any word list. */
export function guessPerson(
  text: string,
  { current, former }: KnownTemplates,
): Guess | null {
  const ownWords = [
    ...findOwnWords(text, current),
    ...findOwnWords(text, former),
  ];
  if (ownWords.length > 0) return guessAround(text, ownWords);
  const words = readWords(text);
  if (arePlainName(text, words)) return null;
  const people = findPeople(text, words).filter((person) => person !== text);
  return { people, isSure: people.length === 1 };
}
