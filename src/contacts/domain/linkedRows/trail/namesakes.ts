import { phoneIdsOf, type ContactCard } from '../../book/addressBook';
import { spells, type NameParts } from '../../book/storedName';
import type { End, Namesake, RowTrail } from './rowTrail';

/** How many get a close look. More separate contacts of one name share an account, and Android keeps those apart. */
export const MAX_NAMESAKES = 4;

/** What Android compares when it joins rows by name. */
const lettersOf = (name: string) =>
  name.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();

export const isCalled = ({ fullName }: { fullName: string }, name: string) =>
  lettersOf(fullName) === lettersOf(name);

export const joinsName = (parts: NameParts, name: string) =>
  spells(parts, name, lettersOf);

export const toNamesake = (card: ContactCard): Namesake => ({
  id: card.id,
  fullName: card.fullName,
  last: card.parts,
  phoneIds: phoneIdsOf(card),
});

export const joinedNamesakes = ({ namesakes }: RowTrail) =>
  namesakes.filter(({ isJoined }) => isJoined);

export const endOf = (namesake: Namesake, end: End) =>
  namesake[end] ?? namesake.last;

export const namesakesCalled = ({ namesakes }: RowTrail, name: string) =>
  namesakes.filter((namesake) => isCalled(namesake, name));

export const isNumberless = ({ phoneIds }: { phoneIds?: string[] }) =>
  !phoneIds?.length;

export const seemsOneRow = ({ hasSeveralRows }: Namesake) => !hasSeveralRows;

/** A contact lists its rows oldest first, so an older namesake most likely joins at the front. */
export const likelyEnd = (namesake: Namesake, ownId: string): End =>
  Number(namesake.id) < Number(ownId) ? 'first' : 'last';
