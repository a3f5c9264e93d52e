import { showStorageProblem } from '@/components/toast/showStorageProblem';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { historyLogSchema } from './domain/historyLog';

export const storedHistory = createStoredDocument({
  key: 'history',
  version: 2,
  schema: historyLogSchema,
  report: showStorageProblem,
});
