import { cleanText } from '@/lib/domain/cleanText';
import { isDoubtfulCut, type Span } from './isDoubtfulCut';
import { labelPatternsOf, passSide, type LabelPattern } from './labelPattern';

export type ExtractionMethod = 'pattern' | 'device_ai' | 'cloud_ai' | 'none';

export interface Extraction {
  name: string;
  method: ExtractionMethod;
  doubtful: boolean;
}

// These belong to the character before them, so a name cannot start with one.
const ATTACHED = /[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;

function findCut(
  text: readonly string[],
  span: Span,
  patterns: readonly LabelPattern[],
  mayDoubt: boolean,
) {
  for (const { prefix, suffix, ignoresCase } of patterns) {
    const first = passSide(text, span.first, prefix, ignoresCase);
    if (first === null) continue;
    const last = passSide(text, span.last, suffix, ignoresCase);
    if (last === null || first > last) continue;
    if (first > span.first && ATTACHED.test(text[first] ?? '')) continue;
    const doubtful = isDoubtfulCut(text, span, { first, last });
    if (mayDoubt || !doubtful) return { first, last, doubtful };
  }
  return null;
}

/** Takes every label of `templates` off the text. */
export function extractName(
  text: string,
  templates: readonly string[],
  source: 'typed' | 'contact',
): Extraction {
  const cleaned = cleanText(text);
  const characters = [...cleaned];
  const patterns = labelPatternsOf(templates);

  const firstCut = findCut(
    characters,
    { first: 0, last: characters.length - 1 },
    patterns,
    source === 'contact',
  );
  if (!firstCut) return { name: cleaned, method: 'none', doubtful: false };

  let span: Span = firstCut;
  for (
    let cut: Span | null = span;
    cut;
    cut = findCut(characters, span, patterns, false)
  )
    span = cut;
  return {
    name: characters.slice(span.first, span.last + 1).join(''),
    method: 'pattern',
    doubtful: firstCut.doubtful,
  };
}
