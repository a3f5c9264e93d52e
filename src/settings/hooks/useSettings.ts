import { useQuery } from '@tanstack/react-query';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { storedSettings } from '../storedSettings';

export function useSettings(): Settings {
  return useQuery(storedSettings.query).data?.value ?? DEFAULT_SETTINGS;
}

export function useSettingsLoaded(): boolean {
  return useQuery(storedSettings.query).isSuccess;
}
