import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import type { StorageProblem, WriteProblem } from './StorageError';

type Fields = Record<string, unknown>;

export interface DocumentFormat<Value> {
  key: string;
  version: number;
  /** Gives every missing or bad field its default, so any object passes. */
  schema: v.GenericSchema<unknown, Value>;
  /**
   * By the version that each step upgrades from. A step passes on what it cannot
   * read, and a version that only added fields with defaults needs none.
   */
  migrations?: Record<number, (stored: Fields) => Fields>;
}

export interface LoadedDocument<Value> {
  value: Value;
  /** Why the user may miss what they stored. */
  problem?: StorageProblem;
  /** Why the key must not be written yet. */
  lock?: WriteProblem;
  /** Stored text that `value` does not hold in full. */
  damagedText?: string;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.number() }),
);

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

/** Defaults may have been added, but nothing was dropped or replaced. */
function holdsAll(value: unknown, stored: unknown): boolean {
  if (!hasFields(value) || !hasFields(stored)) return value === stored;
  return (
    Array.isArray(value) === Array.isArray(stored) &&
    Object.keys(stored).every((key) => holdsAll(value[key], stored[key]))
  );
}

export async function readDocument<Value>({
  key,
  version,
  schema,
  migrations = {},
}: DocumentFormat<Value>): Promise<LoadedDocument<Value>> {
  const defaults = v.parse(schema, {});
  const text = await AsyncStorage.getItem(key).catch(() => undefined);
  if (text === undefined)
    return { value: defaults, problem: 'unreadable', lock: 'unwritable' };
  if (text === null) return { value: defaults };

  const damage = { problem: 'unreadable', damagedText: text } as const;
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { value: defaults, ...damage };

  const { version: storedVersion, ...stored } = envelope.output;
  const upgraded = Object.entries(migrations)
    .filter(([from]) => Number(from) >= storedVersion)
    .reduce<Fields>((fields, [, upgrade]) => upgrade(fields), stored);
  const value = v.parse(schema, upgraded);
  if (storedVersion > version)
    return { value, problem: 'newer', lock: 'newer' };
  return holdsAll(value, upgraded) ? { value } : { value, ...damage };
}
