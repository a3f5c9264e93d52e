import { showStorageProblem } from '@/components/toast/toastStore';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { savedCategoriesSchema } from './domain/savedCategories';

export const storedCategories = createStoredDocument({
  key: 'categories',
  version: 1,
  schema: savedCategoriesSchema,
  report: showStorageProblem,
});
