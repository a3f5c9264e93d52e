import { groupInto } from '@/lib/domain/groupInto';
import type { Clues } from './clues';
import { readNumberCell } from './parts';
import type { ColumnRole, ListColumn, ListedPerson } from './pastedList';
import { most, type Cell, type Entry } from './records';

// 20231234, 2023-12345 or 23학번. Under its heading, 231234 too.
const STUDENT_NUMBER = /^(?:(?:19|20)(?=\d\d-?\d{3,7}$)|(?=\d\d학번$))(\d\d)/;

function yearOf({ text, heading = '', role }: Cell): string | null {
  if (role === 'number' || /생[년일]|birth|dob|date/i.test(heading))
    return null;
  const isShort = heading.includes('학번') && /^\d{6,9}$/.test(text);
  return STUDENT_NUMBER.exec(text)?.[1] ?? (isShort ? text.slice(0, 2) : null);
}

const shortened = (cell: Cell) => yearOf(cell) ?? cell.text;

/** Namesakes are told apart by their numbers, and failing that by their order. */
function withKeys(people: Omit<ListedPerson, 'key'>[]): ListedPerson[] {
  return people.map((person) => {
    const { text, phone } = person;
    const same = people.filter((other) => other.text === text);
    const twins = same.filter((other) => other.phone?.key === phone?.key);
    const detail = same[1] ? `\n${phone?.key}\n${twins.indexOf(person)}` : '';
    return { ...person, key: text + detail };
  });
}

/** A column that is chosen as the name takes the number right beside it, unless a number was chosen too. */
function withNumberBeside(
  roles: ReadonlyMap<string, ColumnRole>,
  entries: Entry[],
  clues: Clues,
) {
  if (!roles.size || [...roles.values()].includes('number')) return roles;
  const beside = entries
    .flatMap(({ cells }) =>
      cells.filter(
        (_, at) => roles.get(cells[at - 1]?.column ?? '') === 'name',
      ),
    )
    .find(
      ({ column, text }) =>
        !roles.has(column) && clues.number(text)?.isComplete,
    );
  return beside ? new Map(roles).set(beside.column, 'number') : roles;
}

/** Stage 5: the people and their columns, with the roles that the user chose in place of those found. */
export function applyRoles(
  entries: Entry[],
  clues: Clues,
  usersRoles: ReadonlyMap<string, ColumnRole> = new Map(),
) {
  const roles = withNumberBeside(usersRoles, entries, clues);
  const listed = entries.filter(({ guess }) => !guess || guess === 'noShape');
  const filled = listed.flatMap((one) => one.cells).filter(({ text }) => text);
  const byColumn = groupInto(filled, ({ column }) => column);
  const chosen = new Set([...byColumn.keys()].map((id) => roles?.get(id)));
  const roleOf = ({ column, role }: Cell) =>
    roles?.get(column) ??
    (byColumn.has(column) && chosen.has(role) ? 'leftOut' : role);

  const isUsed = ({ role }: Cell) => role !== 'leftOut';
  const columns = [...byColumn].map(([id, cells]): ListColumn => {
    const cell = cells.reduce((a, b) => (isUsed(b) && !isUsed(a) ? b : a));
    const year = most(cells, yearOf) ? yearOf(cell) : null;
    const heading = cell.heading || null;
    return { id, heading, sample: cell.text, year, role: roleOf(cell) };
  });

  const people = entries.map(({ name, phone, cells, line, guess = null }) => {
    const having = (role: ColumnRole) =>
      cells.filter((cell) => cell.text && roleOf(cell) === role);
    const textOf = (role: ColumnRole) => having(role).map(shortened).join(' ');
    const isAsFound = (role: ColumnRole) =>
      cells.every((cell) => (cell.role === role) === (roleOf(cell) === role));
    // A Korean family name takes no space after it.
    const joined = textOf('name').replace(/^([가-힣]) (?=[가-힣]+$)/, '$1');
    const text = isAsFound('name') ? name.text : joined;
    const number = having('number')[0]?.text ?? '';
    return {
      // With nothing in the chosen column, the name that was found is only a guess.
      text: text || name.text,
      guess: text ? guess : ('within' as const),
      before: textOf('before'),
      after: textOf('after'),
      phone: isAsFound('number') ? phone : readNumberCell(number, clues),
      line: line.source,
    };
  });
  return { people: withKeys(people), columns: columns[1] ? columns : [] };
}
