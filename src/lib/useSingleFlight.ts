import { useRef } from 'react';

/** Ignores calls made while an earlier one is still running. */
export function useSingleFlight<Inputs extends unknown[], Result>(
  task: (...inputs: Inputs) => Promise<Result>,
): (...inputs: Inputs) => Promise<Result | undefined> {
  const isRunning = useRef(false);
  return async (...inputs) => {
    if (isRunning.current) return;
    isRunning.current = true;
    return task(...inputs).finally(() => (isRunning.current = false));
  };
}
