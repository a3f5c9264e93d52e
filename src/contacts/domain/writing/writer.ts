import type { ContactFailure, WriteOutcome } from '../book/contactFailure';
import type { WriteRecord } from './renameLog';

export type Finding = 'saved' | 'untouched' | 'unconfirmed';
/** Why Undo left a contact alone. The last two are for one that the app added. */
export type UndoObstacle = ContactFailure | 'gained' | 'joined';
export type UndoOutcome = 'restored' | 'removed' | 'untouched' | UndoObstacle;

/** One record's dealings with the address book. Each step rejects if a call to the book does. */
export interface Writer {
  /** An outcome if there is nothing to write. */
  precheck(): Promise<WriteOutcome | null>;
  write(): Promise<WriteOutcome>;
  /** What became of a write or an undo whose end was not seen. It only reads. */
  inspect(): Promise<Finding>;
  undo(): Promise<UndoOutcome>;
  /** The record, with what these steps have learnt. */
  toRecord(): WriteRecord;
}
