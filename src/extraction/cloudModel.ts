import * as v from 'valibot';
import { promptFor } from './domain/aiRules';
import type { NameModel } from './domain/createNameAssistant';

const cloudSettingsSchema = v.object({
  endpoint: v.pipe(v.string(), v.trim(), v.startsWith('https://'), v.url()),
  model: v.pipe(v.string(), v.trim(), v.nonEmpty()),
});

type CloudSettings = v.InferOutput<typeof cloudSettingsSchema>;

/** Null unless this build was given an HTTPS endpoint and a model. */
export function readCloudSettings(): CloudSettings | null {
  const parsed = v.safeParse(cloudSettingsSchema, {
    endpoint: process.env.EXPO_PUBLIC_CLOUD_ENDPOINT,
    model: process.env.EXPO_PUBLIC_CLOUD_MODEL,
  });
  return parsed.success ? parsed.output : null;
}

const replySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    choices: v.tuple([
      v.object({ message: v.object({ content: v.string() }) }),
    ]),
  }),
);

export function createCloudModel(
  { endpoint, model }: CloudSettings,
  readKey: () => Promise<string | null>,
  onKeyVerdict: (key: string, isRefused: boolean) => Promise<void>,
): NameModel {
  return {
    async extract(name, signal) {
      const key = await readKey();
      if (!key) throw new Error('No cloud key');
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${key}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ model, messages: promptFor(name) }),
        credentials: 'omit',
        // The name goes to the endpoint that Settings shows, and nowhere else.
        redirect: 'error',
        signal,
      });
      const isRefused = [401, 403].includes(response.status);
      if (response.ok || isRefused) await onKeyVerdict(key, isRefused);
      const reply = v.safeParse(replySchema, await response.text());
      return response.ok && reply.success
        ? reply.output.choices[0].message.content
        : null;
    },
  };
}
