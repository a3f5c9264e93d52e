import { PLACEHOLDER } from '@/categories/domain/template';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { isInFormat } from '@/extraction/domain/pieces';
import type { Candidate, Candidates, Match, RowInput, WayIn } from './batchRow';

type ListedRow = RowInput & { candidates: Candidates };

const isListed = (row: RowInput): row is ListedRow => !!row.candidates;

/** False for a contact that shares only one side of Dave - Morgan Stanley. */
const holdsNameOf =
  ({ reading }: RowInput) =>
  ({ likeness, contact }: Candidate) =>
    likeness === 'same' ||
    likeness === 'likely' ||
    contact.displayName.includes(reading.suggestion ?? reading.whole);

const isSameMatch = (a: Match, b?: Match) =>
  a.way === b?.way &&
  a.isSettled === b.isSettled &&
  a.listedWith === b.listedWith &&
  a.offered.length === b.offered.length &&
  a.offered.every((way) => b.offered.includes(way));

/**
 * Gives each listed person their way in, and the others that they are offered.
 * No two rows get one contact. A row whose match is the same keeps its identity.
 */
export function matchRows(
  rows: readonly RowInput[],
  template: string,
): RowInput[] {
  // A number that is typed later takes nothing from a row that was pasted with it.
  const listed = rows
    .filter(isListed)
    .sort((a, b) => Number(!!a.hasTypedNumber) - Number(!!b.hasTypedNumber));
  const isFormatted = ({ contact, name, isAsListed }: Candidate) =>
    template === PLACEHOLDER
      ? isAsListed && name === contact.displayName
      : isInFormat(contact.displayName, template);

  // The contact that a row gets unasked, by the strongest evidence first.
  const rules: ((row: ListedRow) => readonly Candidate[])[] = [
    ({ candidates: { owners } }) =>
      owners.filter((one) => one.likeness === 'same' && isFormatted(one)),
    (row) => row.candidates.owners.filter(holdsNameOf(row)).filter(isFormatted),
    ({ candidates: { owners }, phone, chosenWay }) =>
      owners.length === 1 && phone?.isComplete && chosenWay !== 'new'
        ? owners.filter(({ likeness }) => likeness === 'same')
        : [],
    (row) =>
      row.candidates.namesakes.filter(holdsNameOf(row)).filter(isFormatted),
    ({ candidates: { owners } }) => owners.filter(isFormatted),
  ];
  const holders = new Map<ContactSummary, RowInput>();
  function claim(row: RowInput, wanted: readonly Candidate[]) {
    const free = wanted.find(({ contact }) => isFreeFor(row, contact));
    if (free) holders.set(free.contact, row);
    return free;
  }
  const isFreeFor = (row: RowInput, contact: ContactSummary) =>
    (holders.get(contact) ?? row) === row;

  const unasked = new Map<RowInput, Candidate | undefined>();
  for (const rule of rules)
    for (const row of listed)
      unasked.set(row, unasked.get(row) ?? claim(row, rule(row)));
  for (const row of listed)
    if (row.chosenWay && row.chosenWay !== 'new') claim(row, [row.chosenWay]);

  const firstWithNumber = new Map(
    [...listed].reverse().map((row) => [row.phone?.key, row]),
  );

  function matchOf(row: ListedRow): Match {
    const { candidates, phone, chosenWay } = row;
    const all = [...candidates.owners, ...candidates.namesakes];
    const first = phone && firstWithNumber.get(phone.key);
    const listedWith = first && first !== row ? first.reading.whole : null;
    const own = unasked.get(row);
    const sure = { offered: [], isSettled: false, listedWith };
    if (own && !isFormatted(own)) return { ...sure, way: own };
    if (phone?.isComplete && all.length === 0 && !listedWith)
      return { ...sure, way: 'new' };

    const isThere =
      own?.isAsListed &&
      own.likeness === 'same' &&
      candidates.owners.includes(own);
    if (isThere) return { ...sure, way: own, isSettled: true };

    const offered: WayIn[] = all.filter((one) =>
      one === own ? !one.isAsListed : isFreeFor(row, one.contact),
    );
    if (phone?.isComplete) offered.unshift('new');
    const chosen = offered.find((way) => way === chosenWay);
    return {
      way: chosen ?? own ?? null,
      offered,
      isSettled: !!own && !chosen,
      listedWith,
    };
  }

  return rows.map((row) => {
    if (!isListed(row)) return row;
    const match = matchOf(row);
    return isSameMatch(match, row.match) ? row : { ...row, match };
  });
}
