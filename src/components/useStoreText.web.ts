import { useLayoutEffect, type RefObject } from 'react';
import type { StoreApi } from 'zustand';

// Given a `value`, React would rewrite the text area's contents on every key.
export function useStoreText<State>(
  store: StoreApi<State>,
  textOf: (state: State) => string,
  inputRef: RefObject<HTMLTextAreaElement | null>,
): undefined {
  useLayoutEffect(() => {
    const area = inputRef.current;
    function show(state: State) {
      const text = textOf(state);
      if (area && area.value !== text) area.value = text;
    }
    show(store.getState());
    return store.subscribe(show);
  }, [store, textOf, inputRef]);
}
