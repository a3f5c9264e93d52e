import * as v from 'valibot';
import { promptFor } from '../domain/aiRules';
import type { NameModel } from '../domain/createNameAssistant';
import type { CloudSettings } from './cloudSettings';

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
      const reply = v.safeParse(replySchema, await response.text());
      return response.ok && reply.success
        ? reply.output.choices[0].message.content
        : null;
    },
  };
}
