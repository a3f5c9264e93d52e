import { cleanText } from '@/lib/domain/cleanText';
import { wordPattern } from './search/wordPattern';

const MAX_QUERY_LENGTH = 1000;
// Most names have nothing to clean or unaccent, and skip that work.
const PLAIN = /^[ -~가-힣]*$/;
// Letters that Unicode does not split into a base and an accent.
const LOOKALIKES: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ħ: 'h',
  ð: 'd',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');
// People spell one name with and without these: Min-ji, O’Connell, 김 하린.
const JOINERS = /[- \u2010-\u2015'’‘ʼʻ`´・·]/g;
// The dot that the Cheonjiin keypad shows before a vowel is whole.
const UNFINISHED_VOWEL = /[\u318d\u119e\u11a2]+$/;

function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return cleanText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(LOOKALIKE, (character) => LOOKALIKES[character] ?? character);
}

/** Indexes once. The search keeps the order of `contacts`. */
export function createContactSearch<
  Contact extends { id: string; displayName: string },
>(contacts: readonly Contact[]): (query: string) => readonly Contact[] {
  const keys = contacts.map(({ displayName }) =>
    fold(displayName).replace(JOINERS, ''),
  );

  return (query) => {
    const folded = fold(query).replace(UNFINISHED_VOWEL, '');
    if (folded.length > MAX_QUERY_LENGTH) return [];
    const [first, ...others] = folded
      .split(' ')
      .map((word) => word.replace(JOINERS, ''))
      .filter(Boolean)
      .map((word, index, words) =>
        wordPattern(word, index === words.length - 1),
      );
    if (!first) return contacts;

    return contacts.filter((_, index) => {
      const key = keys[index] ?? '';
      return first.test(key) && others.every((pattern) => pattern.test(key));
    });
  };
}
