import {
  phoneIdsOf,
  type ContactCard,
  type LinkedRows,
} from '../../book/addressBook';
import {
  sameParts,
  showsAs,
  spells,
  type NameParts,
} from '../../book/storedName';
import type { End } from './rowTrail';

/** A contact that may hold some of the person's rows, with the parts at both its ends. */
export type Holder = ContactCard & Record<End, NameParts>;

/** A row that can be reached now. */
export interface Spot {
  holder: Holder;
  end: End;
}

/** Only the rows at a contact's ends can be reached. The last takes a whole name in one write. */
export const ENDS = ['last', 'first'] as const;

export const readHolder = async (
  rows: LinkedRows,
  card: ContactCard,
): Promise<Holder> => ({
  ...card,
  last: card.parts,
  first: await rows.readFirst(card.id),
});

export const spotsIn = (holders: Holder[]): Spot[] =>
  ENDS.flatMap((end) => holders.map((holder) => ({ holder, end })));

export const partsAt = ({ holder, end }: Spot) => holder[end];

/** Numbers are listed in row order, so this one is that end's own if it has any. */
export const phoneAt = ({ holder, end }: Spot) =>
  phoneIdsOf(holder).at(end === 'first' ? 0 : -1) ?? '';

export const bears = (holder: Holder, name: string) =>
  showsAs(holder, name) || ENDS.some((end) => spells(holder[end], name));

export const hasSeveralRows = ({ first, last, phones }: Holder) =>
  !sameParts(first, last) ||
  new Set(phones.map(({ number }) => number)).size < phones.length;

/** Equal before and after a write that changed nothing. */
export const sceneOf = (cards: ContactCard[]) =>
  cards
    .map((card) =>
      JSON.stringify([card.id, card.fullName, card.parts, phoneIdsOf(card)]),
    )
    .sort()
    .join();
