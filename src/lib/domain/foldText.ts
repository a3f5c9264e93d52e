// Most names have nothing to unaccent, and skip that work.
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

/** Text as it is compared: in lower case and without accents, so that Søren is soren. */
export function foldText(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(LOOKALIKE, (letter) => LOOKALIKES[letter] ?? letter);
}

/** The pattern that matches just this text. */
export const escapePattern = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
