import type { NameReading } from '@/extraction/domain/readName';
import { hasLetter } from '@/lib/domain/cleanText';
import type { ColumnRole } from './list/pastedList';
import type { PeopleList } from './people';
import { isCorrection } from './compareTexts';

export interface RowChoice {
  isSelected?: boolean;
  decision?: string | null;
  /** The result that was last copied from this row. */
  copied?: string;
}

/** The user's corrections to how a list was read. */
export interface ListChoices {
  /** By the person's key or, while their name is being retyped, their number's. */
  rows: ReadonlyMap<string, RowChoice>;
  roles: ReadonlyMap<string, ColumnRole>;
  broughtIn: ReadonlySet<string>;
}

export const NO_CHOICES: ListChoices = {
  rows: new Map(),
  roles: new Map(),
  broughtIn: new Set(),
};

// The choices that mean the same for a corrected name. Any other offer has to be taken anew.
const namesIn = ({ whole, suggestion }: NameReading) => [whole, suggestion];

function onlyIn({ people }: PeopleList, other: PeopleList) {
  const keys = new Set(other.people.map(({ key }) => key));
  return people.filter(({ key }) => !keys.has(key));
}

/** A line that the user has ruled on stays in while it is corrected, even as a bare 박. */
export function followLines(
  choices: ListChoices,
  before: PeopleList,
  after: PeopleList,
): ListChoices {
  const { broughtIn, rows } = choices;
  const chosen = onlyIn(before, after).filter(
    ({ key, line }) =>
      broughtIn.has(line) || rows.get(key)?.isSelected !== undefined,
  );
  const wereLeftOut = new Set(before.leftOut);
  const corrected = after.leftOut.filter(
    (line) =>
      hasLetter(line) &&
      !wereLeftOut.has(line) &&
      chosen.some((old) => isCorrection(old.line, line)),
  );
  return corrected.length > 0
    ? { ...choices, broughtIn: new Set([...broughtIn, ...corrected]) }
    : choices;
}

/** A person whose name changed has a new key, and is known by their line, number or spelling. */
export function followPeople(
  choices: ListChoices,
  before: PeopleList,
  after: PeopleList,
): ListChoices {
  const rows = new Map(choices.rows);
  const newcomers = onlyIn(after, before);
  for (const { key, phone } of newcomers) {
    const waiting = phone && rows.get(phone.key);
    if (waiting)
      rows.set(key, { ...rows.get(key), ...waiting }).delete(phone.key);
  }
  for (const { key, line, phone, text, reading } of onlyIn(before, after)) {
    const choice = choices.rows.get(key);
    if (!choice) continue;
    const same = newcomers.find(
      (person) =>
        person.line === line ||
        (phone && person.phone
          ? phone.key === person.phone.key
          : isCorrection(text, person.text)),
    );
    if (!same) {
      if (phone) rows.set(phone.key, { isSelected: choice.isSelected });
      continue;
    }
    const place = namesIn(reading).indexOf(choice.decision ?? '');
    const decision = namesIn(same.reading)[place];
    rows.set(same.key, { ...choice, decision }).delete(key);
  }
  // A line that was erased must not bring in the next one that begins like it.
  const lines = after.people.map(({ line }) => line);
  const broughtIn = lines.filter((line) => choices.broughtIn.has(line));
  return { ...choices, rows, broughtIn: new Set(broughtIn) };
}
