import { cleanText } from '@/lib/domain/cleanText';
import { COURTESY_TITLES } from './words/alphabeticNames';
import { OFTEN_NAMES } from './words/alphabeticWords';
import { bareForm } from './words/alphabeticNames';
import { readWords } from './words/readWords';
import { isTitle, type Word } from './words/word';

const BEFORE_NAME = /^ ?$/;
const AFTER_NAME = /^ ?[-,/_|(]? ?$/;

function readsAsTitle(word: Word): boolean {
  const bare = bareForm(word.text);
  return (
    isTitle(word) ||
    COURTESY_TITLES.has(bare) ||
    OFTEN_NAMES.get(bare) === 'title'
  );
}

/** `name` with the job title or honorific right beside it in `stored`, or null if there is none. */
export function withTitle(stored: string, name: string): string | null {
  const text = cleanText(stored);
  const words = readWords(text);
  const first = words.find(
    ({ kind, start }) => kind === 'name' && text.startsWith(name, start),
  );
  if (!name || !first) return null;

  let { start } = first;
  let end = start + name.length;
  for (const word of words.filter((other) => other.start >= end)) {
    const gap = text.slice(end, word.start);
    const isBracketed = gap.includes('(');
    if (
      !readsAsTitle(word) ||
      !AFTER_NAME.test(gap) ||
      (isBracketed && text[word.end] !== ')')
    )
      break;
    end = word.end + (isBracketed ? 1 : 0);
  }
  for (const word of words.filter((other) => other.end <= start).reverse()) {
    if (!readsAsTitle(word) || !BEFORE_NAME.test(text.slice(word.end, start)))
      break;
    start = word.start;
  }
  return end - start > name.length ? text.slice(start, end) : null;
}
