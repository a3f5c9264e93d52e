import * as v from 'valibot';
import { cleanText } from '@/lib/domain/cleanText';

export const AI_MODES = ['off', 'device', 'cloud'] as const;

export const settingsSchema = v.object({
  aiMode: v.fallback(v.picklist(AI_MODES), 'device'),
  lastCategoryId: v.fallback(v.nullable(v.string()), null),
  cloudKeyPresent: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type AiMode = Settings['aiMode'];

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});

// What an HTTP header can carry, at a size that every secure store takes.
const CLOUD_KEY = /^[!-~]{0,2000}$/;

/** The key as it is stored: empty for blank text, null for text that cannot be a key. */
export function parseCloudKey(text: string): string | null {
  const key = cleanText(text);
  return CLOUD_KEY.test(key) ? key : null;
}
