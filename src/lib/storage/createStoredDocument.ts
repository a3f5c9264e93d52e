import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { queryClient } from '../queryClient';
import {
  readDocument,
  type DocumentFormat,
  type Reading,
} from './readDocument';
import { StorageError } from './StorageError';

type Change<Value> = (value: Value) => Value;

interface Cached<Value> extends Reading<Value> {
  /** Changes made while the key was locked, to replay on what a later read finds. */
  unmerged?: Change<Value>[];
}

/** One storage key. The query cache holds its value, and the disk follows. */
export function createStoredDocument<Value extends object>(
  format: DocumentFormat<Value>,
) {
  const { key, version } = format;
  const inTurn = pLimit(1);
  const query = queryOptions({
    queryKey: ['stored', key],
    queryFn: (): Promise<Cached<Value>> => readDocument(format),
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
    const reading = await readDocument(format);
    if (reading.lock) throw new StorageError(reading.lock);
    edit(({ unmerged = [] }) => ({
      ...reading,
      value: unmerged.reduce((value, change) => change(value), reading.value),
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

  return {
    query,
    read: async () => (await load()).value,
    /** Resolves once the change is on disk. If it rejects, the change stays in memory. */
    async update(change: Change<Value>): Promise<void> {
      await load();
      edit((cached) => ({
        ...cached,
        value: change(cached.value),
        unmerged: cached.lock && [...(cached.unmerged ?? []), change],
      }));
      await inTurn(write);
    },
  };
}
