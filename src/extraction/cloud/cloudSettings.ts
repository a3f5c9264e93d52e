import * as v from 'valibot';

const cloudSettingsSchema = v.object({
  endpoint: v.pipe(v.string(), v.trim(), v.startsWith('https://'), v.url()),
  model: v.pipe(v.string(), v.trim(), v.nonEmpty()),
});

export type CloudSettings = v.InferOutput<typeof cloudSettingsSchema>;

/** Null unless this build was given an HTTPS endpoint and a model. */
export function readCloudSettings(): CloudSettings | null {
  const parsed = v.safeParse(cloudSettingsSchema, {
    endpoint: process.env.EXPO_PUBLIC_CLOUD_ENDPOINT,
    model: process.env.EXPO_PUBLIC_CLOUD_MODEL,
  });
  return parsed.success ? parsed.output : null;
}
