import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { theme } from '@/design-system';

const VARIANTS = {
  entry: 'min-h-12 font-serif-500 text-entry web:h-[2rem]',
  rowTitle: 'min-h-11 font-serif-500 text-rowTitle web:h-[1.75rem]',
  prose: 'min-h-11 font-sans-400 text-prose web:h-[1.75rem]',
};

export interface FieldInputProps<State> extends Omit<TextInputProps, 'value'> {
  /** The input follows its text by itself, so a keystroke need not render its parent. */
  store: StoreApi<State>;
  textOf: (state: State) => string;
  ref?: Ref<TextInput>;
  variant?: keyof typeof VARIANTS;
}

/** Holds exactly what was typed: any correction or length cap would break Hangul composition. */
export function FieldInput<State>({
  store,
  textOf,
  variant = 'entry',
  ...rest
}: FieldInputProps<State>) {
  return (
    <TextInput
      value={useStore(store, textOf)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      placeholderTextColor={theme.inkMuted}
      className={clsx(
        'min-w-0 flex-1 py-0 pl-3.5 pr-1 text-ink web:block web:w-full web:outline-none web:[contain:strict]',
        VARIANTS[variant],
      )}
      {...rest}
    />
  );
}
