import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { storedCategories } from '../storedCategories';

/** The templates to extract with. Only contacts are matched against former ones. */
export function useTemplates(): Record<'typed' | 'contact', string[]> {
  const saved = useQuery(storedCategories.query).data?.value;
  return useMemo(() => {
    const typed = saved?.categories.map(({ template }) => template) ?? [];
    return { typed, contact: [...typed, ...(saved?.formerTemplates ?? [])] };
  }, [saved]);
}
