import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { cleanText } from '@/lib/domain/cleanText';
import { extractName, type ExtractionMethod } from './extractName';
import { isPlainName } from './isPlainName';
import { suggestName } from './suggestName';

export interface FoundName {
  name: string;
  method: ExtractionMethod;
}

/** Why a name needs a look. */
export type Concern = 'doubtfulCut' | 'notPlain';

export interface JudgedName extends FoundName {
  /** Null when the name is sure, or the user has decided. */
  concern: Concern | null;
}

/** What the app makes of the person's name inside a text, before the user has a say. */
export interface NameReading extends JudgedName {
  original: string;
  /** The text with every safe label off, and no doubtful cut made. */
  whole: string;
  /** The shorter names that a tap may choose. One with a model's method is only that model's. */
  offers: readonly FoundName[];
  /** The one offer that is safe to take for many names at once. */
  suggestion: string | null;
}

/** The one verdict, for Convert, Save and Batch. */
export function readStoredName(
  original: string,
  { current, former }: KnownTemplates,
): NameReading {
  const { name, doubt } = extractName(original, current, 'contact', former);
  const whole = doubt?.whole ?? name;
  const method = whole === original ? 'none' : 'pattern';
  const concern = doubt
    ? 'doubtfulCut'
    : isPlainName(whole)
      ? null
      : 'notPlain';
  const suggestion = concern && suggestName(whole);
  const offers = [...new Set([suggestion, doubt?.cut])].flatMap(
    (name): FoundName[] => (name ? [{ name, method }] : []),
  );
  return { original, whole, name: whole, method, concern, offers, suggestion };
}

export const readTypedName = (
  cleanedText: string,
  { current }: KnownTemplates,
) => readStoredName(cleanedText, { current, former: [] });

export function readContactName(
  { displayName, hasNameParts }: ContactSummary,
  templates: KnownTemplates,
): NameReading {
  const reading = readStoredName(cleanText(displayName), templates);
  // A company or a number holds no person to look for, and has a risk of its own.
  return hasNameParts
    ? reading
    : { ...reading, concern: null, offers: [], suggestion: null };
}

/** A model's answer is sure only where the app's own suggestion agrees. Otherwise the user decides. */
export function withAnswer(
  reading: NameReading,
  answer: FoundName | null,
): NameReading {
  if (!answer) return reading;
  const { whole, offers, suggestion } = reading;
  if (answer.name === suggestion)
    return { ...reading, ...answer, concern: null };
  const isNew =
    answer.name !== whole && offers.every(({ name }) => name !== answer.name);
  return {
    ...reading,
    offers: isNew ? [...offers, answer] : offers,
    suggestion: null,
  };
}

/** The reading with the name that the user chose, if they have. */
export function decideName(
  reading: NameReading,
  chosen: string | null,
): JudgedName {
  const { name, method, concern, original, offers } = reading;
  if (chosen === null) return { name, method, concern };
  const found = [reading, ...offers].find((offer) => offer.name === chosen);
  return {
    name: chosen,
    method: found?.method ?? (chosen === original ? 'none' : 'pattern'),
    concern: null,
  };
}
