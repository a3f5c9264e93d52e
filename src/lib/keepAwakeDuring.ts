import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './newId';

export function keepAwakeDuring<Result>(
  work: Promise<Result>,
): Promise<Result> {
  const tag = newId();
  // The work neither waits for the lock nor fails with it.
  Promise.allSettled([activateKeepAwakeAsync(tag), work])
    .then(() => deactivateKeepAwake(tag))
    .catch(() => {});
  return work;
}
