import { groupInto } from '@/lib/domain/groupInto';
import { sameParts } from '../../book/storedName';
import { shutInMarks, spotOf, standsAlone } from '../trail/marks';
import {
  isNumberless,
  likelyEnd,
  namesakesCalled,
  seemsOneRow,
} from '../trail/namesakes';
import { ownNumbersIn } from '../trail/numbers';
import type { LinkedPerson } from '../trail/person';
import type { Mark, RenamedRow } from '../trail/rowTrail';
import { sideAmong, sortByAge } from './compareRows';

/** What will tell this marked row from others once they all have the new name. */
export function describeRow(person: LinkedPerson, mark: Mark): RenamedRow {
  const spot = spotOf(person, mark);
  return {
    old: mark.was,
    end: standsAlone(person, mark) ? undefined : spot?.end,
    phoneIds: spot && ownNumbersIn(person, spot.holder),
  };
}

export const haveSameOldParts = (rows: RenamedRow[]) =>
  rows.every(({ old }) => sameParts(old, rows[0]?.old ?? old));

/** The rows in the order in which to rename them. Absent if Undo could not tell them apart. */
export async function describeRows(
  person: LinkedPerson,
  marks: Mark[],
): Promise<Map<Mark, RenamedRow> | undefined> {
  const rows = marks.map((mark) => ({ mark, ...describeRow(person, mark) }));

  const alike = groupInto(rows, ({ end, phoneIds }) => [end, phoneIds].join());
  for (const group of alike.values()) {
    if (haveSameOldParts(group)) continue;
    const sorted = await sortByAge(
      person,
      group.map(({ mark }) => mark),
    );
    if (!sorted) return;
    for (const row of group) row.rank = sorted.indexOf(row.mark);
  }

  const { contactId, newName } = person.record;
  const namesakes = namesakesCalled(person.trail, newName);
  const isAnyLinked = rows.some(({ end }) => end);
  // With no link and no number, only its side tells a row from the namesake whom it joins.
  const hasBareRow = rows.some((row) => !row.end && isNumberless(row));
  // Several rows of someone else's could shut these in for good.
  if ((isAnyLinked || hasBareRow) && !namesakes.every(seemsOneRow)) return;
  if (isAnyLinked && hasBareRow && namesakes.some(isNumberless)) return;
  if (namesakes.length > 0 && hasBareRow && !isAnyLinked)
    for (const row of rows) {
      row.side = await sideAmong(person, row.mark, newName);
      if (shutInMarks(person).length > 0) return;
    }

  // First go the rows that keep a namesake from joining, and the end that one will not cover.
  const willJoin = rows.every(({ side }) => side);
  const waits = ({ side, end }: RenamedRow) =>
    Number(
      !!side ||
        namesakes.some((namesake) => likelyEnd(namesake, contactId) === end),
    );
  rows.reverse().sort((a, b) => waits(a) - waits(b));
  return new Map(
    rows.map(({ mark, side, ...row }) => [
      mark,
      willJoin ? { ...row, side } : row,
    ]),
  );
}
