import { useMutation } from '@tanstack/react-query';
import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { writeCloudKey } from '../api';
import { useSyncKeyPresence } from './useSyncKeyPresence';

/** Saving an empty key removes the one that is kept. */
export function useSaveCloudKey() {
  const syncKeyPresence = useSyncKeyPresence();
  return useMutation({
    // One scope keeps a removal behind the save that came before it.
    scope: { id: 'cloudKey' },
    mutationFn: writeCloudKey,
    // A toast, since going Back also saves.
    onError: (_, key) =>
      showFailure(key ? t.settings.keyFailed : t.settings.keyRemoveFailed),
    onSettled: () => syncKeyPresence(),
  }).mutate;
}
