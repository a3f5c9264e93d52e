import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Preview } from '../createPreview';
import { isIncluded } from '../domain/inclusion';

export type RowStatus = NonNullable<ReturnType<typeof useRowStatus>>;

/** All of a row but its new name, so typing renders the caller only if something else changes. */
export function useRowStatus({ store }: Preview, index: number) {
  return useStore(
    store,
    useShallow(({ rows: { [index]: row }, naming }) => {
      if (!row) return null;
      const { typed, newName, ...status } = row;
      return { ...status, naming, included: isIncluded(row) };
    }),
  );
}
