import { namesPerson, readHeading } from '../headings';
import { hasLetter, holdsFullName } from '../names';
import type { ListSettings } from '../pastedList';
import { best, isVaried, mostly } from '../ranking';
import type { Column } from './columns';
import type { Table } from './table';
import {
  fullNameColumns,
  headedNames,
  likeliestNames,
  sampleNames,
  type NameColumns,
} from './nameColumns';

/** The columns that describe one person in each row. */
export interface Subject {
  name: NameColumns;
  /** Best first. */
  phones: Column[];
}

const MOBILE = /휴대|핸드|mobile|cell/i;
const LANDLINE = /집|자택|회사|직장|사무|home|work|office/i;
const WRITERS_NAME = /본인|\byour (?:full |first )?name/i;
const NAME_ENDING = /(?:['’]s)? ?(?:first|full)? ?(?:name|이름|성명|성함)?$/i;
const OTHER_NAME = /영문|영어|한자|english|preferred/i;

/** A second column stands in for an empty cell only if its heading shows it to be the same person's. */
function byPreference(phones: Column[]): Column[] {
  const rank = ({ text }: Column) =>
    Number(LANDLINE.test(text)) - Number(MOBILE.test(text));
  const headed = phones.filter(
    ({ text }) => readHeading(text).role === 'phone',
  );
  return headed.length > 0
    ? headed.sort((a, b) => rank(a) - rank(b))
    : phones.slice(0, 1);
}

/** Each name has the numbers headed like it ("Mom", "Mom cell"), or else those beside it. */
function withPhones(names: NameColumns[], phones: Column[]): Subject[] {
  const starts = names.map(([{ index }]) => index);
  const stems = names.map(([{ text }]) => text.replace(NAME_ENDING, ''));
  const numberFirst = (phones[0]?.index ?? 0) < (starts[0] ?? 0);
  const neighbours = phones.map(({ index }) =>
    numberFirst
      ? starts.findIndex((start) => start > index)
      : starts.findLastIndex((start) => start < index),
  );
  const takeTurns = names.every((_, turn) => neighbours.includes(turn));

  const ownerOf = ({ text }: Column, position: number) => {
    if (names.length === 1) return 0;
    const [stem, another] = stems.filter(
      (each) => each && text.startsWith(each),
    );
    if (stem && !another) return stems.indexOf(stem);
    return takeTurns ? neighbours[position] : null;
  };
  return names.map((name, turn) => ({
    name,
    phones: byPreference(
      phones.filter((phone, position) => ownerOf(phone, position) === turn),
    ),
  }));
}

/** A plain "Phone" belongs to whoever was named last before it. */
function phonesOf(owner: Column['owner'], columns: Column[]): Column[] {
  let named: Column['owner'] = null;
  return columns.filter((column) => {
    if (column.role === 'name' || column.role === 'given') named = column.owner;
    const isOwn = /본인|학생|선수|player|student|child/i.test(column.text);
    return (
      column.role === 'phone' &&
      (column.owner ?? (isOwn ? null : named)) === owner
    );
  });
}

function guessOwnNames(
  columns: Column[],
  table: Table,
  settings: ListSettings,
): NameColumns[] {
  const { full, isAllNames } = fullNameColumns(columns, table, settings);
  const phones = phonesOf(null, columns);
  const isGrid =
    phones.length === 0
      ? isAllNames
      : withPhones(full, phones).every((one) => one.phones.length > 0);
  if (full.length > 1 && isGrid) return full;

  const likeliest = likeliestNames(columns, table, settings);
  if (!likeliest) return [];
  // Only a tab is sure to part cells. Anything else may be part of a name or its label.
  const isTable =
    table.delimiter === '\t' ||
    table.headings.length > 0 ||
    (likeliest.length > 1
      ? columns
          .slice(likeliest[0].index + 2)
          .some(({ sample }) => /[\d@]/.test(sample.join())) ||
        likeliest[0].index > 0
      : mostly(sampleNames(likeliest, table, settings), (name) =>
          holdsFullName(name, settings),
        ));
  return isTable ? [likeliest] : [];
}

/** Of "Event name", "Name" and "English name", the one that is the person's, however often it comes. */
function mainNames(own: NameColumns[], table: Table, settings: ListSettings) {
  const main = best(own, (parts) => {
    const names = sampleNames(parts, table, settings);
    return [
      !OTHER_NAME.test(parts[0].text),
      WRITERS_NAME.test(parts[0].text),
      isVaried(names),
      mostly(names, (name) => holdsFullName(name, settings)),
    ].filter(Boolean).length;
  });
  return own.filter(([{ text }]) => text === main?.[0].text);
}

/** Who a table lists. Nobody, if it turns out to be no table. */
export function findSubjects(
  columns: Column[],
  table: Table,
  settings: ListSettings,
): Subject[] {
  const headed = headedNames(columns).filter((parts) =>
    parts.some(({ sample }) => sample.some(hasLetter)),
  );
  const own = headed.filter(([{ owner }]) => owner === null);
  const parents = headed.filter(([{ owner }]) => owner === 'parent');
  const ownPhones = phonesOf(null, columns);
  const parentPhones = phonesOf('parent', columns);

  // Where the only numbers are those of named parents, the parents are the people.
  const onlyParents = ownPhones.length === 0 && parentPhones.length > 0;
  if (parents.length > 0 && (onlyParents || own.length === 0))
    return withPhones(parents, [...ownPhones, ...parentPhones]);

  // An empty name column means that nobody has signed up yet.
  if (
    own.length === 0 &&
    columns.some((column) => namesPerson(column) && !column.owner)
  )
    return [];
  return withPhones(
    own.length > 0
      ? mainNames(own, table, settings)
      : guessOwnNames(columns, table, settings),
    onlyParents ? parentPhones : ownPhones,
  );
}
