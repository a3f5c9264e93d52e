import type { RenameOutcome } from '@/contacts/domain/writing/renameOne';
import type { BatchRow } from './batchRow';

export interface RowResult {
  row: BatchRow;
  /** Undefined if the batch was stopped before this row. */
  outcome?: RenameOutcome;
}

export type RowStatus = 'failed' | 'pending' | 'saved';

export function groupByStatus(
  results: readonly RowResult[],
): Record<RowStatus, RowResult[]> {
  return {
    failed: results.filter(({ outcome }) => outcome && outcome !== 'saved'),
    pending: results.filter(({ outcome }) => !outcome),
    saved: results.filter(({ outcome }) => outcome === 'saved'),
  };
}
