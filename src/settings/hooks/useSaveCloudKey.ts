import { useMutation } from '@tanstack/react-query';
import { writeCloudKey } from '../api';
import { useSyncKeyPresence } from './useSyncKeyPresence';

export function useSaveCloudKey() {
  const syncKeyPresence = useSyncKeyPresence();
  return useMutation({
    // One scope keeps the writes in the order they were typed.
    scope: { id: 'cloudKey' },
    mutationFn: writeCloudKey,
    onSettled: () => syncKeyPresence(),
  });
}
