import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { storedCategories } from '../api';

/** The templates to extract with. Only contacts are matched against former ones. */
export function useTemplates(): Record<'typed' | 'contact', string[]> {
  const shelf = useQuery(storedCategories.query).data?.value;
  return useMemo(() => {
    const typed = shelf?.categories.map(({ template }) => template) ?? [];
    return { typed, contact: [...typed, ...(shelf?.formerTemplates ?? [])] };
  }, [shelf]);
}
