import { readHeading } from '../headings';
import type { Column } from './columns';
import type { NameColumns } from './nameColumns';

/** The columns that describe one person in each row. */
export interface Subject {
  name: NameColumns;
  /** Best first. */
  phones: Column[];
}

const MOBILE = /휴대|핸드|mobile|cell/i;
const LANDLINE = /집|자택|회사|직장|사무|home|work|office/i;
const NAME_ENDING = /(?:['’]s)? ?(?:first|full)? ?(?:name|이름|성명|성함)?$/i;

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
export function withPhones(names: NameColumns[], phones: Column[]): Subject[] {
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
export function phonesOf(owner: Column['owner'], columns: Column[]): Column[] {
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
