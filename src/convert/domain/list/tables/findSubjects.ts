import { namesPerson } from '../headings';
import { hasLetter, holdsFullName } from '../names';
import type { ListSettings } from '../pastedList';
import { best, isVaried, mostly } from '../tally';
import type { Column } from './columns';
import type { Table } from './table';
import {
  fullNameColumns,
  headedNames,
  likeliestNames,
  sampleNames,
  type NameColumns,
} from './nameColumns';
import { phonesOf, withPhones, type Subject } from './phoneColumns';

const WRITERS_NAME = /본인|\byour (?:full |first )?name/i;
const OTHER_NAME = /영문|영어|한자|english|preferred/i;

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
