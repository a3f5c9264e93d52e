import { groupInto } from '@/lib/domain/groupInto';
import type { Clues } from './clues';
import { readNumberCell } from './parts';
import type { ColumnRole, ListColumn, ListedPerson } from './pastedList';
import { most, type Cell, type Entry } from './records';

// 20231234, 2023-12345 or 23학번. Under its heading, 231234 too.
const STUDENT_NUMBER = /^(?:19|20)(\d\d)-?\d{3,7}$|^(\d\d)학번$/;
const SHORT_STUDENT_NUMBER = /^(\d\d)\d{4,7}$/;

function yearOf({ text, heading = '', role }: Cell): string | null {
  if (role === 'number' || /생년|생일|birth|dob|date/i.test(heading))
    return null;
  const short = heading.includes('학번')
    ? SHORT_STUDENT_NUMBER.exec(text)
    : null;
  const match = STUDENT_NUMBER.exec(text) ?? short;
  return match?.[1] ?? match?.[2] ?? null;
}

/** Namesakes are told apart by their numbers, and failing that by their order. */
function withKeys(people: Omit<ListedPerson, 'key'>[]): ListedPerson[] {
  const namesakes = groupInto(people, ({ text }) => text);
  return people.map((person) => {
    const { text, phone } = person;
    const same = namesakes.get(text) ?? [];
    const twins = same.filter((other) => other.phone?.key === phone?.key);
    const detail = same[1] ? `\n${phone?.key}\n${twins.indexOf(person)}` : '';
    return { ...person, key: text + detail };
  });
}

/** Stage 5: the people and their columns, with the roles that the user chose in place of those found. */
export function applyRoles(
  entries: Entry[],
  clues: Clues,
  roles?: ReadonlyMap<string, ColumnRole>,
) {
  const listed = entries.filter(({ guess }) => !guess || guess === 'noShape');
  const filled = listed.flatMap(({ cells }) =>
    cells.filter(({ text }) => text),
  );
  const byColumn = groupInto(filled, ({ column }) => column);
  const chosen = new Set([...byColumn.keys()].map((id) => roles?.get(id)));
  const roleOf = ({ column, role }: Cell) =>
    roles?.get(column) ??
    (byColumn.has(column) && chosen.has(role) ? 'leftOut' : role);

  const columns = [...byColumn].map(([id, cells]): ListColumn => {
    const cell = cells.reduce((a, b) =>
      a.role === 'leftOut' && b.role !== a.role ? b : a,
    );
    const year = most(cells, yearOf) ? yearOf(cell) : null;
    const heading = cell.heading || null;
    return { id, heading, sample: cell.text, year, role: roleOf(cell) };
  });
  const years = new Set(columns.filter(({ year }) => year).map(({ id }) => id));

  const people = entries.map(({ name, phone, cells, line, guess = null }) => {
    const textOf = (role: ColumnRole) =>
      cells
        .filter((cell) => cell.text && roleOf(cell) === role)
        .map(
          (cell) =>
            (role !== 'number' && years.has(cell.column) && yearOf(cell)) ||
            cell.text,
        )
        .join(role === 'number' ? ', ' : ' ');
    const isAsFound = (role: ColumnRole) =>
      cells.every((cell) => (cell.role === role) === (roleOf(cell) === role));
    // A Korean family name takes no space after it.
    const text = isAsFound('name')
      ? name.text
      : textOf('name').replace(/^([가-힣]) (?=[가-힣]+$)/, '$1');
    return {
      // With nothing in the chosen column, the name that was found is only a guess.
      text: text || name.text,
      guess: text ? guess : ('within' as const),
      before: textOf('before'),
      after: textOf('after'),
      phone: isAsFound('number')
        ? phone
        : readNumberCell(textOf('number'), clues),
      line: line.source,
    };
  });
  return { people: withKeys(people), columns: columns[1] ? columns : [] };
}
