import { cleanText } from '@/lib/domain/cleanText';
import { groupInto } from '@/lib/domain/groupInto';
import type { AddressBook, ContactCard } from './addressBook';

function indexByName(cards: ContactCard[]) {
  const byFullName = groupInto(cards, ({ fullName }) => cleanText(fullName));
  const byGivenName = groupInto(cards, ({ parts }) =>
    cleanText(parts.givenName ?? ''),
  );
  return (name: string) => [
    ...new Set(
      [byFullName, byGivenName].flatMap(
        (index) => index.get(cleanText(name)) ?? [],
      ),
    ),
  ];
}

/** The same book, listed at most once, in which any number of whole or given names are looked up. */
export function withOneListing(book: AddressBook): AddressBook {
  let cards: Promise<ContactCard[]> | undefined;
  let index: Promise<(name: string) => ContactCard[]> | undefined;
  return {
    ...book,
    async listCards(name) {
      cards ??= book.listCards();
      if (name === undefined) return cards;
      index ??= cards.then(indexByName);
      return (await index)(name);
    },
  };
}
