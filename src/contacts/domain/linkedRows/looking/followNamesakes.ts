import {
  holdsAny,
  holdsExactly,
  readEach,
  type ContactCard,
} from '../../book/addressBook';
import { sameParts } from '../../book/storedName';
import { hasSeveralRows, readHolder, type Holder } from '../trail/holder';
import { hasMark } from '../trail/marks';
import {
  isCalled,
  isNumberless,
  joinedNamesakes,
  MAX_NAMESAKES,
  namesakesCalled,
  toNamesake,
} from '../trail/namesakes';
import type { LinkedPerson } from '../trail/person';
import { lookalikesOf } from './others';

/** Reads both ends of each namesake of this name, while it stands apart. */
export async function meetNamesakes(
  { book, rows, trail }: LinkedPerson,
  name: string,
) {
  for (const namesake of namesakesCalled(trail, name).slice(0, MAX_NAMESAKES)) {
    const [card] = namesake.isJoined ? [] : await readEach(book, [namesake.id]);
    if (!card) continue;
    const holder = await readHolder(rows, card);
    namesake.first = holder.first;
    namesake.hasSeveralRows = hasSeveralRows(holder);
  }
}

/** Gives how many namesakes have joined since the last look. */
export async function noteNamesakes(
  { book, trail }: LinkedPerson,
  holders: Holder[],
  apart: ContactCard[],
) {
  const wereApart = trail.namesakes.filter(({ isJoined }) => !isJoined);
  // One with no number has joined if its contact went in one of these writes.
  const standing = await readEach(
    book,
    wereApart
      .filter(
        (namesake) =>
          isNumberless(namesake) && !apart.some(({ id }) => id === namesake.id),
      )
      .map(({ id }) => id),
  );
  const apartIds = new Set([...apart, ...standing].map(({ id }) => id));
  for (const { id } of holders) apartIds.delete(id);
  const joiners = wereApart.filter((namesake) =>
    isNumberless(namesake)
      ? trail.writing && !apartIds.has(namesake.id)
      : holders.some((holder) => holdsAny(holder, namesake.phoneIds)),
  );
  const byId = new Map(wereApart.map((namesake) => [namesake.id, namesake]));
  // It has lost a row, or gained one that may be the person's.
  const hasRegrouped = (card: ContactCard) => {
    const was = byId.get(card.id);
    return (
      was &&
      isCalled(card, was.fullName) &&
      (!holdsExactly(card, was.phoneIds) || !sameParts(was.last, card.parts))
    );
  };
  if (trail.writing && apart.some(hasRegrouped)) trail.hasUnknownRow = true;
  trail.namesakes = [
    ...joinedNamesakes(trail),
    ...joiners.map((namesake) => ({ ...namesake, isJoined: true })),
    ...apart.map((card) => ({
      ...byId.get(card.id),
      ...toNamesake(card),
    })),
  ];
  return joiners.length;
}

/** Lets go of the namesakes who stand apart again, so that their ids tell them from the person. */
export function releaseNamesakes(
  person: LinkedPerson,
  namesakes = person.trail.namesakes,
): void {
  for (const namesake of namesakes.filter(({ isJoined }) => isJoined)) {
    const [apart] = lookalikesOf(person, namesake);
    if (!apart || hasMark(person, apart)) continue;
    Object.assign(namesake, { id: apart.id, isJoined: false });
    person.holders = person.holders.filter((holder) => holder !== apart);
  }
  person.trail.contactIds = person.holders.map(({ id }) => id);
}
