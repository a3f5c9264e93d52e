import { showStorageProblem } from '@/components/toast/toastStore';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import {
  renameLogSchema,
  stepSchema,
  withinCap,
  withStep,
  type RenameLogStore,
} from '../domain/writing/renameLog';
import { upgradeRenameLog } from '../domain/writing/upgradeRenameLog';

export const storedRenames = createStoredDocument({
  key: 'renames',
  version: 3,
  schema: renameLogSchema,
  migrations: { 2: upgradeRenameLog },
  steps: { schema: stepSchema, apply: withStep },
  report: showStorageProblem,
});

/** Quiet, as a record that cannot be stored fails its own row, and a stale one is settled later. */
export const renameLog: RenameLogStore = {
  read: () => storedRenames.readWhole().catch(storedRenames.read),
  append: (step) =>
    storedRenames.append(step).then(
      () => true,
      () => false,
    ),
  tidy: () => storedRenames.tidy(withinCap),
};
