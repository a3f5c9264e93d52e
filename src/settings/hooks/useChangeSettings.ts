import { useOperation } from '@/lib/useOperation';
import type { Settings } from '../domain/settings';
import { storedSettings } from '../storedSettings';

const changeSettings = (fields: Partial<Settings>) =>
  storedSettings.update((settings) => ({ ...settings, ...fields }));

export function useChangeSettings() {
  return useOperation(changeSettings);
}
