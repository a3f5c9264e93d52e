import { Platform } from 'react-native';
import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { ensureAccess, reportFailure } from './access';
import { addressBook } from '../api';
import {
  summarize,
  type ContactSummary,
  type Row,
  type Rows,
} from '../domain/book/addressBook';
import { explainError } from '../domain/book/contactFailure';
import { settleRenames } from '../writing/changes';

// iOS answers as the picker starts to close, sends no word once it has, and drops a dialog opened meanwhile.
const PICKER_CLOSING_MS = 800;
const RESULT_DRAWN_MS = 100;

/** None where rows cannot be read, as in Expo Go, where a name can still be picked and copied. */
async function tryReading(read: (rows: Rows) => Promise<Row[]>) {
  try {
    return await read(addressBook.rows());
  } catch {
    return [];
  }
}

async function readPicked(id: string): Promise<ContactSummary> {
  const card = await addressBook.read(id);
  const own = await tryReading((rows) => rows.ofContact(id));
  return { ...summarize(card), rowIds: own.map((row) => row.id) };
}

/** Null if cancelled, or once the user has been told what went wrong. */
export async function pickContact(): Promise<ContactSummary | null> {
  try {
    // The picker gives only an id, which is of no use without access.
    const id = (await ensureAccess()) ? await addressBook.pick() : null;
    if (id === null) return null;
    // Save needs the undo record, and the user now takes a moment to read the result.
    setTimeout(settleRenames, RESULT_DRAWN_MS);
    return await readPicked(id);
  } catch (error) {
    const failure = await explainError(addressBook, error);
    if (Platform.OS === 'ios' && failure === 'notShared')
      await new Promise((closed) => setTimeout(closed, PICKER_CLOSING_MS));
    if (failure === 'refused') showFailure(t.contacts.pickFailed);
    else reportFailure(failure);
    return null;
  }
}

/** The person as they are now, followed by their rows if their id has changed. Null if out of reach. */
export async function refreshContact({
  id,
  rowIds = [],
}: ContactSummary): Promise<ContactSummary | null> {
  const [row] = await tryReading((rows) => rows.find(rowIds));
  const card = await addressBook.read(row?.contactId ?? id).catch(() => null);
  return card && { ...summarize(card), rowIds };
}

/** False if the book cannot be read: it cannot be written either then, and the write says why. */
export const isNameTaken = (name: string) =>
  addressBook.hasName(name).catch(() => false);

/** Asks for access. Null once the user has been told what went wrong. */
export async function readContactsWithPhones() {
  try {
    const access = await addressBook.requestAccess();
    if (access !== 'denied') {
      const contacts = (await addressBook.listCards()).map((card) => ({
        ...summarize(card),
        phones: card.phones,
      }));
      return { access, contacts };
    }
    reportFailure('denied');
  } catch {
    showFailure(t.contacts.readFailed);
  }
  return null;
}
