import { phoneIdsOf, type ContactCard } from '../../book/addressBook';
import { showsAs } from '../../book/storedName';
import { MAX_NAMESAKES, toNamesake } from './namesakes';
import { newestOf, startTrail, type RowTrail } from './rowTrail';

/** What must be on disk before the first write to this contact. */
export function planTrail(
  card: ContactCard,
  newName: string,
  found: ContactCard[],
  isNameShared: boolean,
  newestId: number,
): RowTrail {
  const others = found.filter(({ id }) => id !== card.id);
  const isNameTaken =
    isNameShared || others.some((other) => showsAs(other, newName));
  return {
    ...startTrail(card.id),
    phoneIds: phoneIdsOf(card),
    newestId: newestOf([card.id, newestId, ...others.map(({ id }) => id)]),
    namesakes: others.slice(0, MAX_NAMESAKES).map(toNamesake),
    plan: {
      hasNamesakes: isNameShared || others.length > 0,
      isDirect: card.phones.length > 0 || !isNameTaken,
    },
  };
}
