import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import type { Category } from '@/categories';
import { convertDraft, type Conversion } from './domain/convertDraft';
import type { Draft } from './domain/draft';

/** The draft lives outside React, so a keystroke renders only the parts that it changes. */
export interface Converter {
  drafts: StoreApi<Draft>;
  category: Category;
  convert: (draft: Draft) => Conversion;
}

export const ConverterContext = createContext<Converter | null>(null);

export function createConverter(
  drafts: StoreApi<Draft>,
  category: Category,
  templates: readonly string[],
): Converter {
  // Every part of the screen asks, and one conversion answers them all.
  const conversions = new WeakMap<Draft, Conversion>();
  return {
    drafts,
    category,
    convert(draft) {
      const conversion =
        conversions.get(draft) ??
        convertDraft(draft, category.template, templates);
      conversions.set(draft, conversion);
      return conversion;
    },
  };
}
