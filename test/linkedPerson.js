// One person's rows on the model of Android's contacts, and the promises that renaming them must keep.
import { isDeepStrictEqual } from 'node:util';
import { partsOf, phone } from './androidContacts';
import { allParts, shownName, startAndroid, withMishap } from './androidRig';

export const NEW_NAME = '밴드부/김하린';
export const DIVIDED = { familyName: '김', givenName: '하린' };
export const WHOLE = { givenName: '김하린' };
export const IN_THREE = { familyName: '김', middleName: '하', givenName: '린' };
export const NICKNAME = { prefix: 'Dr.', givenName: 'Rin' };
export const NUMBER = '010-0000-0001';
const ACCOUNTS = ['google', 'maker', 'work', 'sim'];
export const MESSENGER = { account: 'messenger', readOnly: true };

export const inAccounts = (rows) =>
  rows.map((row, index) => ({
    account: ACCOUNTS[index],
    phones: [NUMBER],
    ...row,
  }));
export const request = (
  contactId,
  originalName = '김하린',
  newName = NEW_NAME,
) => ({
  contactId,
  originalName,
  newName,
});

/** A namesake is one row, with any further ones in `more`. It is the newest contact unless `isOlder`, or its rows come `after` that many of the person's. */
export async function setUp({ rows, namesake = null }) {
  const people = [inAccounts(rows)];
  const { more = [], isOlder, after, ...namesakeRow } = namesake ?? {};
  if (namesake)
    people[isOlder ? 'unshift' : 'push']([
      { phones: ['010-9999-9999'], ...namesakeRow },
      ...more,
    ]);
  const rig = startAndroid(...people);
  const id = rig.ids[isOlder ? 1 : 0];
  const ownRows = phone.rows.filter(({ contactId }) => contactId === id);
  const otherRows = phone.rows.filter((row) => !ownRows.includes(row));
  if (after)
    phone.rows = [
      ...ownRows.slice(0, after),
      ...otherRows,
      ...ownRows.slice(after),
    ];
  const requests = [request(id, await shownName(id))];
  return {
    ...rig,
    ownRows,
    otherRows,
    rename: async () => (await rig.write(requests))[id],
  };
}

// With no number and a namesake's very parts, a row in that namesake's contact shows in no call.
const isInvisible = (row, otherRows) =>
  row.phones.length === 0 &&
  otherRows.some(
    (other) =>
      other.contactId === row.contactId &&
      isDeepStrictEqual(partsOf(other), partsOf(row)),
  );

/** In step `retry`, the rename that met the mishap is repeated. */
export async function keepsPromises(
  arrangement,
  mishap = 'fail',
  step = 'rename',
  at = Infinity,
) {
  const { rename, undo, ownRows, otherRows, log } = await setUp(arrangement);
  const before = allParts();
  async function expectTrue(outcome) {
    if (outcome !== 'saved') return expect(allParts()).toEqual(before);
    const visible = ownRows.filter(
      (row) => row.givenName === NEW_NAME || !isInvisible(row, otherRows),
    );
    const shown = await Promise.all(
      visible.map((row) => shownName(row.contactId)),
    );
    expect([...new Set(shown)]).toEqual([NEW_NAME]);
    expect(allParts()).toEqual(
      phone.rows.map((row, index) =>
        ownRows.includes(row) && row.givenName === NEW_NAME
          ? partsOf({ givenName: NEW_NAME })
          : before[index],
      ),
    );
  }

  const renaming = await withMishap(
    mishap,
    step === 'undo' ? Infinity : at,
    rename,
  );
  const outcome = renaming.result;
  if (outcome === 'unconfirmed') expect(mishap).toBe('outage');
  else if (outcome) await expectTrue(outcome);
  if (step === 'retry') await expectTrue(await rename());

  const { struck } =
    step === 'undo' ? await withMishap(mishap, at, undo) : renaming;
  const { leftAlone } = await undo();
  expect([allParts(), leftAlone, (await log.read()).renames]).toEqual([
    before,
    [],
    [],
  ]);
  return { outcome, struck };
}

/** Gives the outcome of a rename that nothing disturbs. */
export async function keepsPromisesAtEveryCall(arrangement, mishap, step) {
  for (let at = 0; ; at += 1) {
    const { outcome, struck } = await keepsPromises(
      arrangement,
      mishap,
      step,
      at,
    );
    if (!struck) return outcome;
  }
}

export const byHand = (parts) => ({ ...parts, link: 1 });
export const noNumber = (parts) => ({ ...parts, phones: [] });
