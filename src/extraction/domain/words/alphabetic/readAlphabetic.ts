import type { Piece } from '../word';
import { kindOfWord } from './kindOfWord';

// The possessive is a word of its own. Other apostrophes and an abbreviation's dot stay in theirs.
const WORD =
  /(['’]s(?![^ .])|(?:[^-\u2010\u2011'’. ]|['’](?!s(?![^ .])))+)(?:\.ª?)?/g;
const MAX_WORDS_IN_A_ROW = 12;
const LONGEST_ABBREVIATION = 4;
const TWO_WORDS_IN_ONE =
  /^([A-Z][a-z]{2,}|[A-Z]{3,})([A-Z][a-z]{2,}|[A-Z]{3,})$/;

/** MinjiWork and GDSCMinji, but not McDonald or MinJi. */
function splitAtCapital(word: string): Piece[] | null {
  const pieces = TWO_WORDS_IN_ONE.exec(word)
    ?.slice(1)
    .map((text) => ({
      text,
      kind: kindOfWord({ word: text, before: '', after: '' }),
    }));
  return pieces?.some(({ kind }) => kind !== 'name') ? pieces : null;
}

export function readAlphabetic(stretch: string): Piece[] {
  // Each word is judged by all the others, and no name has so many.
  if (stretch.split(/[-. ]+/).length > MAX_WORDS_IN_A_ROW)
    return [{ text: stretch, kind: 'unclear' }];

  const pieces: Piece[] = [];
  WORD.lastIndex = 0;
  for (let match; (match = WORD.exec(stretch));) {
    const word = match[1] ?? '';
    const after = stretch.slice(WORD.lastIndex);
    const kind = kindOfWord({
      word,
      before: stretch.slice(0, match.index),
      after,
    });
    const keepsDot =
      word.length <= LONGEST_ABBREVIATION || after.startsWith(' ');
    const parts = kind === 'name' && splitAtCapital(word);
    if (parts) pieces.push(...parts);
    else pieces.push({ text: keepsDot ? match[0] : word, kind });
  }
  return pieces;
}
