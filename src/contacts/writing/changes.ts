import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { deviceRegion } from '@/lib/deviceRegion';
import { keepAwakeDuring } from '@/lib/keepAwakeDuring';
import { queryClient } from '@/lib/queryClient';
import { addressBook } from '../api';
import { renameContacts, type RenameJob } from '../domain/renameContacts';
import { undoRenames } from '../domain/undoRenames';
import {
  canUndo,
  recordsOf,
  withoutRecords,
} from '../domain/writing/renameLog';
import { settleLog } from '../domain/writing/settleLog';
import { renameLog, storedRenames } from './storedRenames';

export const readRecords = async (groupId: string) =>
  recordsOf(await storedRenames.read(), groupId);

/** The names that "No label" wrote. No format shows that the user chose their pieces, but the record does. */
export async function readUnlabeledNames(): Promise<string[]> {
  const { renames } = await storedRenames.read();
  return renames
    .flatMap(({ about, records }) => (about?.noLabel ? records : []))
    .filter(canUndo)
    .map(({ newName }) => newName);
}

const readForScreens = async () => ({
  ...(await storedRenames.read()),
  isWhole: !(await storedRenames.isLocked()),
});

/** The record as each job left it, so that no screen redraws for every person in a batch. */
export const changesQuery = queryOptions({
  queryKey: ['changes'],
  queryFn: readForScreens,
  staleTime: Infinity,
  gcTime: Infinity,
});

const oneAtATime = pLimit(1);

/** Nothing that changes contacts or the undo record interleaves. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  return oneAtATime(async () => {
    try {
      return await job();
    } finally {
      queryClient.setQueryData(changesQuery.queryKey, await readForScreens());
    }
  });
}

const listeners = new Set<() => void>();
// After the job's own caller, who may let go of the contact that a listener would read again.
const announceWrites = () =>
  listeners.forEach((listener) => setTimeout(listener));

/** Hears of the end of each Save, batch and Undo. Gives the way to stop listening. */
export function onContactsWritten(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function runRenames(job: RenameJob) {
  const region = deviceRegion();
  const work = inTurn(() =>
    renameContacts(addressBook, renameLog, { ...job, region }),
  ).finally(announceWrites);
  return job.requests.length > 1 ? keepAwakeDuring(work) : work;
}

export const runUndo = (groupId: string, key?: string) =>
  keepAwakeDuring(
    inTurn(() => undoRenames(addressBook, renameLog, groupId, key)),
  ).finally(announceWrites);

/** Looks up what a kill left open. It never prompts for access. */
export const settleRenames = () =>
  inTurn(() => settleLog(addressBook, renameLog).then(renameLog.tidy));

/** Forgets one person, one Save or batch, or else all that could be read. */
export function forgetRenames(groupId?: string, key?: string): Promise<void> {
  return inTurn(async () => {
    const { renames } = await storedRenames.read();
    const known = renames.map((change) => change.groupId);
    const groupIds = new Set(groupId ? [groupId] : known);
    await storedRenames.update((log) => withoutRecords(log, groupIds, key));
  });
}
