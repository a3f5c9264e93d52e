import { cleanText } from '@/lib/domain/cleanText';
import type { AddressBook, ContactCard } from './addressBook';

function indexByName(cards: ContactCard[]) {
  const byName = new Map<string, ContactCard[]>();
  for (const card of cards) {
    const {
      fullName,
      parts: { givenName = fullName },
    } = card;
    for (const name of [...new Set([fullName, givenName])].map(cleanText))
      if (!byName.get(name)?.push(card)) byName.set(name, [card]);
  }
  return (name: string) => byName.get(cleanText(name)) ?? [];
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
