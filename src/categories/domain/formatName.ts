import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import { splitTemplate } from './template';

export const MAX_RESULT_LENGTH = 100;

export function formatName(template: string, input: string): string {
  const label = splitTemplate(template);
  const name = cleanText(input);
  return label && name ? label.prefix + name + label.suffix : '';
}

export function isResultTooLong(result: string): boolean {
  return countCharacters(result) > MAX_RESULT_LENGTH;
}
