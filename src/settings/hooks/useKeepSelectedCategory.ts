import { useMutation } from '@tanstack/react-query';
import { storedSettings } from '../storedSettings';

const keepSelected = (categories: readonly { id: string }[]) =>
  storedSettings.update((settings) =>
    categories.some(({ id }) => id === settings.lastCategoryId)
      ? settings
      : { ...settings, lastCategoryId: categories[0]?.id ?? null },
  );

/** Until a chip is tapped the first is selected. This keeps it so when the order changes. */
export function useKeepSelectedCategory() {
  return useMutation({ mutationFn: keepSelected }).mutate;
}
