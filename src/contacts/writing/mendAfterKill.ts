import { addressBook } from '../api';
import { removeMarks } from '../domain/writing/removeMarks';
import { readSettledRecords } from './readSettledRecords';
import { renameLog } from './storedRenames';
import { inWritingTurn } from './writingTurn';

/** Only linked rows take several writes, so only they can be left half written. */
export async function mendAfterKill(): Promise<void> {
  if (!addressBook.linkedRows) return;
  await inWritingTurn(() => removeMarks(addressBook, renameLog));
  await readSettledRecords();
}
