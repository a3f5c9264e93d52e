import { showsAs } from '../../book/storedName';
import { bears } from '../trail/holder';
import type { LinkedPerson } from '../trail/person';
import { ownHolders } from './ownership';

export const bearsNewName = ({ holders, record }: LinkedPerson) =>
  holders.some((holder) => bears(holder, record.newName));

export function showsEverywhere(person: LinkedPerson, name: string): boolean {
  return (
    person.holders.some((holder) => showsAs(holder, name)) &&
    ownHolders(person).every((holder) => showsAs(holder, name))
  );
}
