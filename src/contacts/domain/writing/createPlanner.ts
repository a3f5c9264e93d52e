import {
  hasNumber,
  phoneIdsOf,
  readEach,
  type AddressBook,
} from '../book/addressBook';
import type { ContactFailure } from '../book/contactFailure';
import { showsAs } from '../book/storedName';
import { withOneListing } from '../book/withOneListing';
import { newestOf } from '../linkedRows/rowTrail';
import type { WriteRecord } from './renameLog';
import type { AddRequest, RenameRequest, WriteRequest } from './requests';

type Plan = WriteRecord | ContactFailure;

/** Turns each request into the record that must be on disk before it is written. It only reads. */
export function createPlanner(
  book: AddressBook,
  groupId: string,
  requests: readonly WriteRequest[],
  movedTo: Record<string, string>,
) {
  const listed = withOneListing(book);
  const showing = async (name: string) =>
    (await listed.listCards(name)).filter((card) => showsAs(card, name));

  async function planRename({
    contactId,
    originalName,
    newName,
    entryId,
  }: RenameRequest): Promise<Plan> {
    const card = await book.read(movedTo[contactId] ?? contactId);
    if (!showsAs(card, originalName)) return 'changed';
    const before = { fullName: card.fullName, parts: card.parts };
    const record = { groupId, contactId, before, newName, entryId };
    const { linkedRows } = book;
    if (!linkedRows) return record;

    // A row with no number can be told from a namesake only by knowing who was there first.
    const idsShowing = async (name: string) =>
      requests.length === 1
        ? linkedRows.findIds(name)
        : (await showing(name)).map(({ id }) => id);
    const namesakeIds = (await idsShowing(newName)).filter(
      (id) => id !== card.id,
    );
    const newestId = newestOf([
      card.id,
      ...namesakeIds,
      ...(await idsShowing(card.fullName)),
    ]);
    return {
      ...record,
      trail: {
        contactIds: [card.id],
        phoneIds: phoneIdsOf(card),
        namesakeIds,
        newestId,
        rows: [],
      },
    };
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
      requests.flatMap((other) =>
        'contactId' in other && other.newName === newName
          ? other.contactId
          : [],
      ),
    );
    const namesakeIds = [...namesakes, ...namesakesToBe]
      .filter(({ phones }) => phones.length === 0)
      .map(({ id }) => id);
    return { groupId, rowId, newName, phone, entryId, namesakeIds };
  }

  return (request: WriteRequest) =>
    'rowId' in request ? planAdding(request) : planRename(request);
}
