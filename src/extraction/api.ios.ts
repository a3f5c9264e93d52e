import type { AppleFoundationModels } from '@react-native-ai/apple';
import pLimit from 'p-limit';
import { TurboModuleRegistry } from 'react-native';
import { promptFor } from './domain/aiRules';
import type { NameModel } from './domain/createNameAssistant';

// A call cannot be cancelled, so one that timed out still has to finish before the next.
const oneAtATime = pLimit(1);

export function findDeviceModel(): NameModel | null {
  // Importing the package itself throws where its native module is absent, as in Expo Go.
  const apple =
    TurboModuleRegistry.get<typeof AppleFoundationModels>('NativeAppleLLM');
  if (!apple?.isAvailable()) return null;

  return {
    extract: (name, signal) =>
      oneAtATime(async () => {
        if (signal?.aborted) return null;
        const parts = await apple.generateText(promptFor(name), {
          temperature: 0,
          maxTokens: 64,
        });
        return parts.find((part) => part.type === 'text')?.text ?? null;
      }),
  };
}
