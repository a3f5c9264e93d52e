import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedCategories } from '@/categories/storedCategories';
import { storedRenames } from '@/contacts/writing/storedRenames';
import { storedHistory } from '@/history/storedHistory';
import { queryClient } from '@/lib/queryClient';
import { storedSettings } from '@/settings/storedSettings';
import version1 from './stored/version1.json';
import version2 from './stored/version2.json';
import version3 from './stored/version3.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const DOCUMENTS = {
  categories: storedCategories,
  history: storedHistory,
  settings: storedSettings,
  renames: storedRenames,
};

afterEach(() => (queryClient.clear(), AsyncStorage.clear()));

async function open(fixture, key) {
  for (const [name, stored] of Object.entries(fixture))
    await AsyncStorage.setItem(name, JSON.stringify(stored));
  const { value, problem } = await queryClient.fetchQuery(DOCUMENTS[key].query);
  expect(problem).toBeUndefined();
  return value;
}

test.each([
  ['categories', 1, version1],
  ['settings', 1, version1],
  ['history', 1, version1],
  ['history', 3, version3],
])('%s opens as version %i stored it', async (key, version, fixture) =>
  expect({ version, ...(await open(fixture, key)) }).toEqual(fixture[key]),
);

test('history from version 2 keeps its entries, and what only it knew of them', async () => {
  const { entries, waiting } = version2.history;
  expect(await open(version2, 'history')).toEqual({ entries, cutOff: waiting });
});

test.each([
  [1, version1],
  [2, version2],
])('every undo record of version %i is in its change', async (_, fixture) => {
  const { renames } = await open(fixture, 'renames');
  expect(
    renames.flatMap(({ groupId, records }) =>
      records.map((record) => ({ groupId, ...record })),
    ),
  ).toMatchObject(
    fixture.renames.renames.map(
      ({ groupId, newName, entryId, before, phone }) => ({
        groupId,
        newName,
        ...(entryId && { entryId }),
        ...(before
          ? { oldName: before.fullName, rows: [{ name: before.parts }] }
          : { phone }),
      }),
    ),
  );
});

test('the undo record of version 3 opens with the steps of a batch that was cut off', async () => {
  const { renames } = await open(version3, 'renames');
  expect(renames.slice(0, -1)).toEqual(version3.renames.renames);
  expect(renames.at(-1)).toMatchObject({
    about: { action: 'batch', categoryId: 'Work', categoryColorIndex: 1 },
    total: 3,
    records: [
      { oldName: '김하린', state: 'saved' },
      { oldName: 'Owen', state: 'pending' },
    ],
  });
});
