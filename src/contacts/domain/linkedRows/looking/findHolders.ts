import { holdsAny, readEach, type ContactCard } from '../../book/addressBook';
import { readHolder, sceneOf } from '../trail/holder';
import { carries } from '../trail/marks';
import { joinsName } from '../trail/namesakes';
import type { LinkedPerson } from '../trail/person';
import { newestOf } from '../trail/rowTrail';
import { createHolderTest, hasEitherName, isNew } from './holderTest';

/** Finds the contacts that hold the person's rows, and the namesakes: by name, and only then in the whole book. */
export async function findHolders(person: LinkedPerson) {
  const { book, rows, record, trail } = person;
  const { contactIds, phoneIds = [], writing } = trail;
  const { newName, before } = record;
  const names = [...new Set([newName, before.fullName])].filter(Boolean);
  const known = await readEach(book, contactIds);
  const isHolder = createHolderTest(person, known);

  const total = await rows.countContacts();
  function sortOut(found: ContactCard[]) {
    const cards = [...new Map(found.map((card) => [card.id, card])).values()];
    const held = cards.filter(isHolder);
    const apart = cards.filter(
      (card) => !held.includes(card) && hasEitherName(person, card),
    );
    const unrelated = total - held.length - apart.length;
    const unseen = unrelated - (writing?.unrelated ?? unrelated);
    return { cards, held, apart, unrelated, unseen };
  }

  const named = await Promise.all(names.map((name) => book.listCards(name)));
  const near = sortOut([...named.flat(), ...known]);
  const hasWriteVanished =
    !!writing?.scene &&
    !writing.unmarking &&
    sceneOf(near.held) !== writing.scene &&
    !near.held.some(({ fullName, parts }) =>
      [fullName, parts.givenName].some((name) => name?.includes(newName)),
    );
  const isAnyLost =
    near.unseen > 0 ||
    hasWriteVanished ||
    phoneIds.some((id) => !near.held.some((card) => holdsAny(card, [id])));
  const { cards, held, apart, unrelated, unseen } = isAnyLost
    ? sortOut(await book.listCards())
    : near;

  // Rows that left with no number, and show the name of a row linked to them.
  const newest = cards
    .filter((card) => isNew(person, card) && !held.includes(card))
    .sort((a, b) => Number(b.id) - Number(a.id))
    .slice(0, Math.max(0, unseen));
  const read = await Promise.all(
    [...held, ...newest].map((card) => readHolder(rows, card)),
  );
  const holders = read.filter(
    ({ fullName, first, last }, index) =>
      index < held.length ||
      [before.parts, ...trail.marks.map(({ was }) => was)].some((parts) =>
        joinsName(parts, fullName),
      ) ||
      [first, last].some(
        (parts) =>
          joinsName(parts, before.fullName) ||
          trail.marks.some((mark) => carries(parts, mark)),
      ),
  );
  return {
    holders,
    apart,
    unrelated: unrelated - (holders.length - held.length),
    newestId: newestOf([trail.newestId, ...cards.map(({ id }) => id)]),
  };
}
