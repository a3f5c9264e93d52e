interface Request {
  newName: string;
  /** The History entry that tells of this write. */
  entryId?: string;
}

export interface RenameRequest extends Request {
  contactId: string;
  /** The name that the user was shown. A contact that no longer has it is left alone. */
  originalName: string;
}

export interface AddRequest extends Request {
  /** The caller's key for the outcome, the same on a retry. */
  rowId: string;
  phone: string;
}

export type WriteRequest = RenameRequest | AddRequest;
