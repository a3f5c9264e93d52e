import type { Piece } from '@/extraction/domain/pieces';
import { groupInto } from '@/lib/domain/groupInto';
import type { RowStatus } from './batchRow';

/** A second copy of the target's own label always comes off. */
export const canBeKept = ({ kind }: Piece) => kind !== 'repeat';

/** A piece of contacts that are already in the format has a pill of its own. */
export const pillKeyOf = (row: { isInFormat: boolean }, { key }: Piece) =>
  `${row.isInFormat} ${key}`;

/**
 * One pill for each piece in the batch, commonest first. It counts the rows
 * that are losing the piece or, where none is, the rows that keep it.
 */
export function gatherPills(rows: readonly RowStatus[]) {
  const found = rows.flatMap((row) =>
    row.pieces.filter(canBeKept).map((piece) => ({ row, piece })),
  );
  const countRows = (some: typeof found) =>
    new Set(some.map(({ row }) => row)).size;

  return [...groupInto(found, ({ row, piece }) => pillKeyOf(row, piece))]
    .flatMap(([key, all]) => {
      const total = countRows(all);
      const losing = countRows(
        all.filter(({ row, piece }) =>
          row.decision === null ? !piece.isWanted : !piece.isKept,
        ),
      );
      return all.slice(0, 1).map(({ piece }) => ({
        key,
        piece,
        total,
        isKept: losing === 0,
        count: losing || total,
      }));
    })
    .sort((a, b) => b.total - a.total);
}
