import { phoneIdsOf } from '../../book/addressBook';
import type { Holder } from './holder';
import type { LinkedPerson } from './person';

export const isOwnNumber = ({ trail }: LinkedPerson, phoneId: string) =>
  !!trail.phoneIds?.includes(phoneId);

export const ownNumbersIn = (person: LinkedPerson, holder: Holder) =>
  phoneIdsOf(holder).filter((id) => isOwnNumber(person, id));

export const hasOwnNumber = (person: LinkedPerson, holder: Holder) =>
  ownNumbersIn(person, holder).length > 0;

export const hasOtherNumber = (person: LinkedPerson, holder: Holder) =>
  ownNumbersIn(person, holder).length < holder.phones.length;
