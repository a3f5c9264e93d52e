import { extractName } from '@/extraction/domain/extractName';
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
import {
  EMPTY_DRAFT,
  withoutLateAnswer,
  withPickChanged,
  type Draft,
} from './draft';
import { readList, type ListedPerson } from './list/readList';
import {
  followLines,
  followPeople,
  NO_CHOICES,
  type ListChoices,
} from './listChoices';
import {
  decidePerson,
  MAX_NAME_LENGTH,
  readPeople,
  stillOffered,
  type PeopleList,
  type ReadingSettings,
} from './people';
import { isOneKey, isSameList, typesOn } from './textEdits';

export interface SingleName extends PersonReading, JudgedName {
  /** All the text that the name was found in, with any bullet or number. */
  source: string;
  /** The name is the picked contact's own, and not typed. */
  isPicked: boolean;
}

export interface Conversion {
  draft: Draft;
  /** What the field shows. */
  text: string;
  list: PeopleList;
  isList: boolean;
  /** Null for a list, and for an empty field. */
  single: SingleName | null;
}

function onlyPerson<Person extends ListedPerson>(list: { people: Person[] }) {
  const [first, second] = list.people;
  return second || first?.guess ? undefined : first;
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
  if (choices)
    return { draft, text: draft.typed, list, isList: true, single: null };

  let single = typedName(typed ?? '', list, decision, settings);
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
  const text = typed ?? single.name;
  return {
    draft,
    text,
    list,
    isList: false,
    single: single.name ? single : null,
  };
}

/** The same list, with other text or other choices. */
export function reviseList(
  before: Conversion,
  typed: string,
  chosen: ListChoices,
  settings: ReadingSettings,
): Conversion {
  const read = readPeople(typed, chosen, settings);
  const followed = followLines(chosen, before.list, read);
  const list =
    followed === chosen ? read : readPeople(typed, followed, settings);
  const choices = followPeople(followed, before.list, list);
  return convertDraft({ ...EMPTY_DRAFT, typed, choices }, settings, list);
}

/** The field holds a new text, to which no choice about a list carries over. */
export function replaceText(
  { draft, text: was }: Pick<Conversion, 'draft' | 'text'>,
  text: string,
  settings: ReadingSettings,
): Conversion {
  const list = readPeople(text, null, settings);
  const person = onlyPerson(list);
  // A contact's name may have commas in it, and a key there must not let the contact go.
  const editsPick = draft.pick && isOneKey(was, text);
  if (!person && list.nobody !== 'empty' && !editsPick)
    return convertDraft(
      { ...EMPTY_DRAFT, typed: text, choices: NO_CHOICES },
      settings,
      list,
    );

  let decision = draft.decision && typesOn(was, text) ? draft.decision : null;
  // A text that was kept whole stays whole as it grows.
  if (decision && decision === cleanText(was)) decision = cleanText(text);
  const next = draft.pick
    ? withPickChanged(withoutLateAnswer(draft), { edited: text })
    : { ...EMPTY_DRAFT, typed: text, unusedName: person?.reading.name ?? '' };
  return convertDraft({ ...next, decision }, settings, list);
}

/** The field's text changed, which may or may not leave it the same list. */
export function editText(
  before: Conversion,
  text: string,
  settings: ReadingSettings,
  isByKeys = false,
): Conversion {
  const isSame = before.isList && (isByKeys || isSameList(before.text, text));
  if (isSame && before.draft.choices && text.trim()) {
    const after = reviseList(before, text, before.draft.choices, settings);
    // While it has lines, it stays a list even with one person left.
    if (text.includes('\n') || !onlyPerson(after.list)) return after;
  }
  return replaceText(before, text, settings);
}

/** The name after a key, without the verdict on it. Empty in a list, and null if the key changes more than the name. */
export function peekName(
  { isList, single, draft }: Conversion,
  text: string,
  { region, templates: { current } }: ReadingSettings,
): string | null {
  if (isList) return '';
  if (!single || draft.decision || text.length > MAX_NAME_LENGTH) return null;
  const person = onlyPerson(readList(text, { region, templates: current }));
  return person ? extractName(person.text, current, 'typed').name : null;
}

/** A list's people as the user has left them. */
export function decidedPeople({ list, draft }: Conversion) {
  return list.people.map((person) =>
    decidePerson(person, draft.choices?.rows.get(person.key)),
  );
}

export function countChosen({ single, list, draft }: Conversion): number {
  if (single) return 1;
  return list.people.filter(
    ({ key, guess }) => draft.choices?.rows.get(key)?.isSelected ?? !guess,
  ).length;
}

/** What Copy would put into the template: the one name, or everyone who is selected. */
export function chosenNames(conversion: Conversion): string[] {
  if (!conversion.isList)
    return conversion.single ? [conversion.single.name] : [];
  return decidedPeople(conversion).flatMap(({ isSelected, fullName }) =>
    isSelected ? fullName : [],
  );
}
