import {
  hasNumber,
  holdsAny,
  type AddressBook,
  type ContactCard,
} from '../book/addressBook';
import { sameParts, showsAs, spells } from '../book/storedName';
import type { RenameRecord } from '../writing/renameLog';
import type { RowTrail } from './rowTrail';

/** Looks for the person's rows outside the `known` contacts: by name, and only then in the whole book. */
export async function findStrayRows(
  book: AddressBook,
  { before, newName }: RenameRecord,
  { phoneIds, newestId, rows, writing }: RowTrail,
  known: ContactCard[],
): Promise<{ strays: ContactCard[]; seen: ContactCard[] }> {
  const names = [newName, before.fullName].filter(Boolean);
  let seen = (
    await Promise.all(names.map((name) => book.listCards(name)))
  ).flat();

  const hasWrittenRow = (card: ContactCard) =>
    writing !== undefined &&
    (sameParts(card.parts, writing.parts) ||
      spells(writing.parts, card.fullName));
  const near = [
    ...known,
    ...seen.filter(
      (card) => Number(card.id) > newestId || holdsAny(card, phoneIds),
    ),
  ];
  const isNumberLost = phoneIds.some(
    (id) => !near.some((card) => holdsAny(card, [id])),
  );
  // Without a number of its own, a row that left looks like one that ignored the write.
  const mayBeLost = writing && phoneIds.length < 2 && !near.some(hasWrittenRow);
  if (isNumberLost || mayBeLost) seen = await book.listCards();

  const wasMadeByWrite = (card: ContactCard) =>
    Number(card.id) > newestId &&
    (hasWrittenRow(card) || names.some((name) => showsAs(card, name)));
  // With no phone entry to follow, the new name is all that is left to go by.
  const isLookalike = (card: ContactCard) =>
    phoneIds.length === 0 &&
    Number(card.id) > newestId &&
    showsAs(card, newName) &&
    (known.length === 0
      ? rows.some(({ kind }) => kind !== 'guessed')
      : card.phones.some(({ number }) =>
          known.some((own) => hasNumber(own, number)),
        ));

  const strays = new Map(
    seen
      .filter(
        (card) =>
          holdsAny(card, phoneIds) ||
          (writing ? wasMadeByWrite(card) : isLookalike(card)),
      )
      .map((card) => [card.id, card]),
  );
  for (const { id } of known) strays.delete(id);
  return { strays: [...strays.values()], seen };
}
