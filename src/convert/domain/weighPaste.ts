import { nameLikeness } from '@/extraction/domain/nameLikeness';
import type { Conversion } from './convertDraft';
import { createClues } from './list/clues';

// Niamh or 김별, but not xKfjQp.
const WRITTEN_AS_NAME = /^(?:\p{Lu}\p{Ll}{2,}|\p{Lo}+)$/u;
// Replies that are written just as a rare name is.
const SMALL_TALK =
  /^(?:good|happy|merry|nice|great|cool|perfect|awesome|congrats|done|nope|bye|wow|lol|omg|(?:h[ae]){2,}|안녕|미안|사랑해|아니|지금|오늘|내일)(?!\S)/i;

/**
 * Whatever is typed is meant as a name, but a clipboard may as well hold a
 * password or a reply. So Paste wants evidence, and more of it to copy unasked.
 */
export function weighPaste({ single, list, settings }: Conversion) {
  if (!single || list.nobody) return { nobody: list.nobody, isSure: false };
  const { name, reading, method, concern, phone } = single;
  const clues = createClues(name, { region: settings.region, templates: [] });
  const { isPossible, isLikely } = clues.name(name);
  const readsAsName = isLikely || (isPossible && WRITTEN_AS_NAME.test(name));
  const isKnown = nameLikeness(name) === 1;
  const hasSomeone =
    isPossible ||
    phone ||
    method === 'pattern' ||
    reading.offers.some((offer) => clues.name(offer.name).isPossible);
  return {
    nobody: hasSomeone ? null : ('sentence' as const),
    isSure: !concern && (isKnown || (readsAsName && !SMALL_TALK.test(name))),
  };
}
