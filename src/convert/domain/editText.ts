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
import { onlyPerson, readPeople } from './people';

const NEVER_TOO_LONG = MAX_RESULT_LENGTH - MAX_TEMPLATE_LENGTH;

/** The same list, with other text or other choices. */
export function reviseList(
  { list: before, settings }: Conversion,
  typed: string,
  chosen: ListChoices,
): Conversion {
  const read = readPeople(typed, chosen, settings);
  const followed = followLines(chosen, before, read);
  const list =
    followed === chosen ? read : readPeople(typed, followed, settings);
  const choices = followPeople(followed, before, list);
  return convertDraft({ ...EMPTY_DRAFT, typed, choices }, settings, list);
}

/** A new text, to which no list's choices carry over. `was` is the text that it was typed on to. */
export function replaceText(
  { draft, settings }: Conversion,
  text: string,
  was = '',
): Conversion {
  const list = readPeople(text, null, settings);
  const person = onlyPerson(list);
  const typed = { ...EMPTY_DRAFT, typed: text };
  // A contact's name may have commas in it, and a key there must not let the contact go.
  const editsPick = draft.pick && isOneKey(was, text) && !text.includes('\n');
  if (!person && list.nobody !== 'empty' && !editsPick)
    return convertDraft({ ...typed, choices: NO_CHOICES }, settings, list);

  let decision = was && typesOn(was, text) ? draft.decision : null;
  // A text that was kept whole stays whole as it grows.
  if (decision && decision === cleanText(was)) decision = cleanText(text);
  const next = draft.pick
    ? withPickChanged(withoutLateAnswer(draft), { edited: text })
    : { ...typed, unusedName: person?.reading.name ?? '' };
  return convertDraft({ ...next, decision }, settings, list);
}

/** The field's text changed, which may or may not leave it the same list. */
export function editText(
  before: Conversion,
  text: string,
  isByKeys = false,
): Conversion {
  const isSame = before.isList && (isByKeys || isSameList(before.text, text));
  if (isSame && before.draft.choices && text.trim()) {
    const after = reviseList(before, text, before.draft.choices);
    // While it has lines, it stays a list even with one person left.
    if (text.includes('\n') || !onlyPerson(after.list)) return after;
  }
  return replaceText(before, text, before.text);
}

/**
 * The name after a key, without the verdict on it. It is empty in a list, and
 * null if the key changes more than the name.
 */
export function peekName(
  { isList, single, draft, settings: { region, templates } }: Conversion,
  text: string,
): string | null {
  if (isList) return '';
  if (!single || draft.decision || text.length > NEVER_TOO_LONG) return null;
  const { current } = templates;
  const person = onlyPerson(readList(text, { region, templates: current }));
  return person ? extractName(person.text, current, 'typed').name : null;
}
