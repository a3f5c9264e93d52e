import { spells } from '../book/storedName';
import { releaseNamesakes } from './looking/followNamesakes';
import { look } from './looking/look';
import { mayHideRows } from './looking/others';
import { bearsNewName, showsEverywhere } from './looking/shownNames';
import { partComparedRows } from './marking/compareRows';
import { putTogether } from './marking/putTogether';
import { reclaimRows } from './marking/reclaimRows';
import { hadOneRow } from './oneRow';
import { namesakesCalled } from './trail/namesakes';
import type { LinkedPerson } from './trail/person';
import type { RenamedRow } from './trail/rowTrail';

export const isRestored = ({ trail }: LinkedPerson) =>
  trail.marks.length + trail.renamed.length === 0;

/** Gives its old parts back to every row that is still as the app left it. */
export async function restoreRows(
  person: LinkedPerson,
): Promise<'restored' | 'untouched' | 'changed' | 'unconfirmed'> {
  const { trail, record } = person;
  const wasAlone = hadOneRow(person);
  await look(person);
  await partComparedRows(person);
  await reclaimRows(person);
  const done = trail.marks.some(({ isOwn }) => isOwn)
    ? 'restored'
    : 'untouched';
  const mayBeHidden = !wasAlone && mayHideRows(person);
  await putTogether(person);

  if (isRestored(person)) {
    releaseNamesakes(person, namesakesCalled(trail, record.newName));
    return done;
  }
  if (bearsNewName(person) || mayBeHidden) return 'unconfirmed';
  if (!showsEverywhere(person, record.before.fullName)) return 'changed';
  const isCovered = ({ end, phoneIds }: RenamedRow) =>
    end &&
    phoneIds &&
    !person.holders.some((holder) =>
      spells(holder[end], record.before.fullName),
    );
  if (trail.renamed.some(isCovered)) return 'unconfirmed';
  // The rest were never written, or have been given the old name in Contacts.
  Object.assign(trail, { marks: [], renamed: [] });
  return done;
}
