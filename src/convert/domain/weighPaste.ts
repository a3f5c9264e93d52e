import { nameLikeness } from '@/extraction/domain/nameLikeness';
import { readWords } from '@/extraction/domain/words/readWords';
import type { Conversion } from './convertDraft';
import { createClues } from './list/clues';

// These are written just as a rare name is.
const GREETING = /^(?:good|happy|merry) |^(?:h[ae]){2,}$/i;

/**
 * Whatever is typed is meant as a name, but a clipboard may as well hold a
 * password or a reply. So Paste wants evidence, and more of it to copy unasked.
 */
export function weighPaste({ single, list, settings }: Conversion) {
  if (!single || list.nobody) return { nobody: list.nobody, isSure: false };
  const { name, reading, method, concern, phone } = single;
  const clues = createClues(name, { region: settings.region, templates: [] });
  const hasSavedLabel = method === 'pattern';
  const isPossible = [single, ...reading.offers].some(
    (found) => clues.name(found.name).isPossible,
  );
  const isKnown =
    (isPossible && hasSavedLabel) ||
    (clues.name(name).isLikely && !GREETING.test(name)) ||
    nameLikeness(name) === 1 ||
    readWords(name)[0]?.kind === 'relative';
  return {
    nobody: isPossible || hasSavedLabel || phone ? null : ('sentence' as const),
    isSure: isKnown && !concern,
  };
}
