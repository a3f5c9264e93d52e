import { startTransition, useEffect, useState } from 'react';
import { createStore } from 'zustand';

/**
 * A store for what is typed, and a copy that follows it at low priority. A field
 * shows a key at once, and what depends on the copy never holds up the next key.
 */
export function useTrailingState<State>(initial: State) {
  const [store] = useState(() => createStore(() => initial));
  const [trailing, setTrailing] = useState(initial);
  useEffect(
    () => store.subscribe((state) => startTransition(() => setTrailing(state))),
    [store],
  );
  return [store, trailing] as const;
}
