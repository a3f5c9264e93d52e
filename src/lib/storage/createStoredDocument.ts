import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { queryClient } from '../queryClient';
import {
  readDocument,
  type DocumentFormat,
  type LoadedDocument,
} from './readDocument';
import { StorageError, type StorageProblem } from './StorageError';

type Change<Value> = (value: Value) => Value;

interface Options<Value> extends DocumentFormat<Value> {
  /** Hears of a troubled first read, and of each write that fails. */
  report: (problem: StorageProblem) => void;
}

interface Cached<Value> extends LoadedDocument<Value> {
  /** Changes made while the key was locked, to replay on what a later read finds. */
  unmerged?: Change<Value>[];
}

/** One storage key. The query cache holds its value, and the disk follows. */
export function createStoredDocument<Value extends object>({
  report,
  ...format
}: Options<Value>) {
  const { key, version } = format;
  const inTurn = pLimit(1);
  const query = queryOptions({
    queryKey: ['stored', key],
    async queryFn(): Promise<Cached<Value>> {
      const loaded = await readDocument(format);
      if (loaded.problem) report(loaded.problem);
      return loaded;
    },
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  const load = () => queryClient.ensureQueryData(query);
  const edit = (change: Change<Cached<Value>>) =>
    queryClient.setQueryData(
      query.queryKey,
      (cached) => cached && change(cached),
    );

  async function unlock() {
    const loaded = await readDocument(format);
    if (loaded.lock) throw new StorageError(loaded.lock);
    edit(({ unmerged = [] }) => ({
      ...loaded,
      value: unmerged.reduce((value, change) => change(value), loaded.value),
    }));
  }

  async function write() {
    if ((await load()).lock) await unlock();
    const { value, damagedText } = await load();
    try {
      if (damagedText !== undefined) {
        await AsyncStorage.setItem(`${key}.damaged.${Date.now()}`, damagedText);
        edit((cached) => ({ value: cached.value }));
      }
      await AsyncStorage.setItem(key, JSON.stringify({ version, ...value }));
    } catch {
      throw new StorageError('unwritable');
    }
  }

  async function updateQuietly(change: Change<Value>): Promise<void> {
    await load();
    edit((cached) => ({
      ...cached,
      value: change(cached.value),
      unmerged: cached.lock && [...(cached.unmerged ?? []), change],
    }));
    await inTurn(write);
  }

  return {
    query,
    read: async () => (await load()).value,
    /** Whether the disk may hold more than `read` gives. */
    isLocked: async () => (await load()).lock !== undefined,
    /** Resolves once the change is on disk. If it rejects, the change stays in memory. */
    update: (change: Change<Value>) =>
      updateQuietly(change).catch((error) => {
        if (error instanceof StorageError) report(error.problem);
        throw error;
      }),
    /** The same, for a caller that knows better what a failure means to the user. */
    updateQuietly,
  };
}
