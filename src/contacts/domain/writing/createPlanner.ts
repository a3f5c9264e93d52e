import { groupInto } from '@/lib/domain/groupInto';
import { hasNumber, readEach, type AddressBook } from '../book/addressBook';
import type { ContactFailure } from '../book/contactFailure';
import { showsAs } from '../book/storedName';
import { withOneListing } from '../book/withOneListing';
import { createTrailPlanner } from '../linkedRows/trail/createTrailPlanner';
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
  const planTrail =
    book.linkedRows &&
    createTrailPlanner(
      book,
      book.linkedRows,
      requests.length > 1 ? listed : undefined,
    );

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
    if (!planTrail) return record;
    const isNameShared = byNewName.get(newName)?.length !== 1;
    return { ...record, trail: await planTrail(card, newName, isNameShared) };
  }

  async function planAdding({
    rowId,
    newName,
    phone,
    entryId,
  }: AddRequest): Promise<Plan> {
    const namesakes = (await listed.listCards(newName)).filter((card) =>
      showsAs(card, newName),
    );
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
