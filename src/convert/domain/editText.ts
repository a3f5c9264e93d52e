import { MAX_RESULT_LENGTH } from '@/categories/domain/formatName';
import { MAX_TEMPLATE_LENGTH } from '@/categories/domain/template';
import { extractName } from '@/extraction/domain/extractName';
import { cleanText } from '@/lib/domain/cleanText';
import { isOneKey, isSameList, typesOn } from './compareTexts';
import { convertDraft, type Conversion } from './convertDraft';
import { EMPTY_DRAFT, withoutLateAnswer, withPickChanged } from './draft';
import { readList } from './list/readList';
import {
  followLines,
  followPeople,
  NO_CHOICES,
  type ListChoices,
} from './listChoices';
import { onlyPerson, readPeople, type ReadingSettings } from './people';

const NEVER_TOO_LONG = MAX_RESULT_LENGTH - MAX_TEMPLATE_LENGTH;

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
  const editsPick = draft.pick && isOneKey(was, text) && !text.includes('\n');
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

/**
 * The name after a key, without the verdict on it. It is empty in a list, and
 * null if the key changes more than the name.
 */
export function peekName(
  { isList, single, draft }: Conversion,
  text: string,
  { region, templates: { current } }: ReadingSettings,
): string | null {
  if (isList) return '';
  if (!single || draft.decision || text.length > NEVER_TOO_LONG) return null;
  const person = onlyPerson(readList(text, { region, templates: current }));
  return person ? extractName(person.text, current, 'typed').name : null;
}
