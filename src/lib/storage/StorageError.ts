export type WriteProblem = 'unwritable' | 'newer';
export type StorageProblem = WriteProblem | 'unreadable';

/** Unless the update was a quiet one, its document has already told the user. */
export class StorageError extends Error {
  constructor(readonly problem: WriteProblem) {
    super(`Storage is ${problem}`);
  }
}

export function throwUnlessStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) throw error;
}
