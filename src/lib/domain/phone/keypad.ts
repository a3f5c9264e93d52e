const FULL_WIDTH = /[\uff01-\uff5e]/g;
// The Hangul vowel ㅡ and the kana ー get typed for a dash.
const DASHES = /[\u2010-\u2015\u2212\u30fc\u3161]/g;

/** Full-width characters and dashes in their ASCII forms, each at the same index. */
export const toKeypad = (text: string) =>
  text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(DASHES, '-');

/** The digits of a number, without its extension or pause. */
export const digitsOf = (text: string) =>
  /\d[^a-z,;#]*/i.exec(toKeypad(text))?.[0].replace(/\D/g, '') ?? '';
