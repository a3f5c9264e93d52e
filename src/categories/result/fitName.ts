import { typeScale } from '@/design-system';
import { formatName } from '../domain/formatName';

const ONE_LINE_SIZES = ['result', 'headline', 'screenTitle'] as const;
// The panel has room for a third line, should the words break badly.
const WRAPPED_LINES = 2;

// Generous averages: measuring for real would cost a second layout on each keystroke.
function widthOf(character: string): number {
  const isLatin = character <= '\u024f';
  if (!isLatin) return 1;
  if (character === ' ') return 0.3;
  return character >= 'A' && character <= 'Z' ? 0.8 : 0.6;
}

/** The type size for a result, which shrinks before it wraps. */
export function fitName(template: string, name: string, width: number) {
  let ems = 0;
  for (const character of formatName(template, name)) ems += widthOf(character);
  return (
    ONE_LINE_SIZES.find((size) => ems * typeScale[size].size <= width) ??
    (ems * typeScale.rowTitle.size <= width * WRAPPED_LINES
      ? 'rowTitle'
      : 'note')
  );
}
