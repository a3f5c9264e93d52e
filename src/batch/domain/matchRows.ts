import { PLACEHOLDER } from '@/categories/domain/template';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { isInFormat } from '@/extraction/domain/pieces';
import type {
  Candidate,
  Candidates,
  Match,
  Naming,
  RowInput,
  WayIn,
} from './batchRow';

type ListedRow = RowInput & { candidates: Candidates };

const isListed = (row: RowInput): row is ListedRow => !!row.candidates;

/** The contact that a listed person's row is set to rename. */
export const candidateOf = ({ match }: Pick<RowInput, 'match'>) =>
  match?.way === 'new' ? null : match?.way;

/** Whether this is a contact whose person has the listed name. */
export const isAlike = (way?: WayIn) =>
  way !== 'new' && (way?.likeness === 'same' || way?.likeness === 'likely');

const isSameMatch = (a: Match, b?: Match) =>
  a.way === b?.way &&
  a.isSettled === b.isSettled &&
  a.listedWith === b.listedWith &&
  a.offered.length === b.offered.length &&
  a.offered.every((way) => b.offered.includes(way));

const isFormatted = (one: Candidate, { template, unlabeled }: Naming) =>
  template === PLACEHOLDER
    ? (one.isAsListed && one.name === one.contact.displayName) ||
      unlabeled.includes(one.contact.displayName)
    : isInFormat(one.contact.displayName, template);

/** The contacts that a row may be given unasked, each with the rank of its evidence. */
function claimsOf(row: ListedRow, naming: Naming) {
  const { candidates, reading, phone, chosenWay } = row;
  const { owners, namesakes } = candidates;
  const inFormat = (one: Candidate) => isFormatted(one, naming);
  const isSame = ({ likeness }: Candidate) => likeness === 'same';
  // False for a contact that shares only one side of Dave - Morgan Stanley.
  const holdsName = (one: Candidate) =>
    isAlike(one) ||
    one.contact.displayName.includes(reading.suggestion ?? reading.whole);
  const mayRename =
    owners.length === 1 && phone?.isComplete && chosenWay !== 'new';
  const settled = owners.filter(inFormat);
  return [
    settled.filter(isSame),
    settled.filter(holdsName),
    mayRename ? owners.filter(isSame) : [],
    namesakes.filter(holdsName).filter(inFormat),
    settled,
  ].flatMap((some, rank) => some.map((way) => ({ row, way, rank })));
}

/** The way in, given the contact that is the row's `own` unasked and those that no other row has. */
function chooseWay(
  { candidates, phone, chosenWay }: ListedRow,
  own: Candidate | undefined,
  free: readonly Candidate[],
): Omit<Match, 'listedWith'> {
  const isSamePerson = own && isAlike(own) && candidates.owners.includes(own);
  if (isSamePerson && own.likeness === 'same' && own.isAsListed)
    return { way: own, offered: [], isSettled: true };

  const offered: WayIn[] = free.filter((one) => one !== own || !one.isAsListed);
  if (phone?.isComplete) offered.unshift('new');
  const chosen = offered.find((way) => way === chosenWay);
  if (chosen || !own) return { way: chosen ?? null, offered, isSettled: false };
  const mayBeSomeoneElse = phone?.isComplete && !isSamePerson;
  return { way: own, offered, isSettled: true, mayBeSomeoneElse };
}

/**
 * Gives each listed person their way in, and the others that they are offered.
 * No two rows get one contact. A row whose match is the same keeps its identity.
 */
export function matchRows(
  rows: readonly RowInput[],
  naming: Naming,
): RowInput[] {
  // A number that is typed later takes nothing from a row that was pasted with it.
  const listed = rows
    .filter(isListed)
    .sort((a, b) => Number(!!a.hasTypedNumber) - Number(!!b.hasTypedNumber));
  const firstWithNumber = new Map(
    [...listed].reverse().map((row) => [row.phone?.key, row]),
  );

  // Contacts go to the strongest evidence first, and then to the user's choices.
  const holders = new Map<ContactSummary, RowInput>();
  const unasked = new Map<RowInput, Candidate>();
  const claims = listed.flatMap((row) => claimsOf(row, naming));
  for (const { row, way } of claims.sort((a, b) => a.rank - b.rank)) {
    if (unasked.has(row) || holders.has(way.contact)) continue;
    unasked.set(row, way);
    holders.set(way.contact, row);
  }
  for (const row of listed) {
    const contact = row.chosenWay !== 'new' && row.chosenWay?.contact;
    if (contact && !holders.has(contact)) holders.set(contact, row);
  }

  function matchOf(row: ListedRow): Match {
    const { candidates, phone } = row;
    const all = [...candidates.owners, ...candidates.namesakes];
    const first = phone && firstWithNumber.get(phone.key);
    const listedWith = first && first !== row ? first.reading.whole : null;
    const own = unasked.get(row);
    const sure = { offered: [], isSettled: false, listedWith };
    if (own && !isFormatted(own, naming)) return { ...sure, way: own };
    if (phone?.isComplete && all.length === 0 && !listedWith)
      return { ...sure, way: 'new' };
    const free = all.filter((one) => (holders.get(one.contact) ?? row) === row);
    return { ...chooseWay(row, own, free), listedWith };
  }

  return rows.map((row) => {
    if (!isListed(row)) return row;
    const match = matchOf(row);
    return isSameMatch(match, row.match) ? row : { ...row, match };
  });
}

/** What switching a row on chooses. Between several contacts, only the user can. */
export function wayOfSwitch({ match }: Pick<RowInput, 'match'>) {
  const [first, second] = match?.offered ?? [];
  return first === 'new' || !second ? first : undefined;
}
