import { formatName, isResultTooLong } from '@/categories/domain/formatName';
import { extractName, type Extraction } from '@/extraction/domain/extractName';
import type { NameReading } from '@/extraction/domain/readContactName';
import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import { isEditedByHand, type Draft } from './draft';

export const MAX_INPUT_LENGTH = 1000;

export interface Conversion {
  name: string;
  result: string;
  problem: 'inputTooLong' | 'resultTooLong' | null;
  /** The labelled text that a name was, or could be, taken from. */
  labelled: string | null;
  /** Null when there is no badge to show. */
  method: Extraction['method'] | null;
  doubtful: boolean;
  /** The pick's reading, for as long as the field shows it. */
  reading: NameReading | null;
}

const NOTHING: Conversion = {
  name: '',
  result: '',
  problem: null,
  labelled: null,
  method: null,
  doubtful: false,
  reading: null,
};

export function convertDraft(
  draft: Draft,
  template: string,
  templates: readonly string[],
): Conversion {
  const text = cleanText(draft.text);
  if (countCharacters(text) > MAX_INPUT_LENGTH)
    return { ...NOTHING, problem: 'inputTooLong' };

  const pick = isEditedByHand(draft) ? null : draft.pick;
  const original = pick?.contact.displayName ?? text;
  const extraction = pick?.reading ?? extractName(text, templates, 'typed');
  const { name, method, doubtful } = draft.keepsLabel
    ? ({ name: original, method: 'none', doubtful: false } as const)
    : extraction;
  const result = formatName(template, name);

  return {
    name,
    result,
    problem: isResultTooLong(result) ? 'resultTooLong' : null,
    labelled: extraction.name === original ? null : original,
    method: pick || method !== 'none' ? method : null,
    doubtful,
    reading: pick?.reading ?? null,
  };
}
