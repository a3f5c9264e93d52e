import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/lib/queryClient';
import { person } from '../../../e2e/app';
import { renameContacts } from '../domain/renameContacts';
import { undoRenames } from '../domain/undoRenames';
import { renameLog as log } from '../writing/storedRenames';
import { sampleAddressBook as book } from './sampleAddressBook';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

afterEach(() => {
  queryClient.clear();
  return AsyncStorage.clear();
});

const REQUESTS = [
  { contactId: 'P1', originalName: 'P1', newName: 'Club/P1' },
  { rowId: 'ara', newName: 'Club/Ara', phone: '010-0000-0001' },
  { rowId: 'bomi', newName: 'Club/Bomi', phone: '010-0000-0002' },
];
const pause = () => new Promise((resolve) => setTimeout(resolve, 5));

function setUp(length) {
  const contacts = Array.from({ length }, (_, index) => person(`P${index}`));
  global.localStorage = {
    sampleContacts: JSON.stringify({ access: 'granted', contacts }),
    getItem: (key) => localStorage[key] ?? null,
    setItem: jest.fn((key, text) => (localStorage[key] = text)),
    removeItem: (key) => delete localStorage[key],
  };
  return {
    write: () =>
      renameContacts(book, log, { groupId: 'batch', requests: REQUESTS }),
    undo: () => undoRenames(book, log, 'batch'),
  };
}

describe.each([3, 6000])('a book of %i', (size) => {
  afterEach(pause);

  test('is stored exactly as it was after a batch and its Undo', async () => {
    const { write, undo } = setUp(size);
    const before = { ...localStorage };
    await write().then(pause);
    expect(localStorage.sampleContacts.match(/Club\//g)).toHaveLength(3);
    await undo().then(pause);
    expect(localStorage).toEqual(before);
  });

  test('holds a write for the next start as soon as it is made', async () => {
    setUp(size);
    const [row] = await book.rows().ofContact('P1');
    const writing = book
      .rows()
      .rename([{ row, name: { givenName: 'Club/P1' } }]);
    jest.resetModules();
    const restarted = jest.requireActual(
      './sampleAddressBook',
    ).sampleAddressBook;
    expect(await restarted.read('P1')).toMatchObject({ fullName: 'Club/P1' });
    await writing;
  });

  test('reports no save that it could not store', async () => {
    const { write } = setUp(size);
    localStorage.setItem.mockImplementation(() => {
      throw new Error('Full');
    });
    expect([...(await write()).values()]).toEqual(
      REQUESTS.map(() => 'refused'),
    );
  });
});

test('an added contact with any further field is kept', async () => {
  const { write, undo } = setUp(3);
  await write();
  localStorage.sampleContacts = localStorage.sampleContacts.replace(
    '"Club/Ara"',
    '"Club/Ara","note":"Drummer"',
  );
  expect(await undo()).toMatchObject({
    undone: [{ key: 'P1' }, { key: 'bomi' }],
    leftAlone: [{ newName: 'Club/Ara', reason: 'gained' }],
  });
});
