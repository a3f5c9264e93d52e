import { addressBook } from '../api';
import {
  renameContacts,
  type RenameJob,
  type RenameOutcomes,
} from '../domain/renameContacts';
import { storedRenames } from './storedRenames';
import { inWritingTurn } from './writingTurn';

export function runRenames(job: RenameJob): Promise<RenameOutcomes> {
  return inWritingTurn(() => renameContacts(addressBook, storedRenames, job));
}
