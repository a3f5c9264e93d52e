import { holdsAny, phoneIdsOf, type ContactCard } from '../book/addressBook';
import type { NameParts } from '../book/storedName';
import { ENDS, isAltered, type End, type RowTrail } from './rowTrail';

/** A contact that holds some of the person's rows. */
export type Holder = ContactCard & Record<End, NameParts>;

/** A row that can be reached now. */
export interface Spot {
  key: string;
  holder: Holder;
  end: End;
  parts: NameParts;
}

export const spotsOf = (holders: Holder[]): Spot[] =>
  ENDS.flatMap((end) =>
    holders.map((holder) => ({
      key: `${holder.id} ${end}`,
      holder,
      end,
      parts: holder[end],
    })),
  );

export const describeGroup = (contactId: string, phoneIds: string[]) =>
  `${contactId}:${phoneIds.join('+')}`;

export const groupingOf = (holders: Holder[]) =>
  holders
    .map((holder) => describeGroup(holder.id, phoneIdsOf(holder)))
    .sort()
    .join();

export const hasOnlyOthersNumbers = ({ phoneIds }: RowTrail, holder: Holder) =>
  holder.phones.length > 0 && !holdsAny(holder, phoneIds);

export function seemsSomeoneElses(
  trail: RowTrail,
  { holder, end }: Spot,
): boolean {
  const { phoneIds, namesake, rows } = trail;
  // Numbers are listed in row order, so they show at which end another row has joined.
  const areOwn = holder.phones.map(({ id }) => phoneIds.includes(id));
  if (new Set(areOwn).size > 1) return !areOwn.at(end === 'first' ? 0 : -1);
  // A row that was made since the rename comes last.
  if (holder.id !== namesake?.contactId)
    return end === 'last' && hasOnlyOthersNumbers(trail, holder);
  const isMovedAside = rows.some(
    (row) => row.kind === 'inTheWay' && row.end === end && isAltered(row),
  );
  return end === namesake.end && !isMovedAside;
}
