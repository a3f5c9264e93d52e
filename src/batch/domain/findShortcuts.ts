import type { RowSource } from './batchRow';
import { titledOffer } from './nameRow';

/** Which shortcuts these rows have a use for, whatever has been decided since. */
export function findShortcuts(rows: readonly RowSource[]) {
  return {
    hasConcerns: rows.some(({ reading }) => reading.concern),
    hasOffers: rows.some(({ reading }) => reading.concern && reading.offer),
    hasTitles: rows.some(({ reading }) => titledOffer(reading)),
    hasNameMatches: rows.some(({ standingRisks }) =>
      standingRisks.includes('nameOnly'),
    ),
  };
}
