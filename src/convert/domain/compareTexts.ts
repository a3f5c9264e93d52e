import { disassemble } from 'es-hangul';

// Composing Hangul rewrites up to two syllables.
const KEY_LENGTH = 2;

/** How many characters stayed at the two ends, and how many went and came between them. */
function measureEdit(before: string, after: string) {
  const most = Math.min(before.length, after.length);
  let start = 0;
  while (start < most && before[start] === after[start]) start += 1;
  let end = 0;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end))
    end += 1;
  const kept = start + end;
  return { kept, removed: before.length - kept, added: after.length - kept };
}

export function isOneKey(before: string, after: string): boolean {
  const { kept, removed, added } = measureEdit(before, after);
  return kept > 0 && Math.max(removed, added) <= KEY_LENGTH;
}

/** By letters, as composition rewrites the last syllable. */
export function typesOn(before: string, after: string): boolean {
  const stem = before.slice(0, -1);
  return (
    after.startsWith(stem) &&
    disassemble(after.slice(stem.length, stem.length + KEY_LENGTH)).startsWith(
      disassemble(before.slice(-1)),
    )
  );
}

/** Whether a name or a line was corrected, and not replaced. */
export function isCorrection(before: string, after: string): boolean {
  const { kept, removed, added } = measureEdit(before, after);
  return kept > 0 && Math.min(removed, added) <= Math.min(kept, KEY_LENGTH);
}

const linesOf = (text: string) => new Set(text.match(/\S.*/g));

/** Whether a list was edited, and not replaced by another. */
export function isSameList(before: string, after: string): boolean {
  const { kept, removed, added } = measureEdit(before, after);
  if (kept > 0 && Math.min(removed, added) <= 1) return true;
  const [old, now] = [linesOf(before), linesOf(after)];
  const shared = [...now].filter((line) => old.has(line));
  return shared.length * 2 > Math.max(old.size, now.size);
}
