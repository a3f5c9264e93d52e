import type { AiMode } from '@/settings/domain/settings';
import { checkAnswer } from './aiRules';
import type { FoundName } from './readName';

export interface NameModel {
  /** Null when it has no answer. Rejects when it cannot be reached. */
  extract(name: string, signal?: AbortSignal): Promise<string | null>;
}

export type AiProgress = 'idle' | 'asking' | 'cloudUnavailable';

/** Once the user has acted on a name, a late answer must not change it. */
export const stopAsking = (ai: AiProgress): AiProgress =>
  ai === 'asking' ? 'idle' : ai;

export interface AssistantAnswer {
  found: FoundName | null;
  ai: AiProgress;
}

export type NameAssistant = (
  name: string,
  signal: AbortSignal,
) => Promise<AssistantAnswer>;

const DEVICE_LIMIT_MS = 5_000;
const CLOUD_LIMIT_MS = 10_000;
const MAX_TIMEOUTS_IN_A_ROW = 3;

/** Gives a model its time limit, and stops asking one that keeps missing it. */
function withTimeLimit(model: NameModel | null, limitMs: number) {
  let timeoutsInARow = 0;

  return async (name: string, signal: AbortSignal) => {
    if (!model || signal.aborted || timeoutsInARow >= MAX_TIMEOUTS_IN_A_ROW)
      throw new Error('The model cannot be asked');
    const call = new AbortController();
    const abort = () => call.abort();
    const aborted = new Promise<null>((resolve) =>
      call.signal.addEventListener('abort', () => resolve(null)),
    );
    const timer = setTimeout(abort, limitMs);
    signal.addEventListener('abort', abort);
    try {
      return await Promise.race([aborted, model.extract(name, call.signal)]);
    } finally {
      timeoutsInARow = call.signal.aborted ? timeoutsInARow + 1 : 0;
      clearTimeout(timer);
      signal.removeEventListener('abort', abort);
    }
  };
}

/** Asks the device's model and then the cloud's, as far as the mode allows at that moment. */
export function createNameAssistant(
  readMode: () => Promise<AiMode>,
  device: NameModel | null,
  cloud: NameModel | null,
): NameAssistant {
  const sources = [
    { method: 'device_ai', ask: withTimeLimit(device, DEVICE_LIMIT_MS) },
    { method: 'cloud_ai', ask: withTimeLimit(cloud, CLOUD_LIMIT_MS) },
  ] as const;

  async function isAllowed(method: FoundName['method']) {
    const mode = await readMode();
    return method === 'cloud_ai' ? mode === 'cloud' : mode !== 'off';
  }

  return async (original, signal) => {
    for (const { method, ask } of sources) {
      if (!(await isAllowed(method))) break;
      const reply = await ask(original, signal).catch(() => false as const);
      // The user may have changed the mode during the wait.
      if (!(await isAllowed(method))) break;
      if (reply === false && method === 'cloud_ai')
        return { found: null, ai: 'cloudUnavailable' };
      const name = reply && checkAnswer(original, reply);
      if (name) return { found: { name, method }, ai: 'idle' };
    }
    return { found: null, ai: 'idle' };
  };
}
