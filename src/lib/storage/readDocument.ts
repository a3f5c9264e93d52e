import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as v from 'valibot';
import type { StorageProblem } from './StorageError';

export interface DocumentFormat<Value> {
  key: string;
  version: number;
  /** Gives every missing or bad field its default, so any object passes. */
  schema: v.GenericSchema<unknown, Value>;
}

export const READ_PROBLEMS = ['unreadable', 'newer'] as const;
export type ReadProblem = (typeof READ_PROBLEMS)[number];

export interface Reading<Value> {
  value: Value;
  /** Why the user may miss what they stored. */
  problem?: ReadProblem;
  /** Why the key must not be written yet. */
  lock?: StorageProblem;
  /** Stored text that `value` does not hold in full. */
  damagedText?: string;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.number() }),
);

export async function readDocument<Value>({
  key,
  version,
  schema,
}: DocumentFormat<Value>): Promise<Reading<Value>> {
  const defaults = v.parse(schema, {});
  const text = await AsyncStorage.getItem(key).catch(() => undefined);
  if (text === undefined)
    return { value: defaults, problem: 'unreadable', lock: 'unwritable' };
  if (text === null) return { value: defaults };

  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success)
    return { value: defaults, problem: 'unreadable', damagedText: text };

  const { version: storedVersion, ...stored } = envelope.output;
  const value = v.parse(schema, stored);
  if (storedVersion > version)
    return { value, problem: 'newer', lock: 'newer' };
  const isWhole = replaceEqualDeep<unknown>(stored, value) === stored;
  return isWhole ? { value } : { value, damagedText: text };
}
