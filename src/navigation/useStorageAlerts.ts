import { useEffect } from 'react';
import { showFailure } from '@/components/toast/toastStore';
import { onStorageProblem } from '@/lib/storage/onStorageProblem';
import { t } from '@/strings';

/** One place reports trouble with storage, whichever screen met it. */
export function useStorageAlerts(): void {
  useEffect(
    () =>
      onStorageProblem((problem) => showFailure(t.storage[problem], 'storage')),
    [],
  );
}
