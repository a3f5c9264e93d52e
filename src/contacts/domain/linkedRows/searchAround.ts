import type { AddressBook, ContactCard } from '../book/addressBook';
import { hasNumber, holdsAny, readEach } from '../book/addressBook';
import { sameParts, showsAs, spells } from '../book/storedName';
import type { RenameRecord } from '../writing/renameLog';
import { isOwn, joiningEnd, newestOf, rowsIn, toNamesake } from './rowTrail';
import type { Holder, RowTrail } from './trailSchema';

/** Looks beyond the `known` contacts for the person's rows and namesakes: by name, and only then in the whole book. */
export async function searchAround(
  book: AddressBook,
  { contactId, before, newName }: RenameRecord,
  { phoneIds, newestId, rows, namesakes, writing, isGuessed }: RowTrail,
  known: Holder[],
) {
  // A row that was linked by hand may have a name, and so namesakes, of its own.
  const otherNames = rows
    .map(({ old }) => old)
    .concat(known.map(({ first }) => first))
    .filter((parts) => !spells(parts, before.fullName));
  const names = [newName, before.fullName];
  const shows = (card: ContactCard, parts = writing?.parts) =>
    parts && (sameParts(card.parts, parts) || spells(parts, card.fullName));
  const hasName = (card: ContactCard) =>
    names.some((name) => showsAs(card, name));
  const hasOtherName = (card: ContactCard) =>
    otherNames.some((parts) => shows(card, parts));
  const namesakePhoneIds = namesakes.map((row) => row.phoneId);
  const wasMadeByWrite = (card: ContactCard) =>
    writing &&
    Number(card.id) > newestId &&
    (card.phones.length === 0 ||
      holdsAny(card, namesakePhoneIds) ||
      !rows.every(isOwn)) &&
    (shows(card) || hasName(card) || (rows.length > 1 && hasOtherName(card)));
  // With no phone entry to follow, the new name is all that is left to go by.
  const isLookalike = (card: ContactCard) =>
    phoneIds.length === 0 &&
    showsAs(card, newName) &&
    !rowsIn(namesakes, card.id).some(({ now }) => shows(card, now)) &&
    (isGuessed
      ? Number(card.id) > newestId &&
        card.phones.some(({ number }) =>
          known.some((own) => hasNumber(own, number)),
        )
      : known.length === 0);
  const isHolder = (card: ContactCard) =>
    rowsIn(rows, card.id).length > 0 ||
    holdsAny(card, phoneIds) ||
    wasMadeByWrite(card) ||
    isLookalike(card);

  let seen: ContactCard[] = [...known];
  const givenNames = otherNames.map(({ givenName }) => givenName);
  for (const name of new Set([...names, ...givenNames]))
    if (name) seen = seen.concat(await book.listCards(name));
  const near = seen.filter(isHolder);
  const isNumberLost = phoneIds.some(
    (id) => !near.some((card) => holdsAny(card, [id])),
  );
  // With no number of its own, or moved aside, a row that left may look like one that ignored the write.
  const mayBeLost = writing && (phoneIds.length < 2 || writing.parts.suffix);
  if (isNumberLost || (mayBeLost && !near.some((card) => shows(card))))
    seen = await book.listCards();

  const byId = new Map(seen.map((card) => [card.id, card]));
  const unseen = namesakes
    .map((row) => row.contactId)
    .filter((id) => !byId.has(id));
  const cards = [...byId.values(), ...(await readEach(book, unseen))];
  const holders = cards.filter(isHolder);
  const apart = cards.filter((card) => !isHolder(card));
  const endOf = (id: string) =>
    rowsIn(namesakes, id)[0]?.end ?? joiningEnd(id, contactId);
  return {
    strays: holders.filter(({ id }) => rowsIn(rows, id).length === 0),
    joined: (writing ? namesakes : []).filter((row) =>
      row.phoneId
        ? holders.some((card) => holdsAny(card, [row.phoneId]))
        : !apart.some(({ id }) => id === row.contactId),
    ),
    around: {
      namesakes: apart
        .filter((card) => hasName(card) || hasOtherName(card))
        .map((card) => toNamesake(card, endOf(card.id))),
      newestId: newestOf([newestId, ...byId.keys()]),
    },
  };
}
