import { useMutation, useQuery } from '@tanstack/react-query';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { storedSettings } from '../storedSettings';

export function useSettings(): Settings {
  return useQuery(storedSettings.query).data?.value ?? DEFAULT_SETTINGS;
}

export function useSettingsLoaded(): boolean {
  return useQuery(storedSettings.query).isSuccess;
}

export function useChangeSettings() {
  return useMutation({
    mutationFn: (fields: Partial<Settings>) =>
      storedSettings.update((settings) => ({ ...settings, ...fields })),
  }).mutate;
}

/** Until a chip is tapped the first is selected. This keeps it so when the order changes. */
export function useKeepSelectedCategory() {
  return useMutation({
    mutationFn: (categories: readonly { id: string }[]) =>
      storedSettings.update((settings) =>
        categories.some(({ id }) => id === settings.lastCategoryId)
          ? settings
          : { ...settings, lastCategoryId: categories[0]?.id ?? null },
      ),
  }).mutate;
}
