// The phone adapter and the writing routine, on the iOS stand-in.
import { Contact, phone, resetPhone } from '../../test/fakeExpoContacts';
import { createJsonLog } from '../../test/jsonLog';
import { addressBook } from './api';
import { canRetry } from './domain/book/contactFailure';
import { toNameParts } from './domain/book/storedName';
import { renameContacts } from './domain/renameContacts';
import { undoRenames } from './domain/undoRenames';

const NORA = { givenName: 'Nora', middleName: 'Jane', familyName: 'Pike' };
const ARA = { rowId: 'ara', newName: 'Club/Ara', phone: '010-0000-0001' };

let log;
function setUp(names, beforeStore?) {
  resetPhone(names);
  log = createJsonLog(beforeStore);
}

const person = (id = '0') => phone.people.get(id);
const partsOf = (id?) => toNameParts(person(id).rows[0]);
const records = async () => (await log.read()).renames;
const undo = (groupId = 'batch') => undoRenames(addressBook, log, groupId);
const write = async (requests, groupId = 'batch') => [
  ...(await renameContacts(addressBook, log, { groupId, requests })).values(),
];
const everyone = async () =>
  (await addressBook.list()).map(({ id, displayName }) => ({
    contactId: id,
    originalName: displayName,
    newName: `Club/${displayName}`,
  }));
const renameAll = async (groupId?) => write(await everyone(), groupId);

function refuse() {
  throw new Error('Refused');
}

const killedAfter = (writes, work) =>
  new Promise((killed) => {
    phone.afterWrite = () => --writes === 0 && new Promise(killed);
    work();
  });

describe('a rename', () => {
  test.each([
    ['Club/김하린', { familyName: '김', givenName: '하린' }],
    ['Club/Dr. Nora Jane Pike III', { ...NORA, prefix: 'Dr.', suffix: 'III' }],
    ['Club/Daon', {}],
  ])('to %s touches nothing else, and is undone whole', async (name, parts) => {
    const rest = { company: 'Daon', phones: ['1', '2'] };
    setUp([{ ...parts, ...rest }]);
    expect(await renameAll()).toEqual(['saved']);
    expect(partsOf()).toEqual({ givenName: name });
    expect(await undo()).toMatchObject({ restored: 1 });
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
    setUp([NORA]);
    const requests = await everyone();
    Object.assign(phone, { access, code, people: new Map() });
    expect(await write(requests)).toEqual([outcome]);
    expect(canRetry(outcome)).toBe(retry);
  });

  test('that is ignored is read-only, and leaves no record', async () => {
    setUp([{ ...NORA, readOnly: true }]);
    expect(await renameAll()).toEqual(['readOnly']);
    expect(await records()).toEqual([]);
  });

  test('leaves alone a contact changed since the preview, before or during the batch', async () => {
    setUp(['Ara', 'Bomi', 'Chan']);
    const requests = await everyone();
    person('0').rows = [NORA];
    phone.afterWrite = () => (person('2').rows = [{ ...NORA }]);
    expect(await write(requests)).toEqual(['changed', 'saved', 'changed']);
    expect([partsOf('0'), partsOf('2')]).toEqual([NORA, NORA]);
    expect(await records()).toHaveLength(1);
  });

  test('writes nothing if its record cannot be stored', async () => {
    setUp([NORA], refuse);
    phone.beforeWrite = jest.fn();
    expect(await write([...(await everyone()), ARA])).toEqual([
      'notRecorded',
      'notRecorded',
    ]);
    expect(phone.beforeWrite).not.toHaveBeenCalled();
  });

  test('that lands but rejects as access goes off keeps its record', async () => {
    setUp([NORA]);
    phone.afterWrite = jest.fn().mockImplementationOnce(() => {
      phone.access = 'none';
      refuse();
    });
    expect(await renameAll()).toEqual(['unconfirmed']);
    expect(await undo()).toMatchObject({ leftAlone: [{ reason: 'denied' }] });
    phone.access = 'all';
    expect(await undo()).toMatchObject({ restored: 1 });
    expect(partsOf()).toEqual(NORA);
  });

  test.each([
    ['beforeWrite', 'refused', 0],
    ['afterWrite', 'saved', 2],
  ])('that rejects at %s is read back as %s', async (moment, outcome, kept) => {
    setUp([NORA]);
    phone[moment] = refuse;
    expect(await write([...(await everyone()), ARA])).toEqual([
      outcome,
      outcome,
    ]);
    expect(await records()).toHaveLength(kept);
  });
});

describe('Undo', () => {
  test.each([
    { givenName: 'Nora' },
    { givenName: 'Club/Nora Jane Pike', familyName: 'Pike' },
  ])('leaves alone a name since edited to %j', async (edited) => {
    setUp([NORA]);
    await renameAll();
    person().rows = [{ ...edited }];
    expect(await undo()).toMatchObject({
      leftAlone: [{ oldName: 'Nora Jane Pike', reason: 'changed' }],
    });
    expect(partsOf()).toEqual(edited);
  });

  test('restores a name that was only divided into other parts', async () => {
    setUp([NORA]);
    await renameAll();
    person().rows = [{ ...NORA, givenName: 'Club/Nora' }];
    expect(await undo()).toMatchObject({ restored: 1 });
    expect(partsOf()).toEqual(NORA);
  });

  test.each([
    ['access is off', { access: 'none' }],
    ['the contact is not shared', { access: 'limited', people: new Map() }],
    ['the phone refuses', { beforeWrite: refuse }],
  ])('keeps its records while %s', async (_, trouble) => {
    setUp([NORA]);
    await write([...(await everyone()), ARA]);
    const healthy = { ...phone };
    Object.assign(phone, trouble);
    expect(await undo()).toMatchObject({ restored: 0, canRetry: true });
    Object.assign(phone, healthy);
    expect(await undo()).toMatchObject({ restored: 1, removed: 1 });
    expect(await records()).toEqual([]);
  });

  test.each([
    ['gained', { emails: [{ address: 'ara@example.com' }] }],
    ['gained', { birthday: { month: 3, day: 2 } }],
    ['gained', { phones: [ARA.phone, '010-0000-0002'] }],
    ['gained', { phones: ['010-0000-0002'] }],
    ['gained', { image: 'photo/7', thumbnail: 'contact/1/photo' }],
    ['changed', { rows: [NORA] }],
  ])('keeps an added contact that has %s: %j', async (reason, fields) => {
    setUp([]);
    await write([ARA]);
    Object.assign([...phone.people.values()][0], fields);
    expect(await undo()).toMatchObject({
      leftAlone: [{ oldName: 'Club/Ara', reason }],
      canRetry: false,
    });
    expect(phone.people.size).toBe(1);
  });
});

test('the empty fields that a new contact is given are no gain', async () => {
  setUp([]);
  await write([ARA]);
  const emptyPhoto = 'contact/1/photo';
  Object.assign([...phone.people.values()][0], {
    image: emptyPhoto,
    thumbnail: emptyPhoto,
    note: '',
    emails: [],
    isFavourite: false,
  });
  expect(await undo()).toMatchObject({ removed: 1 });
});

test('a retry adds nobody while the last try cannot be looked up', async () => {
  setUp([]);
  await killedAfter(1, () => write([ARA]));
  jest.spyOn(Contact, 'getAllDetails').mockImplementationOnce(refuse);
  await write([ARA]);
  expect(await write([ARA])).toEqual(['saved']);
  expect(phone.people.size).toBe(1);
});

test('someone who is there by name and number is neither added nor removed', async () => {
  setUp([{ givenName: 'Club/Ara', phones: ['01000000001'] }]);
  expect(await write([ARA])).toEqual(['alreadyThere']);
  await undo();
  expect(phone.people.size).toBe(1);
});

describe('the undo record', () => {
  const crowd = (length) => Array.from({ length }, (_, index) => `P${index}`);
  async function batchSizes() {
    const sizes = {};
    for (const { groupId } of await records())
      sizes[groupId] = (sizes[groupId] ?? 0) + 1;
    return sizes;
  }

  test('drops its oldest batches whole, and keeps the newest 1,000', async () => {
    setUp(crowd(180));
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
    setUp(crowd(200));
    for (const groupId of 'abcde') await renameAll(groupId);
    await killedAfter(1, () => renameAll('killed'));
    await write([ARA], 'next');
    expect(await batchSizes()).toMatchObject({ a: 200, killed: 1, next: 1 });
  });
});
