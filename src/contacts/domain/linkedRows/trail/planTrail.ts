import { phoneIdsOf, type ContactCard } from '../../book/addressBook';
import { showsAs } from '../../book/storedName';
import { isNumberless, toNamesake } from './namesakes';
import { newestOf, startTrail, type RowTrail } from './rowTrail';

/** What must be on disk before the first write to this contact. */
export function planTrail(
  card: ContactCard,
  newName: string,
  found: ContactCard[],
  isNameShared: boolean,
  sharerIds: string[],
): RowTrail {
  const others = found.filter(({ id }) => id !== card.id);
  const isNameTaken =
    isNameShared || others.some((other) => showsAs(other, newName));
  return {
    ...startTrail(card.id),
    phoneIds: phoneIdsOf(card),
    newestId: newestOf([card.id, ...sharerIds, ...others.map(({ id }) => id)]),
    // A namesake who has a number is given away by it.
    namesakes: others.map(toNamesake).filter(isNumberless),
    plan: {
      hasNamesakes: isNameShared || others.length > 0,
      isDirect: card.phones.length > 0 || !isNameTaken,
    },
  };
}
