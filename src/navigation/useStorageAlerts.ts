import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showFailure } from '@/components/toast/toastStore';
import { StorageError } from '@/lib/storage/StorageError';
import { t } from '@/strings';

/** One place reports a failed write, whichever operation made it. */
export function useStorageAlerts(): void {
  const client = useQueryClient();
  useEffect(
    () =>
      client.getMutationCache().subscribe((event) => {
        const error =
          event.type === 'updated' &&
          event.action.type === 'error' &&
          event.action.error;
        if (error instanceof StorageError)
          showFailure(t.storage[error.problem], 'storage');
      }),
    [client],
  );
}
