import { cleanText } from '@/lib/domain/cleanText';
import { findLabels, type LabelCut, type Span } from './findLabels';
import { isDoubtfulCut } from './isDoubtfulCut';
import { isPlainName } from './isPlainName';

export type ExtractionMethod = 'pattern' | 'device_ai' | 'cloud_ai' | 'none';

interface Extraction {
  name: string;
  method: ExtractionMethod;
  doubtful: boolean;
  /** Both sides of a doubtful cut (김태 and 김태형), each with all safe labels off. */
  doubt: { cut: string; whole: string } | null;
}

interface Cut extends LabelCut {
  doubtful: boolean;
}

export const NO_TEMPLATES: readonly string[] = [];

// Without its title, the contact 김 대표 or 큰언니 would be only 김 or 큰.
const LONE_SYLLABLE = /(?:^|[^가-힣])[가-힣]$/;

const isSafe = (cut: Cut) => !cut.doubtful;

/** Takes every label off the text. A doubtful cut is made only as a contact's first. */
export function extractName(
  stored: string,
  templates: readonly string[],
  source: 'typed' | 'contact',
  formerTemplates: readonly string[] = NO_TEMPLATES,
): Extraction {
  const text = cleanText(stored);
  const former = source === 'contact' ? formerTemplates : NO_TEMPLATES;
  const textOf = ({ start, end }: Span) => text.slice(start, end);

  const isDoubtful = (span: Span, cut: LabelCut) =>
    isDoubtfulCut(text, span, cut) ||
    (source === 'contact' &&
      /^ ?[가-힣]/.test(cut.label.suffix) &&
      LONE_SYLLABLE.test(text.substring(cut.end - 2, cut.end)));

  const cutsOf = (span: Span): Cut[] =>
    [
      ...findLabels(text, span, templates).map((cut) => ({
        ...cut,
        doubtful: isDoubtful(span, cut),
      })),
      ...findLabels(text, span, former).map((cut) => ({
        ...cut,
        doubtful: isDoubtful(span, cut) || isPlainName(textOf(span)),
      })),
    ].sort(
      (a, b) =>
        b.label.length - a.label.length ||
        Number(a.doubtful) - Number(b.doubtful),
    );

  function cutSafely(from: Span, cuts = cutsOf(from)): string {
    let span = from;
    for (let cut = cuts.find(isSafe); cut; cut = cutsOf(span).find(isSafe))
      span = cut;
    return textOf(span);
  }

  const all = { start: 0, end: text.length };
  const firstCuts = cutsOf(all);
  const whole = cutSafely(all, firstCuts);
  const method = whole === text ? 'none' : 'pattern';
  const [longest] = firstCuts;
  if (!longest?.doubtful)
    return { name: whole, method, doubtful: false, doubt: null };

  const doubt = { cut: cutSafely(longest), whole };
  return source === 'contact'
    ? { name: doubt.cut, method: 'pattern', doubtful: true, doubt }
    : { name: whole, method, doubtful: false, doubt };
}
