import { findNames, readWords } from './words/readWords';
import { isPersonWord, type Word } from './words/word';

/** Whether cleaned text is one name and nothing else. */
export const isPlainName = (text: string) =>
  arePlainName(text, readWords(text));

/** The same, for a text whose words are already read. */
export function arePlainName(text: string, words: readonly Word[]): boolean {
  if (findNames(text, words)[0]?.text === text) return true;
  // With no name beside it, 엄마 or 사장님 is what the person is called.
  return (
    words.length > 0 &&
    words.every(isPersonWord) &&
    words.map((word) => word.text).join('') === text
  );
}
