import pLimit from 'p-limit';
import { showStorageProblem } from '@/components/toast/showStorageProblem';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { renameLogSchema } from '../domain/writing/renameLog';

export const storedRenames = createStoredDocument({
  key: 'renames',
  version: 1,
  schema: renameLogSchema,
  report: showStorageProblem,
});

/** Renames and undos never interleave. */
export const inRenameTurn = pLimit(1);
