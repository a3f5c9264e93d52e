import { cleanText } from '@/lib/domain/cleanText';
import { isDoubtfulCut, type Span } from './isDoubtfulCut';
import { isPlainName } from './isPlainName';
import {
  findNameEdge,
  labelPatternsOf,
  type LabelPattern,
} from './labelPattern';

export type ExtractionMethod = 'pattern' | 'device_ai' | 'cloud_ai' | 'none';

export interface Extraction {
  name: string;
  method: ExtractionMethod;
  doubtful: boolean;
}

/** Both sides of a doubtful cut (김태 and 김태형), each with all safe labels off. */
export interface Doubt {
  cut: string;
  whole: string;
}

export interface TemplateExtraction extends Extraction {
  doubt: Doubt | null;
}

interface Cut extends Span {
  labelLength: number;
  doubtful: boolean;
}

const NONE: readonly string[] = [];
// These belong to the character before them, so a name cannot start with one.
const ATTACHED = /[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;

const textOf = (text: readonly string[], { first, last }: Span) =>
  text.slice(first, last + 1).join('');

function findCuts(
  text: readonly string[],
  span: Span,
  patterns: readonly LabelPattern[],
): Cut[] {
  const cuts: Cut[] = [];
  for (const { prefix, suffix, length, ignoresCase } of patterns) {
    const first = findNameEdge(text, span.first, prefix, ignoresCase);
    if (first === null) continue;
    const last = findNameEdge(text, span.last, suffix, ignoresCase);
    if (last === null || first > last) continue;
    if (first > span.first && ATTACHED.test(text[first] ?? '')) continue;
    const doubtful = isDoubtfulCut(text, span, { first, last });
    cuts.push({ first, last, labelLength: length, doubtful });
  }
  return cuts;
}

/** Takes every label off the text. A doubtful cut is made only as a contact's first. */
export function extractName(
  text: string,
  templates: readonly string[],
  source: 'typed' | 'contact',
  formerTemplates: readonly string[] = NONE,
): TemplateExtraction {
  const characters = [...cleanText(text)];
  const current = labelPatternsOf(templates);
  const former = labelPatternsOf(source === 'contact' ? formerTemplates : NONE);

  const cutsOf = (span: Span) =>
    [
      ...findCuts(characters, span, current),
      ...findCuts(characters, span, former).map((cut) => ({
        ...cut,
        doubtful: cut.doubtful || isPlainName(textOf(characters, span)),
      })),
    ].sort((a, b) => b.labelLength - a.labelLength);

  function cutSafely(from: Span): Span {
    let span = from;
    for (let next: Span | undefined = from; next;) {
      span = next;
      next = cutsOf(span).find((cut) => !cut.doubtful);
    }
    return span;
  }

  const all = { first: 0, last: characters.length - 1 };
  const safe = cutSafely(all);
  const whole = textOf(characters, safe);
  const isUncut = safe === all;
  const method = isUncut ? 'none' : 'pattern';
  const [doubtfulCut] = isUncut ? cutsOf(all) : [];
  if (!doubtfulCut)
    return { name: whole, method, doubtful: false, doubt: null };

  const doubt = { cut: textOf(characters, cutSafely(doubtfulCut)), whole };
  return source === 'contact'
    ? { name: doubt.cut, method: 'pattern', doubtful: true, doubt }
    : { name: whole, method, doubtful: false, doubt };
}
