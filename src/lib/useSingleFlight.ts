import { useRef } from 'react';

/** Ignores calls made while an earlier one is still running. */
export function useSingleFlight(
  task: () => Promise<void>,
): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await task().finally(() => (isRunning.current = false));
  };
}
