// Soft hyphen, zero-width space, word joiner, BOM, direction marks, embeddings and isolates.
const INVISIBLE =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Control characters and the Hangul fillers show as blanks too.
const BLANKS = /[\s\u0000-\u001f\u007f-\u009f\u3164\uffa0]+/g;
// Joiners and variation selectors are kept, but show nothing by themselves.
const VISIBLE = /[^ \u200c\u200d\ufe00-\ufe0f]/;
// Most text has none of this, and is given back as it is.
const MAY_NEED_CLEANING = /[^ -~가-힣]|^ | $| {2}/;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** The form in which any name or template is used. Never write it back into a field. */
export function cleanText(text: string): string {
  if (!MAY_NEED_CLEANING.test(text)) return text;
  const cleaned = text
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(BLANKS, ' ')
    .trim();
  return VISIBLE.test(cleaned) ? cleaned : '';
}

export function countCharacters(text: string): number {
  return text.replace(SURROGATE_PAIRS, '.').length;
}

export const hasLetter = (text: string) => /\p{L}/u.test(text);
