/** A stretch that may be the name. About 2 for a given name alone, and 4 for a full name. */
export interface Candidate {
  name: string;
  score: number;
}

/** Stands where a title was, since a person's name is usually beside one. */
export const TITLE_MARK = '\u0001';

export const words = (list: string) => list.trim().split(/\s+/);

/** A pattern for any word of a list, longest first. */
export const anyOf = (list: readonly string[]) =>
  `(?:${[...list].sort((a, b) => b.length - a.length).join('|')})`;

/** Scores each match of `pattern` in a text whose labels have been masked. */
export function collectCandidates(
  masked: string,
  pattern: RegExp,
  judge: (stretch: string, isTitled: boolean) => Candidate,
): Candidate[] {
  return [...masked.matchAll(pattern)].map(({ 0: stretch, index }) => {
    const isTitled =
      masked.slice(0, index).trimEnd().endsWith(TITLE_MARK) ||
      masked
        .slice(index + stretch.length)
        .trimStart()
        .startsWith(TITLE_MARK);
    const { name, score } = judge(stretch, isTitled);
    return { name, score: score + (isTitled && score > 0 ? 1 : 0) };
  });
}
