import { typeScale } from '@/design-system';

/** In points at the standard text size. */
export interface Room {
  width: number;
  height: number;
}

const NAME_SIZES = ['result', 'headline', 'screenTitle'] as const;
const SPACE_EMS = 0.3;

// Generous averages: measuring for real would cost a second layout on each keystroke.
function widthOf(character: string): number {
  const isLatin = character <= '\u024f';
  if (!isLatin) return 1;
  return character >= 'A' && character <= 'Z' ? 0.8 : 0.6;
}

function emsOf(word: string): number {
  let ems = 0;
  for (const character of word) ems += widthOf(character);
  return ems;
}

function countLines(words: readonly number[], emsInLine: number): number {
  let lines = 0;
  let used = Infinity;
  for (const ems of words) {
    if (used + SPACE_EMS + ems <= emsInLine) {
      used += SPACE_EMS + ems;
    } else {
      // A split word reads badly, so it counts as a line more than it takes.
      lines += ems > emsInLine ? Math.ceil(ems / emsInLine) + 1 : 1;
      used = ems % emsInLine;
    }
  }
  return lines;
}

function wrapOrShrink<Size extends 'rowTitle' | 'prose'>(
  words: readonly number[],
  name: Size,
  room: Room,
) {
  const { size, lineHeight } = typeScale[name];
  return countLines(words, room.width / size) * lineHeight <= room.height
    ? name
    : 'note';
}

/** A name shrinks before it wraps. */
export function fitName(text: string, room: Room) {
  const words = text.split(' ').map(emsOf);
  return (
    NAME_SIZES.find(
      (name) => countLines(words, room.width / typeScale[name].size) === 1,
    ) ?? wrapOrShrink(words, 'rowTitle', room)
  );
}

export function fitMessage(text: string, room: Room) {
  return wrapOrShrink(text.split(' ').map(emsOf), 'prose', room);
}
