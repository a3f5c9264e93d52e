import * as korean from './suggestions/koreanWords';
import * as latin from './suggestions/latinWords';

const SHAPE =
  /^\p{L}[\p{L}\p{M}]*(?:(?:[-'’ ]|[.,] ?)\p{L}[\p{L}\p{M}]*)*\.?$/u;
const LABELS = new Set([
  ...korean.TITLES,
  ...korean.LABEL_WORDS,
  ...latin.TITLES,
  ...latin.LABEL_WORDS,
  '엄마',
  '아빠',
  'corporation',
]);
['hyung', 'barber', 'ta', 'dr'].forEach((word) => LABELS.delete(word));

/** Whether cleaned text is a name and nothing else. */
export function isPlainName(text: string): boolean {
  if (text.length > 80 || !SHAPE.test(text) || /[가-힣]{5}/.test(text))
    return false;
  const words = text.split(/[., ]+/);
  return (
    words.length === 1 ||
    !words.some(
      (word) => LABELS.has(word.toLowerCase()) || /^[A-Z]{3}$/.test(word),
    )
  );
}
