import { isResultTooLong } from '@/categories/domain/formatName';
import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import { PLACEHOLDER } from '@/categories/domain/template';
import { contactRisks, hasOnlyNumber } from '@/extraction/domain/contactRisks';
import { extractName } from '@/extraction/domain/extractName';
import { withColumns } from '@/extraction/domain/personReading';
import {
  findPieces,
  formatWithPieces,
  nameInFormat,
  slotOf,
  type Piece,
} from '@/extraction/domain/pieces';
import { decideName, type JudgedName } from '@/extraction/domain/readName';
import { cleanText } from '@/lib/domain/cleanText';
import type { BatchRow, RowInput, RowPiece, RowStatus } from './batchRow';
import { canBeKept, pillKeyOf } from './pills';

/** What holds for the whole batch. */
export interface Naming {
  template: string;
  templates: KnownTemplates;
  /** Whether each pill that was tapped is kept. */
  keptPills: ReadonlyMap<string, boolean>;
}

type PieceOwner = Pick<RowStatus, 'reading' | 'ownPieces' | 'isInFormat'>;

const isWanted = (row: PieceOwner, piece: Piece, { keptPills }: Naming) =>
  row.ownPieces?.get(piece.text) ??
  keptPills.get(pillKeyOf(row, piece)) ??
  row.isInFormat;

const withKept = (template: string, name: string, pieces: RowPiece[]) =>
  formatWithPieces(template, name, pieces, (piece) =>
    pieces.some((other) => other === piece && other.isKept),
  );

/** What choosing this name would give, with the pieces that are being kept. */
export function resultOfOffer(row: PieceOwner, name: string, naming: Naming) {
  const { original, whole } = row.reading;
  const mayKeep = row.isInFormat || row.ownPieces || naming.keptPills.size > 0;
  if (name === whole || !mayKeep) return name;
  const pieces = findPieces(original, name, naming.template, naming.templates);
  return formatWithPieces(PLACEHOLDER, name, pieces, (piece) =>
    isWanted(row, piece, naming),
  );
}

/** Derives a row's new name from what was read and what the user chose. */
export function nameRow(input: RowInput, naming: Naming): BatchRow {
  const { template, templates } = naming;
  const { reading, match } = input;
  const candidate = match?.way === 'new' ? null : match?.way;
  const contact = input.selected ?? candidate?.contact ?? null;
  const stored = contact?.displayName ?? '';
  const formatted = nameInFormat(stored, template, templates);
  const row = { ...input, contact, isInFormat: formatted !== null };

  /** What stands around `name`. A piece that is part of the `chosen` name stays unless it was tapped. */
  function piecesOf(text: string, name: string, chosen = name): RowPiece[] {
    const start = text.indexOf(chosen);
    const isInChosen = (piece: Piece) =>
      chosen !== name &&
      piece.start >= start &&
      piece.end <= start + chosen.length;
    return findPieces(text, name, template, templates).map((piece) => {
      const wanted = canBeKept(piece) && isWanted(row, piece, naming);
      return {
        ...piece,
        isWanted: wanted,
        isKept: isInChosen(piece)
          ? (row.ownPieces?.get(piece.text) ?? true)
          : wanted,
      };
    });
  }

  const finish = (judged: JudgedName, pieces: RowPiece[], proposed: string) =>
    withTyped(
      {
        ...row,
        ...judged,
        pieces,
        proposed,
        // A contact that is only a number has nothing to lose to a listed name.
        risks:
          !contact || (candidate && hasOnlyNumber(contact))
            ? []
            : contactRisks(contact),
      },
      row.isEdited ? row.typed : undefined,
    );

  // A contact that is already in the format keeps its name, as an earlier choice.
  if (match ? match.isSettled : row.isInFormat) {
    const name = formatted ?? stored;
    const pieces = piecesOf(stored, name);
    const isWhole = pieces.every(({ isKept }) => isKept);
    return finish(
      { name, method: formatted ? 'pattern' : 'none', concern: null },
      pieces,
      isWhole ? stored : withKept(template, name, pieces),
    );
  }

  const judged = decideName(reading, row.decision);
  // Splitting around the suggestion gives its pieces their pills before it is taken.
  const { original, suggestion } = reading;
  const core =
    suggestion && judged.name.includes(suggestion) ? suggestion : judged.name;
  const pieces = piecesOf(original, core, judged.name);
  if (!match) return finish(judged, pieces, withKept(template, core, pieces));

  const listedName = withColumns(row, withKept(PLACEHOLDER, core, pieces));
  const storedPieces = piecesOf(stored, candidate?.name ?? '');
  const notListed = storedPieces.filter(({ text }) =>
    pieces.every((listed) => listed.text !== text),
  );
  return finish(
    judged.method === 'none'
      ? { ...judged, method: candidate?.method ?? 'none' }
      : judged,
    [...storedPieces, ...pieces.map((piece) => ({ ...piece, isListed: true }))],
    withKept(template, listedName, notListed),
  );
}

type Proposal = Omit<BatchRow, 'newName' | 'blocker' | 'comingOff'>;

function blockerOf(row: Proposal, newName: string): BatchRow['blocker'] {
  if (row.match?.way === null) return 'noWayIn';
  if (!newName) return 'empty';
  if (newName === row.contact?.displayName) return 'unchanged';
  return isResultTooLong(newName) ? 'tooLong' : null;
}

/** All that a key changes in its own row. */
export function withTyped(row: Proposal, typed?: string): BatchRow {
  const newName = typed === undefined ? row.proposed : cleanText(typed);
  return {
    ...row,
    typed,
    newName,
    blocker: blockerOf(row, newName),
    comingOff: row.pieces.filter(({ isKept, written }) =>
      row.isEdited ? !newName.includes(written.trim()) : !isKept,
    ),
  };
}

/** A hand edit inside the old label moves into the new one. Any other stays as typed. */
export function retargetEdit(row: BatchRow, from: string, to: string) {
  if (!row.isEdited) return row;
  const { name, method } = extractName(row.newName, [from], 'typed');
  const isInFormat =
    from === PLACEHOLDER || method === 'pattern' || slotOf(row.newName, from);
  return isInFormat ? { ...row, typed: withKept(to, name, []) } : row;
}
