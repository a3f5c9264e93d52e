import * as korean from './suggestions/koreanWords';
import * as latin from './suggestions/latinWords';

const TITLES = new Set([...korean.TITLES, ...latin.TITLES]);
const titleOrNothing = (word = '') =>
  TITLES.has(
    word
      .trim()
      .toLowerCase()
      .replace(/[.님]$/, ''),
  )
    ? word
    : '';

/** `name` with the job title or honorific right beside it in `stored`, or null if there is none. */
export function withTitle(stored: string, name: string): string | null {
  const [before = '', after] = stored.split(name);
  if (after === undefined) return null;
  const titled =
    titleOrNothing(/\p{L}+\.? $/u.exec(before)?.[0]) +
    name +
    titleOrNothing(/^ ?\p{L}+/u.exec(after)?.[0]);
  return titled === name ? null : titled;
}
