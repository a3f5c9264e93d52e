// The promises of a safe write, on both phones, with a mishap at every call to the phone or to storage.
import * as fc from 'fast-check';
import { Contact, nameOf as compose } from '../../test/androidContacts';
import {
  android,
  ios,
  recordsAfterRestart,
  refuse,
  restart,
  rig,
  startAndroid,
  startIos,
  undo,
  withCalls,
  write,
} from '../../test/writingRig';
import { addressBook } from './api';
import { toNameParts } from './domain/book/storedName';

const NEW_NAMES = ['Club/Ara Han', '밴드부/김하린', 'Ara Han'];
// Few enough that people often share an old name or a new one.
const NAMES = [
  { givenName: 'Ara', familyName: 'Han' },
  { givenName: 'Ara Han' },
  { givenName: 'Club/Ara', familyName: 'Han' },
  { givenName: 'Club/Ara Han' },
  { givenName: '하린', familyName: '김' },
  { prefix: 'Dr.', givenName: 'Ara', middleName: 'J', suffix: 'III' },
  { company: 'Daon' },
];

const rarely = fc.constantFrom(false, false, false, true);
const row = fc.record({
  name: fc.option(fc.constantFrom(...NAMES), { freq: 2 }),
  account: fc.constantFrom('google', 'maker', 'messenger', 'messenger 2'),
  hasNumber: fc.boolean(),
  readOnly: rarely,
});
const person = fc.record({
  name: fc.constantFrom(...NAMES),
  rows: fc.array(row, { minLength: 1, maxLength: 4 }),
  isLinked: fc.boolean(),
});
const wish = fc.record({
  who: fc.nat(),
  newName: fc.constantFrom(...NEW_NAMES),
  isAdded: rarely,
});
const story = fc.record({
  people: fc.array(person, { minLength: 1, maxLength: 3 }),
  batches: fc.array(fc.array(wish, { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 3,
  }),
  undos: fc.array(fc.tuple(fc.nat(), fc.option(fc.nat(), { freq: 2 })), {
    minLength: 1,
    maxLength: 3,
  }),
  syncs: fc.array(fc.constantFrom('none', 'touch', 'messenger'), {
    minLength: 6,
    maxLength: 6,
  }),
  struckStep: fc.nat(),
  mishap: fc.constantFrom('kill', 'failure', 'outage', 'lostAnswer'),
  isRetried: fc.boolean(),
});

const rowsOf = ({ name, rows, isLinked }, index) =>
  rows.map(({ name: ownName, hasNumber, ...rest }) => ({
    ...(ownName ?? name),
    ...rest,
    phones: hasNumber ? [`010-1000-000${index}`] : [],
    link: isLinked ? index : undefined,
  }));

const PHONES = {
  Android: {
    start: (people) => startAndroid(...people),
    rows: () =>
      android.rows.map(({ id, contactId, readOnly, ...row }) => ({
        ...{ id, contactId, readOnly, name: JSON.stringify(toNameParts(row)) },
        phones: row.phones.map(({ number }) => number),
        rest: [row.company, row.mode, !!row.nameId],
      })),
    shown: (id) => new Contact(id).getFullName(),
    sync(kind) {
      for (const row of [...android.rows]) android.sync(row);
      const name = toNameParts(android.rows.at(-1));
      if (kind === 'messenger') android.sync({ ...name, account: 'messenger' });
    },
  },
  iOS: {
    start: (people) => startIos(...people.map(([first]) => first)),
    rows: () =>
      [...ios.people].map(([id, { rows, phones, company }]) => ({
        ...{ id, contactId: id, readOnly: rows[0].readOnly, phones },
        name: JSON.stringify(toNameParts(rows[0])),
        rest: [company],
      })),
    shown: (id) => compose(ios.people.get(id).rows[0]),
    sync() {},
  },
};

const whole = (givenName) => JSON.stringify({ givenName });
const keyOf = ({ contactId, rowId }) => rowId ?? contactId;
const withoutGrouping = (rows) => rows.map(({ contactId, ...row }) => row);

async function expectTrueOutcomes(requests, outcomes, before, after, shown) {
  const nameOf = ({ id }) => after.find((row) => row.id === id).name;
  for (const [index, request] of requests.entries()) {
    const outcome = outcomes[index];
    if (request.rowId) {
      const added = after.filter(({ phones }) => phones[0] === request.phone);
      const counts = { saved: [1], unconfirmed: [0, 1] }[outcome] ?? [0];
      expect(counts).toContain(added.length);
      continue;
    }
    const own = before.filter((row) => row.contactId === request.contactId);
    if (outcome === 'readOnly')
      expect(own.some(({ readOnly }) => readOnly)).toBe(true);
    const oldNames = own.map(({ name }) => name);
    const newNames = own.map(({ name, readOnly }) =>
      readOnly ? name : whole(request.newName),
    );
    const allowed = { saved: [newNames], unconfirmed: [oldNames, newNames] };
    expect(allowed[outcome] ?? [oldNames]).toContainEqual(own.map(nameOf));
    if (outcome === 'saved')
      expect(shown.get(request.contactId)).toBe(request.newName);
  }
}

/** Plays the story with the mishap at one call of one step. False if that step has no such call. */
async function play(phone, story, struckCall) {
  const { people, batches, undos, syncs, mishap, isRetried } = story;
  const struckStep = story.struckStep % (batches.length + undos.length);
  phone.start(people.map(rowsOf));
  const firstBook = phone.rows();
  /** For each batch: its requests, and the rows that it changed with both their names. */
  const done = [];
  let wasStruck = false;
  /** The name that each contact showed as its rows were last written, before an added row or a sync regrouped them. */
  let shown;

  const regrouped = [];
  async function noteWritten(before) {
    for (const { id, contactId, name } of phone.rows()) {
      const was = before.find((row) => row.id === id);
      if (contactId !== was.contactId) regrouped.push(id);
      if (name !== was.name) shown.set(contactId, await phone.shown(contactId));
    }
  }

  /** `mayHave` is checked after every call, as a sync could read a name then. */
  async function run(isStruck, work, mayHave) {
    const before = new Map(phone.rows().map(({ id, name }) => [id, name]));
    const wrong = [];
    let calls = 0;
    const result = await withCalls(async (name, call) => {
      const since = isStruck ? calls++ - struckCall : -1;
      wasStruck ||= since === 0;
      const isLasting = mishap === 'kill' || mishap === 'outage';
      if (isLasting ? since >= 0 : since === 0 && mishap === 'failure')
        refuse();
      const [rows, answer] = [phone.rows(), await call()];
      if (name === 'apply' || name === 'patch') await noteWritten(rows);
      const changed = phone
        .rows()
        .filter((row) => row.name !== (before.get(row.id) ?? row.name));
      wrong.push(...changed.filter((row) => !mayHave(row, before.get(row.id))));
      return since === 0 ? refuse() : answer;
    }, work);
    expect({ wrong, regrouped }).toEqual({ wrong: [], regrouped: [] });
    if (isStruck && mishap === 'kill') restart();
    return result;
  }

  async function save(wishes, isStruck) {
    const groupId = `batch ${done.length}`;
    const [contacts, before] = [await addressBook.list(), phone.rows()];
    shown = new Map(contacts.map(({ id, displayName }) => [id, displayName]));
    const wished = wishes.map(({ who, newName, isAdded }, index) => {
      const number = `010-2000-00${done.length}${index}`;
      const { id, displayName } = contacts[who % contacts.length];
      return isAdded
        ? { rowId: number, newName, phone: number }
        : { contactId: id, originalName: displayName, newName };
    });
    const requests = [
      ...new Map(wished.map((one) => [keyOf(one), one])).values(),
    ];
    const requestFor = (id) =>
      requests.find(
        ({ contactId }) =>
          contactId === before.find((row) => row.id === id).contactId,
      );
    const isOnDisk = (id, name) =>
      Object.values(rig.storage)
        .join()
        .includes(`{"id":"${id}","name":${name}}`);
    const apply = (isStruck) =>
      run(
        isStruck,
        () => write(requests, groupId),
        ({ id, name }, old) =>
          name === whole(requestFor(id)?.newName) && isOnDisk(id, old),
      );

    for (const isHit of isStruck && isRetried ? [true, false] : [isStruck]) {
      const atStart = phone.rows();
      const outcomes = await apply(isHit);
      await expectTrueOutcomes(
        requests,
        outcomes,
        atStart,
        phone.rows(),
        shown,
      );
      if (!isStruck)
        expect(['saved', 'readOnly']).toEqual(expect.arrayContaining(outcomes));
    }

    const nameOf = ({ id }) => phone.rows().find((row) => row.id === id).name;
    const renamed = before
      .filter((row) => nameOf(row) !== row.name)
      .map((row) => ({ ...row, newName: nameOf(row) }));
    done.push({ groupId, requests, renamed });
  }

  async function takeBack([which, who], isStruck) {
    const batch = done[which % done.length];
    const key =
      who === null
        ? undefined
        : keyOf(batch.requests[who % batch.requests.length]);
    const laterIds = done
      .slice(done.indexOf(batch) + 1)
      .flatMap(({ renamed }) => renamed.map(({ id }) => id));
    const asked = batch.renamed.filter(
      ({ contactId }) => contactId === (key ?? contactId),
    );
    const waiting = asked
      .filter(({ id }) => laterIds.includes(id))
      .map(({ contactId }) => contactId);
    const due = asked.filter(({ contactId }) => !waiting.includes(contactId));
    const isBack = (row) =>
      phone.rows().some(({ id, name }) => id === row.id && name === row.name);

    const { leftAlone } = await run(
      isStruck,
      () => undo(batch.groupId, key),
      ({ id, name }) => due.some((row) => row.id === id && row.name === name),
    );
    if (!isStruck) {
      expect(due.filter(isBack)).toEqual(due);
      for (const key of waiting)
        expect(leftAlone).toContainEqual(
          expect.objectContaining({ key, reason: 'later' }),
        );
    }
    batch.renamed = batch.renamed.filter(
      (row) => !(due.includes(row) && isBack(row)),
    );
    return leftAlone;
  }

  for (const [step, what] of [...batches, ...undos].entries()) {
    await (step < batches.length ? save : takeBack)(what, step === struckStep);
    const count = phone.rows().length;
    if (syncs[step] !== 'none') phone.sync(syncs[step]);
    firstBook.push(...phone.rows().slice(count));
  }

  const standing = (await recordsAfterRestart())
    .filter(({ state, phone }) => state !== 'undone' && !phone)
    .flatMap(({ rows }) => rows.map(({ id }) => id));
  expect(standing.sort()).toEqual(
    done.flatMap(({ renamed }) => renamed.map(({ id }) => id)).sort(),
  );

  const leftAlone = [];
  for (let which = done.length - 1; which >= 0; which -= 1)
    leftAlone.push(...(await takeBack([which, null], false)));
  // The one contact whose id a mishap kept from the app is kept, and listed.
  expect(wasStruck ? [[], ['unsure']] : [[]]).toContainEqual(
    leftAlone.map(({ reason }) => reason),
  );
  const isListed = ({ phones }) =>
    leftAlone.some(({ phone }) => phone === phones[0]);
  expect(phone.rows().filter(isListed)).toHaveLength(leftAlone.length);
  expect(withoutGrouping(phone.rows().filter((row) => !isListed(row)))).toEqual(
    withoutGrouping(firstBook),
  );
  return wasStruck;
}

test.each(Object.keys(PHONES))(
  'on %s no name is lost or passing, the record is true, and any order of Undos gives the first book',
  (platform) =>
    fc.assert(
      fc.asyncProperty(story, async (story) => {
        let call = 0;
        while (await play(PHONES[platform], story, call)) call += 1;
      }),
      {
        seed: Number(process.env.SEED ?? 1),
        numRuns: Number(process.env.RUNS ?? 25),
      },
    ),
);
