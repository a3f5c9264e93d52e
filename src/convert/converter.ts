import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import type { Category } from '@/categories';
import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import { deviceRegion } from '@/lib/deviceRegion';
import { convertDraft, type Conversion } from './domain/convertDraft';
import { withText, type Draft } from './domain/draft';

/** The draft lives outside React, so a keystroke renders only the parts that it changes. */
export type Converter = ReturnType<typeof createConverter>;

export const ConverterContext = createContext<Converter | null>(null);

export function createConverter(
  drafts: StoreApi<Draft>,
  category: Category,
  templates: KnownTemplates,
) {
  const settings = {
    template: category.template,
    templates,
    region: deviceRegion(),
  };
  // Every part of the screen asks, and one conversion answers them all.
  const conversions = new WeakMap<Draft, Conversion>();

  function convert(draft = drafts.getState()): Conversion {
    const conversion = conversions.get(draft) ?? convertDraft(draft, settings);
    conversions.set(draft, conversion);
    return conversion;
  }

  return {
    drafts,
    category,
    convert,
    type: (text: string) =>
      drafts.setState((draft) => withText(draft, convert(draft).text, text)),
    /** The field keeps the name that it showed. */
    releasePick: (shown = convert().text) =>
      drafts.setState(({ typed }) => ({
        pick: null,
        typed: typed ?? shown,
        setAside: '',
        isSpent: true,
      })),
  };
}
