import * as v from 'valibot';
import { cleanText } from '@/lib/domain/cleanText';

export const NAME_PARTS = [
  'prefix',
  'givenName',
  'middleName',
  'familyName',
  'suffix',
] as const;

export const namePartsSchema = v.object(
  v.entriesFromList(NAME_PARTS, v.optional(v.string())),
);

export type NamePart = (typeof NAME_PARTS)[number];
/** An absent part and an empty one are the same. */
export type NameParts = v.InferOutput<typeof namePartsSchema>;

export function toNameParts(
  source: Partial<Record<NamePart, string | null>>,
): NameParts {
  const parts: NameParts = {};
  for (const part of NAME_PARTS) if (source[part]) parts[part] = source[part];
  return parts;
}

export function differingParts(a: NameParts, b: NameParts): NamePart[] {
  return NAME_PARTS.filter((part) => (a[part] ?? '') !== (b[part] ?? ''));
}

export function sameParts(a: NameParts, b: NameParts): boolean {
  return differingParts(a, b).length === 0;
}

export function showsAs(contact: { fullName: string }, name: string): boolean {
  return cleanText(contact.fullName) === cleanText(name);
}

const withoutCommas = (text: string) => cleanText(text.replace(/,/g, ' '));

/** Whether the parts make up this name, however an account's sync has divided it. */
export function spells(
  parts: NameParts,
  name: string,
  simplify = withoutCommas,
): boolean {
  const { prefix, givenName, middleName, familyName, suffix } = parts;
  return [
    [givenName, middleName, familyName].join(' '),
    [familyName, middleName, givenName].join(' '),
    [familyName, middleName, givenName].join(''),
  ].some(
    (core) => simplify([prefix, core, suffix].join(' ')) === simplify(name),
  );
}
