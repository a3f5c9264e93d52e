import {
  phoneIdsOf,
  type AddressBook,
  type ContactCard,
  type LinkedRows,
} from '../../book/addressBook';
import { showsAs } from '../../book/storedName';
import { MAX_NAMESAKES, toNamesake } from './namesakes';
import { newestOf, startTrail, type RowTrail } from './rowTrail';

/** Notes who was there before the first write. A batch looks names up in its one listing, and a single rename searches. */
export function createTrailPlanner(
  book: AddressBook,
  rows: LinkedRows,
  listed?: AddressBook,
) {
  const newestIn = (cards: ContactCard[]) =>
    newestOf(cards.map(({ id }) => id));
  let newestListed: Promise<number> | undefined;

  async function othersCalled(name: string, ownId: string) {
    const isWorthReading =
      name && (listed || (await rows.findIds(name)).some((id) => id !== ownId));
    if (!isWorthReading) return [];
    const cards = await (listed ?? book).listCards(name);
    return cards.filter((card) => card.id !== ownId && showsAs(card, name));
  }

  return async (
    card: ContactCard,
    newName: string,
    isNameShared: boolean,
  ): Promise<RowTrail> => {
    const bearers = await othersCalled(newName, card.id);
    const others = showsAs(card, newName)
      ? bearers
      : bearers.concat(await othersCalled(card.fullName, card.id));
    newestListed ??= listed?.listCards().then(newestIn);
    return {
      ...startTrail(card.id),
      phoneIds: phoneIdsOf(card),
      newestId: (await newestListed) ?? newestIn([card, ...others]),
      namesakes: others.slice(0, MAX_NAMESAKES).map(toNamesake),
      plan: {
        hasNamesakes: isNameShared || others.length > 0,
        isDirect:
          card.phones.length > 0 || (!isNameShared && bearers.length === 0),
      },
    };
  };
}
