import { keepAwakeDuring } from '@/lib/keepAwakeDuring';
import { addressBook } from '../api';
import {
  renameContacts,
  type RenameJob,
  type RenameOutcomes,
} from '../domain/renameContacts';
import { settleLog } from '../domain/writing/settleLog';
import { renameLog } from './storedRenames';
import { announceWrites, inWritingTurn } from './writingTurn';

export function runRenames(job: RenameJob): Promise<RenameOutcomes> {
  return inWritingTurn(async () => {
    const undoneBeforeKill = await settleLog(addressBook, renameLog);
    const outcomes = await keepAwakeDuring(
      renameContacts(addressBook, renameLog, job),
    );
    announceWrites(undoneBeforeKill);
    return outcomes;
  });
}
