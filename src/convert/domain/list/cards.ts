import { cleanText } from '@/lib/domain/cleanText';
import type { Clues } from './clues';
import { joinName } from './columns';
import { namesPerson } from './headings';
import { hasRepeats, type Entry, type Line } from './records';
import { readRows } from './tables';

interface Field {
  line: Line;
  label: string;
  value: string;
}

const PROPERTY = /^(?:\w+\.)?(BEGIN|F?N|TEL|ORG|TITLE)(;[^:]*)?:(.*)/i;
const BRACKETED_LABEL = /^[[【]([^\]】]{1,30})[\]】]:? ?(.*)/;
const LABEL_WITHOUT_COLON = /^([^\t:]{1,30}?)(?:\t| [-–=] )([^\t:]*)$/;
const COLON = /(?<!\d)[:：]-?(?!\/\/)|[:：](?![\d/])/;
// In "Nora Pike Phone", the end of one field's value is the label of the next.
const NEXT_LABEL =
  /[,/|;\t]([^,/|;\t\d]{1,24})$| (\S{1,20}(?: (?:name|number|no))? ?)$/i;
const PLAIN_NAME = /^(?:이름|성명|성함|(?:full )?name)$/i;
const MAX_LABELS = 60;
const MAX_CARDS = 2000;

/** Android writes a vCard's Korean as quoted-printable bytes. */
function decodeBytes(value: string): string {
  try {
    return decodeURIComponent(value.replace(/=/g, '%'));
  } catch {
    return '';
  }
}

function readProperty(line: Line): Field {
  const [, key = '', options = '', raw = ''] = PROPERTY.exec(line.text) ?? [];
  const text = /PRINTABLE/i.test(options) ? decodeBytes(raw) : raw;
  const [family = '', given = '', middle = ''] = text.split(';');
  const value = /^N/i.test(key) ? joinName([given, middle, family]) : text;
  const [kind = key] = /cell|fax/i.exec(options) ?? [];
  const label = /^F?N/i.test(key) ? 'Name' : kind;
  return { line, label, value: cleanText(value.replace(/^tel:|\\|;$/g, '')) };
}

function readFields(line: Line): Field[] {
  const text = line.text.trim();
  const pair = BRACKETED_LABEL.exec(text) ?? LABEL_WITHOUT_COLON.exec(text);
  const [first = '', ...pieces] =
    pair?.slice(1) ?? text.split(COLON, MAX_LABELS);
  const labels = pieces.slice(0, -1).map((piece) => NEXT_LABEL.exec(piece));
  return pieces.map((piece, at) => ({
    line,
    label: (at > 0 ? (labels[at - 1]?.[0].slice(1) ?? '') : first).trim(),
    value: cleanText(piece.slice(0, labels[at]?.index)),
  }));
}

/** A card ends with its block, or where the first label or a name's label comes again. */
function splitCards(fields: Field[], isVCard: boolean, clues: Clues) {
  const hasBlocks = hasRepeats(fields, ({ line }) => line.block);
  const cards: [Field, ...Field[]][] = [];
  fields.forEach((field, at) => {
    const { line, label } = field;
    const [open, above] = [cards.at(-1), fields[at - 1]?.line ?? line];
    const isName = namesPerson(clues.heading(label));
    const isApart = hasBlocks && above.block !== line.block;
    const recurs = isName && labelsOf(open?.slice(-MAX_LABELS)).includes(label);
    const hasEnded = isApart || recurs || line.index > above.index + 2;
    if (label === fields[0]?.label || (hasEnded && !isVCard))
      cards.push([field]);
    else open?.push(field);
  });
  return cards;
}

const labelsOf = (card: Field[] = []) => card.map(({ label }) => label);
const valueOf = (label: string, card: Field[]) =>
  card.find((one) => one.label === label && one.value)?.value ?? '';

/** The records of vCards and of blocks of labeled fields, which are a table with its header in every row. */
export function readCards(lines: Line[], clues: Clues): Entry[] {
  const isVCard = lines.some(({ text }) => /^BEGIN:VCARD/i.test(text));
  const fields = isVCard ? lines.map(readProperty) : lines.flatMap(readFields);
  // 이름 on one card and 성명 on the next are one column.
  const names = fields.filter(({ label }) => PLAIN_NAME.test(label));
  for (const field of names) field.label = names[0]?.label ?? '';

  const isName = ({ label, value }: Field) =>
    namesPerson(clues.heading(label)) && !clues.heading(value).isBare;
  const all = splitCards(fields, isVCard, clues).slice(0, MAX_CARDS);
  // Labels that repeat in one order need not be known ones.
  const orders = new Set(all.map((card) => labelsOf(card).join()));
  const repeats = orders.size === 1 && labelsOf(all[1]).length > 1;
  const cards = all.filter((card) => repeats || card.some(isName));
  const header = [...new Set(cards.flatMap(labelsOf))].slice(0, MAX_LABELS);
  const known = header.filter((label) => clues.heading(label).kind);
  const rows = cards.map((card) => ({
    line: (card.findLast(isName) ?? card[0]).line,
    lines: card.map(({ line }) => line),
    cells: header.map((label) => valueOf(label, card)),
  }));
  return repeats || known.length > 1 ? readRows(header, rows, clues) : [];
}
