import { MutationObserver, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * A mutation whose caller does not show its progress. `useMutation` would render
 * the caller twice more for each call. Failures reach the mutation cache.
 */
export function useOperation<Input = void>(
  mutationFn: (input: Input) => Promise<unknown>,
) {
  const client = useQueryClient();
  return useCallback(
    (input: Input) => {
      const observer = new MutationObserver(client, { mutationFn });
      observer
        .mutate(input)
        .catch(() => {})
        .finally(() => observer.reset());
    },
    [client, mutationFn],
  );
}
