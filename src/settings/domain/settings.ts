import * as v from 'valibot';

export const AI_MODES = ['off', 'device', 'cloud'] as const;

export const settingsSchema = v.object({
  aiMode: v.fallback(v.picklist(AI_MODES), 'device'),
  lastCategoryId: v.fallback(v.nullable(v.string()), null),
  cloudKeyPresent: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type AiMode = Settings['aiMode'];

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});
