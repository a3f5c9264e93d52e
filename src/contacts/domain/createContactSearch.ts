import { cleanText } from '@/lib/domain/cleanText';
import { foldText } from '@/lib/domain/foldText';
import { searchPattern } from './searchPattern';

const MAX_QUERY_LENGTH = 1000;
// People spell one name with and without these: Min-ji, O’Connell, 김 하린.
const JOINERS = /[- \u2010-\u2015'’‘ʼʻ`´・·]+/g;
// The 23 of "23 김민지" must not run on, or a half-typed 23기 would find it.
const NUMBER_END = new RegExp(`(\\d)${JOINERS.source}(?=\\p{L})`, 'gu');
// The dot that the Cheonjiin keypad shows before a vowel is whole.
const UNFINISHED_VOWEL = /[\u318d\u119e\u11a2]+$/;

const fold = (text: string) => foldText(cleanText(text));

/** Runs the words together, but for a line break after each number. */
const runTogether = (text: string) =>
  text.replace(NUMBER_END, '$1\n').replace(JOINERS, '');

/** Indexes once. The search keeps the order of `contacts`. */
export function createContactSearch<
  Contact extends { id: string; displayName: string },
>(contacts: readonly Contact[]): (query: string) => readonly Contact[] {
  const keys = contacts.map(({ displayName }) =>
    runTogether(fold(displayName)),
  );

  return (query) => {
    const folded = fold(query).replace(UNFINISHED_VOWEL, '');
    if (folded.length > MAX_QUERY_LENGTH) return [];
    const [first, ...others] = folded
      .split(' ')
      .flatMap((word) => runTogether(word).split('\n'))
      .filter(Boolean)
      .map((word, index, words) =>
        searchPattern(word, index === words.length - 1),
      );
    if (!first) return contacts;

    return contacts.filter((_, index) => {
      const key = keys[index] ?? '';
      return first.test(key) && others.every((pattern) => pattern.test(key));
    });
  };
}
