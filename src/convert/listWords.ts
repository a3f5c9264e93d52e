import { t } from '@/strings';
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE } from './domain/list/readList';
import { MAX_NAME_LENGTH, type PeopleList } from './domain/people';

/** Enough of a pasted line or cell to know it by. */
export const excerpt = (text: string) => text.replace(/^(.{80}).+/su, '$1…');

/** The limit that a text is over, if any. */
export function describeLimit(list: PeopleList): string | null {
  if (list.problem === 'listTooLong')
    return t.convert.listTooLong(MAX_LIST_LENGTH);
  if (list.problem === 'tooManyPeople')
    return t.convert.tooManyPeople(MAX_LIST_PEOPLE);
  return list.hasOverlongName ? t.convert.nameTooLong(MAX_NAME_LENGTH) : null;
}
