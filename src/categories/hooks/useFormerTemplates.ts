import { useMutation, useQuery } from '@tanstack/react-query';
import { storedCategories } from '../storedCategories';

const forget = () =>
  storedCategories.update((saved) => ({ ...saved, formerTemplates: [] }));

export function useFormerTemplates() {
  return {
    templates:
      useQuery(storedCategories.query).data?.value.formerTemplates ?? [],
    forget: useMutation({ mutationFn: forget }).mutate,
  };
}
