import { useMutation } from '@tanstack/react-query';
import type { Settings } from '../domain/settings';
import { storedSettings } from '../storedSettings';

const changeSettings = (fields: Partial<Settings>) =>
  storedSettings.update((settings) => ({ ...settings, ...fields }));

export function useChangeSettings() {
  return useMutation({ mutationFn: changeSettings }).mutate;
}
