import { cleanText } from '@/lib/domain/cleanText';
import { groupInto } from '@/lib/domain/groupInto';
import { entryOf, type Entry } from '../entry';
import { namesPerson, readHeading, type Heading } from '../headings';
import { peel } from '../lines/peel';
import { withoutLabel } from '../names';
import type { ListSettings } from '../pastedList';
import type { Line } from '../splitLines';
import { readTable } from './readTable';

interface Field extends Heading {
  /** Several in a sheet that lies on its side. */
  values: string[];
}

interface Form {
  lines: [Line, ...Line[]];
  fields: Field[];
}

// Not the colon of a time or a link.
const COLON = /[:：](?![0-5]\d(?![\d-])|\/\/)/;
const FIRST_KEY = /^[^\t,;/|]{1,30}$/;
const UP_TO_SEPARATOR = /^.*[/,;|\t]/;
const MAX_FIELDS = 30;

/** Parts what lies between two colons into a value and the next field's name. */
function splitBetweenColons(text: string): [string, string] {
  const separated = UP_TO_SEPARATOR.exec(text)?.[0];
  if (separated) return [separated.slice(0, -1), text.slice(separated.length)];
  const words = text.trim().split(/\s/);
  const { role, owner } = readHeading(words.slice(1).at(-2) ?? '');
  const cut = role || owner ? -2 : -1;
  return [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
}

function fieldsAtColons({ body }: Line, settings: ListSettings): Field[] {
  const [first = '', ...rest] = body.split(COLON);
  if (!FIRST_KEY.test(first) || rest.length > MAX_FIELDS) return [];
  if (rest.length === 1 && !COLON.test(withoutLabel(body, settings))) return [];
  let key = first;
  return rest.map((text, index) => {
    const [value, next] =
      index < rest.length - 1 ? splitBetweenColons(text) : [text, ''];
    const heading = readHeading(peel(cleanText(key), settings).text);
    key = next;
    return { ...heading, values: [cleanText(value)] };
  });
}

function fieldsAtTabs({ body }: Line): Field[] {
  const [key = '', ...values] = body.split('\t');
  return values.length > 0 ? [{ ...readHeading(cleanText(key)), values }] : [];
}

/** Whether the headings run down the first column. */
function liesOnItsSide(lines: Line[]): boolean {
  const fields = lines.slice(0, MAX_FIELDS).flatMap(fieldsAtTabs);
  const name = fields.find(namesPerson);
  return (
    !!name &&
    !name.values.slice(0, MAX_FIELDS).some((cell) => readHeading(cell).role) &&
    fields.some(({ role }) => role === 'phone')
  );
}

/** A form ends where its first question, or any of them, comes again. */
function groupForms(lines: Line[], settings: ListSettings): Form[] {
  const fieldsOf = liesOnItsSide(lines) ? fieldsAtTabs : fieldsAtColons;
  const forms: Form[] = [];
  let open: Form | undefined;
  let opening: Field | undefined;
  for (const line of lines) {
    const fields = fieldsOf(line, settings);
    const [first] = fields;
    const isRepeat = ({ text, role, owner }: Field) =>
      text === first?.text ||
      (role === 'name' && role === first?.role && owner === first.owner);
    if (!first) open = undefined;
    else if (
      open &&
      open.fields.length < MAX_FIELDS &&
      open.lines[0].sender === line.sender &&
      !(line.followsGap && open.fields.length > 1) &&
      !open.fields.some(isRepeat) &&
      !(opening && isRepeat(opening))
    ) {
      open.lines.push(line);
      open.fields.push(...fields);
    } else {
      open = { lines: [line], fields };
      forms.push(open);
    }
    if (fields.some(namesPerson)) opening ??= open?.fields[0];
  }
  return forms.filter(({ fields }) => fields.some(namesPerson));
}

/** Reads `이름: … / 연락처: …`, on one line or several, as a row under its own header. */
export function readForms(lines: Line[], settings: ListSettings): Entry[] {
  const forms = groupForms(lines, settings);
  const uses = groupInto(
    forms.flatMap(({ fields }) => fields),
    ({ text }) => text,
  );
  return forms.flatMap((form) => {
    const { fields } = form;
    const [line] = form.lines;
    const rows = (fields.find(namesPerson)?.values ?? []).map((_, index) => ({
      line,
      cells: fields.map(({ values }) => values[index] ?? ''),
    }));
    const [first = entryOf(line), ...rest] = readTable(
      { delimiter: '\t', headings: fields, rows },
      settings,
    );
    // Words that only this form has before a colon may be more than a question.
    const ownWords = fields
      .filter(({ text }) => uses.get(text)?.length === 1)
      .map(({ text }) => ({ column: 0, text: `${text}:` }));
    return [{ ...first, extras: [...ownWords, ...first.extras] }, ...rest].map(
      (entry) => ({ ...entry, lines: form.lines }),
    );
  });
}
