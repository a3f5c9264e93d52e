// The phone adapter and the writer, on the iOS stand-in.
import {
  everyone,
  ios as phone,
  killWhen,
  recordsAfterRestart as records,
  refuse,
  restart,
  rig,
  startIos,
  statesAfterRestart,
  undo,
  withCalls,
  write,
} from '../../test/writingRig';
import { canRetry } from './domain/book/contactFailure';
import { toNameParts } from './domain/book/storedName';
import { renameLog } from './writing/storedRenames';

const NORA = { givenName: 'Nora', middleName: 'Jane', familyName: 'Pike' };
const ARA = { rowId: 'ara', newName: 'Club/Ara', phone: '010-0000-0001' };

const person = (id = '0') => phone.people.get(id);
const partsOf = (id?) => toNameParts(person(id).rows[0]);
const givenNames = () =>
  [...phone.people.values()].map(({ rows }) => rows[0].givenName);
const renameAll = async (groupId?) => write(await everyone(), groupId);
const crowd = (length) => Array.from({ length }, (_, index) => `P${index}`);

const withFailing = (failing, work) =>
  withCalls((name, call) => (name === failing ? refuse() : call()), work);

function killAfter(writes, work) {
  phone.afterWrite = () => (writes -= 1);
  return killWhen(() => writes === 0, work);
}

describe('a rename', () => {
  test.each([
    ['Club/김하린', { familyName: '김', givenName: '하린' }],
    ['Club/Dr. Nora Jane Pike III', { ...NORA, prefix: 'Dr.', suffix: 'III' }],
    ['Club/Daon', {}],
  ])('to %s touches nothing else, and is undone whole', async (name, parts) => {
    const rest = { company: 'Daon', phones: ['1', '2'] };
    startIos({ ...parts, ...rest });
    expect(await renameAll()).toEqual(['saved']);
    expect(partsOf()).toEqual({ givenName: name });
    expect(await undo()).toMatchObject({ undone: [{}] });
    expect(partsOf()).toEqual(parts);
    expect(person()).toMatchObject(rest);
  });

  test.each([
    ['all', 'ERR_CONTACT_NOT_FOUND', 'missing', false],
    ['all', 'ERR_FAILED_TO_GET_MUTABLE_CONTACT', 'missing', false],
    ['all', 'ERR_RAW_CONTACT_ID_NOT_FOUND', 'missing', false],
    ['all', 'ERR_OTHER', 'refused', true],
    ['limited', 'ERR_CONTACT_NOT_FOUND', 'notShared', true],
    ['none', 'ERR_CONTACT_NOT_FOUND', 'denied', true],
  ])('with access %s takes %s as %s', async (access, code, outcome, retry) => {
    startIos(NORA);
    const requests = await everyone();
    Object.assign(phone, { access, code, people: new Map() });
    expect(await write(requests)).toEqual([outcome]);
    expect(canRetry(outcome)).toBe(retry);
  });

  test('that is ignored is read-only, and leaves no record', async () => {
    startIos({ ...NORA, readOnly: true });
    expect(await renameAll()).toEqual(['readOnly']);
    expect(await write(await everyone(''))).toEqual(['readOnly']);
    expect(await records()).toEqual([]);
  });

  test('leaves alone a contact changed since the preview, before or during the batch', async () => {
    startIos('Ara', 'Bomi', 'Chan');
    const requests = await everyone();
    person('0').rows = [NORA];
    phone.afterWrite = () => (person('2').rows = [{ ...NORA }]);
    expect(await write(requests)).toEqual(['changed', 'saved', 'changed']);
    expect([partsOf('0'), partsOf('2')]).toEqual([NORA, NORA]);
    expect(await records()).toHaveLength(1);
  });

  test('writes nothing if its record cannot be stored', async () => {
    startIos(NORA);
    phone.beforeWrite = jest.fn();
    const requests = [...(await everyone()), ARA];
    expect(await withFailing('setItem', () => write(requests))).toEqual([
      'notRecorded',
      'notRecorded',
    ]);
    expect(phone.beforeWrite).not.toHaveBeenCalled();
  });

  test('that lands but rejects as access goes off keeps its record', async () => {
    startIos(NORA);
    phone.afterWrite = jest.fn().mockImplementationOnce(() => {
      phone.access = 'none';
      refuse();
    });
    expect(await renameAll()).toEqual(['unconfirmed']);
    expect(await undo()).toMatchObject({ leftAlone: [{ reason: 'denied' }] });
    phone.access = 'all';
    expect(await undo()).toMatchObject({ undone: [{}] });
    expect(partsOf()).toEqual(NORA);
  });

  test.each([
    ['beforeWrite', 'refused', 0],
    ['afterWrite', 'saved', 2],
  ])('that rejects at %s is read back as %s', async (moment, outcome, kept) => {
    startIos(NORA);
    phone[moment] = refuse;
    expect(await write([...(await everyone()), ARA])).toEqual([
      outcome,
      outcome,
    ]);
    expect(await records()).toHaveLength(kept);
  });
});

describe('Undo', () => {
  test('waits for a later change, even one that brought the old name back', async () => {
    startIos('Ara');
    await renameAll('first');
    await write(
      [{ contactId: '0', originalName: 'Club/Ara', newName: 'Ara' }],
      'second',
    );
    // Killed once it has stored that it began.
    let calls = 0;
    await killWhen(
      () => calls++ > 0,
      () => undo('first'),
    );
    expect(await statesAfterRestart()).toEqual(['saved', 'saved']);
    expect(await undo('first')).toMatchObject({
      leftAlone: [{ reason: 'later' }],
    });
    await undo('second');
    expect(await undo('first')).toMatchObject({ undone: [{}] });
    expect(givenNames()).toEqual(['Ara']);
  });

  test('writes nothing that History could not know of', async () => {
    startIos('Ara');
    await renameAll();
    expect(await withFailing('setItem', undo)).toMatchObject({
      leftAlone: [{ reason: 'notRecorded' }],
    });
    expect(givenNames()).toEqual(['Club/Ara']);
    expect(await statesAfterRestart()).toEqual(['saved']);
  });

  test('is known after a restart though storage failed at its end, once access is on', async () => {
    startIos('Ara', 'Bomi');
    await renameAll();
    const isFull = (name) => name === 'setItem' && givenNames()[1] === 'Bomi';
    await withCalls((name, call) => (isFull(name) ? refuse() : call()), undo);
    phone.access = 'none';
    expect(await statesAfterRestart()).toEqual(['undoing', 'undoing']);
    phone.access = 'all';
    expect(await statesAfterRestart()).toEqual(['undone', 'undone']);
  });

  test.each([
    { givenName: 'Nora' },
    { givenName: 'Club/Nora Jane Pike', familyName: 'Pike' },
  ])('leaves alone a name since edited to %j', async (edited) => {
    startIos(NORA);
    await renameAll();
    person().rows = [{ ...edited }];
    expect(await undo()).toMatchObject({
      leftAlone: [{ oldName: 'Nora Jane Pike', reason: 'changed' }],
    });
    expect(partsOf()).toEqual(edited);
  });

  test('restores a name that was only divided into other parts', async () => {
    startIos(NORA);
    await renameAll();
    person().rows = [{ ...NORA, givenName: 'Club/Nora' }];
    expect(await undo()).toMatchObject({ undone: [{}] });
    expect(partsOf()).toEqual(NORA);
  });

  test.each([
    ['access is off', { access: 'none' }],
    ['the contact is not shared', { access: 'limited', people: new Map() }],
    ['the phone refuses', { beforeWrite: refuse }],
  ])('keeps its records while %s', async (_, trouble) => {
    startIos(NORA);
    await write([...(await everyone()), ARA]);
    const healthy = { ...phone };
    Object.assign(phone, trouble);
    expect(await undo()).toMatchObject({ undone: [], leftAlone: [{}, {}] });
    Object.assign(phone, healthy);
    expect(await undo()).toMatchObject({ undone: [{}, {}] });
    expect(await statesAfterRestart()).toEqual(['undone', 'undone']);
  });

  test.each([
    ['gained', { emails: [{ address: 'ara@example.com' }] }],
    ['gained', { birthday: { month: 3, day: 2 } }],
    ['gained', { phones: [ARA.phone, '010-0000-0002'] }],
    ['gained', { phones: ['010-0000-0002'] }],
    ['gained', { image: 'photo/7', thumbnail: 'contact/1/photo' }],
    ['gained', { phoneticMiddleName: 'Ah' }],
    ['gained', { phoneticCompanyName: 'Da-on' }],
    ['changed', { rows: [NORA] }],
  ])('keeps an added contact that has %s: %j', async (reason, fields) => {
    startIos();
    await write([ARA]);
    Object.assign([...phone.people.values()][0], fields);
    expect(await undo()).toMatchObject({
      leftAlone: [{ newName: 'Club/Ara', reason }],
    });
    expect(phone.people.size).toBe(1);
  });
});

test('the empty fields that a new contact is given are no gain', async () => {
  startIos();
  await write([ARA]);
  Object.assign([...phone.people.values()][0], {
    image: null,
    note: '',
    emails: [],
    isFavourite: false,
  });
  expect(await undo()).toMatchObject({ undone: [{}] });
});

test('a retry adds nobody while the last try cannot be looked up', async () => {
  startIos();
  await killAfter(1, () => write([ARA]));
  expect(await withFailing('getAllDetails', () => write([ARA]))).toEqual([
    'unconfirmed',
  ]);
  expect(await write([ARA])).toEqual(['saved']);
  expect(phone.people.size).toBe(1);
});

test.each([
  ['Club/Ara', false, 'alreadyThere'],
  ['Club/Ara', true, 'alreadyThere'],
  ['Ara’s mother', false, 'alreadyThere'],
  ['Ara’s mother', true, 'saved'],
])(
  'a number that %s has, knowingly shared: %s, is %s, and Undo spares them',
  async (givenName, sharesNumber, outcome) => {
    startIos({ givenName, phones: ['+82 10-2345-6701'] });
    const request = { ...ARA, phone: '010-2345-6701', sharesNumber };
    expect(await write([request])).toEqual([outcome]);
    await undo();
    expect(givenNames()).toEqual([givenName]);
  },
);

test('people of one list may share a number, also on a retry, but nobody is added twice', async () => {
  startIos();
  const called = (rowId) => ({ ...ARA, rowId, newName: rowId });
  const twin = { ...ARA, rowId: 'again' };
  expect(await write([ARA, called('Bomi'), twin])).toEqual([
    'saved',
    'saved',
    'alreadyThere',
  ]);
  expect(await write([ARA, called('Chan')])).toEqual(['saved', 'saved']);
  expect(givenNames()).toEqual(['Club/Ara', 'Bomi', 'Chan']);
});

describe('after a kill', () => {
  const FIVE = crowd(5).map((newName, index) => ({
    rowId: newName,
    newName,
    phone: `010-0000-000${index}`,
  }));

  test.each([
    [4, []],
    [2, [{ newName: 'P2', reason: 'unsure' }]],
  ])(
    'Undo keeps person %i, whom the user added by hand',
    async (index, leftAlone) => {
      startIos();
      await killWhen(
        (name) => name === 'create' && phone.people.size === 2,
        () => write(FIVE),
      );
      const { newName, phone: number } = FIVE[index];
      phone.people.set('own', {
        rows: [{ givenName: newName }],
        phones: [number],
      });
      expect(await undo()).toMatchObject({ undone: [{}, {}], leftAlone });
      expect(givenNames()).toEqual([newName]);
    },
  );

  test('someone who was never written, and is edited or deleted, is not counted as saved', async () => {
    startIos(...crowd(5));
    await killWhen(
      (name) => name === 'patch' && givenNames()[1] !== 'P1',
      renameAll,
    );
    person('2').rows = person('3').rows = [NORA];
    phone.people.delete('4');
    expect(await statesAfterRestart()).toEqual([
      'saved',
      'saved',
      'unconfirmed',
    ]);
    expect(await renameLog.read()).toMatchObject({ renames: [{ total: 5 }] });
  });

  test('a write that could not be looked up is not judged by what a later one did', async () => {
    startIos('Ara');
    await killAfter(1, renameAll);
    let reads = 0;
    await withCalls(
      (name, call) => (name === 'getDetails' && !reads++ ? refuse() : call()),
      () =>
        write(
          [{ contactId: '0', originalName: 'Club/Ara', newName: 'Ara' }],
          'back',
        ),
    );
    await undo('back');
    await undo();
    expect(givenNames()).toEqual(['Ara']);
  });
});

describe('the undo record', () => {
  async function batchSizes() {
    restart();
    const { renames } = await renameLog.read();
    return Object.fromEntries(
      renames.map(({ groupId, records }) => [groupId, records.length]),
    );
  }

  test('grows by as little for a Save when it is long', async () => {
    startIos(...crowd(200));
    for (const groupId of 'abcde') await renameAll(groupId);
    rig.bytes = 0;
    await write((await everyone()).slice(0, 1));
    expect(rig.bytes).toBeLessThan(1000);
    expect(await batchSizes()).toMatchObject({ a: 200, batch: 1 });
  });

  test('lets no undone batch push out one that stands, and does not keep them for good', async () => {
    startIos(...crowd(200));
    await renameAll('kept');
    for (const groupId of 'abcdef')
      await renameAll(groupId).then(() => undo(groupId));
    expect(Object.keys(await batchSizes())).toEqual(['kept', ...'bcdef']);
  });

  test('drops its oldest batches whole, and keeps the newest 1,000', async () => {
    startIos(...crowd(180));
    for (const groupId of 'abcdefg') await renameAll(groupId);
    expect(await batchSizes()).toEqual({
      b: 180,
      c: 180,
      d: 180,
      e: 180,
      f: 180,
      g: 180,
    });
  });

  test('counts only what happened in a batch that was killed', async () => {
    startIos(...crowd(200));
    for (const groupId of 'abcde') await renameAll(groupId);
    await killAfter(1, () => renameAll('killed'));
    await write([ARA], 'next');
    expect(await batchSizes()).toMatchObject({ a: 200, killed: 1, next: 1 });
  });
});
