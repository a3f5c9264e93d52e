const isOpen = (text: string) => text.lastIndexOf('(') > text.lastIndexOf(')');
const MAX_PARTS_INSIDE = 6;

/** Undoes the cuts that fell inside brackets: `김민지 (컴공` and `23학번)`. */
export function rejoinBrackets(parts: string[], glue: string): string[] {
  const joined: string[] = [];
  for (let index = 0; index < parts.length;) {
    const closing = isOpen(parts[index] ?? '')
      ? parts
          .slice(index + 1, index + MAX_PARTS_INSIDE)
          .findIndex((part) => /^[^(]*\)/.test(part))
      : -1;
    const end = index + closing + 2;
    joined.push(parts.slice(index, end).join(glue));
    index = end;
  }
  return joined;
}
