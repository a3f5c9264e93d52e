import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useCategories, type Category } from '@/categories';

/** Someone who has just made a category comes to Convert to try it. */
export function useFocusOnNewCategory(
  { id }: Category,
  field: RefObject<TextInput | null>,
): void {
  const isShown = useIsFocused();
  const categories = useCategories();
  // The very first category mounts the form on a hidden tab.
  const seen = useRef(isShown ? categories : []);

  useEffect(() => {
    if (!isShown) return;
    if (!seen.current.some((category) => category.id === id))
      field.current?.focus();
    seen.current = categories;
  }, [isShown, categories, id, field]);
}
