import { useStore, type StoreApi } from 'zustand';
import { FieldInput, type FieldInputProps } from './FieldInput';

export interface StoreInputProps<State> extends Omit<FieldInputProps, 'value'> {
  store: StoreApi<State>;
  textOf: (state: State) => string;
}

/** Follows its text by itself, so a keystroke need not render its parent. */
export function StoreInput<State>({
  store,
  textOf,
  ...rest
}: StoreInputProps<State>) {
  return <FieldInput value={useStore(store, textOf)} {...rest} />;
}
