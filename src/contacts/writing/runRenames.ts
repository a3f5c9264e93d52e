import { addressBook } from '../api';
import {
  renameContacts,
  type RenameJob,
  type RenameOutcomes,
} from '../domain/renameContacts';
import { inRenameTurn, storedRenames } from './storedRenames';

export function runRenames(job: RenameJob): Promise<RenameOutcomes> {
  return inRenameTurn(() => renameContacts(addressBook, storedRenames, job));
}
