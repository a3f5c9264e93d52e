import * as v from 'valibot';
import { cleanText } from '@/lib/domain/cleanText';

export const NAME_PARTS = [
  'prefix',
  'givenName',
  'middleName',
  'familyName',
  'suffix',
] as const;

// Android also stores the whole name. It is kept where it is not just the parts joined.
const STORED_PARTS = [...NAME_PARTS, 'whole'] as const;

export const storedNameSchema = v.object(
  v.entriesFromList(STORED_PARTS, v.optional(v.string())),
);

export type NamePart = (typeof NAME_PARTS)[number];
/** An absent part and an empty one are the same. */
export type NameParts = Partial<Record<NamePart, string>>;
export type StoredName = v.InferOutput<typeof storedNameSchema>;

export function toNameParts(
  source: Partial<Record<NamePart, string | null>>,
): NameParts {
  const parts: NameParts = {};
  for (const part of NAME_PARTS) if (source[part]) parts[part] = source[part];
  return parts;
}

export function sameName(a: StoredName, b: StoredName): boolean {
  return STORED_PARTS.every((part) => (a[part] ?? '') === (b[part] ?? ''));
}

const FAMILY_FIRST = /^[\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff가-힣]+$/;

/** As a phone does: family name first and no space for Hangul, Han and kana. */
export function composeFullName({
  prefix,
  givenName,
  middleName,
  familyName,
  suffix,
}: NameParts): string {
  if (!prefix && !middleName && !familyName && !suffix) return givenName ?? '';
  const eastern = [familyName, middleName, givenName].join('');
  const name = FAMILY_FIRST.test(eastern)
    ? [eastern]
    : [givenName, middleName, familyName];
  return [prefix, ...name, suffix].filter(Boolean).join(' ');
}

export function showsAs(contact: { fullName: string }, name: string): boolean {
  return cleanText(contact.fullName) === cleanText(name);
}

const withoutCommas = (text: string) => cleanText(text.replace(/,/g, ' '));

/** Whether the parts make up this name, however an account's sync has divided it. */
export function spells(parts: NameParts, name: string): boolean {
  const { prefix, givenName, middleName, familyName, suffix } = parts;
  return [
    [givenName, middleName, familyName].join(' '),
    [familyName, middleName, givenName].join(' '),
    [familyName, middleName, givenName].join(''),
  ].some(
    (core) =>
      withoutCommas([prefix, core, suffix].join(' ')) === withoutCommas(name),
  );
}
