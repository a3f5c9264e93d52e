import { isPlainName } from './isPlainName';
import { findHanNames } from './suggestions/findHanNames';
import { findKoreanNames } from './suggestions/findKoreanNames';
import { findLatinNames } from './suggestions/findLatinNames';

/** How much cleaned text reads like a person's name, from 0 to 1. */
export function nameLikeness(text: string): number {
  const scores = [findKoreanNames, findLatinNames, findHanNames]
    .flatMap((find) => find(text.slice(0, 80)))
    .map(({ score }) => score / 4);
  return Math.min(1, Math.max(0, ...scores));
}

/** Whether cleaned text is a plain name with both a family and a given name. */
export function isFullName(text: string): boolean {
  return isPlainName(text) && nameLikeness(text) === 1;
}
