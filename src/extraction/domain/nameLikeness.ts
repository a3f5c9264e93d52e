import { weighNames } from './weighNames';
import { findNames, readWords } from './words/readWords';
import { SCORE } from './words/word';

// A column of bare names beats one of the same names with labels.
const LABELLED_SHARE = 0.8;

/** Whether cleaned text is a plain name with both a family and a given name. */
export function isFullName(text: string): boolean {
  const [name] = findNames(text, readWords(text));
  return name?.text === text && name.script.rate(text).isFull;
}

/** How much cleaned text reads like a person's name, from 0 to 1. */
export function nameLikeness(text: string): number {
  const [best] = weighNames(text, readWords(text));
  if (!best) return 0;
  const likeness = Math.max(0, best.score) / SCORE.certain;
  return best.text === text ? likeness : likeness * LABELLED_SHARE;
}
