import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isIncluded, risksOf } from '../domain/batchRow';
import type { Preview } from '../createPreview';

/** All that a row shows but its new name, so typing renders the caller only if one of these changes. */
export function useRowStatus({ store }: Preview, index: number) {
  const status = useStore(
    store,
    useShallow(
      ({ rows: { [index]: row } }) =>
        row && {
          contact: row.contact,
          reading: row.reading,
          blocker: row.blocker,
          included: isIncluded(row),
        },
    ),
  );
  const risks = useStore(
    store,
    useShallow(({ rows: { [index]: row } }) => (row ? risksOf(row) : [])),
  );
  return status && { ...status, risks };
}
