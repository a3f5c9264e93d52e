// Unicode files an emoji's variation selector and keycap under marks, with the accents.
export const isLetter = (character = '') =>
  /(?![\u20e3\ufe0e\ufe0f])[\p{L}\p{M}]/u.test(character);
export const isDigit = (character = '') => /\p{Nd}/u.test(character);
export const isLetterOrDigit = (character = '') =>
  isLetter(character) || isDigit(character);
export const isHyphen = (character = '') => /[-\u2010\u2011]/.test(character);
export const isLatin = (character = '') =>
  /[A-Za-z\u00c0-\u024f\u1e00-\u1eff]/.test(character);
