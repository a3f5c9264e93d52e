import { useContext } from 'react';
import { useStore } from 'zustand';
import { ConverterContext, type Converter } from '../converter';
import type { Conversion } from '../domain/convertDraft';
import type { Draft } from '../domain/draft';

export function useConverter(): Converter {
  const converter = useContext(ConverterContext);
  if (!converter) throw new Error('useConverter needs a ConvertForm above it');
  return converter;
}

/** Renders the caller only when the selected value changes. */
export function useConversion<Value>(
  select: (conversion: Conversion, draft: Draft) => Value,
): Value {
  const { drafts, convert } = useConverter();
  return useStore(drafts, (draft) => select(convert(draft), draft));
}
