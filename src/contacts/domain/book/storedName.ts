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
  v.entriesFromList(NAME_PARTS, v.string()),
);

export const storedNameSchema = v.object({
  fullName: v.string(),
  parts: namePartsSchema,
  /** Android keeps a name row an account. `parts` is the last, and this the first. */
  firstRow: v.nullable(namePartsSchema),
});

export type NamePart = (typeof NAME_PARTS)[number];
/** An absent part is the empty string. */
export type NameParts = v.InferOutput<typeof namePartsSchema>;
export type StoredName = v.InferOutput<typeof storedNameSchema>;

export function toNameParts(
  source: Partial<Record<NamePart, string | null>>,
): NameParts {
  return {
    prefix: source.prefix ?? '',
    givenName: source.givenName ?? '',
    middleName: source.middleName ?? '',
    familyName: source.familyName ?? '',
    suffix: source.suffix ?? '',
  };
}

export function sameParts(a: NameParts | null, b: NameParts | null): boolean {
  return NAME_PARTS.every((part) => a?.[part] === b?.[part]);
}

export function showsAs({ fullName }: StoredName, name: string): boolean {
  return cleanText(fullName) === cleanText(name);
}
