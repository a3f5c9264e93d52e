import { useCategories, type Category } from '@/categories';
import { useSettings } from '@/settings';

export function useSelectedCategory(): Category | undefined {
  const categories = useCategories();
  const { lastCategoryId } = useSettings();
  return categories.find(({ id }) => id === lastCategoryId) ?? categories[0];
}
