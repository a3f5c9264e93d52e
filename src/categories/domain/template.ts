import { cleanText, countCharacters } from '@/lib/domain/cleanText';

export const PLACEHOLDER = '{name}';
export const MAX_TEMPLATE_LENGTH = 60;

const ANY_PLACEHOLDER = /[{｛] ?(?:name|이름) ?[}｝]/gi;
const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;

export type TemplateProblem =
  | 'lineBreak'
  | 'noPlaceholder'
  | 'severalPlaceholders'
  | 'noLabel'
  | 'templateTooLong';

export interface TemplateLabel {
  prefix: string;
  suffix: string;
}

export function cleanTemplate(template: string): string {
  return cleanText(template).replace(ANY_PLACEHOLDER, PLACEHOLDER);
}

export function hasPlaceholder(text: string): boolean {
  return cleanTemplate(text).includes(PLACEHOLDER);
}

/** The first `{word}` that is not the placeholder, and so is only text. */
export function findOtherBraces(template: string): string | undefined {
  return cleanText(template)
    .replace(ANY_PLACEHOLDER, '')
    .match(/[{｛][^{}｛｝]*[}｝]/)?.[0];
}

/** The text on each side of the name, or null unless there is exactly one placeholder. */
export function splitTemplate(template: string): TemplateLabel | null {
  const [prefix = '', suffix, ...more] =
    cleanTemplate(template).split(PLACEHOLDER);
  return suffix === undefined || more.length > 0 ? null : { prefix, suffix };
}

export function findTemplateProblem(template: string): TemplateProblem | null {
  // A line break that merely came along at the end of a paste is trimmed like a space.
  if (LINE_BREAK.test(template.trim())) return 'lineBreak';
  const label = splitTemplate(template);
  if (!label)
    return hasPlaceholder(template) ? 'severalPlaceholders' : 'noPlaceholder';
  if (!cleanText(label.prefix + label.suffix)) return 'noLabel';
  return countCharacters(cleanTemplate(template)) > MAX_TEMPLATE_LENGTH
    ? 'templateTooLong'
    : null;
}

/** The templates whose labels come off. Only contacts are matched against former ones. */
export interface KnownTemplates {
  current: readonly string[];
  former: readonly string[];
}
