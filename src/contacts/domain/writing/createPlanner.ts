import { groupInto } from '@/lib/domain/groupInto';
import {
  hasNumber,
  readEach,
  type AddressBook,
  type ContactCard,
} from '../book/addressBook';
import type { ContactFailure } from '../book/contactFailure';
import { showsAs } from '../book/storedName';
import { withOneListing } from '../book/withOneListing';
import { planTrail } from '../linkedRows/trail/planTrail';
import { newestOf } from '../linkedRows/trail/rowTrail';
import type { WriteRecord } from './renameLog';
import type { AddRequest, RenameRequest, WriteRequest } from './requests';

type Plan = WriteRecord | ContactFailure;

/** Turns each request into the record that must be on disk before it is written. It only reads. */
export function createPlanner(
  book: AddressBook,
  groupId: string,
  requests: readonly WriteRequest[],
) {
  const listed = withOneListing(book);
  const byNewName = groupInto(requests, ({ newName }) => newName);
  let newestId: Promise<number> | undefined;
  const showing = async (name: string, source = listed) =>
    (await source.listCards(name)).filter((card) => showsAs(card, name));

  async function planRename({
    contactId,
    originalName,
    newName,
    entryId,
  }: RenameRequest): Promise<Plan> {
    const card = await book.read(contactId);
    if (!showsAs(card, originalName)) return 'changed';
    const before = { fullName: card.fullName, parts: card.parts };
    const record = { groupId, contactId, before, newName, entryId };
    const { linkedRows } = book;
    if (!linkedRows) return record;

    // A row with no number can be told from a namesake only by knowing who was there first.
    const others: ContactCard[] = [];
    for (const name of new Set([newName, card.fullName].filter(Boolean))) {
      if (requests.length > 1) others.push(...(await showing(name)));
      else if ((await linkedRows.findIds(name)).some((id) => id !== card.id))
        others.push(...(await showing(name, book)));
    }
    if (requests.length > 1)
      newestId ??= listed
        .listCards()
        .then((cards) => newestOf(cards.map(({ id }) => id)));
    const isNameShared = byNewName.get(newName)?.length !== 1;
    const trail = planTrail(
      card,
      newName,
      others,
      isNameShared,
      (await newestId) ?? 0,
    );
    return { ...record, trail };
  }

  async function planAdding({
    rowId,
    newName,
    phone,
    entryId,
  }: AddRequest): Promise<Plan> {
    const namesakes = await showing(newName);
    if (namesakes.some((card) => hasNumber(card, phone))) return 'alreadyThere';
    const namesakesToBe = await readEach(
      book,
      (byNewName.get(newName) ?? []).flatMap((other) =>
        'contactId' in other ? other.contactId : [],
      ),
    );
    const namesakeIds = [...namesakes, ...namesakesToBe]
      .filter((card) => card.phones.length === 0 || hasNumber(card, phone))
      .map(({ id }) => id);
    return { groupId, rowId, newName, phone, entryId, namesakeIds };
  }

  return (request: WriteRequest) =>
    'rowId' in request ? planAdding(request) : planRename(request);
}
