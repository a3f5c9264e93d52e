import { formatName, isResultTooLong } from '@/categories/domain/formatName';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import {
  withoutWaiting,
  type NameReading,
} from '@/extraction/domain/readContactName';
import { cleanText } from '@/lib/domain/cleanText';

export interface BatchRow {
  contact: ContactSummary;
  reading: NameReading;
  /** Exactly what was typed, or null until the row is edited by hand. */
  typed: string | null;
  newName: string;
  /** Why the row cannot be applied at all. */
  blocker: 'empty' | 'tooLong' | 'unchanged' | null;
  /** The user's own switch, or null while the app decides. */
  choice: boolean | null;
  clashes: boolean;
}

export type Risk = 'doubtful' | 'noNameParts' | 'hidden' | 'clash';

function named(
  contact: ContactSummary,
  newName: string,
): Pick<BatchRow, 'newName' | 'blocker'> {
  if (!newName) return { newName, blocker: 'empty' };
  if (newName === contact.displayName) return { newName, blocker: 'unchanged' };
  return { newName, blocker: isResultTooLong(newName) ? 'tooLong' : null };
}

export function createRow(
  contact: ContactSummary,
  reading: NameReading,
  template: string,
): BatchRow {
  return {
    contact,
    reading,
    typed: null,
    choice: null,
    clashes: false,
    ...named(contact, formatName(template, reading.name)),
  };
}

export function withReading(
  row: BatchRow,
  reading: NameReading,
  template: string,
): BatchRow {
  // Switching a row on did not approve a doubtful cut that came later.
  const choice =
    row.choice && reading.doubtful && !row.reading.doubtful ? null : row.choice;
  return {
    ...row,
    reading,
    choice,
    ...named(row.contact, formatName(template, reading.name)),
  };
}

export function withHandEdit(row: BatchRow, typed: string): BatchRow {
  const reading = withoutWaiting(
    row.reading.offer ? { ...row.reading, offer: null } : row.reading,
  );
  return { ...row, reading, typed, ...named(row.contact, cleanText(typed)) };
}

/** The risks that do not depend on any other contact. */
export function ownRisksOf({ contact, reading, typed }: BatchRow): Risk[] {
  const risks: Risk[] = [];
  if (reading.doubtful && typed === null) risks.push('doubtful');
  if (!contact.hasNameParts) risks.push('noNameParts');
  if (/^[#＃]/.test(contact.displayName)) risks.push('hidden');
  return risks;
}

export function risksOf(row: BatchRow): Risk[] {
  return row.clashes ? [...ownRisksOf(row), 'clash'] : ownRisksOf(row);
}

export function isIncluded(row: BatchRow): boolean {
  return !row.blocker && (row.choice ?? risksOf(row).length === 0);
}
