import type { StorageProblem } from '@/lib/storage/StorageError';
import { t } from '@/strings';
import { showFailure } from './toastStore';

export function showStorageProblem(problem: StorageProblem): void {
  showFailure(t.storage[problem], 'storage');
}
