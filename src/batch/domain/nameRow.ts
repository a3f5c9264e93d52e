import { isResultTooLong } from '@/categories/domain/formatName';
import { PLACEHOLDER } from '@/categories/domain/template';
import { contactRisks, hasOnlyNumber } from '@/extraction/domain/contactRisks';
import { extractName } from '@/extraction/domain/extractName';
import { withColumns } from '@/extraction/domain/personReading';
import {
  findPieces,
  formatWithPieces,
  nameInFormat,
  personIn,
  slotOf,
} from '@/extraction/domain/pieces';
import { decideName } from '@/extraction/domain/readName';
import { cleanText } from '@/lib/domain/cleanText';
import type { BatchRow, Naming, RowInput, RowPiece } from './batchRow';
import { candidateOf } from './matchRows';
import { canBeKept, pillKeyOf } from './pills';

type PlacedRow = RowInput & Pick<BatchRow, 'contact' | 'isInFormat'>;

/**
 * What stands around `name`, and whether each piece stays: by the row's own
 * choice, or else by its pill. One inside the `chosen` name ignores the pill.
 */
function piecesOf(
  row: PlacedRow,
  { template, templates, keptPills }: Naming,
  text: string,
  name: string,
  chosen = name,
): RowPiece[] {
  const start = text.indexOf(chosen);
  return findPieces(text, name, template, templates).map((piece) => {
    const own = row.ownPieces?.get(piece.text);
    const byPill = keptPills.get(pillKeyOf(row, piece)) ?? row.isInFormat;
    const isInChosen =
      chosen !== name &&
      piece.start >= start &&
      piece.end <= start + chosen.length;
    const isKept = canBeKept(piece) && (own ?? (isInChosen || byPill));
    // Until a name is chosen, the pill tells what its suggestion would lose.
    const countsAsKept = row.decision === null ? (own ?? byPill) : isKept;
    return { ...piece, isKept, countsAsKept };
  });
}

/** The contact's own name, less any piece that was tapped off. */
function keptName(row: PlacedRow, naming: Naming, person: string | null) {
  const stored = row.contact?.displayName ?? '';
  const name = person ?? stored;
  const pieces = piecesOf(row, naming, stored, name);
  const proposed = pieces.every(({ isKept }) => isKept)
    ? stored
    : formatWithPieces(naming.template, name, pieces);
  const method = person ? 'pattern' : 'none';
  return { name, method, concern: null, pieces, proposed } as const;
}

/** The name that was read or chosen, in the target's format. */
function formattedName(row: PlacedRow, naming: Naming) {
  const judged = decideName(row.reading, row.decision);
  const { original, suggestion } = row.reading;
  // Splitting around the suggestion gives its pieces their pills before it is taken.
  const core =
    suggestion && judged.name.includes(suggestion) ? suggestion : judged.name;
  const pieces = piecesOf(row, naming, original, core, judged.name);
  const proposed = formatWithPieces(
    row.match ? PLACEHOLDER : naming.template,
    core,
    pieces,
  );
  if (!row.match) return { ...judged, pieces, proposed };

  // A listed name then takes the place of the one in its contact, whose pieces can be kept too.
  const { name = '', method = 'none' } = candidateOf(row) ?? {};
  const stored = piecesOf(row, naming, row.contact?.displayName ?? '', name);
  return {
    ...judged,
    method: judged.method === 'none' ? method : judged.method,
    pieces: [...stored, ...pieces.map((one) => ({ ...one, isListed: true }))],
    proposed: formatWithPieces(
      naming.template,
      withColumns(row, proposed),
      stored.filter(({ text }) => pieces.every((one) => one.text !== text)),
    ),
  };
}

/** An edit inside another target's label moves into this one's. Any other stays as typed. */
function editUnder(target: string, { edit }: RowInput) {
  if (!edit || edit.template === target) return edit?.text;
  const { name, method } = extractName(edit.text, [edit.template], 'typed');
  const hasLabel =
    edit.template === PLACEHOLDER ||
    method === 'pattern' ||
    slotOf(cleanText(edit.text), edit.template);
  return hasLabel ? formatWithPieces(target, name) : edit.text;
}

/** Derives a row's new name from what was read and what the user chose. */
export function nameRow(input: RowInput, naming: Naming): BatchRow {
  const { template, templates, unlabeled } = naming;
  const contact = input.selected ?? candidateOf(input)?.contact ?? null;
  const stored = contact?.displayName ?? '';
  const person = unlabeled.includes(stored)
    ? personIn(stored, templates)
    : nameInFormat(stored, template, templates);
  const row = { ...input, contact, isInFormat: person !== null };
  const keepsName = row.match?.isSettled ?? row.isInFormat;
  const named = keepsName
    ? keptName(row, naming, person)
    : formattedName(row, naming);
  // A contact that is only a number has nothing to lose to a listed name.
  const isSafe = !contact || (row.match && hasOnlyNumber(contact));
  const risks = isSafe ? [] : contactRisks(contact);
  return withTyped(
    { ...row, ...named, keepsName, risks },
    editUnder(template, row),
  );
}

type TypedFields = 'typed' | 'isEdited' | 'newName' | 'comingOff' | 'blocker';
type Proposal = Omit<BatchRow, TypedFields>;

function blockerOf(row: Proposal, newName: string): BatchRow['blocker'] {
  if (row.match?.way === null) return 'noWayIn';
  // Typing 김민지B for a new member must not rename the old one.
  if (row.edit && row.match?.mayBeSomeoneElse) return 'noWayIn';
  if (!newName) return 'empty';
  if (newName === row.contact?.displayName) return 'unchanged';
  return isResultTooLong(newName) ? 'tooLong' : null;
}

/** All that a key changes in its own row. */
export function withTyped(row: Proposal, typed = row.proposed): BatchRow {
  const isEdited = !!row.edit;
  const newName = isEdited ? cleanText(typed) : row.proposed;
  const comingOff = row.pieces.filter(({ isKept, written }) =>
    isEdited ? !newName.includes(written.trim()) : !isKept,
  );
  const blocker = blockerOf(row, newName);
  return { ...row, typed, isEdited, newName, comingOff, blocker };
}
