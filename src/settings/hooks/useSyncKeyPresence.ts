import { useMutation } from '@tanstack/react-query';
import { readCloudKey } from '../api';
import { storedSettings } from '../storedSettings';

async function syncKeyPresence() {
  const cloudKeyPresent = (await readCloudKey()) !== null;
  if (cloudKeyPresent === (await storedSettings.read()).cloudKeyPresent) return;
  await storedSettings.update((settings) => ({ ...settings, cloudKeyPresent }));
}

/** The secure store has the last word: iOS keeps a key across a reinstall, and settings are lost. */
export function useSyncKeyPresence() {
  return useMutation({ mutationFn: syncKeyPresence }).mutate;
}
