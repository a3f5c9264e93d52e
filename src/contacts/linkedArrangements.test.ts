// The promises of a safe rename, over generated arrangements of Android's rows.
import * as fc from 'fast-check';
import {
  DIVIDED,
  IN_THREE,
  keepsPromises,
  keepsPromisesAtEveryCall,
  NEW_NAME,
  NICKNAME,
  NUMBER,
  WHOLE,
} from '../../test/linkedPerson';

jest.mock('expo-contacts', () =>
  jest.requireActual('../../test/androidContacts'),
);

const OWN_NUMBERS = {
  shared: () => [NUMBER],
  own: (index) => [`010-0000-100${index}`],
  none: () => [],
};
const numberKind = fc.constantFrom(...Object.keys(OWN_NUMBERS));
const linkedOf = (rows) => rows.filter(({ link }) => link);

const arrangements = fc
  .record({
    rows: fc.array(
      fc.record({
        parts: fc.constantFrom(DIVIDED, WHOLE, IN_THREE),
        link: fc.constantFrom(undefined, 1),
        readOnly: fc.constantFrom(false, false, false, true),
        number: numberKind,
      }),
      { minLength: 1, maxLength: 4 },
    ),
    allNumbers: fc.option(numberKind, { freq: 2 }),
    nicknamed: fc.nat(5),
    namesake: fc.option(
      fc.record({
        parts: fc.constantFrom(DIVIDED, WHOLE, { givenName: NEW_NAME }),
        account: fc.constantFrom('google', 'maker', 'school', 'school'),
        phones: fc.constantFrom([], ['010-9999-9999']),
        isOlder: fc.boolean(),
        after: fc.constantFrom(0, 0, 0, 1, 2),
      }),
      { freq: 4 },
    ),
  })
  .map(({ rows, allNumbers, nicknamed, namesake }) => {
    const linked = linkedOf(rows);
    return {
      namesake: namesake && { ...namesake, ...namesake.parts },
      rows: rows.map((row, index) => ({
        ...(linked.length > 1 && linked[nicknamed] === row
          ? NICKNAME
          : row.parts),
        ...(row.readOnly && { readOnly: true, account: `messenger${index}` }),
        link: row.link,
        phones: OWN_NUMBERS[allNumbers ?? row.number](index),
      })),
    };
  });

function expectRenamedIfWritable({ rows, namesake }, outcome) {
  if (rows.some(({ readOnly }) => readOnly)) return;
  // A link and a third row can leave a namesake joined for good, or no way to tell whose a row is.
  const mayEntangle = namesake && rows.length > 2 && linkedOf(rows).length > 1;
  expect(mayEntangle ? ['saved', 'entangled'] : ['saved']).toContain(outcome);
}

test('whatever the rows, the outcome is true, nobody else changes and Undo restores every part', () =>
  fc.assert(
    fc.asyncProperty(arrangements, async (arrangement) => {
      const { outcome } = await keepsPromises(arrangement);
      expectRenamedIfWritable(arrangement, outcome);
    }),
    { seed: 1, numRuns: 500 },
  ));

test('the same holds whichever call fails or is the last', () =>
  fc.assert(
    fc.asyncProperty(
      arrangements,
      fc.constantFrom('kill', 'fail', 'outage', 'landed'),
      fc.constantFrom('rename', 'retry', 'undo'),
      async (arrangement, mishap, step) =>
        expectRenamedIfWritable(
          arrangement,
          await keepsPromisesAtEveryCall(arrangement, mishap, step),
        ),
    ),
    { seed: 1, numRuns: 50 },
  ));
