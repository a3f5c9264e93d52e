import * as v from 'valibot';
import { queryClient } from '../queryClient';
import { READ_PROBLEMS, type ReadProblem } from './readDocument';
import { StorageError, type StorageProblem } from './StorageError';

const troubledReadingSchema = v.object({ problem: v.picklist(READ_PROBLEMS) });

/** Tells of a key's troubled first read, and of each operation that could not write. */
export function onStorageProblem(
  listener: (problem: StorageProblem | ReadProblem) => void,
): () => void {
  const stopReads = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { data, manual } = event.action;
    if (!manual && v.is(troubledReadingSchema, data)) listener(data.problem);
  });
  const stopWrites = queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    if (event.action.error instanceof StorageError)
      listener(event.action.error.problem);
  });
  return () => {
    stopReads();
    stopWrites();
  };
}
