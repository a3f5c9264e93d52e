import { useMutation, useQuery } from '@tanstack/react-query';
import { showFailure } from '@/components/toast/toastStore';
import { queryClient } from '@/lib/queryClient';
import { t } from '@/strings';
import { readSecret, writeSecret } from './api';
import { storedSettings } from './storedSettings';

const KEY_ENTRY = 'cloudKey';
// Kept beside the key, so that the two last equally long.
const REFUSAL_ENTRY = 'cloudKeyRefused';

export const readCloudKey = () => readSecret(KEY_ENTRY);

async function storeRefusal(isRefused: boolean) {
  await writeSecret(REFUSAL_ENTRY, isRefused ? 'yes' : '');
  queryClient.setQueryData([REFUSAL_ENTRY], isRefused);
}

/** Notes whether the cloud took this key, unless the key has been replaced meanwhile. */
export async function noteKeyVerdict(key: string, isRefused: boolean) {
  if (key === (await readCloudKey())) await storeRefusal(isRefused);
}

export function useIsKeyRefused(): boolean {
  const { data = false } = useQuery({
    queryKey: [REFUSAL_ENTRY],
    queryFn: async () => (await readSecret(REFUSAL_ENTRY)) !== null,
  });
  return data;
}

async function syncKeyPresence() {
  const cloudKeyPresent = (await readCloudKey()) !== null;
  if (cloudKeyPresent === (await storedSettings.read()).cloudKeyPresent) return;
  await storedSettings.update((settings) => ({ ...settings, cloudKeyPresent }));
}

/** The secure store has the last word: iOS keeps a key across a reinstall, and settings are lost. */
export function useSyncKeyPresence() {
  return useMutation({ mutationFn: syncKeyPresence }).mutate;
}

/** Saving an empty key removes the one that is kept. */
export function useSaveCloudKey() {
  const sync = useSyncKeyPresence();
  return useMutation({
    // One scope keeps a removal behind the save that came before it.
    scope: { id: KEY_ENTRY },
    async mutationFn(key: string) {
      await writeSecret(KEY_ENTRY, key);
      await storeRefusal(false);
    },
    // A toast, since going Back also saves a first key.
    onError: (_, key) =>
      showFailure(key ? t.settings.keyFailed : t.settings.keyRemoveFailed),
    onSettled: () => sync(),
  }).mutate;
}
