import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { KnownTemplates } from '../domain/knownTemplates';
import { storedCategories } from '../storedCategories';

export function useTemplates(): KnownTemplates {
  const saved = useQuery(storedCategories.query).data?.value;
  return useMemo(
    () => ({
      current: saved?.categories.map(({ template }) => template) ?? [],
      former: saved?.formerTemplates ?? [],
    }),
    [saved],
  );
}
