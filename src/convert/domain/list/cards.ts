import { cleanText } from '@/lib/domain/cleanText';
import type { Clues } from './clues';
import { joinName } from './columns';
import { namesPerson, type Heading } from './headings';
import type { Entry, Line } from './records';
import { readRows } from './tables';

interface Field {
  line: Line;
  label: string;
  value: string;
}

const VCARD_PROPERTY = /^(?:\w+\.)?([A-Z-]+)(;[^:]*)?:(.*)/i;
const BRACKETED_LABEL = /^[[【]([^\]】]{1,30})[\]】]:? ?(.*)/;
const COLON = /(?<!\d)[:：](?!\/\/)|[:：](?![\d/])/;
// In "Nora Pike Phone", the end of one field's value is the label of the next.
const NEXT_LABEL =
  /[,/|;\t]([^,/|;\t\d]{1,24})$| (\S{1,20}(?: (?:name|number|no))? ?)$/i;
const MAX_LABEL_LENGTH = 60;
const MAX_LABELS = 60;

/** Android writes a vCard's Korean as quoted-printable bytes. */
function decodeBytes(value: string): string {
  try {
    return decodeURIComponent(value.replace(/=/g, '%'));
  } catch {
    return '';
  }
}

function readProperty(line: Line): Field[] {
  const [, property = '', options = '', raw = ''] =
    VCARD_PROPERTY.exec(line.text) ?? [];
  const value = /PRINTABLE/i.test(options) ? decodeBytes(raw) : raw;
  const [family = '', given = '', middle = ''] = value.split(';');
  const text = value.replace(/^tel:|\\/g, '').replace(/;/g, ' ');
  const known: Record<string, [label: string, value: string]> = {
    BEGIN: ['BEGIN', ''],
    N: ['Name', joinName([given, middle, family])],
    FN: ['Name', text],
    TEL: [/cell|fax/i.exec(options)?.[0].toUpperCase() ?? 'TEL', text],
    ORG: ['ORG', text],
    TITLE: ['TITLE', text],
  };
  const [label, shown] = known[property.toUpperCase()] ?? ['', ''];
  return [{ line, label, value: cleanText(shown) }];
}

function readFields(line: Line, clues: Clues): Field[] {
  const text = line.text.trim();
  if (clues.number(text)) return [{ line, label: 'Tel', value: text }];
  const cells = text.split('\t');
  const [first = '', ...pieces] =
    BRACKETED_LABEL.exec(text)?.slice(1) ??
    (cells.length === 2 && !COLON.test(text) ? cells : text.split(COLON));
  const isLabel =
    pieces.length > 0 &&
    first.length <= MAX_LABEL_LENGTH &&
    (clues.heading(first).kind || !clues.name(first.trim()).isLikely);
  if (!isLabel) return [];

  const labels = pieces.slice(0, -1).map((piece) => NEXT_LABEL.exec(piece));
  return pieces.map((piece, at) => ({
    line,
    label: (at > 0 ? (labels[at - 1]?.[0].slice(1) ?? '') : first).trim(),
    value: cleanText(piece.slice(0, labels[at]?.index)),
  }));
}

/** A card ends with its block, or where the first label or a name's label comes again. */
function splitCards(fields: Field[], isVCard: boolean, clues: Clues) {
  const inOneBlock = (a?: Field, b?: Field) => a?.line.block === b?.line.block;
  const hasBlocks = fields.some((one, at) => inOneBlock(one, fields[at - 1]));
  const [first, second] = fields;
  const opensAll =
    inOneBlock(first, second) && first?.label !== fields.at(-1)?.label;
  const cards: Field[][] = [];
  const labels = new Set<string>();
  fields.forEach((field, at) => {
    const last = fields[at - 1] ?? field;
    const hasEnded =
      (hasBlocks && !inOneBlock(last, field)) ||
      field.line.index > last.line.index + 2 ||
      (labels.has(field.label) && namesPerson(clues.heading(field.label)));
    const opens = at === 0 || (opensAll && field.label === first?.label);
    if (opens || (hasEnded && !isVCard)) {
      cards.push([]);
      labels.clear();
    }
    cards.at(-1)?.push(field);
    labels.add(field.label);
  });
  return cards;
}

/** The records of vCards and of blocks of labeled fields, which are a table with its header in every row. */
export function readCards(lines: Line[], clues: Clues): Entry[] {
  const isVCard = lines.some(({ text }) => /^BEGIN:VCARD/i.test(text));
  const fields = lines.flatMap((line) =>
    isVCard ? readProperty(line) : readFields(line, clues),
  );
  // 이름 on one card and 성명 on the next are one column.
  const isPlain = ({ kind, isBare }: Heading) => kind === 'name' && isBare;
  const names = fields.filter(({ label }) => isPlain(clues.heading(label)));
  for (const field of names) field.label = names[0]?.label ?? '';

  const isName = ({ label, value }: Field) =>
    namesPerson(clues.heading(label)) && value && !clues.heading(value).isBare;
  const all = splitCards(fields, isVCard, clues);
  const cards = all.filter((card) => card.some(isName));
  const labels = new Set(cards.flat().map(({ label }) => label));
  const header = [...labels].slice(0, MAX_LABELS);
  if (header.filter((label) => clues.heading(label).kind).length < 2) return [];
  const valueIn = (card: Field[], label: string) =>
    card.find((one) => one.label === label && one.value)?.value ?? '';
  const rows = cards.map((card) => ({
    line: (card.filter(isName).at(-1) as Field).line,
    lines: [...new Set(card.map(({ line }) => line))],
    cells: header.map((label) => valueIn(card, label)),
  }));
  return readRows(header, rows, clues);
}
