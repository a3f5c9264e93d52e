import { cleanText } from '@/lib/domain/cleanText';
import { isDoubtfulCut } from './isDoubtfulCut';
import { isPlainName } from './isPlainName';
import {
  findNameEdge,
  labelPatternsOf,
  type LabelPattern,
} from './labelPattern';
import { MAX_READ_LENGTH } from './words/readWords';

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

interface Span {
  first: number;
  last: number;
}

interface Cut extends Span {
  labelLength: number;
  doubtful: boolean;
}

const NONE: readonly string[] = [];
const REACH = 30;
// These belong to the character before them, so a name cannot start with one.
const ATTACHED = /[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;

const textOf = (text: readonly string[], { first, last }: Span) =>
  text.slice(first, last + 1).join('');

/** Only what is near a cut is read, so a long text costs no more for each cut than a short one. */
function cutsIntoName(text: readonly string[], from: Span, to: Span): boolean {
  const after = (first: number, last: number) =>
    textOf(text, { first, last: Math.min(last, first + REACH) });
  const before = (first: number, last: number) =>
    textOf(text, { first: Math.max(first, last - REACH), last });
  return (
    (to.first > from.first &&
      isDoubtfulCut(
        before(from.first, to.first - 1),
        after(to.first, to.last),
        'prefix',
      )) ||
    (to.last < from.last &&
      isDoubtfulCut(
        after(to.last + 1, from.last),
        before(to.first, to.last),
        'suffix',
      ))
  );
}

const isSafe = (cut: Cut) => !cut.doubtful;

const isPlainSpan = (text: readonly string[], span: Span) =>
  span.last - span.first < MAX_READ_LENGTH && isPlainName(textOf(text, span));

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
    const doubtful = cutsIntoName(text, span, { first, last });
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
        doubtful: cut.doubtful || isPlainSpan(characters, span),
      })),
    ].sort(
      (a, b) =>
        b.labelLength - a.labelLength ||
        Number(a.doubtful) - Number(b.doubtful),
    );

  function cutSafely(from: Span, cuts = cutsOf(from)): Span {
    let span = from;
    for (let cut = cuts.find(isSafe); cut; cut = cutsOf(span).find(isSafe))
      span = cut;
    return span;
  }

  const all = { first: 0, last: characters.length - 1 };
  const firstCuts = cutsOf(all);
  const whole = textOf(characters, cutSafely(all, firstCuts));
  const method = firstCuts.some(isSafe) ? 'pattern' : 'none';
  const [longest] = firstCuts;
  if (!longest?.doubtful)
    return { name: whole, method, doubtful: false, doubt: null };

  const doubt = { cut: textOf(characters, cutSafely(longest)), whole };
  return source === 'contact'
    ? { name: doubt.cut, method: 'pattern', doubtful: true, doubt }
    : { name: whole, method, doubtful: false, doubt };
}
