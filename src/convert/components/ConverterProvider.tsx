import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useCategories, useTemplates, type Category } from '@/categories';
import { deviceRegion } from '@/lib/deviceRegion';
import { useSettings } from '@/settings';
import { ConverterContext, createConverter } from '../converter';
import { convertDraft } from '../domain/convertDraft';

interface Props {
  /** Selected until a chip is tapped. */
  firstCategory: Category;
  children: ReactNode;
}

/** Feeds stored data to the converter, so that a change of chip renders only what shows it. */
export function ConverterProvider({ firstCategory, children }: Props) {
  const { lastCategoryId } = useSettings();
  const category =
    useCategories().find(({ id }) => id === lastCategoryId) ?? firstCategory;
  const templates = useTemplates();
  const [converter] = useState(() =>
    createConverter(category, { templates, region: deviceRegion() }),
  );
  const { store, current } = converter;

  useLayoutEffect(() => store.setState({ category }), [store, category]);
  useLayoutEffect(() => {
    const { draft, settings } = current();
    store.setState(convertDraft(draft, { ...settings, templates }));
  }, [store, current, templates]);

  return <ConverterContext value={converter}>{children}</ConverterContext>;
}
