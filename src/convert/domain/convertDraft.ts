import type { PersonReading } from '@/extraction/domain/personReading';
import {
  decideName,
  readContactName,
  readTypedName,
  withAnswer,
  type JudgedName,
  type NameReading,
} from '@/extraction/domain/readName';
import { cleanText } from '@/lib/domain/cleanText';
import type { Draft } from './draft';
import {
  decidePerson,
  MAX_NAME_LENGTH,
  onlyPerson,
  readPeople,
  stillOffered,
  type PeopleList,
  type ReadingSettings,
} from './people';

export interface SingleName extends PersonReading, JudgedName {
  /** All the text that the name was found in, with any bullet or number. */
  source: string;
  /** The name is the picked contact's own, and not typed. */
  isPicked: boolean;
}

export interface Conversion {
  draft: Draft;
  settings: ReadingSettings;
  /** What the field shows. */
  text: string;
  list: PeopleList;
  isList: boolean;
  /** Null for a list, and for an empty field. */
  single: SingleName | null;
}

function decideSingle(
  reading: NameReading,
  source: string,
  chosen: string | null,
): SingleName {
  const decision = chosen === source ? source : stillOffered(reading, chosen);
  const judged = decideName({ ...reading, original: source }, decision);
  return { ...judged, reading, decision, source, phone: null, isPicked: false };
}

function typedName(
  text: string,
  list: PeopleList,
  chosen: string | null,
  { templates }: ReadingSettings,
): SingleName {
  const person = onlyPerson(list);
  const reading = person?.reading ?? readTypedName(cleanText(text), templates);
  const isAllTheirs = !list.leftOut.length && text.length <= MAX_NAME_LENGTH;
  const source = isAllTheirs ? cleanText(text) : reading.original;
  const single = decideSingle(reading, source, chosen);
  const keepsClutter = single.name === source && source !== reading.original;
  return { ...single, phone: (!keepsClutter && person?.phone) || null };
}

/** `known` is the text's reading, where the caller has it already. */
export function convertDraft(
  draft: Draft,
  settings: ReadingSettings,
  known?: PeopleList,
): Conversion {
  const { pick, decision } = draft;
  const typed = pick ? pick.edited : draft.typed;
  const choices = pick ? null : draft.choices;
  const list = known ?? readPeople(typed ?? '', choices, settings);
  const read = { draft, settings, list, isList: !!choices };
  if (choices) return { ...read, text: draft.typed, single: null };

  let single = typed ? typedName(typed, list, decision, settings) : null;
  if (pick) {
    const reading = withAnswer(
      readContactName(pick.contact, settings.templates),
      pick.found,
    );
    const own = decideSingle(reading, reading.original, decision);
    // Typing that ends where it began is no edit, and clears no doubt.
    if (typed === null || cleanText(typed) === own.name)
      single = { ...own, isPicked: true };
  }
  const text = typed ?? single?.name ?? '';
  return { ...read, text, single: single?.name ? single : null };
}

/** A list's people as the user has left them. */
export function decidedPeople({ isList, list, draft }: Conversion) {
  return (isList ? list.people : []).map((person) =>
    decidePerson(person, draft.choices?.rows.get(person.key)),
  );
}

/** What Copy would put into the template: the one name, or everyone who is selected. */
export function chosenNames(conversion: Conversion): string[] {
  if (conversion.single) return [conversion.single.name];
  return decidedPeople(conversion).flatMap(({ isSelected, fullName }) =>
    isSelected ? fullName : [],
  );
}
