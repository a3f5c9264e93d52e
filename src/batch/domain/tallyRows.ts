import type { BatchRow } from './batchRow';
import { isApproved, isIncluded, needsLook } from './inclusion';

export const isUndecided = (row: BatchRow) =>
  row.concern !== null && needsLook(row);
export const hasOpenOffer = (row: BatchRow) =>
  row.reading.offer !== null && isUndecided(row);
export const hasOpenNameMatch = (row: BatchRow) =>
  row.standingRisks.includes('nameOnly') &&
  needsLook(row) &&
  !isApproved(row, 'nameOnly');

export function tallyRows(rows: readonly BatchRow[]) {
  const included = rows.filter(isIncluded);
  const toLookAt = rows.filter(needsLook);
  const toRename = included.filter(({ contact }) => contact).length;
  return {
    toRename,
    toAdd: included.length - toRename,
    leftOut: rows.length - included.length,
    toLookAt: toLookAt.length,
    undecided: toLookAt.filter(isUndecided).length,
    offers: toLookAt.filter(hasOpenOffer).length,
    nameMatches: toLookAt.filter(hasOpenNameMatch).length,
    asking: rows.filter(({ ai }) => ai === 'asking').length,
  };
}
