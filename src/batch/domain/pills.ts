import type { Piece } from '@/extraction/domain/splitPieces';
import { groupInto } from '@/lib/domain/groupInto';
import type { RowStatus } from './batchRow';

/** A second copy of the target's own label always comes off. */
export const canBeKept = ({ kind }: Piece) => kind !== 'repeat';

/** One for each text, as both halves of [{name}] go together. An edit leaves none. */
export const switchablePieces = ({ pieces, isEdited }: RowStatus) =>
  (isEdited ? [] : pieces.filter(canBeKept)).filter(
    (piece, _, all) => piece === all.find(({ text }) => text === piece.text),
  );

/** A piece of contacts that are already in the format has a pill of its own. */
export const pillKeyOf = (row: { isInFormat: boolean }, { key }: Piece) =>
  `${row.isInFormat} ${key}`;

/**
 * One pill for each piece in the rows that a pill can change, commonest first.
 * It counts the rows that are losing the piece or, where none is, those that keep it.
 */
export function gatherPills(rows: readonly RowStatus[]) {
  const found = rows.flatMap((row) =>
    switchablePieces(row).map((piece) => ({ row, piece })),
  );
  const countRows = (some: typeof found) =>
    new Set(some.map(({ row }) => row)).size;

  return [...groupInto(found, ({ row, piece }) => pillKeyOf(row, piece))]
    .map(([key, all]) => {
      const total = countRows(all);
      const losing = countRows(all.filter(({ piece }) => !piece.countsAsKept));
      const { kind, text = '' } = all[0]?.piece ?? {};
      return {
        key,
        kind,
        text,
        total,
        isKept: !losing,
        count: losing || total,
      };
    })
    .sort((a, b) => b.total - a.total);
}
