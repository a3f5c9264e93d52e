import { useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { StoreApi } from 'zustand';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { useStoreText } from './useStoreText';

interface Props<State> extends Omit<FieldInputProps, 'value'> {
  ref?: RefObject<TextInput | null>;
  store: StoreApi<State>;
  textOf: (state: State) => string;
}

/** Follows its text by itself, so a keystroke need not render its parent. */
export function StoreInput<State>({
  ref,
  store,
  textOf,
  ...rest
}: Props<State>) {
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  return (
    <FieldInput
      ref={input}
      value={useStoreText(store, textOf, input)}
      {...rest}
    />
  );
}
