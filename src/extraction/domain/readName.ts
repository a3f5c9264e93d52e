import type { KnownTemplates } from '@/categories/domain/template';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { cleanText } from '@/lib/domain/cleanText';
import {
  extractName,
  NO_TEMPLATES,
  type ExtractionMethod,
} from './extractName';
import { guessPerson } from './guessPerson';
import { isPlainName } from './isPlainName';
import { isFullName } from './nameLikeness';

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

/** The one verdict on cleaned text, for Convert, Save and Batch. */
export function readStoredName(
  original: string,
  templates: KnownTemplates,
  source: 'typed' | 'contact' = 'contact',
): NameReading {
  const { name: extracted, doubt } = extractName(
    original,
    templates.current,
    source,
    templates.former,
  );
  const whole = doubt?.whole ?? extracted;
  const method = whole === original ? 'none' : 'pattern';
  const guess = guessPerson(whole, templates);
  const [person] = guess?.isSure ? guess.people : [];
  // Where a label may be part of the name, as in 도운스님, no less than a full name will do.
  const suggestion =
    person && (!doubt || (person !== doubt.cut && isFullName(person)))
      ? person
      : null;
  // Beside the suggestion 김태형 for 회사김태형, nobody wants 회사김태.
  const cut =
    doubt && (!suggestion || isPlainName(doubt.cut)) ? doubt.cut : null;

  const offers = (guess?.people ?? [])
    .filter((name) => name !== cut)
    .map((name): FoundName => ({ name, method }));
  if (cut) offers.push({ name: cut, method: 'pattern' });
  const concern = cut ? 'doubtfulCut' : guess && 'notPlain';
  return { original, whole, name: whole, method, concern, offers, suggestion };
}

export const readTypedName = (
  cleanedText: string,
  { current }: KnownTemplates,
) => readStoredName(cleanedText, { current, former: NO_TEMPLATES }, 'typed');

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
