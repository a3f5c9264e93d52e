import { holdsAny, type ContactCard } from '../book/addressBook';
import { sameParts, spells, type NameParts } from '../book/storedName';
import type { RenameRecord } from '../writing/renameLog';
import {
  groupingOf,
  hasOnlyOthersNumbers,
  spotsOf,
  type Holder,
} from './holder';
import { ENDS, isKnownName, type RowTrail } from './rowTrail';

const withId = (holders: Holder[], contactId: string) =>
  holders.find(({ id }) => id === contactId);

/** Where a row that left its contact has most likely gone. */
function findNewHome(trail: RowTrail, holders: Holder[], parts: NameParts) {
  const showsRow = (holder: Holder) =>
    ENDS.some((end) => sameParts(holder[end], parts));
  const fresh = holders.filter(({ id }) => !trail.contactIds.includes(id));
  const likely = fresh.filter(showsRow);
  return (
    likely.find((holder) => !hasOnlyOthersNumbers(trail, holder)) ??
    likely[0] ??
    fresh[0] ??
    holders.find(showsRow)
  );
}

/** Gives the contact in which the written row ended up, unless it ignored the write. */
function noteLanding(
  trail: RowTrail,
  holders: Holder[],
  newName: string,
): Holder | undefined {
  const { writing } = trail;
  const row = writing && trail.rows[writing.row];
  if (!row) return;

  const source = withId(holders, row.contactId);
  const there = source?.[writing.end];
  const stayed =
    there &&
    (sameParts(there, writing.parts) ||
      (spells(there, newName) &&
        !spells(row.now, newName) &&
        spells(writing.parts, newName)));
  if (groupingOf(holders) !== writing.grouping) trail.wasRegrouped = true;
  else if (!stayed) return;
  row.now = writing.parts;

  const landing = (!stayed && findNewHome(trail, holders, row.now)) || source;
  if (!landing) return;
  for (const other of trail.rows) {
    const home = withId(holders, other.contactId);
    const isIn = (holder: Holder) => sameParts(holder[other.end], other.now);
    const wentAlong =
      !home ||
      (home === source &&
        other.end !== writing.end &&
        !isIn(home) &&
        isIn(landing));
    if (other !== row && !wentAlong) continue;
    other.contactId = landing.id;
    other.phoneIds = other.phoneIds.filter((id) => holdsAny(landing, [id]));
  }
  return landing;
}

/** Brings the trail up to date with how the person's contacts, and their namesakes, look after a write. */
export function learnFromWrite(
  trail: RowTrail,
  record: RenameRecord,
  holders: Holder[],
  namesakes: ContactCard[],
): void {
  const landing = noteLanding(trail, holders, record.newName);
  const apart = namesakes
    .map(({ id }) => id)
    .filter((id) => !withId(holders, id));
  const joinedId = trail.namesakeIds.find((id) => !apart.includes(id));
  trail.writing = undefined;
  trail.namesakeIds = apart;
  trail.contactIds = holders.map(({ id }) => id);
  if (!landing) return;

  for (const { parts } of spotsOf(holders))
    if (!isKnownName(trail, parts))
      trail.otherNames = [...(trail.otherNames ?? []), parts];

  if (joinedId) {
    // A contact lists its rows oldest first.
    const end = Number(joinedId) < Number(record.contactId) ? 'first' : 'last';
    trail.namesake = { contactId: landing.id, end };
    trail.wasRegrouped = true;
  } else if (trail.namesake && !withId(holders, trail.namesake.contactId))
    trail.namesake = { ...trail.namesake, contactId: landing.id };
}
