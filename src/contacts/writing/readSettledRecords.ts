import { addressBook } from '../api';
import type { WriteRecord } from '../domain/writing/renameLog';
import { settleLog } from '../domain/writing/settleLog';
import { renameLog, storedRenames } from './storedRenames';
import { announceWrites, inWritingTurn } from './writingTurn';

/** The undo record, once what a kill left open has been looked up. Null if it could not be read. */
export function readSettledRecords(): Promise<WriteRecord[] | null> {
  return inWritingTurn(async () => {
    if (await storedRenames.isLocked()) return null;
    const undone = await settleLog(addressBook, renameLog);
    if (undone.length > 0) announceWrites(undone);
    return (await renameLog.read()).renames;
  });
}
