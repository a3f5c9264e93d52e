import type { ContactCard } from '../book/addressBook';
import { sameParts, type NameParts } from '../book/storedName';
import type { End, Row } from './trailSchema';

/** Only the rows at a contact's ends can be reached. The last takes a whole name in one write. */
export const ENDS = ['last', 'first'] as const;

export const newRow = (
  parts: NameParts,
  end: End,
  contactId: string,
  phoneId = '',
  foreign?: Row['foreign'],
): Row => ({ old: parts, now: parts, end, contactId, phoneId, foreign });

export const isAltered = ({ old, now }: Row) => !sameParts(old, now);
export const isOwn = ({ foreign }: Row) => !foreign;
export const isUnsure = ({ foreign }: Row) => foreign === 'unsure';

export const rowsIn = <Item extends Row>(rows: Item[], id: string) =>
  rows.filter(({ contactId }) => contactId === id);

export const atEnd = <Item>(items: Item[], end: End) =>
  items.at(end === 'first' ? 0 : -1);

export const newestOf = (ids: (string | number)[]) =>
  ids.reduce<number>((newest, id) => Math.max(newest, Number(id) || 0), 0);

/** A contact lists its rows oldest first, so an older namesake joins at the front. */
export const joiningEnd = (namesakeId: string, ownId: string): End =>
  Number(namesakeId) < Number(ownId) ? 'first' : 'last';

export const toNamesake = ({ parts, id, phones }: ContactCard, end: End) =>
  newRow(parts, end, id, atEnd(phones, end)?.id, 'namesake');
