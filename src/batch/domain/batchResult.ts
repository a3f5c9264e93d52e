import {
  canRetry,
  type WriteOutcome,
} from '@/contacts/domain/book/contactFailure';
import type { BatchRow } from './batchRow';

export interface RowResult {
  row: BatchRow;
  /** Undefined if the batch was stopped before this row. */
  outcome?: WriteOutcome;
}

export function groupByStatus(results: readonly RowResult[]) {
  const saved = results.filter(({ outcome }) => outcome === 'saved');
  return {
    failed: results.filter(({ outcome }) => outcome && outcome !== 'saved'),
    pending: results.filter(({ outcome }) => !outcome),
    added: saved.filter(({ row }) => !row.contact),
    renamed: saved.filter(({ row }) => row.contact),
  };
}

export function isWorthRetrying({ outcome }: RowResult): boolean {
  return outcome !== undefined && outcome !== 'saved' && canRetry(outcome);
}
