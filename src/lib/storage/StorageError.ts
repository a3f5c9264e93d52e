export type WriteProblem = 'unwritable' | 'newer';
export type StorageProblem = WriteProblem | 'unreadable';

/** Its document has already told the user. */
export class StorageError extends Error {
  constructor(readonly problem: WriteProblem) {
    super(`Storage is ${problem}`);
  }
}
