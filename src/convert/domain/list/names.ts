import { extractName } from '@/extraction/domain/extractName';
import { isPlainName } from '@/extraction/domain/isPlainName';
import { isFullName, nameLikeness } from '@/extraction/domain/nameLikeness';
import { suggestName } from '@/extraction/domain/suggestName';
import type { ListSettings } from './pastedList';

/** What may follow a name's own comma. */
export const NAME_SUFFIX = String.raw`(?:[JS]r|II|III|IV|Ph\.?D|M\.?D|Esq)\b`;

export const hasLetter = (text: string) => /\p{L}/u.test(text);
export const hasHangul = (text: string) => /[가-힣]/.test(text);

export const withoutLabel = (text: string, { templates }: ListSettings) =>
  extractName(text, templates, 'typed').name;

/** Whether the text is a full name, alone or with any label beside it. */
export function holdsFullName(text: string, settings: ListSettings): boolean {
  if (!hasLetter(text)) return false;
  const name = withoutLabel(text, settings);
  return isFullName(name) || isFullName(suggestName(name) ?? '');
}

/** Whether the text is a likely name, full or not, with no label but a saved one. */
export function isLikelyName(text: string, settings: ListSettings): boolean {
  const name = withoutLabel(text, settings);
  return isPlainName(name) && nameLikeness(name) > 0;
}

/** For choosing among cells: a full name beats whatever only resembles one. */
export function nameScore(text: string, settings: ListSettings): number {
  if (!hasLetter(text) || /\S@\S|:\/\//.test(text)) return -1;
  const name = withoutLabel(text, settings);
  return nameLikeness(name) + Number(isFullName(name));
}

// 박지수 엄마 is neither a plain name nor has a suggestion, but is someone.
export const mayBeSomeone = (text: string) =>
  isPlainName(text) ||
  !!suggestName(text) ||
  /(?:엄마|아빠|어머니|아버지|어머님|아버님|\bmom|\bdad)$/i.test(text);
