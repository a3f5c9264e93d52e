import { showStorageProblem } from '@/components/toast/showStorageProblem';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { historyLogSchema, upgradeFromVersion2 } from './domain/historyLog';

export const storedHistory = createStoredDocument({
  key: 'history',
  version: 3,
  schema: historyLogSchema,
  migrations: { 2: upgradeFromVersion2 },
  report: showStorageProblem,
});
