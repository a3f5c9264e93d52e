import type { AddressBook, LinkedRows } from '../../book/addressBook';
import type { RenameRecord } from '../../writing/renameLog';
import type { Holder } from './holder';
import type { RowTrail } from './rowTrail';

/** One person's rows, followed from contact to contact as they are written. */
export interface LinkedPerson {
  book: AddressBook;
  rows: LinkedRows;
  record: RenameRecord;
  /** A working copy of the record's. */
  trail: RowTrail;
  /** As of the last look. */
  holders: Holder[];
  /** How many contacts were then neither holders nor namesakes. */
  unrelated?: number;
  /** Whether the trail reached the disk. */
  tryStore(): Promise<boolean>;
}
