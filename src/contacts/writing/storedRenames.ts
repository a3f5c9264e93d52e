import { showStorageProblem } from '@/components/toast/showStorageProblem';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import {
  renameLogSchema,
  type RenameLogStore,
} from '../domain/writing/renameLog';
import { upgradeFromVersion1 } from '../domain/writing/upgradeRenameLog';

export const storedRenames = createStoredDocument({
  key: 'renames',
  version: 2,
  schema: renameLogSchema,
  migrations: { 1: upgradeFromVersion1 },
  report: showStorageProblem,
});

/** Quiet, as a record that cannot be stored fails its own row, and a stale one is settled later. */
export const renameLog: RenameLogStore = {
  read: storedRenames.read,
  update: storedRenames.updateQuietly,
};
