import { MAX_RESULT_LENGTH } from '@/categories/domain/formatName';
import { nameToShow } from '@/contacts';
import { t } from '@/strings';
import type { RowResult } from './domain/batchResult';
import type { RowStatus } from './domain/batchRow';
import { candidateOf } from './domain/matchRows';

const { found } = t.batch;

const BLOCKERS = {
  empty: t.batch.noName,
  tooLong: t.batch.tooLong(MAX_RESULT_LENGTH),
};

/** What the address book holds of a listed person. Null where their contact's name says it all. */
export function describeMatch(row: RowStatus): string | null {
  const { match, candidates, phone } = row;
  if (!match || !candidates) return null;
  if (row.contact && phone?.isComplete && match.offered.length === 0)
    return null;
  const { owners, namesakes } = candidates;
  const names = (owners.length > 0 ? owners : namesakes).map(({ contact }) =>
    nameToShow(contact.displayName),
  );
  const [name, another] = names;

  if (!phone?.isComplete) {
    const lack = phone ? found.incomplete(phone.shown) : found.noNumber;
    return name && !another ? `${lack} · ${found.byName(name)}` : lack;
  }
  const number = phone.shown;
  if (!name)
    return match.listedWith
      ? found.listedTwice(number, match.listedWith)
      : found.nothing(number);
  if (owners.length > 0)
    return another
      ? found.owners(number, names.length)
      : found.owner(number, name);
  if (another) return found.namesakes(names.length);
  return namesakes[0]?.contact.phones.length
    ? found.withOtherNumber(name)
    : found.withoutNumber(name);
}

/** A row's first line and the spans to strike in it: what was found, the contact's name and the pasted text. */
export function describeOrigin(row: RowStatus, finding: string | null) {
  const { contact, reading, match } = row;
  const stored = contact ? nameToShow(contact.displayName) : '';
  const mayBeCut = reading.offers.length > 0 || reading.method !== 'none';
  const pasted = match && mayBeCut ? reading.original : '';
  const head = [finding, !finding?.includes(stored) && stored]
    .filter(Boolean)
    .join(' · ');
  const original = pasted ? `${head} · ${pasted}` : head;

  const storedAt = head.lastIndexOf(stored);
  const pastedAt = original.length - pasted.length;
  const dropped = row.comingOff.map(({ start, end, isListed }) => {
    const at = isListed ? pastedAt : storedAt;
    return { start: at + start, end: at + end };
  });
  // The listed name takes the place of one that is nothing like it.
  const replaced = candidateOf(row);
  if (replaced?.likeness === 'none' && !row.keepsName) {
    const start = head.lastIndexOf(replaced.name);
    dropped.push({ start, end: start + replaced.name.length });
  }
  return { original, dropped: dropped.sort((a, b) => a.start - b.start) };
}

/** A rename writes only the name, so a contact that was found by name does not get the listed number. */
function unsavedNumber({ phone, candidates, contact, isIncluded }: RowStatus) {
  const isByName = candidates?.namesakes.some((one) => one.contact === contact);
  return phone && isByName && isIncluded ? [t.batch.unsaved(phone.shown)] : [];
}

/** What a row says under its offers. */
export function warningsOf(row: RowStatus): string[] {
  const { blocker, risks, clashes } = row;
  if (blocker === 'empty' || blocker === 'tooLong') return [BLOCKERS[blocker]];
  if (blocker === 'unchanged' && row.isEdited) return [t.batch.sameName];
  if (blocker) return [];
  return [
    ...risks.map((risk) => t.extraction.risks[risk]),
    ...(clashes ? [t.extraction.risks.clash] : []),
    ...unsavedNumber(row),
  ];
}

function whyLeftOut(row: RowStatus): string | null {
  const { blocker, match } = row;
  if (match && (blocker === 'noWayIn' || blocker === 'unchanged'))
    return describeMatch(row);
  if (row.switched === false) return t.batch.switchedOff;
  if (row.concern && !row.isEdited) return t.extraction.risks[row.concern];
  return warningsOf(row).join(' ');
}

/** A row's two lines in the summary. */
export function describeResult({ row, status, outcome }: RowResult) {
  const oldName = row.contact && nameToShow(row.contact.displayName);
  const number = row.phone?.shown;
  if (outcome === 'saved')
    return {
      title: row.newName,
      note: oldName
        ? [t.batch.was(oldName), ...unsavedNumber(row)].join(' · ')
        : number,
    };
  if (status === 'leftOut')
    return { title: nameToShow(row.reading.original), note: whyLeftOut(row) };
  const title = oldName ?? row.newName;
  if (outcome) return { title, note: t.contacts.failures[outcome] };
  if (status === 'unchanged') return { title };
  return { title, note: oldName ? `→ ${row.newName}` : number };
}
