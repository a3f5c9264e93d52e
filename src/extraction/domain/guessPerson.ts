import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import { splitTemplate } from '@/categories/domain/template';
import type { Span } from './findLabels';
import { isDoubtfulCut } from './isDoubtfulCut';
import { isPlainName } from './isPlainName';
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
const LETTER = /\p{L}/u;

/** The patterns that give a label away: all its words in a row, and each one that few are named. */
function patternsOf(label: string): string[] {
  // The word lists already know what to do with 엄마 and Club.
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
  const phrase = words.length > 1 ? [words.join('\\P{L}{0,3}')] : [];
  return [...phrase, ...words.filter(isTelling)];
}

const compiled = new WeakMap<readonly string[], RegExp>();

/** Compiled once a list, since every keystroke needs it. */
function patternOf(templates: readonly string[]): RegExp {
  const pattern =
    compiled.get(templates) ??
    new RegExp(
      templates
        .flatMap((template) =>
          Object.values<string>({ ...splitTemplate(template) }),
        )
        .flatMap(patternsOf)
        .sort((a, b) => b.length - a.length)
        .join('|') || '[]',
      'giu',
    );
  compiled.set(templates, pattern);
  return pattern;
}

/** Where words of these templates stand in cleaned text, however they are joined on. */
function findOwnWords(text: string, templates: readonly string[]): Span[] {
  const spans: Span[] = [];
  if (templates.length === 0 || text.length > MAX_READ_LENGTH) return spans;
  const pattern = patternOf(templates);
  const runsOn = (at: number) => LETTER.test(text.charAt(at));
  for (let match; (match = pattern.exec(text));) {
    const [start, end] = [match.index, pattern.lastIndex];
    // The 새봄 of 김새봄 and the Church of Churchill are no words.
    const isInsideName =
      (runsOn(start - 1) &&
        isDoubtfulCut(text, { start: 0, end }, { start: 0, end: start })) ||
      (runsOn(end) &&
        isDoubtfulCut(
          text,
          { start, end: text.length },
          { start: end, end: text.length },
        ));
    if (!isInsideName && match[0] !== text) spans.push({ start, end });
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
  const people = findPeople(
    ownWords.reduce(
      (rest, { start, end }) =>
        rest.slice(0, start).padEnd(end, '/') + rest.slice(end),
      text,
    ),
  );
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
  if (isPlainName(text)) return null;
  const people = findPeople(text).filter((person) => person !== text);
  return { people, isSure: people.length === 1 };
}
