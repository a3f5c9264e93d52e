import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { categoryShelfSchema } from './domain/categoryShelf';

export const storedCategories = createStoredDocument({
  key: 'categories',
  version: 1,
  schema: categoryShelfSchema,
});
