import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedCategories } from '@/categories/storedCategories';
import { storedRenames } from '@/contacts/writing/storedRenames';
import { storedHistory } from '@/history/storedHistory';
import { storedSettings } from '@/settings/storedSettings';
import released from './stored/version1.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

test.each([
  ['categories', storedCategories],
  ['history', storedHistory],
  ['settings', storedSettings],
  ['renames', storedRenames],
])('%s as version 1 stored it opens whole', async (key, document) => {
  await AsyncStorage.setItem(key, JSON.stringify(released[key]));
  expect({ version: 1, ...(await document.read()) }).toEqual(released[key]);
});
