import { holdsAny, holdsExactly, phoneIdsOf } from '../../book/addressBook';
import { sameParts } from '../../book/storedName';
import { partsAt, spotsIn, type Holder } from '../trail/holder';
import { hasMark, markAt, standsAlone } from '../trail/marks';
import {
  endOf,
  isNumberless,
  joinedNamesakes,
  seemsOneRow,
} from '../trail/namesakes';
import { isOwnNumber } from '../trail/numbers';
import type { LinkedPerson } from '../trail/person';
import type { Namesake } from '../trail/rowTrail';

/** The contacts that may be this namesake, apart again. */
export const lookalikesOf = (person: LinkedPerson, namesake: Namesake) =>
  person.holders.filter(
    (holder) =>
      holdsExactly(holder, namesake.phoneIds) &&
      spotsIn([holder]).every((spot) => {
        const mark = markAt(person, spot);
        const isLinked = mark && !standsAlone(person, mark);
        return (
          !mark?.isOwn &&
          !(isLinked && seemsOneRow(namesake)) &&
          sameParts(mark?.was ?? partsAt(spot), endOf(namesake, spot.end))
        );
      }),
  );

export const isLookalike = (person: LinkedPerson, holder: Holder) =>
  joinedNamesakes(person.trail).some((namesake) =>
    lookalikesOf(person, namesake).includes(holder),
  );

/** The namesakes who may be in this contact. */
export const namesakesIn = ({ trail }: LinkedPerson, holder: Holder) =>
  joinedNamesakes(trail).filter(
    (namesake) => isNumberless(namesake) || holdsAny(holder, namesake.phoneIds),
  );

export const mayHoldStranger = (person: LinkedPerson, holder: Holder) =>
  !!person.trail.hasUnknownRow ||
  phoneIdsOf(holder).some(
    (id) =>
      !isOwnNumber(person, id) &&
      !person.trail.namesakes.some(({ phoneIds }) => phoneIds.includes(id)),
  );

export const mayHoldOthers = (person: LinkedPerson, holder: Holder) =>
  mayHoldStranger(person, holder) || namesakesIn(person, holder).length > 0;

/** Whether a row could be out of sight behind someone who has not stepped aside. */
export const mayHideRows = (person: LinkedPerson) =>
  spotsIn(person.holders).some(
    (spot) =>
      !markAt(person, spot) &&
      (mayHoldStranger(person, spot.holder) ||
        namesakesIn(person, spot.holder).some(
          (namesake) =>
            !lookalikesOf(person, namesake).some((holder) =>
              hasMark(person, holder),
            ),
        )),
  );

/** Whether there are rows about whose owner no mark could show. */
export const isEntangled = ({ trail }: LinkedPerson) =>
  !!trail.hasUnknownRow || !joinedNamesakes(trail).every(seemsOneRow);
