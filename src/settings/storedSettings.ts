import { showStorageProblem } from '@/components/toast/toastStore';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { settingsSchema } from './domain/settings';

export const storedSettings = createStoredDocument({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  report: showStorageProblem,
});
