import tokens from './tokens.json';

export type TypeSize = keyof typeof tokens.type;

/** In points at the standard text size. */
export interface Room {
  width: number;
  height: number;
}

const SPACE_EMS = 0.3;

// Generous averages: measuring for real would cost a second layout on each keystroke.
function widthOf(character: string): number {
  const isLatin = character <= '\u024f';
  if (!isLatin) return 1;
  return character >= 'A' && character <= 'Z' ? 0.8 : 0.6;
}

const emsOf = (word: string) =>
  [...word].reduce((ems, character) => ems + widthOf(character), 0);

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

/** The first of `sizes` at which the whole text shows in the room, if any. */
export function fitType<Size extends TypeSize>(
  text: string,
  sizes: readonly Size[],
  room: Room,
): Size | undefined {
  const words = text.split(' ').map(emsOf);
  return sizes.find((name) => {
    const { size, lineHeight } = tokens.type[name];
    return countLines(words, room.width / size) * lineHeight <= room.height;
  });
}
