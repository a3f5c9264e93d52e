import { isHyphen, isLetter, isLatin, isSyllable } from './characters';
import { TWO_SYLLABLE_SURNAMES } from './koreanSurnames';

export interface Span {
  first: number;
  last: number;
}

const FULL_NAME_SYLLABLES = 3;

/** Whether a cut just before `index` goes through a word. */
function touches(text: readonly string[], index: number): boolean {
  const [before, after, next] = [text[index - 1], text[index], text[index + 1]];
  if (isLetter(before) && isLetter(after))
    return isSyllable(before) === isSyllable(after) && after !== '님';
  return (
    (isHyphen(before) && isLatin(text[index - 2]) && isLatin(after)) ||
    (isHyphen(after) && isLatin(before) && isLatin(next))
  );
}

function keepsFullName(
  text: readonly string[],
  name: Span,
  side: 'first' | 'last',
): boolean {
  const step = side === 'first' ? 1 : -1;
  const syllables: string[] = [];
  // One syllable past the longest name that matters is enough to decide.
  for (
    let index = name[side];
    syllables.length <= FULL_NAME_SYLLABLES;
    index += step
  ) {
    const character = text[index] ?? '';
    if (index < name.first || index > name.last || !isSyllable(character))
      break;
    syllables.push(character);
  }
  const word = (side === 'first' ? syllables : syllables.reverse()).join('');
  const longSurname = TWO_SYLLABLE_SURNAMES.includes(word.slice(0, 2));
  return word.length >= FULL_NAME_SYLLABLES + (longSurname ? 1 : 0);
}

/** Whether narrowing `from` to `to` may have taken part of the name: 김태형 less 형. */
export function isDoubtfulCut(
  text: readonly string[],
  from: Span,
  to: Span,
): boolean {
  return (
    (to.first > from.first &&
      touches(text, to.first) &&
      !keepsFullName(text, to, 'first')) ||
    (to.last < from.last &&
      touches(text, to.last + 1) &&
      !keepsFullName(text, to, 'last'))
  );
}
