import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { queryClient } from '../queryClient';
import {
  readDocument,
  roomBeside,
  stepPrefix,
  type DocumentFormat,
  type LoadedDocument,
} from './readDocument';
import {
  StorageError,
  throwUnlessStorageError,
  type StorageProblem,
} from './StorageError';

type Change<Value> = (value: Value) => Value;

interface Options<Value, Step> extends DocumentFormat<Value, Step> {
  /** Hears of a troubled first read, and of each write that fails. */
  report: (problem: StorageProblem) => void;
}

interface Cached<Value, Step> extends LoadedDocument<Value> {
  /** Changes made while the key was locked, to replay on what a later read finds. */
  unmerged?: Change<Value>[];
  /** Steps that `value` holds and the disk does not. */
  unstored?: Step[];
}

const setItem = (key: string, text: string) =>
  AsyncStorage.setItem(key, text).catch(() => {
    throw new StorageError('unwritable');
  });

async function removeSteps(key: string) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((name) => name.startsWith(stepPrefix(key))),
  );
}

/** One storage key. The query cache holds its value, and the disk follows. */
export function createStoredDocument<Value extends object, Step = never>({
  report,
  ...format
}: Options<Value, Step>) {
  const { key, version, steps } = format;
  const inTurn = pLimit(1);
  const query = queryOptions({
    queryKey: ['stored', key],
    async queryFn(): Promise<Cached<Value, Step>> {
      const loaded = await readDocument(format);
      if (loaded.problem) report(loaded.problem);
      return loaded;
    },
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  const load = () => queryClient.ensureQueryData(query);
  const edit = (
    change: (cached: Cached<Value, Step>) => Partial<Cached<Value, Step>>,
  ) =>
    queryClient.setQueryData(
      query.queryKey,
      (cached) => cached && { ...cached, ...change(cached) },
    );

  async function loadUnlocked() {
    const cached = await load();
    if (!cached.lock) return cached;
    const loaded = await readDocument(format);
    if (loaded.lock) throw new StorageError(loaded.lock);
    edit(({ unmerged = [] }) => ({
      ...loaded,
      value: unmerged.reduce((value, change) => change(value), loaded.value),
      lock: undefined,
    }));
    return load();
  }

  async function writeWhole() {
    const { value, damagedText, nextStep, unstored } = await loadUnlocked();
    if (damagedText !== undefined) {
      await setItem(`${key}.damaged.${Date.now()}`, damagedText);
      edit(() => ({ damagedText: undefined }));
    }
    const text = JSON.stringify({
      version,
      ...(steps && { nextStep }),
      ...value,
    });
    await setItem(key, text);
    if (!steps) return;
    edit((now) => ({
      unstored: now.unstored?.slice(unstored?.length),
      roomForSteps: roomBeside(text),
    }));
    // One that stays behind is never read, and goes with the next rewrite.
    await removeSteps(key).catch(() => null);
  }

  async function writeSteps() {
    const { nextStep, roomForSteps, unstored = [] } = await loadUnlocked();
    const text = JSON.stringify({ version, steps: unstored });
    await setItem(stepPrefix(key) + nextStep, text);
    edit((now) => ({
      unstored: now.unstored?.slice(unstored.length),
      nextStep: nextStep + 1,
      roomForSteps: roomForSteps - text.length,
    }));
  }

  async function changeInMemory(change: Change<Value>, ...taken: Step[]) {
    await load();
    edit(({ value, lock, unmerged = [], unstored = [] }) => ({
      value: change(value),
      unmerged: lock && [...unmerged, change],
      unstored: [...unstored, ...taken],
    }));
  }

  async function updateQuietly(change: Change<Value>): Promise<void> {
    await changeInMemory(change);
    await inTurn(writeWhole);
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
    /** A quiet update that stores only the step. */
    async append(step: Step): Promise<void> {
      await changeInMemory((value) => steps?.apply(value, step) ?? value, step);
      await inTurn(writeSteps);
    },
    /** A quiet update, made only once the steps have grown enough to be worth folding in. */
    async tidy(change: Change<Value>): Promise<void> {
      if ((await load()).roomForSteps < 0)
        await updateQuietly(change).catch(throwUnlessStorageError);
    },
    /** Tries the disk again if the first read failed. */
    readWhole: async () => (await inTurn(loadUnlocked)).value,
  };
}
