import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import type { StorageProblem, WriteProblem } from './StorageError';

type Fields = Record<string, unknown>;

export interface DocumentFormat<Value, Step> {
  key: string;
  version: number;
  /** Gives every missing or bad field its default, so any object passes. */
  schema: v.GenericSchema<unknown, Value>;
  /**
   * By the version that each step upgrades from. A step passes on what it cannot
   * read, and a version that only added fields with defaults needs none.
   */
  migrations?: Record<number, (stored: Fields) => Fields>;
  /** For a long document: a small change is stored as a step, under a key of its own. */
  steps?: {
    schema: v.GenericSchema<unknown, Step>;
    apply: (value: Value, step: Step) => Value;
  };
}

export interface LoadedDocument<Value> {
  value: Value;
  /** Why the user may miss what they stored. */
  problem?: StorageProblem;
  /** Why the key must not be written yet. */
  lock?: WriteProblem;
  /** Stored text that `value` does not hold in full. */
  damagedText?: string;
  /** The number of the first step key that `value` does not hold. */
  nextStep: number;
  /** How many more characters the steps may take before the document is worth rewriting. */
  roomForSteps: number;
}

export const stepPrefix = (key: string) => `${key}.step.`;

/** So a rewrite costs at most ten times the steps that led to it, however long the document. */
export const roomBeside = (text: string) => text.length / 10;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.number(), nextStep: v.optional(v.number(), 0) }),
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

function parseDocument<Value, Step>(
  { version, schema, migrations = {} }: DocumentFormat<Value, Step>,
  text: string | null,
): LoadedDocument<Value> {
  const empty = { value: v.parse(schema, {}), nextStep: 0, roomForSteps: 0 };
  if (text === null) return empty;

  const damage = { problem: 'unreadable', damagedText: text } as const;
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { ...empty, ...damage };

  const { version: storedVersion, nextStep, ...stored } = envelope.output;
  const upgraded = Object.entries(migrations)
    .filter(([from]) => Number(from) >= storedVersion)
    .reduce<Fields>((fields, [, upgrade]) => upgrade(fields), stored);
  const loaded = { ...empty, nextStep, value: v.parse(schema, upgraded) };
  if (storedVersion > version)
    return { ...loaded, problem: 'newer', lock: 'newer' };
  return holdsAll(loaded.value, upgraded)
    ? { ...loaded, roomForSteps: roomBeside(text) }
    : { ...loaded, ...damage };
}

export async function readDocument<Value, Step>(
  format: DocumentFormat<Value, Step>,
): Promise<LoadedDocument<Value>> {
  const { key, steps } = format;
  const readText = (name: string) =>
    AsyncStorage.getItem(name).catch(() => undefined);
  const unread = { problem: 'unreadable', lock: 'unwritable' } as const;

  const text = await readText(key);
  if (text === undefined) return { ...parseDocument(format, null), ...unread };
  const loaded = parseDocument(format, text);
  if (!steps || loaded.lock) return loaded;

  const stepsSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ steps: v.array(steps.schema) }),
  );
  for (; ; loaded.nextStep += 1) {
    const stepText = await readText(stepPrefix(key) + loaded.nextStep);
    if (stepText === null) return loaded;
    if (stepText === undefined) return { ...loaded, ...unread };
    loaded.roomForSteps -= stepText.length;
    const { success, output } = v.safeParse(stepsSchema, stepText);
    if (success) loaded.value = output.steps.reduce(steps.apply, loaded.value);
    else {
      loaded.problem = 'unreadable';
      loaded.damagedText = (loaded.damagedText ?? '') + stepText;
    }
  }
}
