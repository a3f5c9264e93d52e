import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedCategories } from '@/categories/storedCategories';
import { storedRenames } from '@/contacts/writing/storedRenames';
import { storedHistory } from '@/history/storedHistory';
import { queryClient } from '@/lib/queryClient';
import { storedSettings } from '@/settings/storedSettings';
import version1 from './stored/version1.json';
import version2 from './stored/version2.json';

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

afterEach(() => queryClient.clear());

test.each(
  [...Object.entries(version1), ...Object.entries(version2)].map(
    ([key, stored]) => [key, stored.version, stored],
  ),
)('%s as version %i stored it opens whole', async (key, version, stored) => {
  const text = JSON.stringify(stored);
  await AsyncStorage.setItem(key, text);
  const { value, problem } = await queryClient.fetchQuery(DOCUMENTS[key].query);
  expect(problem).toBeUndefined();
  // Version 2 leaves out the field by which version 1 said that a contact had no linked rows.
  expect({ version, ...value }).toEqual(
    JSON.parse(text.replace(',"firstRow":null', '')),
  );
});
