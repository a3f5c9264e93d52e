export type StorageProblem = 'unwritable' | 'newer';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`Storage is ${problem}`);
  }
}
