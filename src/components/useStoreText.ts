import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

/** Keeps an input showing a store's text. Gives the input's `value`. */
export function useStoreText<State>(
  store: StoreApi<State>,
  textOf: (state: State) => string,
  _inputRef: RefObject<TextInput | null>,
): string | undefined {
  return useStore(store, textOf);
}
