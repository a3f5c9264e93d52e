import { findNames, readWords } from './words/readWords';
import { isPersonWord } from './words/word';

/** Whether cleaned text is one name and nothing else. */
export function isPlainName(text: string): boolean {
  const words = readWords(text);
  if (findNames(text, words)[0]?.text === text) return true;
  // With no name beside it, 엄마 or 사장님 is what the person is called.
  return (
    words.length > 0 &&
    words.every(isPersonWord) &&
    words.map((word) => word.text).join('') === text
  );
}
