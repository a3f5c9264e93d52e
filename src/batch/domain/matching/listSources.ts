import type { PersonReading } from '@/extraction/domain/reading/personReading';
import { readContactName } from '@/extraction/domain/reading/readName';
import type { RowSource } from '../batchRow';
import { adding, createMatcher, type MatchContext } from './createMatcher';

/** The rows of a pasted list. No two rename one contact, or add one number unasked. */
export function listSources(
  people: readonly PersonReading[],
  context: MatchContext,
): RowSource[] {
  const findMatch = createMatcher(context);
  const matched = people.map((person) => ({ ...person, ...findMatch(person) }));
  type Matched = (typeof matched)[number];

  const claimOf = ({ contact, phone }: Matched) => contact ?? phone?.key;
  const surest = new Map<unknown, Matched>();
  for (const person of matched) {
    const rival = surest.get(claimOf(person));
    if (!rival || person.standingRisks.length < rival.standingRisks.length)
      surest.set(claimOf(person), person);
  }

  function settle(person: Matched): Matched {
    if (person.unmatched || surest.get(claimOf(person)) === person)
      return person;
    return person.phone
      ? { ...person, ...adding('repeatedNumber') }
      : { ...person, ...adding(), unmatched: 'matchTaken' };
  }

  return matched.map(settle).map((person, index) => ({
    ...person,
    id: person.contact?.id ?? `listed ${index}`,
    present: person.contact
      ? readContactName(person.contact, context.templates)
      : person.reading,
    ai: 'idle',
  }));
}
