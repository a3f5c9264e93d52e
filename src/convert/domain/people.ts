import type { KnownTemplates } from '@/categories/domain/template';
import { withColumns } from '@/extraction/domain/personReading';
import {
  decideName,
  readTypedName,
  type NameReading,
} from '@/extraction/domain/readName';
import { countCharacters } from '@/lib/domain/cleanText';
import type { ListedPerson, PastedList } from './list/pastedList';
import { readList } from './list/readList';
import type { ListChoices, RowChoice } from './listChoices';

export const MAX_NAME_LENGTH = 1000;

export interface ReadingSettings {
  templates: KnownTemplates;
  region: string | null;
}

export interface ReadPerson extends ListedPerson {
  reading: NameReading;
}

export interface PeopleList extends PastedList {
  people: ReadPerson[];
  hasOverlongName?: boolean;
}

/** Everyone in a text, each with the verdict on their name. */
export function readPeople(
  text: string,
  choices: ListChoices | null,
  { templates, region }: ReadingSettings,
): PeopleList {
  const list = readList(text, {
    region,
    templates: templates.current,
    roles: choices?.roles,
    broughtIn: choices?.broughtIn,
  });
  if (list.people.some(({ text }) => countCharacters(text) > MAX_NAME_LENGTH))
    return { ...list, people: [], hasOverlongName: true };
  const people = list.people.map((person) => ({
    ...person,
    reading: readTypedName(person.text, templates),
  }));
  return { ...list, people };
}

/** The person, if the text is one name. A guess is a list of one, so that it starts unselected. */
export function onlyPerson<Person extends ListedPerson>(list: {
  people: Person[];
}) {
  const [first, second] = list.people;
  return second || first?.guess ? undefined : first;
}

/** A chosen name counts only while the text and the templates still give it. */
export function stillOffered(
  { whole, offers }: NameReading,
  chosen?: string | null,
): string | null {
  const names = [whole, ...offers.map(({ name }) => name)];
  return names.find((name) => name === chosen) ?? null;
}

/** A listed person as the user has left them. */
export function decidePerson(person: ReadPerson, choice: RowChoice = {}) {
  const { isSelected = !person.guess } = choice;
  const decision = stillOffered(person.reading, choice.decision);
  const { name } = decideName(person.reading, decision);
  return {
    ...person,
    isSelected,
    decision,
    name,
    /** What goes into the template. */
    fullName: withColumns(person, name),
  };
}

/** What "Use suggested names" does. It selects guesses only where the text has no shape. */
export function suggestChoices(
  { people, hasShape }: PeopleList,
  choices: ListChoices | null,
) {
  return people.flatMap((person): [string, RowChoice][] => {
    const choice = choices?.rows.get(person.key);
    const { key, isSelected, decision, reading } = decidePerson(person, choice);
    const isOpen = isSelected
      ? !decision && reading.suggestion
      : !hasShape && choice?.isSelected === undefined;
    return isOpen
      ? [[key, { isSelected: true, decision: decision ?? reading.suggestion }]]
      : [];
  });
}
