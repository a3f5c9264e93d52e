import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { theme } from '@/design-system';

const VARIANTS = {
  entry: 'min-h-12 font-serif-500 text-entry web:h-[2rem]',
  rowTitle: 'min-h-11 font-serif-500 text-rowTitle web:h-[1.75rem]',
  prose: 'min-h-11 font-sans-400 text-prose web:h-[1.75rem]',
};

export interface FieldInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: keyof typeof VARIANTS;
}

/** Holds exactly what was typed: any correction or length cap would break Hangul composition. */
export function FieldInput({ variant = 'entry', ...rest }: FieldInputProps) {
  return (
    <TextInput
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
