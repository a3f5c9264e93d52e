import { formatName, isResultTooLong } from '@/categories/domain/formatName';
import { PLACEHOLDER } from '@/categories/domain/template';
import { extractName } from '@/extraction/domain/extractName';
import { decideName } from '@/extraction/domain/reading/decision';
import type {
  JudgedName,
  NameReading,
} from '@/extraction/domain/reading/nameReading';
import { withTitle } from '@/extraction/domain/withTitle';
import { cleanText } from '@/lib/domain/cleanText';
import type { BatchRow, RowInput } from './batchRow';

/** What the user sets for the whole batch. */
export interface Naming {
  template: string;
  keepsTitles: boolean;
}

/** The name with its other groups' labels still on, if it has any. */
export function withOtherLabels(
  { original, whole }: NameReading,
  template: string,
): string | null {
  if (whole === original) return null;
  const { name } = extractName(original, [template], 'typed');
  return name === whole ? null : name;
}

export function titledOffer({ whole, offer }: NameReading): string | null {
  return offer && withTitle(whole, offer.name);
}

/** The reading as the row shows it. */
export function withTitlesKept(
  reading: NameReading,
  keepsTitles: boolean,
): NameReading {
  const { name, offer } = reading;
  const titled = keepsTitles && titledOffer(reading);
  if (!offer || !titled) return reading;
  return {
    ...reading,
    name: name === offer.name ? titled : name,
    offer: { ...offer, name: titled },
  };
}

function chooseName(row: RowInput, naming: Naming): JudgedName {
  const judged = decideName(
    withTitlesKept(row.reading, naming.keepsTitles),
    row.decision,
  );
  const labelled =
    row.keepsOtherLabel && withOtherLabels(row.present, naming.template);
  const name = labelled
    ? labelled.replace(row.present.whole, () => judged.name)
    : judged.name;
  // A kept title can be the target's own label: 선생님 under {name}님.
  return {
    ...judged,
    name: naming.keepsTitles
      ? extractName(name, [naming.template], 'typed').name
      : name,
  };
}

function blockerOf(row: RowInput, newName: string): BatchRow['blocker'] {
  if (row.unmatched) return row.unmatched;
  if (!newName) return 'empty';
  if (newName === row.contact?.displayName) return 'unchanged';
  return isResultTooLong(newName) ? 'tooLong' : null;
}

/** Derives a row's new name from what was read and what the user chose. */
export function nameRow(row: RowInput, naming: Naming): BatchRow {
  const judged = chooseName(row, naming);
  const proposed = formatName(naming.template, judged.name);
  const newName = row.typed === null ? proposed : cleanText(row.typed);
  // Typing that ends where it began decides nothing.
  const isEdited = newName !== proposed;
  return {
    ...row,
    ...judged,
    concern: isEdited ? null : judged.concern,
    newName,
    isEdited,
    blocker: blockerOf(row, newName),
  };
}

/** A hand edit inside the old label moves into the new one. Any other stays as typed. */
export function retargetEdit(
  row: BatchRow,
  from: string,
  to: string,
): string | null {
  if (!row.isEdited) return null;
  const edited = extractName(row.newName, [from, to], 'typed');
  const isInFormat = from === PLACEHOLDER || edited.method === 'pattern';
  return isInFormat ? formatName(to, edited.name) : row.typed;
}
