import { cleanText } from '@/lib/domain/cleanText';
import { isPlainName } from './isPlainName';
import type { Candidate } from './suggestions/candidate';
import { findHanNames } from './suggestions/findHanNames';
import {
  findKoreanNames,
  isShopOrSpacedName,
} from './suggestions/findKoreanNames';
import { findLatinNames } from './suggestions/findLatinNames';

const MAX_STORED_LENGTH = 200;
const MIN_SCORE = 2;
// With only spaces between the words, they may all be one name.
const MIN_SCORE_WITHOUT_SEPARATOR = 3;
const MIN_LEAD = 1;
const BRACKET_PENALTY = 2;
const BRACKETED = /[([{<（【「〈《][^)\]}>）】」〉》]*/g;
const ONLY_WORDS = /^[\p{L}\p{M} ]+$/u;

/** The person's name inside a labelled name. Null for a plain name, and whenever unsure. */
export function suggestName(stored: string): string | null {
  const text = cleanText(stored);
  if (
    text.length > MAX_STORED_LENGTH ||
    isPlainName(text) ||
    isShopOrSpacedName(text) ||
    /엄마|아빠|\b(?:mom|dad)\b/i.test(text)
  )
    return null;

  const outsideBrackets = text.replace(BRACKETED, '|');
  const weigh = ({ name, score }: Candidate) => ({
    name,
    score: outsideBrackets.includes(name) ? score : score - BRACKET_PENALTY,
  });
  const [best, runnerUp] = [
    ...findKoreanNames(text),
    ...findLatinNames(text),
    ...findHanNames(text),
  ]
    .map(weigh)
    .sort((a, b) => b.score - a.score);

  if (!best || !isPlainName(best.name)) return null;
  if (
    best.score <
    (ONLY_WORDS.test(text) ? MIN_SCORE_WITHOUT_SEPARATOR : MIN_SCORE)
  )
    return null;
  return runnerUp && best.score - runnerUp.score < MIN_LEAD ? null : best.name;
}
