import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { theme } from '@/design-system';
import { submitOnReturn } from './submitOnReturn';

// In a browser, a contained block is laid out alone, without the page around it.
const SINGLE_LINE = 'py-0 pl-3.5 web:block web:w-full web:[contain:strict]';
const NAME_BOX =
  'pl-0 web:block web:size-full web:whitespace-pre web:[scrollbar-width:none]';
const VARIANTS = {
  entry: `${SINGLE_LINE} min-h-12 font-serif-500 text-entry web:h-[2rem]`,
  prose: `${SINGLE_LINE} min-h-11 font-sans-400 text-prose web:h-[1.75rem]`,
  hint: `${NAME_BOX} py-[0.625rem] font-serif-500 text-rowTitle`,
  oneName: `${NAME_BOX} py-[0.5rem] font-serif-500 text-entry`,
  lines: `${NAME_BOX} py-0 align-top font-sans-400 text-control leading-[1.375rem]`,
  wrapping:
    'min-h-11 pb-4 pl-0 pt-1 font-serif-500 text-rowTitle web:break-keep web:[field-sizing:content]',
};

export interface FieldInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: keyof typeof VARIANTS;
  /** For a multiline input. It is given the input's own text. */
  onReturn?: (text?: string) => void;
}

/** Holds exactly what was typed: any correction or length cap would break Hangul composition. */
export function FieldInput({
  variant = 'entry',
  onReturn,
  ...rest
}: FieldInputProps) {
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={theme.inkMuted}
      className={clsx(
        'min-w-0 flex-1 pr-1 text-ink web:outline-none web:[unicode-bidi:plaintext]',
        VARIANTS[variant],
      )}
      {...(onReturn && submitOnReturn(onReturn))}
      {...rest}
    />
  );
}
